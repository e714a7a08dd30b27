import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { getPort, SERVER_NAMES } from '../emulatorSettings';

const REQUIRED_COMMANDS = {
  java: 'Install Java 17 or later; the Firestore emulator needs it.',
  firebase: 'Run: npm install -g firebase-tools@14 && firebase setup:emulators:firestore',
};

export function findCommand(name: string): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find((file) => existsSync(file));
}

function isPortFree(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function checkPrerequisites(host: string): Promise<void> {
  for (const [name, advice] of Object.entries(REQUIRED_COMMANDS)) {
    if (!findCommand(name)) throw new Error(`"${name}" is not on PATH. ${advice}`);
  }
  for (const name of SERVER_NAMES) {
    if (!(await isPortFree(getPort(name), host))) {
      throw new Error(
        `Port ${getPort(name)} (${name}) is in use. Stop that process or set EXPO_PUBLIC_BASE_PORT.`,
      );
    }
  }
}
