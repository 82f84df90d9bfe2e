import { Directory } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { copyCardFile, openCard, readCardPages } from './cardFiles';

// Closing a system dialog rejects: iOS's printer, iOS's folder picker, Android's folder picker.
const CANCELLED = ['ERR_PRINT_INCOMPLETE', 'ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];
// File systems allow 255 bytes, and a character takes up to four.
const MAX_NAME_LENGTH = 60;

async function outcomeOf(action) {
  try {
    await action();
    return 'done';
  } catch (error) {
    if (CANCELLED.includes(error.code)) return 'cancelled';
    throw error;
  }
}

// A slash would name a folder, and Android's gallery finds no type in a name with an apostrophe.
function safeName(card, fileName) {
  const words = fileName.replace(/[^\w\u00a1-\uffff-]+/g, ' ').trim();
  return [...words].slice(0, MAX_NAME_LENGTH).join('').trim() || card.id;
}

const numbered = (name, number) => (number === 1 ? name : `${name} ${number}`);

/** Neither system says whether the share sheet was used or closed, so both give 'done'. */
export async function shareCard(card, fileName) {
  const { document } = await openCard(card.id);
  const copy = await copyCardFile(card.id, document, safeName(card, fileName));
  await shareAsync(copy.uri, { mimeType: card.documentType, dialogTitle: fileName });
  return 'done';
}

export async function printCard(card) {
  const { document } = await openCard(card.id);
  if (card.documentType === 'application/pdf') {
    return outcomeOf(() => printAsync({ uri: document.uri }));
  }
  // Android prints a file only if it is a PDF.
  const images = (await readCardPages(card.id)).map((uri) => `<img src="${uri}">`);
  const style = 'img { display: block; margin: auto; max-width: 100%; max-height: 95vh }';
  return outcomeOf(() =>
    printAsync({ html: `<!doctype html><style>${style}</style>${images.join('')}` }),
  );
}

export async function saveCardToFiles(card, fileName) {
  const { document } = await openCard(card.id);
  const bytes = await document.bytes();
  return outcomeOf(async () => {
    const folder = await Directory.pickDirectoryAsync();
    // Android numbers a name that is taken; iOS throws.
    const taken = folder.list().map(({ name }) => name.toLowerCase());
    const nameAt = (number) => numbered(safeName(card, fileName), number) + document.extension;
    let number = 1;
    while (taken.includes(nameAt(number).toLowerCase())) number += 1;
    folder.createFile(nameAt(number), card.documentType).write(bytes);
  });
}

export async function saveCardToGallery(card, fileName) {
  const { pages } = await openCard(card.id);
  const writeOnly = true;
  const { granted } = await requestPermissionsAsync(writeOnly, []);
  if (!granted) return 'denied';
  for (const [index, page] of pages.entries()) {
    const copy = await copyCardFile(card.id, page, numbered(safeName(card, fileName), index + 1));
    await Asset.create(copy.uri);
  }
  return 'done';
}
