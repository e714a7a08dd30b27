import { AppError } from '@fuelmark/domain/errors';
import { PHOTO_LIMITS, type PhotoKind } from '@fuelmark/domain/media';
import { byteLength } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

/** A JPEG within PHOTO_LIMITS. `uri` is temporary and only for display. */
export interface Photo {
  /** Names the photo's media document, so that a repeated upload stores it once. */
  id: string;
  uri: string;
  base64: string;
}

export interface PhotoPicker {
  /** Returns null when the user cancels. */
  pickPhoto(source: PhotoSource, kind: PhotoKind): Promise<Photo | null>;
}

const ENCODING_ATTEMPTS = [
  { scale: 1, compress: 0.8 },
  { scale: 1, compress: 0.55 },
  { scale: 0.75, compress: 0.5 },
  { scale: 0.5, compress: 0.5 },
];

/** Re-encoding also drops the metadata, including the location. */
async function downscalePhoto(
  asset: ImagePicker.ImagePickerAsset,
  kind: PhotoKind,
): Promise<Photo> {
  const { maxSidePixels, maxBytes } = PHOTO_LIMITS[kind];
  const longSide = asset.width >= asset.height ? 'width' : 'height';
  for (const { scale, compress } of ENCODING_ATTEMPTS) {
    const size = { [longSide]: Math.round(Math.min(asset[longSide], maxSidePixels) * scale) };
    const context = ImageManipulator.manipulate(asset.uri).resize(size);
    const image = await context.renderAsync();
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress,
      base64: true,
    });
    // Each holds a native bitmap, which garbage collection would free much later.
    context.release();
    image.release();
    if (base64 && byteLength(base64) <= maxBytes) return { id: randomUUID(), uri, base64 };
  }
  throw new AppError('photoTooLarge', `The photo does not compress to maxBytes=${maxBytes}.`);
}

async function launchPicker(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'library') return ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' });
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) {
    throw new AppError('cameraPermissionDenied', `Camera permission status=${permission.status}.`);
  }
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source, kind) {
    const asset = (await launchPicker(source)).assets?.[0];
    return asset ? downscalePhoto(asset, kind) : null;
  },
};
