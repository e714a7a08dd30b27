import { initializeApp } from 'firebase-admin/app';

/** Runs `runScript` against the project in GOOGLE_CLOUD_PROJECT. A failure prints one line. */
export function runOperatorScript(runScript: () => Promise<void>): void {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) {
    console.error('GOOGLE_CLOUD_PROJECT is not set. Set it to the Firebase project id.');
    process.exit(1);
  }
  initializeApp({ projectId });
  runScript().catch((error: Error) => {
    console.error(error.message);
    // process.exit would cut off a failed transaction's rollback and leave its documents locked.
    process.exitCode = 1;
  });
}
