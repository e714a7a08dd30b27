import { buildSync } from 'esbuild';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getBundleOptions, writeFunctionsManifest } from './functionsBundle';

const outputDirectory = path.join(__dirname, '../dist');
const settingsFile = path.join(__dirname, '../.env');
const settings = existsSync(settingsFile) ? readFileSync(settingsFile) : '';

writeFunctionsManifest(outputDirectory);
writeFileSync(path.join(outputDirectory, '.env'), settings);
buildSync(getBundleOptions(path.join(__dirname, '../src/index.ts'), outputDirectory));
