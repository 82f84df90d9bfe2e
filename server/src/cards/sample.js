// A document to practise with. It looks nothing like the official card.
import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import QRCode from 'qrcode';

const A4 = [595, 842];
const MARGIN = 60;
const CODE_SIZE = 220;

/** A PDF marked SAMPLE, with `cardNumber` printed on it and a QR code for each of `qrTexts`. */
export async function sampleCard(cardNumber, qrTexts = [`SAMPLE-${cardNumber}`]) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.HelveticaBold);
  const page = document.addPage(A4);
  const print = (text, y, size, color = rgb(0.12, 0.16, 0.22)) =>
    page.drawText(text, { x: MARGIN, y, size, font, color });
  print('SAMPLE', 730, 72, rgb(0.82, 0.24, 0.09));
  print('For practice only. This is not an arrival card, and is not valid for travel.', 695, 13);
  print(`Card number: ${cardNumber}`, 640, 22);
  for (const [index, text] of qrTexts.entries()) {
    page.drawImage(await document.embedPng(await QRCode.toBuffer(text, { scale: 10 })), {
      x: MARGIN + (index % 2) * (CODE_SIZE + 30),
      y: 380 - Math.floor(index / 2) * (CODE_SIZE + 30),
      width: CODE_SIZE,
      height: CODE_SIZE,
    });
  }
  return Buffer.from(await document.save());
}
