import sharp from 'sharp';

// A picture whose top left quarter is red and whose rest is blue, so that a turn shows.
export function pictureOf({ width = 120, height = 80 } = {}) {
  const area = (w, h, background) => ({ create: { width: w, height: h, channels: 3, background } });
  const corner = area(Math.ceil(width / 2), Math.ceil(height / 2), 'red');
  return sharp(area(width, height, 'blue')).composite([{ input: corner, top: 0, left: 0 }]);
}

const ONE_PAGE = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`;

export const pdfOf = (size = ONE_PAGE.length) => Buffer.from(ONE_PAGE.padEnd(size));

// Each page says its own number, as "This is page 2".
export function pdfWithPages(count) {
  const numbers = Array.from({ length: count }, (_, index) => index + 1);
  const font = '/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>';
  const pages = numbers.map(number => {
    const text = `BT /F 40 Tf 60 740 Td (This is page ${number}) Tj ET`;
    return `${number}1 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]${font}/Contents ${number}2 0 R>> endobj
${number}2 0 obj <</Length ${text.length}>> stream\n${text}\nendstream endobj`;
  });
  return Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[${numbers.map(number => `${number}1 0 R`).join(' ')}]/Count ${count}>> endobj
${pages.join('\n')}
trailer <</Root 1 0 R>>
%%EOF
`);
}

export function formWith(bytes, name = 'upload') {
  const form = new FormData();
  form.set('file', new Blob([bytes]), name);
  return form;
}

// Gives `{fileKey, mime, size, width, height}`. With no bytes it uploads a small JPEG.
export const upload = async (person, bytes) =>
  person.ok.post('/files', formWith(bytes ?? (await pictureOf().jpeg().toBuffer())));
