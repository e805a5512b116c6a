import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileFormatOf } from './file-format.js';
import { PDF } from './files.js';

const mimeOf = (text, detected) =>
  fileFormatOf(
    Uint8Array.from(text, letter => letter.charCodeAt(0)),
    detected,
  ).mime;

test("a PDF's header may start anywhere in the first 1,024 bytes", () => {
  for (const length of [0, 1, 1023]) assert.equal(mimeOf(`${'\n'.repeat(length)}%PDF-1.7`), PDF);
  assert.equal(mimeOf(`${'\n'.repeat(1024)}%PDF-1.7`), undefined);
  assert.equal(mimeOf('Please send the %PDF again'), undefined);
});

test('a picture or an archive that holds a PDF header stays what it is', () => {
  for (const mime of ['image/jpeg', 'application/zip']) {
    assert.equal(mimeOf('....%PDF-1.4', { mime }), mime);
  }
});

test('every HEIF brand is a picture, and a film stays a film', () => {
  const detected = { mime: 'video/mp4' };
  for (const brand of 'heic heix heim heis hevc hevx hevm hevs mif1 mif2 msf1'.split(' ')) {
    assert.equal(mimeOf(`\0\0\0\nftyp${brand}`, detected), 'image/heic', brand);
  }
  assert.equal(mimeOf('\0\0\0\x18ftypavci\0\0\0\0avcimif1', detected), 'image/heic');
  assert.equal(mimeOf('\0\0\0\x14ftypavif\0\0\0\0mif1', { mime: 'image/avif' }), 'image/avif');
  assert.equal(mimeOf('\0\0\0\x14ftypisom\0\0\0\0mp41mif1', detected), 'video/mp4');
});
