// Draws the pictures in app/assets. Run it with `npx tsx dev/draw-icons.ts` after changing the mark.
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';

const GREEN = '#0B5D57';

/** A house whose doorway is a spanner, as wide as that share of a 100-unit square. */
function mark(share: number): string {
  return `<g transform="translate(50 50) scale(${share}) translate(-50 -51)">
    <mask id="house">
      <path d="M50 8 92 41V92H8V41Z" fill="white" stroke="white" stroke-width="14" stroke-linejoin="round"/>
      <circle cx="50" cy="54" r="22"/>
      <rect x="41" y="60" width="18" height="45"/>
      <path d="M41 25H59V51L50 57 41 51Z" fill="white"/>
    </mask>
    <rect width="100" height="100" fill="white" mask="url(#house)"/>
  </g>`;
}

const ground = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${GREEN}"/>`;

function draw(pixels: number, shapes: string): Sharp {
  const size = `width="${pixels}" height="${pixels}" viewBox="0 0 100 100"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`));
}

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  icon: draw(1024, ground(0) + mark(0.58)).removeAlpha(),
  // Android may crop all but a central circle of 61%.
  'adaptive-icon': draw(1024, mark(0.38)),
  badge: draw(512, ground(23) + mark(0.62)),
  // Android uses its shape alone.
  'notification-icon': draw(96, mark(0.86)),
};

for (const [name, picture] of Object.entries(pictures))
  await picture.toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
