/** A JPEG's APP1 segment: a position, and the orientation "turn 90° clockwise to view". */
function exifSegment(position) {
  const tiff = Buffer.alloc(140);
  let at = tiff.write('MM\0*\0\0\0\x08', 'latin1');
  const directory = (entries) => {
    at = tiff.writeUInt16BE(entries.length, at);
    for (const [tag, type, count, value] of entries) {
      at = tiff.writeUInt16BE(type, tiff.writeUInt16BE(tag, at));
      at = tiff.writeUInt32BE(value, tiff.writeUInt32BE(count, at));
    }
    at += 4;
  };
  const [ASCII, SHORT, LONG, RATIONAL] = [2, 3, 4, 5];
  const orientation = [0x0112, SHORT, 1, 6 << 16];
  directory(position ? [orientation, [0x8825, LONG, 1, 38]] : [orientation]);
  if (position) {
    const letter = (text) => text.charCodeAt(0) << 24;
    directory([
      [1, ASCII, 2, letter(position.lat < 0 ? 'S' : 'N')],
      [2, RATIONAL, 3, 92],
      [3, ASCII, 2, letter(position.lon < 0 ? 'W' : 'E')],
      [4, RATIONAL, 3, 116],
    ]);
    for (const degrees of [position.lat, position.lon]) {
      for (const part of [Math.round(Math.abs(degrees) * 1e6), 1e6, 0, 1, 0, 1]) {
        at = tiff.writeUInt32BE(part, at);
      }
    }
  }
  return Buffer.concat([Buffer.of(0xff, 0xe1, 0, tiff.length + 8), Buffer.from('Exif\0\0'), tiff]);
}

/** Stored on its side. Upright, its top half is green and its bottom half blue. */
export async function photoAt(page, name, position) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 80, height: 60 });
    const context = canvas.getContext('2d');
    ['#00ff00', '#0000ff'].forEach((fillStyle, i) =>
      Object.assign(context, { fillStyle }).fillRect(40 * i, 0, 40, 60),
    );
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exifSegment(position), jpeg.subarray(2)]);
  return { name, mimeType: 'image/jpeg', buffer };
}
