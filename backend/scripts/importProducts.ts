import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { importDump } from './productImport/importDump';
import { formatSummary } from './productImport/outcomes';
import { runOperatorScript } from './runOperatorScript';

runOperatorScript(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'dry-run': { type: 'boolean', default: false } },
  });
  const [dumpPath] = positionals;
  if (!dumpPath || positionals.length > 1) {
    throw new Error('Usage: npm run import-products -w backend -- <dump.csv[.gz]> [--dry-run]');
  }
  // npm runs a workspace script in the workspace; INIT_CWD is where the command was typed.
  const absolutePath = resolve(process.env.INIT_CWD ?? '.', dumpPath);
  const startTime = performance.now();
  const summary = await importDump(absolutePath, {
    isDryRun: values['dry-run'],
    reportProgress: (rowCount) => {
      const rowsPerSecond = Math.round((1000 * rowCount) / (performance.now() - startTime));
      console.error(`Read ${rowCount} rows, ${rowsPerSecond} a second.`);
    },
  });
  console.log(formatSummary(summary));
});
