// Draws the app's icons and splash marks from the logo and the palette. Run it after changing either, and commit the files.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { LOGO } from '../mobile/src/theme/logo.js';
import { dark, light } from '../mobile/src/theme/palette.js';
import { ROOT } from './lib/tools.js';

const attributes = (props) =>
  Object.entries(props)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}="${value}"`)
    .join(' ');

/** `scale` is the logo's share of the side, and `corner` the ground's radius as a share of it. */
function drawing({ ink, darkInk, ground, scale = 1, corner = 0 }) {
  const { side, lanyard, badge } = LOGO;
  const margin = (side * (1 - scale)) / 2;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}" color="${ink}">`,
    darkInk && `<style>@media (prefers-color-scheme: dark) { svg { color: ${darkInk} } }</style>`,
    ground && `<rect width="${side}" height="${side}" rx="${side * corner}" fill="${ground}"/>`,
    `<g transform="translate(${margin} ${margin}) scale(${scale})">`,
    `<path ${attributes(lanyard)} stroke="currentColor"/><path ${attributes(badge)} fill="currentColor"/></g></svg>\n`,
  ]
    .filter(Boolean)
    .join('');
}

const png = (pixels, look) => new Resvg(drawing(look), { fitTo: { mode: 'width', value: pixels } }).render().asPng();

// Small enough for the round masks that launchers cut.
const tile = { ink: light.onHeader, ground: light.header, scale: 0.64 };
const roundedTile = { ...tile, scale: 0.74, corner: 0.22 };

const FILES = {
  'mobile/assets/icon.png': png(1024, tile),
  'mobile/assets/adaptive-icon.png': png(1024, { ink: light.onHeader, scale: 0.46 }),
  'mobile/assets/splash.png': png(512, { ink: light.primary }),
  'mobile/assets/splash-dark.png': png(512, { ink: dark.primary }),
  'mobile/assets/favicon.png': png(96, roundedTile),
  'public/icon-192.png': png(192, roundedTile),
  'public/icon-512.png': png(512, roundedTile),
  'public/icon-maskable.png': png(512, tile),
  'public/splash.svg': drawing({ ink: light.primary, darkInk: dark.primary }),
};

for (const [path, content] of Object.entries(FILES)) writeFileSync(join(ROOT, path), content);
