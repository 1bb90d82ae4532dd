import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { execa, type ExecaChildProcess, type Options } from 'execa';
import { resolveRepositoryPath } from '../resolveRepositoryPath';

export interface Command {
  file: string;
  args: string[];
  /** Relative to the repository root. */
  directory?: string;
  env?: Record<string, string | undefined>;
}

export interface Server extends Command {
  /** The prefix of each printed line. */
  name: string;
  readyPattern: RegExp;
  /** Lines that match are not printed. */
  ignoredPatterns: RegExp[];
}

/** Owns the child processes of a script. Obtain one from `runScript`, which stops them. */
export class Supervisor {
  private readonly children: ExecaChildProcess[] = [];

  constructor(private readonly onServerExit: (error: Error) => void) {}

  /** Rejects unless the command exits with code 0. */
  async runCommand(command: Command): Promise<void> {
    await this.spawnChild(command, { stdout: 'inherit', stderr: 'inherit' });
  }

  /** Resolves when the server prints a line that matches `readyPattern`. */
  startServer({ name, readyPattern, ignoredPatterns, ...command }: Server): Promise<void> {
    const child = this.spawnChild(command, { all: true, buffer: false });
    child.then(() => this.onServerExit(new Error(`The ${name} server exited.`)), this.onServerExit);

    return new Promise((resolve) => {
      // `all` is undefined when the process failed to spawn, which onServerExit reports.
      if (!child.all) return;
      createInterface(child.all).on('line', (coloredLine) => {
        const line = stripVTControlCharacters(coloredLine);
        const isIgnored = !line.trim() || ignoredPatterns.some((pattern) => pattern.test(line));
        if (readyPattern.test(line)) resolve();
        else if (!isIgnored) console.log(`[${name}] ${line}`);
      });
    });
  }

  /** Any signal that the Firebase CLI cannot handle would orphan the Firestore emulator. */
  interruptChildren(): void {
    for (const child of this.children) child.kill('SIGINT');
  }

  async waitForChildren(): Promise<void> {
    await Promise.allSettled(this.children);
  }

  private spawnChild({ file, args, directory = '.', env }: Command, options: Options) {
    const child = execa(file, args, {
      ...options,
      cwd: resolveRepositoryPath(directory),
      env,
      preferLocal: true,
      stdin: 'ignore',
      // Keeps Ctrl-C from reaching the child twice: a second SIGINT skips its clean shutdown.
      detached: true,
    });
    this.children.push(child);
    return child;
  }
}
