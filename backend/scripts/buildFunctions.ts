import { buildSync } from 'esbuild';
import path from 'node:path';
import { getBundleOptions, writeFunctionsManifest } from './functionsBundle';

const outputDirectory = path.join(__dirname, '../dist');

writeFunctionsManifest(outputDirectory);
buildSync(getBundleOptions(path.join(__dirname, '../src/index.ts'), outputDirectory));
