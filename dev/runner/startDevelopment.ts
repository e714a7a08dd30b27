import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEVELOPMENT_BASE_PORT, getPort } from '../emulatorSettings';
import { seedEmulators } from '../seed';
import { getTestEmail, TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { startWebsite } from '../website/startWebsite';
import { getEmulatorDirectory, startEmulators } from './emulators';
import { addCleanupTask, exitProgram, runProgram, stopProcess } from './lifecycle';
import { spawnExpo } from './spawnExpo';

function printInstructions(isLan: boolean): void {
  const logins = Object.entries(TEST_LOGINS).map(
    ([loginName, { description }]) => `  ${getTestEmail(loginName).padEnd(22)}${description}`,
  );
  console.log(`
Test logins (password: ${TEST_PASSWORD})
${logins.join('\n')}

Open the app
  Browser preview       http://localhost:${getPort('expo')}
  Simulator             Install once: cd dev && npx expo run:ios --no-bundler (or run:android)
                        Then press i (or a) here
  Physical phone        Install once: the same command with --device
                        Then ${isLan ? 'scan the QR code below, on the same network' : 'start with "npm run dev:lan"'}

Stand-in website        http://localhost:${getPort('website')} (orders and refunds)

Password reset links appear in the emulator log.
Ctrl-C stops everything and saves the data. Delete ${path.relative('.', getEmulatorDirectory())} to start over.
`);
}

runProgram(async () => {
  const { lan: isLan } = parseArgs({
    options: { lan: { type: 'boolean', default: false } },
  }).values;
  const host = isLan ? '0.0.0.0' : '127.0.0.1';
  process.env.EXPO_PUBLIC_BASE_PORT ??= String(DEVELOPMENT_BASE_PORT);
  await startEmulators({ host, shouldPersistData: true });
  await seedEmulators();
  await startWebsite(host);
  printInstructions(isLan);
  const expo = spawnExpo(
    ['start', '--dev-client', isLan ? '--lan' : '--localhost', '--port', String(getPort('expo'))],
    'inherit',
  );
  addCleanupTask(() => stopProcess(expo));
  expo.once('exit', (exitCode) => exitProgram(exitCode ?? 0));
});
