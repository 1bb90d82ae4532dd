import { z } from 'zod';

function createVariableSchema(pattern: RegExp, description: string) {
  const error = `must be set to ${description}`;
  return z.string({ error }).regex(pattern, { error });
}

const apiKeySchema = createVariableSchema(/^[\w-]+$/, 'an API key');

const environmentSchema = z.object({
  FIREBASE_API_KEY: apiKeySchema,
  FIREBASE_PROJECT_ID: createVariableSchema(/^[a-z][a-z\d-]{5,29}$/, 'a Firebase project id'),
  FIREBASE_APP_ID: createVariableSchema(/^\d+:\d+:web:\w+$/, 'the id of a Firebase web app'),
  GOOGLE_MAPS_IOS_API_KEY: apiKeySchema,
  GOOGLE_MAPS_ANDROID_API_KEY: apiKeySchema,
});

/** Throws an error that names every missing or malformed variable. */
export function parseEnvironment(variables: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(variables);
  if (result.success) return result.data;
  const issueLines = result.error.issues.map(
    ({ path, message }) => `${path.join('.')} ${message}.`,
  );
  throw new Error(['Invalid build environment. See app/.env.example.', ...issueLines].join('\n'));
}
