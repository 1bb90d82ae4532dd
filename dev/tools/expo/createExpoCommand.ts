import type { Command } from '../process/Supervisor';

/** Lets the Expo CLI run with no account and no internet access. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function createExpoCommand(
  directory: string,
  args: string[],
  env?: Command['env'],
): Command {
  return { file: 'expo', args, directory, env: { ...OFFLINE_ENVIRONMENT, ...env } };
}
