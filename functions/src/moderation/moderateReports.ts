import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createModerationProgram } from './createModerationProgram';
import { ModerationError } from './moderationActions';

const program = createModerationProgram({
  openFirestore: (projectId) => getFirestore(initializeApp({ projectId })),
  printLine: console.log,
});

program.parseAsync().catch((error: unknown) => {
  if (!(error instanceof ModerationError)) throw error;
  console.error(`error: ${error.message}`);
  // `process.exit` would cancel the rollback that releases the lock on the report.
  process.exitCode = 1;
});
