const LINE_OF_WORDS = /\S.{0,36}(?=\s|$)/g;

/** Returns an SVG that stands in for a photo of a certificate. */
export function drawCertificate(name: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="#5b4636"/>
    <g transform="rotate(-1.5 600 450)" font-family="serif" text-anchor="middle" fill="#26303d">
      <rect x="70" y="70" width="1060" height="760" fill="#f6f1e4"/>
      <rect x="105" y="105" width="990" height="690" fill="none" stroke="#a8873c" stroke-width="6"/>
      <text x="600" y="220" font-size="36" letter-spacing="6">CASCADE FITNESS COUNCIL</text>
      <text x="600" y="320" font-size="34" font-style="italic">This certifies that</text>
      <text x="600" y="425" font-size="${name.length > 22 ? 36 : 70}" font-weight="bold">${name}</text>
      <text x="600" y="510" font-size="34">meets the council’s standards. No. 48213</text>
      <circle cx="600" cy="660" r="72" fill="#c9a24a"/>
      <circle cx="600" cy="660" r="56" fill="none" stroke="#f6f1e4" stroke-width="4"/>
      <path d="M572 662l20 20 38-44" fill="none" stroke="#f6f1e4" stroke-width="10"/>
    </g>
  </svg>`;
}

/** Returns an SVG that stands in for a photo of an ingredient label. */
export function drawLabel(ingredientsText: string, hue: number): string {
  const lines = (ingredientsText.match(LINE_OF_WORDS) ?? []).map(
    (line, index) => `<text x="130" y="${350 + index * 76}" font-size="48">${line}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="hsl(${hue}, 45%, 38%)"/>
    <g transform="rotate(1.5 600 450)" font-family="sans-serif" fill="#1d1d1d">
      <rect x="80" y="150" width="1040" height="600" rx="24" fill="#faf7f0"/>
      <text x="130" y="260" font-size="54" font-weight="bold">INGREDIENTS</text>
      ${lines.join('')}
    </g>
  </svg>`;
}
