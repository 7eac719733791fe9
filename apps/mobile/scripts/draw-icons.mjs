// Draws the icons in assets/ from the app's mark. Needs rsvg-convert, from librsvg.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const mark = JSON.parse(readFileSync(new URL('../src/theme/mark.json', import.meta.url), 'utf8'));

const ICONS = [
  { name: 'icon', pixels: 1024, margin: 0, ink: '#1A1A1A', ground: '#EF7725' },
  { name: 'mark', pixels: 1024, margin: 16, ink: '#1A1A1A', ground: 'none' },
  { name: 'notification', pixels: 96, margin: -9, ink: '#FFFFFF', ground: 'none' },
];

for (const { name, pixels, margin, ink, ground } of ICONS) {
  const side = mark.size + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">
    <rect width="${mark.size}" height="${mark.size}" fill="${ground}"/>
    <path d="${mark.path}" fill="none" stroke="${ink}" stroke-width="${mark.strokeWidth}" stroke-linecap="round"/>
  </svg>`;
  const png = execFileSync('rsvg-convert', ['--width', String(pixels)], { input: svg });
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), png);
}
