import { Directory, File, Paths } from 'expo-file-system';

const EXTENSIONS = { 'application/pdf': '.pdf', 'image/png': '.png', 'image/jpeg': '.jpg' };
// A card is written here, then renamed, so a folder named after a card is always whole.
const UNFINISHED = '.unfinished';

const cardsFolder = () => new Directory(Paths.document, 'cards-v1');
const copiesFolder = () => new Directory(Paths.cache, 'card-copies');

let timesCleared = 0;

function folderOf(cardId, parent = cardsFolder()) {
  if (!/^[\w-]+$/.test(cardId)) throw new Error('Not a card id');
  return new Directory(parent, cardId);
}

function remove(entry) {
  if (entry.exists) entry.delete();
}

export async function saveCardFiles(card, fetchBytes) {
  const folder = folderOf(card.id);
  const clearedBefore = timesCleared;
  const files = await Promise.all([card.documentUrl, ...card.pageUrls].map((p) => fetchBytes(p)));
  if (timesCleared !== clearedBefore) return;

  const unfinished = new Directory(cardsFolder(), UNFINISHED);
  remove(unfinished);
  unfinished.create({ intermediates: true });
  try {
    files.forEach(({ bytes, type }, index) => {
      // A hotel's Wi-Fi answers any request with its sign-in page.
      if (!EXTENSIONS[type] || !bytes.length) throw new Error(`Empty or not a card file: ${type}`);
      const name = String(index).padStart(3, '0') + EXTENSIONS[type];
      new File(unfinished, name).write(bytes);
    });
  } catch (error) {
    remove(unfinished);
    throw error;
  }
  remove(folder);
  unfinished.rename(card.id);
}

export async function storedCardIds() {
  const folder = cardsFolder();
  const names = folder.exists ? folder.list().map(({ name }) => name) : [];
  return names.filter((name) => name !== UNFINISHED);
}

export async function removeCardFiles(cardId) {
  remove(folderOf(cardId));
  remove(folderOf(cardId, copiesFolder()));
}

/** Also drops the downloads that are under way. */
export async function clearCardFiles() {
  timesCleared += 1;
  remove(cardsFolder());
  remove(copiesFolder());
}

/** The document, then its pages, or nothing if the card is not stored. */
function filesOf(cardId) {
  const folder = folderOf(cardId);
  return folder.exists ? folder.list().sort((a, b) => (a.name < b.name ? -1 : 1)) : [];
}

/** Data URIs, so that the viewer's WebView needs no access to files. */
export async function readCardPages(cardId) {
  return Promise.all(
    filesOf(cardId)
      .slice(1)
      .map(async (file) => {
        const type = Object.keys(EXTENSIONS).find((key) => EXTENSIONS[key] === file.extension);
        return `data:${type};base64,${await file.base64()}`;
      }),
  );
}

export async function openCard(cardId) {
  const [document, ...pages] = filesOf(cardId);
  if (!document) throw new Error('The card is not stored on this device');
  return { document, pages };
}

/** A copy under a readable name, for another app. It is removed with its card. */
export async function copyCardFile(cardId, file, name) {
  const folder = folderOf(cardId, copiesFolder());
  folder.create({ intermediates: true, idempotent: true });
  const copy = new File(folder, name + file.extension);
  await file.copy(copy, { overwrite: true });
  return copy;
}
