import { once } from 'node:events';
import path from 'node:path';
import type { BrowserContext } from 'playwright-core';
import { existsSync } from 'node:fs';
import { getPort } from '../emulatorSettings';
import { getEmulatorDirectory } from '../runner/emulators';
import { spawnExpo } from '../runner/spawnExpo';

const getPreviewDirectory = (): string => path.join(getEmulatorDirectory(), 'preview');

export function getPreviewUrl(): string {
  return `http://127.0.0.1:${getPort('expo')}`;
}

export async function exportPreview(): Promise<void> {
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--dev', '--output-dir', getPreviewDirectory()],
    ['ignore', 'ignore', 'inherit'],
  );
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
}

/** Serves the exported preview and the barcode decoder, and aborts requests to any other host. */
export async function routeRequests(context: BrowserContext): Promise<void> {
  await context.route(
    (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    (route) => route.abort(),
  );
  // A development bundle reloads the page when it finds its hot-reload socket closed.
  await context.routeWebSocket(/./, () => {});
  await context.route('**/zxing_reader.wasm', (route) =>
    route.fulfill({ path: require.resolve('zxing-wasm/reader/zxing_reader.wasm') }),
  );
  await context.route(`${getPreviewUrl()}/**`, (route) => {
    const file = path.join(
      getPreviewDirectory(),
      decodeURIComponent(new URL(route.request().url()).pathname),
    );
    const isFile = path.extname(file) !== '' && existsSync(file);
    return route.fulfill({ path: isFile ? file : path.join(getPreviewDirectory(), 'index.html') });
  });
}
