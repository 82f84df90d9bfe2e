import { openCard } from './cardFiles';

const SHEETS_ID = 'card-sheets';
const PRINT_STYLE = `
  #${SHEETS_ID} { display: none }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important }
    body > :not(#${SHEETS_ID}) { display: none !important }
    #${SHEETS_ID} { display: block }
    #${SHEETS_ID} img { display: block; margin: auto; max-width: 100%; max-height: 99vh }
    #${SHEETS_ID} img + img { break-before: page }
  }`;

function named(blob, name) {
  const extension = blob.type.split('/')[1].replace('jpeg', 'jpg');
  return new File([blob], `${name}.${extension}`, { type: blob.type });
}

function download(files) {
  for (const file of files) {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    // Safari reads the address only after it has asked whether to download.
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  }
  return 'done';
}

async function documentFiles(card, fileName) {
  const stored = await openCard(card.id);
  return [named(stored.document, fileName)];
}

export async function shareCard(card, fileName) {
  const files = await documentFiles(card, fileName);
  if (!navigator.canShare?.({ files })) return download(files);
  try {
    await navigator.share({ files });
    return 'done';
  } catch (error) {
    if (error.name === 'AbortError') return 'cancelled';
    if (error.name === 'NotAllowedError') return download(files);
    throw error;
  }
}

async function loadImage(blob) {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(blob), alt: '' });
  await image.decode();
  return image;
}

function removeSheets() {
  const sheets = document.getElementById(SHEETS_ID);
  sheets?.querySelectorAll('img').forEach(({ src }) => URL.revokeObjectURL(src));
  sheets?.remove();
}

/** Browsers do not say whether the print dialog was used or closed, so both give 'done'. */
export async function printCard(card) {
  const { pages } = await openCard(card.id);
  const images = await Promise.all(pages.map(loadImage));
  const style = Object.assign(document.createElement('style'), { textContent: PRINT_STYLE });
  const sheets = Object.assign(document.createElement('div'), { id: SHEETS_ID });
  sheets.append(style, ...images);
  removeSheets();
  document.body.append(sheets);
  window.print();
  // On phones print() returns while the dialog is open. The next touch or key shows it has closed.
  for (const type of ['pointerdown', 'keydown']) {
    window.addEventListener(type, removeSheets, { once: true, capture: true });
  }
  return 'done';
}

export async function saveCardToFiles(card, fileName) {
  return download(await documentFiles(card, fileName));
}

export async function saveCardToGallery(card, fileName) {
  const { pages } = await openCard(card.id);
  return download(
    pages.map((page, index) => named(page, index === 0 ? fileName : `${fileName} ${index + 1}`)),
  );
}
