import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { getEmulatorDirectory } from '../runner/emulators';

/** EAN-13: the bar widths of each digit, and which left digits are mirrored for each first digit. */
const DIGIT_WIDTHS = '3211 2221 2122 1411 1132 1231 1114 1312 1213 3112'.split(' ');
const MIRROR_PATTERNS =
  '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010'.split(' ');
/** Its check digit is wrong, so the scanner keeps looking. */
const UNREADABLE_BARCODE = '4006381333930';

function drawBars(ean13: string): string {
  const [firstDigit = 0, ...digits] = [...ean13].map(Number);
  const patterns = digits.map((digit, index) => {
    const widths = [...(DIGIT_WIDTHS[digit] ?? '')];
    return (MIRROR_PATTERNS[firstDigit]?.[index] === '1' ? widths.reverse() : widths).join('');
  });
  const widths = [
    ...`111${patterns.slice(0, 6).join('')}11111${patterns.slice(6).join('')}111`,
  ].map(Number);
  let offset = 0;
  return widths
    .map((width, index) => {
      offset += width;
      return index % 2 === 0 ? `<rect x="${offset - width}" width="${width}" height="50"/>` : '';
    })
    .join('');
}

/** Sets what Chromium's fake camera shows the next time it starts. Returns the file's path. */
export async function writeCameraFrame(ean13: string | null): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="1280">
    <radialGradient id="light" cy="0.42"><stop stop-color="#7a6650"/><stop offset="1" stop-color="#241e17"/></radialGradient>
    <rect width="720" height="1280" fill="url(#light)"/>
    <g transform="translate(241 415) scale(2.5)">
      <rect x="-12" y="-12" width="119" height="74" rx="4" fill="#eeeae0"/>${drawBars(ean13 ?? UNREADABLE_BARCODE)}
    </g></svg>`;
  const file = path.join(getEmulatorDirectory(), 'camera.mjpeg');
  await writeFile(file, await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer());
  return file;
}
