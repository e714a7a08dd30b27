// Renders the app's icons from frontend/assets/logo.svg. Run it with `npx tsx dev/renderIcons.ts`.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(__dirname, '../frontend/assets');

const logo = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
const symbol = logo.replace(/<rect width="96"[^>]*>/, '');

function renderSvg(svg: string, size: number, margin = 0): sharp.Sharp {
  const viewBox = `${-margin} ${-margin} ${96 + 2 * margin} ${96 + 2 * margin}`;
  return sharp(Buffer.from(svg.replace('0 0 96 96', viewBox))).resize(size);
}

const icons = {
  'logo.png': renderSvg(logo, 480),
  // The App Store refuses transparency, and iOS rounds the corners itself.
  'icon.png': renderSvg(symbol, 1024, 4).flatten({ background: '#FF6200' }),
  // Android's masks keep only the central 61% of an adaptive icon.
  'adaptive-icon.png': renderSvg(symbol, 1024, 38),
  'notification-icon.png': renderSvg(symbol.replace('#1A1A1A', '#fff'), 96),
};

for (const [fileName, image] of Object.entries(icons)) {
  void image.png().toFile(path.join(ASSET_DIRECTORY, fileName));
}
