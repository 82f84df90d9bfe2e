import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { sampleTraveller } from '../../core/test/samples.js';
import { formOf, ok, refused } from './support/client.js';
import { cardPdf, cardPng } from './support/documents.js';
import { startGateway } from './support/gateway.js';
import { startTestServer } from './support/server.js';

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

async function setUp(t, settings, device) {
  const server = await startTestServer(t, settings);
  const [traveller, operator] = [await server.traveller(device), await server.operator()];
  const held = async (details) =>
    ok(operator.act(await traveller.apply({ arrivalDate: server.day(1), ...details }), 'claim'));
  return { server, traveller, operator, held };
}

test('a bad file is refused by its cause and changes nothing; good ones are read', async (t) => {
  const { traveller, operator, held } = await setUp(t);
  const application = await held();
  const long = await PDFDocument.create();
  for (let page = 0; page < 21; page += 1) long.addPage();
  const twoCodes = await cardPdf(['card', 'advert']);
  for (const [status, code, file, fields] of [
    [422, 'unsupported_file', Buffer.from('GIF89a')],
    [422, 'unreadable_file', Buffer.from('%PDF-1.7 and no more')],
    [422, 'unreadable_file', (await cardPng('card')).subarray(0, 90)],
    [422, 'no_qr_code', await blank(200, 200)],
    [422, 'several_qr_codes', twoCodes],
    [422, 'qr_not_in_file', twoCodes, { qrPayload: 'other' }],
    [413, 'too_large', Buffer.alloc(10 * 2 ** 20 + 1)],
    [413, 'too_large', Buffer.from(await long.save())],
    [413, 'too_large', await blank(8001, 5000)],
  ]) {
    await refused(operator.upload(application, { file, ...fields }), status, code);
  }
  assert.deepEqual(await operator.read(application), application);

  const preview = await ok(operator.post('/card-previews', formOf({ file: twoCodes })));
  assert.deepEqual(preview.codes.map(({ text }) => text).sort(), ['advert', 'card']);
  assert.match(preview.codes[0].image, /^data:image\/png;base64,/);
  for (const [qrPayload, file, fields] of [
    ['card', twoCodes, { qrPayload: 'card' }],
    [
      'photo',
      await sharp(await cardPng('photo'))
        .rotate(12, { background: 'white' })
        .greyscale()
        .jpeg()
        .toBuffer(),
    ],
    ['SAMPLE-SAMPLE01', readFileSync(new URL('../../samples/SAMPLE-card.pdf', import.meta.url))],
  ]) {
    const card = (await ok(operator.upload(application, { file, ...fields }))).cards.at(-1);
    assert.equal(card.qrPayload, qrPayload);
    await refused(traveller.get(card.documentUrl.replace('/operator', '')), 404, 'not_found');
  }
  const sample = await operator.get('/sample-card');
  const { codes } = await ok(operator.post('/card-previews', formOf({ file: sample.body })));
  assert.equal(
    sample.headers.get('content-disposition'),
    `attachment; filename="${codes[0].text}.pdf"`,
  );
});

for (const real of [true, false]) {
  test(`another person's card is ${real ? 'refused' : 'taken, with a test payment'}`, async (t) => {
    const { operator, held } = await setUp(t, real ? (await startGateway(t)).env : {});
    const card = { cardNumber: '0A1B2C3' };
    await ok(operator.upload(await held(), card));
    await ok(operator.upload(await held(), card));
    const stranger = await held({ travellers: [sampleTraveller(1)] });
    for (const fields of [
      { ...card, file: await cardPng('new') },
      { file: await cardPng('QR-0A1B2C3') },
    ]) {
      const { body } = await operator.upload(stranger, fields);
      assert.equal(body.error?.code, real ? 'duplicate_card' : undefined);
    }
  });
}

test('emails follow the address and never carry an outdated card', async (t) => {
  const { server, traveller, operator, held } = await setUp(t);
  const application = await held({ travellerCount: 2 });
  const sent = async () =>
    (await server.newEmails()).map(({ to, attachments }) => [to, attachments.length]);
  await operator.file(application);
  await sent();

  const moved = await ok(traveller.change(application, 'contact', { email: 'new@example.com' }));
  assert.deepEqual(await sent(), [['new@example.com', 2]]);
  await ok(
    traveller.change(
      application,
      'traveller',
      { givenNames: 'Toby' },
      { travellerId: application.travellers[1].id },
    ),
  );
  await ok(
    operator.act(application, `changes/${moved.changes[0].id}/reject`, {
      reason: 'Bounced $t(x) <b>',
    }),
  );
  const [rejection, cards] = await server.newEmails();
  assert.match(rejection.text, /The reason: Bounced \$t\(x\) <b>/);
  assert.deepEqual([cards.to, cards.attachments.length], ['mira@example.com', 1]);
  assert.match(cards.text, /on its way: TOBY QUILLFORD/);

  await operator.file(application);
  assert.match((await server.newEmails())[0].text, /sent before for: TOBY QUILLFORD\./);
  await ok(operator.act(application, 'refund', { reason: 'We were late.' }));
  assert.match((await server.newEmails())[0].text, /refunded £15\.00.*We were late\./s);
});

test('a Thai phone gets Thai dates with Gregorian years', async (t) => {
  const { server, held } = await setUp(t, {}, { locale: 'th-TH', currency: 'THB' });
  await held();
  assert.match((await server.newEmails())[0].text, /2 มีนาคม (ค\.ศ\. )?2031/);
});
