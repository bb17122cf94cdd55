import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { exifPosition, exifTime } from '@/core/video/exif';
import { PHOTO_SIZE, type PickPhotos } from './types';

export const pickPhotos: PickPhotos = async (limit) => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    exif: true,
    allowsMultipleSelection: true,
    selectionLimit: limit,
  });
  return (assets ?? []).map((asset) => ({
    name: asset.fileName ?? 'This photo',
    position: exifPosition(
      [asset.exif?.GPSLatitude, asset.exif?.GPSLatitudeRef],
      [asset.exif?.GPSLongitude, asset.exif?.GPSLongitudeRef],
    ),
    takenAt: exifTime(asset.exif?.DateTimeOriginal),
    readJpeg: () => readJpeg(asset),
  }));
};

// Skia cannot decode HEIC. The manipulator can, and turns the picture upright as it loads it.
async function readJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  context.resize(width < height ? { width: PHOTO_SIZE } : { height: PHOTO_SIZE });
  const image = await context.renderAsync();
  try {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
    if (!saved.base64) throw new Error('It could not be read.');
    return saved.base64;
  } finally {
    image.release();
    context.release();
  }
}
