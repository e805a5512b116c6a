import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { sample } from '../server/testing/samples.js';
import { expect, snap, test } from './support/index.js';
import { chooseFile, decodedSize } from './support/uploads.js';

const samples = sample('files');
test.skip(Boolean(samples.skip), samples.skip);

const filesIn = kind =>
  readdirSync(path.join(samples.path, kind)).map(name => path.join(samples.path, kind, name));

// What the eye takes in: the upright picture on white, at 16 by 16.
const glanceAt = image =>
  sharp(image, { autoOrient: true })
    .flatten({ background: 'white' })
    .resize(16, 16, { fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();

async function difference(...images) {
  const [a, b] = await Promise.all(images.map(glanceAt));
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;
}

async function* uploadEach(practice, openAs, kind) {
  const family = await practice.addFamily();
  const page = await openAs(family, { path: '/app/records' });
  const button = name => page.getByRole('button', { name, exact: true });
  for (const file of filesIn(kind)) {
    const title = path.basename(file);
    await button('Upload').click();
    await chooseFile(page, file);
    await page.getByLabel('Title').fill(title);
    await button('Upload').click();
    await page.getByRole('button', { name: `${title} Document` }).click();
    await page.getByRole('button', { name: /^Open (photo|PDF)/ }).click();
    const [{ fileKey }] = (await family.ok.get(`/children/${family.child.id}/records`)).items;
    const stored = (query = '') => family.ok.get(`/files/${fileKey}${query}`);
    yield { page, file, title, stored };
    await snap(page, `sample-${title}`);
    await button('Close').click();
    await button('Back').click();
  }
  await snap(page, `samples-${kind}`);
}

for (const kind of ['jpeg', 'png']) {
  test(`every sample ${kind} shows upright and in its colours, with no metadata`, async ({
    practice,
    openAs,
  }) => {
    test.slow();
    for await (const { page, file, title, stored } of uploadEach(practice, openAs, kind)) {
      const picture = page.getByRole('dialog').getByRole('img', { name: title });
      const [width, height] = await decodedSize(picture);
      const { autoOrient } = await sharp(file).metadata();
      expect(width / height, title).toBeCloseTo(autoOrient.width / autoOrient.height, 2);
      const onScreen = await page.screenshot({ clip: await picture.locator('img').boundingBox() });
      for (const shown of [onScreen, await stored('?size=thumb')]) {
        expect(await difference(file, shown), title).toBeLessThan(12);
      }
      expect((await sharp(await stored()).metadata()).exif, title).toBeUndefined();
    }
  });
}

test('every sample PDF is stored byte for byte and is drawn', async ({ practice, openAs }) => {
  for await (const { page, file, title, stored } of uploadEach(practice, openAs, 'pdf')) {
    expect((await stored()).equals(readFileSync(file)), title).toBe(true);
    if (title.includes('password')) {
      await page.getByLabel("This PDF's password", { exact: true }).fill('openpassword');
      await page.getByRole('button', { name: 'Open', exact: true }).click();
    }
    const canvas = page.getByRole('document', { name: title }).locator('canvas').first();
    const darkest = async () => (await sharp(await canvas.screenshot()).stats()).channels[0].min;
    await expect.poll(darkest, title).toBeLessThan(128);
  }
});

test('a HEIC that the browser cannot read is refused by its format', async ({
  practice,
  openAs,
}) => {
  const family = await practice.addFamily();
  const page = await openAs(family, { path: `/app/upload/${family.child.id}` });
  await chooseFile(page, { name: 'photo.jpg', buffer: readFileSync(filesIn('heic')[0]) });
  await expect(page.getByRole('alert')).toContainText('This file is in HEIC format.');
});
