import assert from 'node:assert/strict';
import { WriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { MAX_FILE_BYTES, MEGABYTE } from '../../rules/files.js';
import { assertRefused } from '../testing/client.js';
import { formWith, pdfOf, pictureOf, upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';
import { MAX_STORED_BYTES } from './store.js';

const practice = await startPractice();
after(practice.stop);
const guardian = await practice.addGuardian();
const send = (bytes, name) => guardian.post('/files', formWith(bytes, name));
const download = (fileKey, query = '') => guardian.ok.get(`/files/${fileKey}${query}`);
const listed = folder =>
  readdir(path.join(practice.context.settings.DATA_DIR, folder), { recursive: true });
const storedFiles = async () => (await listed('files')).filter(name => name.length > 2).sort();

async function redCorner(bytes) {
  const pixels = await sharp(bytes).resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const reds = [0, 3, 6, 9].map(at => pixels[at]);
  return ['top left', 'top right', 'bottom left', 'bottom right'][reds.indexOf(Math.max(...reds))];
}

test('a PDF of exactly 10 MB is stored byte for byte, and a byte more is refused', async () => {
  const pdf = pdfOf(MAX_FILE_BYTES);
  const { fileKey, ...facts } = await upload(guardian, pdf);
  assert.deepEqual(facts, { mime: 'application/pdf', size: MAX_FILE_BYTES });
  const { body, headers } = await guardian.get(`/files/${fileKey}`);
  assert.ok(body.equals(pdf));
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('cache-control'), 'no-store');
  assertRefused(await guardian.get(`/files/${fileKey}?size=thumb`), 404, 'not_found');
  for (const size of [MAX_FILE_BYTES + 1, 12 * MEGABYTE, 40 * MEGABYTE]) {
    assert.match(assertRefused(await send(pdfOf(size)), 413, 'too_large').message, /10 MB/);
  }
  assert.deepEqual(await listed('incoming'), []);
});

test('a photo and its thumbnail are upright and carry no metadata', async () => {
  const corners = { 1: 'top left', 3: 'bottom right', 6: 'top right', 8: 'bottom left' };
  for (const [orientation, corner] of Object.entries(corners)) {
    const photo = pictureOf({ width: 900, height: 600 })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 0/1' } })
      .withMetadata({ orientation: Number(orientation) });
    const { fileKey, width, size } = await upload(guardian, await photo.jpeg().toBuffer());
    assert.equal(width, orientation > 4 ? 600 : 900);
    assert.equal((await download(fileKey)).length, size);
    for (const query of ['', '?size=thumb']) {
      const stored = await download(fileKey, query);
      const { exif, xmp, iptc } = await sharp(stored).metadata();
      assert.deepEqual([await redCorner(stored), exif ?? xmp ?? iptc], [corner, undefined]);
    }
  }
});

test('a large photo is scaled down, and a long screenshot keeps its width', async () => {
  const photo = await pictureOf({ width: 4000, height: 3000 }).jpeg().toBuffer();
  assert.equal((await upload(guardian, photo)).width, 3072);
  const screenshot = await pictureOf({ width: 1080, height: 20_000 }).png().toBuffer();
  const { fileKey, mime, width, height } = await upload(guardian, screenshot);
  assert.deepEqual([mime, width, height], ['image/png', 1080, 20_000]);
  const thumbnail = await sharp(await download(fileKey, '?size=thumb')).metadata();
  assert.deepEqual([thumbnail.width, thumbnail.height], [480, 480]);
});

test('a PDF that was cut off is refused, also inside a later update', async () => {
  const updated = Buffer.concat([pdfOf(100_000), pdfOf().subarray('%PDF-1.4\n'.length)]);
  assert.equal((await send(updated)).status, 201);
  for (const cut of [pdfOf().subarray(0, 9), pdfOf().subarray(0, -3), updated.subarray(0, -40)]) {
    assert.match(assertRefused(await send(cut), 400, 'invalid').message, /cut off/);
  }
});

test('a PDF with bytes before its header is stored as it came', async () => {
  for (const lead of ['\n', '\ufeff', ' '.repeat(1023)]) {
    const pdf = Buffer.concat([Buffer.from(lead), pdfOf()]);
    const { fileKey, mime } = await upload(guardian, pdf);
    assert.equal(mime, 'application/pdf');
    assert.ok((await download(fileKey)).equals(pdf));
  }
});

test('a picture that would take too much memory is refused by its header alone', async () => {
  async function pngClaiming(width, height, options) {
    const png = await pictureOf().toColourspace('rgb16').png(options).toBuffer();
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }
  for (const [png, words] of [
    [await pngClaiming(30_001, 4), /longer than 30,000 pixels/],
    [await pngClaiming(4, 30_001), /longer than 30,000 pixels/],
    [await pngClaiming(4_000_000, 4), /longer than 30,000 pixels/],
    [await pngClaiming(30_000, 4000), /smaller size/],
    [await pngClaiming(12_000, 10_000, { progressive: true }), /smaller size/],
  ]) {
    assert.match(assertRefused(await send(png), 413, 'too_large').message, words);
  }
});

test('a large turned photo, which gets a process of its own, is treated alike', async () => {
  const turned = pictureOf({ width: 2400, height: 1200 }).withMetadata({ orientation: 6 });
  const photo = await turned.jpeg().toBuffer();
  const { fileKey, width } = await upload(guardian, photo);
  assert.deepEqual([width, await redCorner(await download(fileKey))], [1200, 'top right']);
  assertRefused(await send(photo.subarray(0, photo.length / 2)), 413, 'unsupported_type');
});

test('the type comes from the bytes, and a refusal names it', async () => {
  assert.equal((await send(pdfOf(), 'Résumé 写真.jpg')).body.mime, 'application/pdf');
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  const gif = await pictureOf().gif().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const [bytes, words] of [
    [heic, /HEIC/],
    [Buffer.from('\0\0\0\x18ftypheis\0\0\0\0mif1heis'), /HEIC/],
    [gif, /GIF/],
    [svg, /JPEG, PNG or PDF/],
  ]) {
    const { message } = assertRefused(await send(bytes, 'photo.jpg'), 413, 'unsupported_type');
    assert.match(message, words);
  }
});

test('a picture that is cut off or has over 120 megapixels is refused', async () => {
  const before = await storedFiles();
  for (const format of ['jpeg', 'png']) {
    const whole = await pictureOf({ width: 900, height: 600 }).toFormat(format).toBuffer();
    for (const length of [60, whole.length / 2]) {
      assertRefused(await send(whole.subarray(0, length)), 413, 'unsupported_type');
    }
  }
  const huge = await pictureOf().jpeg().toBuffer();
  const sizeInHeader = huge.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  huge.writeUInt16BE(10_001, sizeInHeader);
  huge.writeUInt16BE(12_000, sizeInHeader + 2);
  assert.match(assertRefused(await send(huge), 413, 'too_large').message, /120 megapixels/);
  assert.deepEqual(await storedFiles(), before);
});

test('a request that is not one file is told what to send', async () => {
  const [two, misnamed] = [formWith(pdfOf()), new FormData()];
  two.append('file', new Blob([pdfOf()]));
  misnamed.set('photo', new Blob([pdfOf()]));
  for (const body of [undefined, { file: 'x' }, two, misnamed, formWith('')]) {
    assert.ok(assertRefused(await guardian.post('/files', body), 400, 'invalid').fields.file);
  }
});

test('an upload that is cut off leaves nothing behind', async () => {
  const sending = request(`${practice.url}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${guardian.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
    },
  }).on('error', () => {});
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  sending.write(pdfOf(MEGABYTE));
  const entries = () => listed('incoming').catch(() => ['being removed']);
  for (let tries = 0; tries < 1000 && (await entries()).length < 2; tries++) await sleep(20);
  assert.equal((await entries()).length, 2);
  sending.destroy();
  for (let tries = 0; tries < 1000 && (await entries()).length > 0; tries++) await sleep(20);
  assert.deepEqual(await entries(), []);
});

test("an account's cap holds when uploads race for its last bytes", async () => {
  const family = await practice.addGuardian();
  const usage = { uploaderId: family.id, bytes: MAX_STORED_BYTES.guardian - 2500 };
  await practice.context.db.insertInto('fileUsage').values(usage).execute();
  const before = await storedFiles();
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => family.post('/files', formWith(pdfOf(1000)))),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 201, 409, 409, 409]);
  assert.equal((await storedFiles()).length, before.length + 2);
});

test('a full disk is named as the cause, and the next upload works', async t => {
  const full = Object.assign(new Error('no space'), { code: 'ENOSPC', syscall: 'write' });
  t.mock.method(practice.context.log, 'error', () => {});
  const writes = ['_write', '_writev'].map(name =>
    t.mock.method(WriteStream.prototype, name, (...given) => given.at(-1)(full)),
  );
  assert.match(assertRefused(await send(pdfOf(MEGABYTE)), 503, 'unavailable').message, /space/);
  for (const write of writes) write.mock.restore();
  assert.deepEqual(await listed('incoming'), []);
  assert.equal((await send(pdfOf())).status, 201);
});
