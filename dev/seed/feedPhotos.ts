const drawPine = (x: number, y: number, height: number): string =>
  `<path d="M${x} ${y - height}l${height * 0.16} ${height * 0.4}h${-height * 0.07}l${height * 0.16} ${height * 0.6}h${-height * 0.5}l${height * 0.16} ${-height * 0.6}h${-height * 0.07}z" fill="#17142b"/>`;

export const SUNRISE_TRAIL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#43377a"/><stop offset=".35" stop-color="#e0707a"/><stop offset=".6" stop-color="#ffc77d"/>
  </linearGradient>
  <rect width="960" height="720" fill="url(#sky)"/>
  <circle cx="590" cy="340" r="130" fill="#fff0c9" opacity=".2"/>
  <circle cx="590" cy="340" r="72" fill="#fff0c9"/>
  <path d="M0 370l150-110 90 60 90-40 190 120 110-20 150-100 180 90v350H0z" fill="#a85c85"/>
  <path d="M0 450q150-90 330-20t330 10 300-20v300H0z" fill="#65407a"/>
  <path d="M0 520q260-70 500-30t460 20v210H0z" fill="#2c2450"/>
  <path d="M530 494c-130 40 90 70-10 115S330 680 300 720h300c10-50 130-90 70-140s-190-50-125-84z" fill="#d9927c"/>
  ${drawPine(70, 700, 330)}${drawPine(185, 640, 210)}${drawPine(800, 630, 190)}${drawPine(900, 720, 340)}
</svg>`;

const drawKettlebell = (x: number, radius: number, color: string): string =>
  `<g transform="translate(${x} 600) scale(${radius / 100})">
    <ellipse rx="115" ry="16" opacity=".3"/>
    <path d="M-58-150c-45-135 161-135 116 0" fill="none" stroke="#c4ccd4" stroke-width="24"/>
    <path d="M-55 0a100 100 0 1 1 110 0z" fill="${color}"/>
    <path d="M-72-100a74 74 0 0 1 48-54" fill="none" stroke="#fff" stroke-width="10" stroke-linecap="round" opacity=".35"/>
  </g>`;

export const KETTLEBELLS_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
  <rect width="960" height="720" fill="#2f4a55"/>
  <rect y="520" width="960" height="200" fill="#a9774d"/>
  <path d="M90 70h230v230H90zm275 0h230v230H365zm275 0h230v230H640z" fill="#cfe8ec"/>
  <path d="M205 70v230M480 70v230M755 70v230M90 185h780" stroke="#2f4a55" stroke-width="8"/>
  ${drawKettlebell(150, 66, '#ee8fb0')}${drawKettlebell(335, 80, '#4f9be8')}
  ${drawKettlebell(548, 94, '#f4c542')}${drawKettlebell(790, 108, '#f2702b')}
</svg>`;
