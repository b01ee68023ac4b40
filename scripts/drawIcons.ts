// Draws the icons and splash images in assets/: a house with a branch cut out of it.
import { chromium } from '@playwright/test';
import { findChromium } from '../test/forge/programs';

const accent = '#0a60d0';

const mark = (color: string, scale: number) => `
  <mask id="branch" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
    <path d="M50 10 90 43V88H10V43Z" transform="translate(5 4) scale(.9)" fill="#fff" stroke="#fff" stroke-width="12" stroke-linejoin="round"/>
    <path d="M39 41V72M63 48V50Q63 60 52 60T39 70" fill="none" stroke="#000" stroke-width="5"/>
    <circle cx="39" cy="40" r="6.5"/><circle cx="39" cy="73" r="6.5"/><circle cx="63" cy="46" r="6.5"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect width="100" height="100" fill="${color}" mask="url(#branch)"/>
  </g>`;

const tile = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="${accent}"/>`;

const images = {
  icon: [1024, tile(0) + mark('#fff', 0.72)],
  // Android may crop all but a circle of 61% of the width.
  'adaptive-icon': [1024, mark('#fff', 0.52)],
  'notification-icon': [96, mark('#fff', 1)],
  favicon: [96, tile(22) + mark('#fff', 0.85)],
  splash: [640, mark(accent, 0.9)],
  'splash-dark': [640, mark('#62a5ff', 0.9)],
} as const;

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [name, [size, drawing]] of Object.entries(images)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

main();
