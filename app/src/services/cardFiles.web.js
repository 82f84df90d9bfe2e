import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const CARD_TYPES = ['application/pdf', 'image/png', 'image/jpeg'];

// One record a card, so that a card is stored whole or not at all.
const cards = createStore('arrival-card-files', 'cards-v1');

let timesCleared = 0;

export async function saveCardFiles(card, fetchBytes) {
  const clearedBefore = timesCleared;
  const files = await Promise.all([card.documentUrl, ...card.pageUrls].map((p) => fetchBytes(p)));
  if (timesCleared !== clearedBefore) return;

  const wrong = files.find(({ bytes, type }) => !CARD_TYPES.includes(type) || !bytes.length);
  if (wrong) throw new Error(`Empty or not a card file: ${wrong.type}`);
  // Bytes, since Safari's private windows cannot store a Blob.
  await set(card.id, files, cards);
}

export const storedCardIds = () => keys(cards);

export const removeCardFiles = (cardId) => del(cardId, cards);

/** Also drops the downloads that are under way. */
export async function clearCardFiles() {
  timesCleared += 1;
  await clear(cards);
}

/** The document, then its pages, or nothing if the card is not stored. */
async function blobsOf(cardId) {
  const files = (await get(cardId, cards)) ?? [];
  return files.map(({ bytes, type }) => new Blob([bytes], { type }));
}

const toDataUri = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** Data URIs, which the caller does not have to release. */
export async function readCardPages(cardId) {
  const [, ...pages] = await blobsOf(cardId);
  return Promise.all(pages.map(toDataUri));
}

export async function openCard(cardId) {
  const [document, ...pages] = await blobsOf(cardId);
  if (!document) throw new Error('The card is not stored in this browser');
  return { document, pages };
}
