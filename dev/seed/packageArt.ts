type PackageShape = 'tub' | 'pouch' | 'bottle' | 'box';

/** On an 800 by 600 canvas: the body, and the lid or seal on top of it. */
const OUTLINES: Record<PackageShape, { body: string; top: string }> = {
  tub: {
    body: 'M285 165h230q35 0 35 35v290q0 30-30 30h-240q-30 0-30-30v-290q0-35 35-35z',
    top: 'M284 100h232q14 0 14 14v54h-260v-54q0-14 14-14z',
  },
  pouch: {
    body: 'M262 110h276q-12 170 20 380q4 30-26 30h-264q-30 0-26-30q32-210 20-380z',
    top: 'M268 82h264q8 0 8 8l-2 32h-276l-2-32q0-8 8-8z',
  },
  bottle: {
    body: 'M345 140h110v22q62 16 62 72v258q0 28-28 28h-178q-28 0-28-28v-258q0-56 62-72z',
    top: 'M340 82h120q12 0 12 12v52h-144v-52q0-12 12-12z',
  },
  box: {
    body: 'M215 180h370v330q0 10-10 10h-350q-10 0-10-10z',
    top: 'M255 135h290l40 46h-370z',
  },
};

export interface PackageArt {
  shape: PackageShape;
  hue: number;
  /** At most nine characters fit. */
  labelText: string;
}

/** Returns an SVG that stands in for a product photo. */
export function drawPackage(brand: string, { shape, hue, labelText }: PackageArt): string {
  const { body, top } = OUTLINES[shape];
  const getColor = (saturation: number, lightness: number): string =>
    `hsl(${hue}, ${saturation}%, ${lightness}%)`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <radialGradient id="backdrop" cy="40%" r="75%">
      <stop stop-color="${getColor(32, 36)}"/><stop offset="1" stop-color="${getColor(22, 17)}"/>
    </radialGradient>
    <linearGradient id="shading">
      <stop stop-opacity=".22"/><stop offset=".25" stop-color="white" stop-opacity=".16"/>
      <stop offset=".6" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/>
    </linearGradient>
    <filter id="blur" y="-100%" height="300%"><feGaussianBlur stdDeviation="10"/></filter>
    <clipPath id="body"><path d="${body}"/></clipPath>
    <rect width="800" height="600" fill="url(#backdrop)"/>
    <ellipse cx="400" cy="522" rx="200" ry="16" opacity=".55" filter="url(#blur)"/>
    <path d="${body}" fill="${getColor(62, 56)}"/>
    <rect y="265" width="800" height="180" fill="#f6f2ea" clip-path="url(#body)"/>
    <path d="${top}" fill="${getColor(35, 82)}"/>
    <path d="${body}" fill="url(#shading)"/><path d="${top}" fill="url(#shading)"/>
    <g font-family="sans-serif" font-weight="700" text-anchor="middle" fill="${getColor(45, 20)}">
      <text x="400" y="315" font-size="19" letter-spacing="3">${brand.toUpperCase()}</text>
      <text x="400" y="378" font-size="40">${labelText}</text>
    </g>
    <rect x="370" y="404" width="60" height="7" rx="3" fill="${getColor(62, 50)}"/>
  </svg>`;
}
