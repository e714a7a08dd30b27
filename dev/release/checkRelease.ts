// Builds what ships, fails if it contains development code, and prints its sizes and permissions.
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addCleanupTask, exitProgram, runProgram } from '../runner/lifecycle';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const TOOLING_SOURCE = /(^|\/)(dev|test|bench)\/|\.test\.tsx?$/;
const DEVELOPMENT_PACKAGE = /node_modules\/(expo-dev-client|react-native-web|@fuelmark\/dev)\//;

const BUILD_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-check',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'release-check',
  EXPO_PUBLIC_WEBSITE_URL: 'https://example.com',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};

function runExpo(directory: string, expoArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: directory,
    env: { ...process.env, ...BUILD_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((file) => path.join(directory, file))
    .filter((file) => statSync(file).isFile());
}

function formatSize(files: string[]): string {
  return `${(files.reduce((sum, file) => sum + statSync(file).size, 0) / 1e6).toFixed(2)} MB`;
}

function assertOnlyProductSources(sourceMapFile: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  const forbiddenSources = sources.filter((source) =>
    (source.includes('node_modules/') ? DEVELOPMENT_PACKAGE : TOOLING_SOURCE).test(source),
  );
  if (forbiddenSources.length > 0)
    throw new Error(`${sourceMapFile} contains ${forbiddenSources.join(', ')}.`);
}

function checkFunctions(): void {
  execFileSync('npm', ['run', '--silent', 'build:functions'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  assertOnlyProductSources(path.join(ROOT_DIRECTORY, 'backend/dist/index.js.map'));
  console.log('functions: only product code');
}

function checkAppBundle(platform: string, outputDirectory: string): void {
  // Expo ships no Hermes compiler for Linux on Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(path.join(ROOT_DIRECTORY, 'frontend'), [
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArguments,
  ]);
  const bundles = listFiles(outputDirectory).filter((file) => /\.(hbc|js)$/.test(file));
  if (bundles.length === 0) throw new Error(`The ${platform} export has no bundle.`);
  for (const bundle of bundles) assertOnlyProductSources(`${bundle}.map`);
  const assets = listFiles(path.join(outputDirectory, 'assets'));
  console.log(
    `${platform}: only product code; bundle ${formatSize(bundles)}, assets ${formatSize(assets)}`,
  );
}

function checkPrebuild(): void {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), 'fuelmark-prebuild-'));
  addCleanupTask(() => rmSync(copyDirectory, { recursive: true }));
  const appDirectory = path.join(copyDirectory, 'frontend');
  cpSync(path.join(ROOT_DIRECTORY, 'frontend'), appDirectory, {
    recursive: true,
    filter: (source) => path.basename(source) !== 'dist',
  });
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(copyDirectory, 'node_modules'));
  runExpo(appDirectory, ['prebuild', '--no-install']);
  const readMatches = (file: string, pattern: RegExp): string =>
    readFileSync(path.join(appDirectory, file), 'utf8').match(pattern)?.join(', ') ?? '';
  console.log(
    `prebuild, Android: ${readMatches('android/app/src/main/AndroidManifest.xml', /(?<=<uses-permission android:name="android\.permission\.)[\w.]+(?="(?![^>]*"remove"))/g)}`,
  );
  console.log(`prebuild, iOS: ${readMatches('ios/Fuelmark/Info.plist', /NS\w+UsageDescription/g)}`);
}

runProgram(async () => {
  checkFunctions();
  checkPrebuild();
  for (const platform of ['android', 'ios'])
    checkAppBundle(platform, path.join(ROOT_DIRECTORY, 'frontend/dist', platform));
  await exitProgram(0);
});
