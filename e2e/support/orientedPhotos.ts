/** The colors of an upright photo's quadrants, in reading order. */
export const UPRIGHT_COLORS = ['#f00', '#0f0', '#00f', '#fff'];

/** For EXIF orientations 1 to 8, the indexes of `UPRIGHT_COLORS` in the stored pixels. */
const STORED_QUADRANTS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

function drawQuadrants(colors) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 64 });
  const context = canvas.getContext('2d');
  colors.forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect((index % 2) * 32, Math.floor(index / 2) * 32, 32, 32);
  });
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

function addOrientationTag(jpeg, orientation) {
  const exifHeader = 'ffe10022457869660000';
  const tiffHeader = '4d4d002a00000008';
  const directory = `00010112000300000001000${orientation}000000000000`;
  const segment = Buffer.from(exifHeader + tiffHeader + directory, 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

/** Returns the same picture as eight files, one for each EXIF orientation. */
export function createOrientedPhotos(page) {
  return Promise.all(
    STORED_QUADRANTS.map(async (colorIndexes, index) => {
      const colors = [...colorIndexes].map((colorIndex) => UPRIGHT_COLORS[colorIndex]);
      const jpeg = Buffer.from(await page.evaluate(drawQuadrants, colors), 'base64');
      const orientation = index + 1;
      return {
        name: `${orientation}.jpg`,
        mimeType: 'image/jpeg',
        buffer: addOrientationTag(jpeg, orientation),
      };
    }),
  );
}

export function readQuadrantColors(imageLocator) {
  return imageLocator.evaluate(async (image) => {
    await image.decode();
    const context = new OffscreenCanvas(2, 2).getContext('2d');
    context.drawImage(image, 0, 0, 2, 2);
    const digits = [...context.getImageData(0, 0, 2, 2).data].map((value) =>
      value > 127 ? 'f' : '0',
    );
    return [0, 4, 8, 12].map((offset) => `#${digits.slice(offset, offset + 3).join('')}`);
  });
}
