import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import sharp from 'sharp';

// Shapes only, since a machine may have no fonts.

/** Outlines on a grid of 24. */
const EMBLEMS: Record<Trade, string[]> = {
  plumber: [
    'M12 2q7 8 7 13a7 7 0 0 1-14 0q0-5 7-13M9 15q0 3 3 3',
    'M3 8h11q6 0 6 6h-5q0-1-1-1H3zm7 0V3M6 3h8m3.5 15v3',
  ],
  mason: [
    'M2 5h20v15H2zm0 5h20M2 15h20M12 5v5m-5 0v5m10-5v5m-5 0v5',
    'M3 21v-9a9 9 0 0 1 18 0v9h-5v-9a4 4 0 0 0-8 0v9zm9-18v5M3 13h5m8 0h5',
  ],
  electrician: ['M14 2 4 14h7l-1 8 10-12h-7z', 'M9 2v5m6-5v5M5 7h14v4a7 6 0 0 1-14 0zm7 10v5'],
  carpenter: ['M3 3v18h18zm4 10v4h4z', 'M12 2 6 10h3l-5 7h16l-5-7h3zm0 15v5'],
  painter: ['M3 3h15v6H3zm15 3h3v7H11v3m-1 0h2v6h-2z', 'M6 2h12v12h-4v8h-4v-8H6zm0 8h12m-8-8v4m4-4v3'],
  locksmith: [
    'M5 10h14v11H5zm3 0V7a4 4 0 0 1 8 0v3m-4 4v3',
    'M2 12a4 4 0 0 0 8 0 4 4 0 0 0-8 0m8 0h12v4m-4-4v3',
  ],
  other: ['M2 12 12 3l10 9M5 10v11h14V10m-9 11v-6h4v6', 'M2 8h20v12H2zm6 0V4h8v4M2 13h20M8 12v3m8-3v3'],
};

// prettier-ignore
const COLOURS = [
  ['#14407a', '#ffffff'], ['#ffd23f', '#22252b'], ['#dff1fb', '#12618f'], ['#b8372b', '#fff3e2'], ['#22252b', '#f7b538'],
  ['#2c6e49', '#f1f7e7'], ['#fbe8d8', '#a8481c'], ['#55368c', '#f3ecff'], ['#e86a1c', '#ffffff'], ['#0f8b8d', '#ffffff'],
];

const FRAMES = ['', 'M-5 12a17 17 0 0 0 34 0 17 17 0 0 0-34 0', 'M12-7 28.5 2.5v19L12 31-4.5 21.5v-19z'];

export function drawLogo(trade: Trade, nth: number): Promise<Buffer> {
  const [ground, ink] = COLOURS[(nth + 3 * TRADES.indexOf(trade)) % COLOURS.length] ?? [];
  return toJpeg(`
    <svg width="192" height="192" viewBox="-10 -10 44 44">
      <rect x="-10" y="-10" width="44" height="44" fill="${ground}" />
      <g fill="none" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">
        <path d="${FRAMES[nth % FRAMES.length]}" />
        <path d="${EMBLEMS[trade][nth % 2]}" stroke-width="2" />
      </g>
    </svg>`);
}

const fill = (colour: string, outline: string): string => `<path fill="${colour}" d="${outline}" />`;
const line = (colour: string, width: number, outline: string): string =>
  `<path fill="none" stroke="${colour}" stroke-width="${width}" d="${outline}" />`;
const wall = (colour: string): string => fill(colour, 'M0 0h80v60H0z');

const TILES =
  wall('#dbe7e8') + line('#f6fafa', 0.6, 'M0 15h80M0 30h80M0 45h80M16 0v60M32 0v60M48 0v60M64 0v60');

const sink = (pipe: string): string =>
  TILES +
  line(pipe, 6, 'M34 14v22a7 7 0 0 0 14 0v-3q0-4 4-4h28') +
  line('#66727a', 8, 'M34 20v3m0 9v3m24-6h3') +
  fill('#aab4ba', 'M8 0h52q0 16-14 16H22Q8 16 8 0');

const room = (paint: string): string =>
  wall(paint) +
  fill('#b98a5a', 'M0 51h80v9H0z') +
  fill('#cfe8f7', 'M42 10h24v26H42z') +
  line('#fff', 2, 'M0 50h80M42 10h24v26H42zm12 0v26M42 22h24');

/** On a grid of 80 by 60. */
const PHOTOS = {
  oldTrap: sink('#9a7b55') + fill('#3f97d6', 'M41 48q5 8 0 8t0-8'),
  newTrap: sink('#ffffff'),
  bareRoom: room('#d9d0bd') + fill('#c2b394', 'M8 8q14-6 20 4t-6 16T8 8'),
  paintedRoom: room('#a9c2a4'),
  boiler:
    TILES +
    line('#c27a44', 2, 'M31 44v16m6-16v16m6-16v16m6-16v16') +
    fill('#fff', 'M25 5h30v41H25z') +
    fill('#39434a', 'M25 35h30v8H25z') +
    fill('#8fe3b0', 'M35 37h10v4H35z'),
  fuseBox:
    wall('#e9e2d3') +
    line('#9aa0a6', 3, 'M30 0v14m20-14v14') +
    fill('#fff', 'M12 14h56v32H12z') +
    line('#d5d9dc', 14, 'M16 30h48') +
    line('#c8372d', 6, 'M18 30h5') +
    line('#39434a', 6, `M24 30${'m2 0h1.8'.repeat(10)}`),
};

export type Photo = keyof typeof PHOTOS;

export function drawPhoto(photo: Photo): Promise<Buffer> {
  return toJpeg(`<svg width="640" height="480" viewBox="0 0 80 60">${PHOTOS[photo]}</svg>`);
}

export function drawCertificate(): Promise<Buffer> {
  const text = line('#c9c3b0', 0.5, 'M3 9h15M3 11h15M3 13h11M3 17h15M3 19h8');
  const page = wall('#faf6e9') + line('#14407a', 2, 'M3 4h10') + text + fill('#b8372b', 'm15 22 3 3-3 3-3-3');
  return toJpeg(`<svg width="210" height="300" viewBox="0 0 21 30">${page}</svg>`);
}

function toJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg.trim())).jpeg({ quality: 90 }).toBuffer();
}
