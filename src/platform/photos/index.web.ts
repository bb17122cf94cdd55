import { exifPosition, exifTime } from '@/core/video/exif';
import { pickFiles } from '../files/index.web';
import { PHOTO_SIZE, type PickPhotos } from './types';

/** A browser's picker takes no limit, so more photos than were asked for may come back. */
export const pickPhotos: PickPhotos = async () => {
  const picked = await pickFiles({ multiple: true, accept: 'image/*,.heic,.heif' });
  const { default: exifReader } = await import('exifreader');
  return Promise.all(
    picked
      .flatMap(({ file }) => file ?? [])
      .map(async (file) => {
        const tags = await exifReader.load(file, { expanded: true }).catch(() => null);
        return {
          name: file.name,
          position: exifPosition([tags?.gps?.Latitude], [tags?.gps?.Longitude]),
          takenAt: exifTime(tags?.exif?.DateTimeOriginal?.description),
          readJpeg: () => readJpeg(file),
        };
      }),
  );
};

async function readJpeg(file: File): Promise<string> {
  // The browser turns the picture upright as it decodes it.
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new Error(
      /\.hei[cf]$/i.test(file.name)
        ? 'This browser cannot open HEIC photos. Export it as a JPEG, with its location.'
        : 'This browser cannot open it as a picture.',
    );
  });
  const scale = PHOTO_SIZE / Math.min(bitmap.width, bitmap.height);
  const [width, height] = [bitmap.width * scale, bitmap.height * scale];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.toDataURL('image/jpeg', 0.9).split(',')[1];
}
