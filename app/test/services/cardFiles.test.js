import { File, Paths } from 'expo-file-system';
import {
  clearCardFiles,
  copyCardFile,
  openCard,
  readCardPages,
  removeCardFiles,
  saveCardFiles,
  storedCardIds,
} from '../../src/services/cardFiles';
import { dataUri, fetchBytes, pdfCard, photoCard } from '../mocks/cards';

const withLastPage = (answer) => (path) => (path === '/page-2' ? answer() : fetchBytes(path));
const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? [entry.name] : filesIn(entry)));
const allFiles = () => [...filesIn(Paths.document), ...filesIn(Paths.cache)];

beforeEach(clearCardFiles);
afterEach(() => jest.restoreAllMocks());

test('a saved card is listed, and its pages are read back', async () => {
  expect(await storedCardIds()).toEqual([]);
  expect(await readCardPages(pdfCard.id)).toEqual([]);
  await saveCardFiles(pdfCard, fetchBytes);
  expect(await storedCardIds()).toEqual([pdfCard.id]);
  expect(await readCardPages(pdfCard.id)).toEqual([dataUri('/page-1'), dataUri('/page-2')]);
});

test('pages keep their order past nine', async () => {
  const pageUrls = [...Array(9).fill('/page-1'), '/page-2', '/photo'];
  await saveCardFiles({ ...pdfCard, pageUrls }, fetchBytes);
  expect(await readCardPages(pdfCard.id)).toEqual(pageUrls.map(dataUri));
});

test('cards that download at the same time stay apart', async () => {
  await Promise.all([pdfCard, photoCard, pdfCard].map((card) => saveCardFiles(card, fetchBytes)));
  expect((await storedCardIds()).sort()).toEqual([pdfCard.id, photoCard.id]);
  expect(await readCardPages(photoCard.id)).toEqual([dataUri('/photo')]);
});

test.each([
  ['a lost connection', () => Promise.reject(new Error('offline')), 'offline'],
  ['a Wi-Fi sign-in page', () => ({ bytes: Uint8Array.of(60), type: 'text/html' }), 'text/html'],
  ['an empty file', () => ({ bytes: new Uint8Array(), type: 'image/png' }), 'Empty'],
])('%s stores nothing, and spares an earlier copy', async (_, answer, message) => {
  await expect(saveCardFiles(pdfCard, withLastPage(answer))).rejects.toThrow(message);
  expect(await storedCardIds()).toEqual([]);
  expect(allFiles()).toEqual([]);

  await saveCardFiles(pdfCard, fetchBytes);
  await expect(saveCardFiles(pdfCard, withLastPage(answer))).rejects.toThrow(message);
  expect(await readCardPages(pdfCard.id)).toHaveLength(2);
});

test('a full disk stores nothing', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    if (this.extension === '.jpg') throw new Error('No space left');
    write.call(this, bytes);
  });
  await expect(saveCardFiles(pdfCard, fetchBytes)).rejects.toThrow('No space left');
  expect(allFiles()).toEqual([]);
});

test('removing a card removes its shared copies, and no other card', async () => {
  await saveCardFiles(pdfCard, fetchBytes);
  await saveCardFiles(photoCard, fetchBytes);
  await copyCardFile(pdfCard.id, (await openCard(pdfCard.id)).document, 'Shared');
  await removeCardFiles(pdfCard.id);
  await removeCardFiles('never-stored');
  await expect(removeCardFiles('')).rejects.toThrow('Not a card id');
  expect(await storedCardIds()).toEqual([photoCard.id]);
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('clearing leaves nothing, even of a download that was under way', async () => {
  await saveCardFiles(photoCard, fetchBytes);
  await copyCardFile(photoCard.id, (await openCard(photoCard.id)).document, 'Shared');
  const download = saveCardFiles(pdfCard, fetchBytes);
  await clearCardFiles();
  await download;
  expect(allFiles()).toEqual([]);
});
