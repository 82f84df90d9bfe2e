import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import * as actions from '../../src/services/cardActions';
import { clearCardFiles, saveCardFiles } from '../../src/services/cardFiles';
import { dataUri, fetchBytes, pdfCard, photoCard } from '../mocks/cards';

const { printCard, saveCardToFiles, saveCardToGallery, shareCard } = actions;

const nativeError = (code) => Object.assign(new Error(code), { code });
const contentsOf = (file) => [file.name, file.textSync()];
const filesGivenTo = (mock) => mock.mock.calls.map(([uri]) => contentsOf(new File(uri)));

beforeEach(async () => {
  await clearCardFiles();
  await saveCardFiles(pdfCard, fetchBytes);
  await saveCardFiles(photoCard, fetchBytes);
});

test.each([
  ['Arrival card ANNA', 'Arrival card ANNA.pdf'],
  ["../O'BRIEN, 12/03", 'O BRIEN 12 03.pdf'],
  ['บัตรขาเข้า', 'บัตรขาเข้า.pdf'],
  ['A'.repeat(300), `${'A'.repeat(60)}.pdf`],
  ['???', 'pdf-card.pdf'],
])('the document is shared under a usable name, twice over (%#)', async (fileName, expected) => {
  expect(await shareCard(pdfCard, fileName)).toBe('done');
  expect(await shareCard(pdfCard, fileName)).toBe('done');
  expect(filesGivenTo(shareAsync)[1]).toEqual([expected, 'the pdf']);
  expect(shareAsync.mock.calls[1][1].mimeType).toBe('application/pdf');
});

test('a PDF is printed as a file, and a picture as a page', async () => {
  expect(await printCard(pdfCard)).toBe('done');
  expect(await printCard(photoCard)).toBe('done');
  const [[pdf], [photo]] = printAsync.mock.calls;
  expect(new File(pdf.uri).textSync()).toBe('the pdf');
  expect(photo).toEqual({ html: expect.stringContaining(dataUri('/photo')) });
});

test("closing the print dialog is 'cancelled', and a failed job throws", async () => {
  printAsync.mockRejectedValueOnce(nativeError('ERR_PRINT_INCOMPLETE'));
  expect(await printCard(pdfCard)).toBe('cancelled');
  printAsync.mockRejectedValueOnce(nativeError('ERR_PRINTING_JOB_FAILED'));
  await expect(printCard(pdfCard)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('saving to files never replaces a file', async () => {
  const folder = new Directory(Paths.document, 'picked');
  folder.create();
  new File(folder, 'Card.pdf').write('an older file');
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(folder);
  expect(await saveCardToFiles(pdfCard, 'Card')).toBe('done');
  expect(Object.fromEntries(folder.list().map(contentsOf))).toEqual({
    'Card.pdf': 'an older file',
    'Card 2.pdf': 'the pdf',
  });
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  "closing the folder picker is 'cancelled' (%s)",
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(nativeError(code));
    expect(await saveCardToFiles(pdfCard, 'Card')).toBe('cancelled');
  },
);

test('the gallery gets each page, with write-only permission', async () => {
  expect(await saveCardToGallery(pdfCard, 'Card')).toBe('done');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(filesGivenTo(Asset.create)).toEqual([
    ['Card.png', 'first page'],
    ['Card 2.jpg', 'second page'],
  ]);
});

test("a refused gallery is 'denied'", async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await saveCardToGallery(pdfCard, 'Card')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test.each(Object.entries(actions))('%s throws for a card that is not stored', async (_, action) => {
  await expect(action({ ...pdfCard, id: 'other' }, 'Card')).rejects.toThrow('not stored');
});
