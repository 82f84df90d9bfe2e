// Synthetic passport pages, drawn from the reader's committed glyphs so that no font is needed.
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { GLYPH_HEIGHT, GLYPH_WIDTH } from '../../app/scanner-page/glyphs.js';
import { glyphPixels } from '../../app/scanner-page/templates.js';
import { mrzCheckDigit } from '../../core/src/mrz.js';

const filled = (text, length) => text.replaceAll(' ', '<').padEnd(length, '<').slice(0, length);
const checked = (text) => text + mrzCheckDigit(text);
const shortDate = (date) => date.slice(2).replaceAll('-', '');

/** A traveller's two lines, with every check digit right. */
export function td3Lines(traveller) {
  const { surname, givenNames, sex, birthDate, nationality, passportNo, passportExpiry } =
    traveller;
  const country = filled(nationality === 'DEU' ? 'D' : nationality, 3);
  const number = checked(filled(passportNo, 9));
  const birth = checked(shortDate(birthDate));
  const rest = checked(shortDate(passportExpiry)) + checked(filled('', 14));
  const composite = mrzCheckDigit(number + birth + rest);
  return [
    filled(`P<${country}${surname}<<${givenNames}`, 44),
    number + country + birth + (sex === 'X' ? '<' : sex) + rest + composite,
  ];
}

/** The same lines with a wrong check digit for `passportNo`, `birthDate` or `passportExpiry`. */
export function withWrongCheckDigit([first, second], field) {
  const place = { passportNo: 9, birthDate: 19, passportExpiry: 27 }[field];
  const wrong = (Number(second[place]) + 1) % 10;
  return [first, second.slice(0, place) + wrong + second.slice(place + 1)];
}

function printed(text, left, top) {
  const dots = [...text].flatMap((char, place) =>
    [...(char === ' ' ? [] : glyphPixels(char))].flatMap((ink, i) => {
      const x = left + place * GLYPH_WIDTH + (i % GLYPH_WIDTH);
      return ink ? `M${x} ${top + Math.floor(i / GLYPH_WIDTH)}h1v1h-1z` : [];
    }),
  );
  return `<path fill="#22252b" d="${dots.join('')}"/>`;
}

/**
 * A JPEG of a passport page on a desk, with the zone in the middle, as if held in the frame.
 * `span` is the zone's share of the width, `tilt` is in degrees and `blur` in pixels.
 */
export function passportJpeg(lines, view = {}) {
  const { width = 1080, height = 1080, span = 0.4, tilt = 1, blur = 0.5, quality = 85 } = view;
  const zoneWidth = 44 * GLYPH_WIDTH;
  const scale = (span * width) / zoneWidth;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#5b4636"/>
    <g transform="translate(${width / 2} ${height / 2}) rotate(${tilt}) scale(${scale})
        translate(${-zoneWidth / 2} ${-(GLYPH_HEIGHT + 72) / 2})">
      <rect x="-80" y="-900" width="${zoneWidth + 160}" height="1090" rx="40" fill="#e9e6da"/>
      <rect y="-680" width="420" height="540" fill="#9aa3ad"/>
      ${printed('SPECIMEN', 0, -820)}
      ${printed('NOT A DOCUMENT', 500, -680)}
      ${printed(lines[0], 0, 0)}
      ${printed(lines[1], 0, 72)}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).blur(blur).jpeg({ quality }).toBuffer();
}

/** Writes a file for Chromium's --use-file-for-fake-video-capture. Its name must end in .mjpeg. */
export async function writePassportVideo(file, lines, view) {
  await writeFile(file, await passportJpeg(lines, view));
}
