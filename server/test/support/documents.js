import QRCode from 'qrcode';
import { sampleCard } from '../../src/cards/sample.js';

export const cardPng = (qrText) => QRCode.toBuffer(qrText, { scale: 8 });

export const cardPdf = (qrTexts) => sampleCard('0000000', qrTexts);
