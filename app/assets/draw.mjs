// Draws the pictures in this folder: node app/assets/draw.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ORANGE = '#FD501E';
const NAVY = '#001233';

const qrCorner = (x, y) => `
  <rect x="${x}" y="${y}" width="76" height="76" rx="14" fill="none" stroke="#000" stroke-width="22"/>
  <rect x="${x + 24}" y="${y + 24}" width="28" height="28" rx="5"/>`;

// A ticket with a QR code and a tick cut out of it, so that it also works as a silhouette.
const ticket = (colour, scale) => `
  <mask id="cuts" maskUnits="userSpaceOnUse" x="-200" y="-260" width="400" height="520">
    <rect x="-170" y="-230" width="340" height="460" rx="48" fill="#fff"/>
    <circle cx="-170" cy="80" r="26"/><circle cx="170" cy="80" r="26"/>
    <path d="M-118 80H120" stroke="#000" stroke-width="10" stroke-linecap="round" stroke-dasharray="16 28"/>
    ${qrCorner(-98, -166)}${qrCorner(22, -166)}${qrCorner(-98, -46)}
    <rect x="11" y="-57" width="44" height="44" rx="9"/><rect x="65" y="-3" width="44" height="44" rx="9"/>
    <path d="M-44 156l30 28l58-56" fill="none" stroke="#000" stroke-width="22" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(512 512) scale(${scale})">
    <rect x="-170" y="-230" width="340" height="460" fill="${colour}" mask="url(#cuts)"/>
  </g>`;

const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="${NAVY}"/>`;

function picture(shapes, size) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`;
  return sharp(new TextEncoder().encode(svg)).resize(size);
}

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': picture(ground(0) + ticket(ORANGE, 1.55), 1024).removeAlpha(),
  'mark.png': picture(ticket(ORANGE, 1), 1024),
  'favicon.png': picture(ground(220) + ticket(ORANGE, 1.8), 64),
  'notification.png': picture(ticket('#fff', 2), 96),
};

for (const [name, image] of Object.entries(pictures)) {
  await image.toFile(fileURLToPath(new URL(name, import.meta.url)));
}
