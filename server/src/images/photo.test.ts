import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawReceipt } from '../../../test/photos/receipt-photo';
import { openPhoto } from './photo';

const heic = await readFile(new URL('../../../test/photos/red-and-blue.heic', import.meta.url));
const plain = (width, height, background) => sharp({ create: { width, height, channels: 4, background } });
const opened = async (bytes, pixels = 1_000_000) => sharp(await (await openPhoto(bytes)).toJpeg(pixels));

async function colourAt(image, left, top) {
  const pixel = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((shade) => Math.round(shade / 255));
}

describe('a photo', () => {
  it('of 12 megapixels comes out upright, shrunk and without its position', async () => {
    const leftHalf = await plain(2000, 3000, 'red').png().toBuffer();
    const taken = await plain(4000, 3000, 'blue')
      .composite([{ input: leftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
      .jpeg()
      .toBuffer();
    const image = await opened(taken, 120_000);
    const { width, height, exif, icc, orientation } = await image.metadata();
    expect({ width, height, exif, icc, orientation }).toEqual({ width: 300, height: 400 });
    expect(await colourAt(image, 290, 10)).toEqual([1, 0, 0]);
  });

  it('in HEIC is known by its bytes', async () => {
    const image = await opened(heic);
    expect([await colourAt(image, 10, 30), await colourAt(image, 80, 30)]).toEqual([
      [1, 0, 0],
      [0, 0, 1],
    ]);
  });

  it.each(['png', 'webp'])('in transparent %s lies on white', async (format) => {
    const image = await opened(await plain(20, 20, '#0000').toFormat(format).toBuffer());
    expect(await colourAt(image, 5, 5)).toEqual([1, 1, 1]);
  });
});

describe('is refused', () => {
  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['a text', async () => Buffer.from('milk, eggs')],
    [
      'an SVG drawing',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a GIF', () => plain(9, 9, 'red').gif().toBuffer()],
    ['a HEIC cut short', async () => heic.subarray(0, -20)],
  ])('%s', async (_, file) => {
    await expect(openPhoto(await file())).rejects.toMatchObject({ code: 'not-an-image' });
  });

  it.each(['jpeg', 'png', 'webp'])('a %s cut short', async (format) => {
    const whole = await sharp(await drawReceipt())
      .toFormat(format)
      .toBuffer();
    await expect(openPhoto(whole.subarray(0, whole.length * 0.8))).rejects.toMatchObject({
      code: 'not-an-image',
    });
  });

  it('a file over 15 MB', async () => {
    await expect(openPhoto(Buffer.alloc(16 * 2 ** 20))).rejects.toMatchObject({
      code: 'too-large',
      message: expect.stringContaining('15 MB'),
    });
  });

  it('a small file whose header claims a huge picture', async () => {
    const jpeg = await plain(8, 8, 'red').jpeg().toBuffer();
    const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    for (const side of [5, 7]) jpeg.writeUInt16BE(30_000, frame + side);
    await expect(openPhoto(jpeg)).rejects.toMatchObject({
      code: 'too-large',
      message: expect.stringContaining('60 megapixels'),
    });
  });
});
