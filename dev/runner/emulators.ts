import {
  getBundleOptions,
  writeFunctionsManifest,
} from '@fuelmark/backend/scripts/functionsBundle';
import { context } from 'esbuild';
import { spawn } from 'node:child_process';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { getBasePort, getPort, PROJECT_ID } from '../emulatorSettings';
import { addCleanupTask, exitProgram, stopProcess } from './lifecycle';
import { checkPrerequisites } from './prerequisites';

interface EmulatorOptions {
  host?: string;
  /** Imports the previous run's data at the start, and exports it on exit. */
  shouldPersistData?: boolean;
}

/**
 * Holds the generated configuration, the functions bundle, the log and the saved data.
 * The Functions emulator does not watch a directory whose name starts with a dot.
 */
export function getEmulatorDirectory(): string {
  return path.join(__dirname, '../emulator-state', String(getBasePort()));
}

function writeFirebaseConfig(directory: string, host: string): void {
  const config = {
    firestore: { rules: require.resolve('@fuelmark/backend/firestore.rules') },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: getPort('auth') },
      firestore: { host, port: getPort('firestore'), websocketPort: getPort('firestoreWebSocket') },
      functions: { host, port: getPort('functions') },
      hub: { host: '127.0.0.1', port: getPort('hub') },
      logging: { host: '127.0.0.1', port: getPort('logging') },
      eventarc: { host: '127.0.0.1', port: getPort('eventarc') },
      tasks: { host: '127.0.0.1', port: getPort('tasks') },
      ui: { enabled: false },
      // Function and rules tests use one project id for each Jest worker.
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(config, null, 2));
}

async function watchFunctions(directory: string): Promise<void> {
  const outputDirectory = path.join(directory, 'functions');
  writeFunctionsManifest(outputDirectory);
  const builder = await context(
    getBundleOptions(path.join(__dirname, '../functions/index.ts'), outputDirectory),
  );
  addCleanupTask(() => builder.dispose());
  await builder.rebuild();
  await builder.watch();
}

/** Resolves when Auth, Firestore and Functions are ready. They stop with exitProgram. */
export async function startEmulators({
  host = '127.0.0.1',
  shouldPersistData = false,
}: EmulatorOptions = {}): Promise<void> {
  await checkPrerequisites(host);
  const directory = getEmulatorDirectory();
  const logFile = path.join(directory, 'emulators.log');
  console.log(`Starting the Firebase emulators (log: ${path.relative('.', logFile)})`);
  mkdirSync(path.join(directory, 'data'), { recursive: true });
  writeFirebaseConfig(directory, host);
  await watchFunctions(directory);

  const emulators = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      // Runs all functions in one process. By default each function starts a process of its own.
      `--inspect-functions=${getPort('inspector')}`,
      ...(shouldPersistData ? ['--import=data', '--export-on-exit'] : []),
    ],
    {
      cwd: directory,
      // Outside the terminal's process group: a second SIGINT would abort the data export.
      detached: true,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // The CLI finds its hub through a file in TMPDIR that is named after the project id.
        TMPDIR: directory,
      },
    },
  );
  addCleanupTask(() => stopProcess(emulators));
  emulators.once('exit', () => exitProgram(1, `The emulators stopped. See ${logFile}`));
  const log = createWriteStream(logFile);
  emulators.stdout.pipe(log, { end: false });
  emulators.stderr.pipe(log, { end: false });

  await new Promise<void>((resolve, reject) => {
    createInterface(emulators.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
      if (line.includes('Failed to load function definition')) {
        reject(new Error(`The functions failed to load. See ${logFile}`));
      }
    });
  });
}
