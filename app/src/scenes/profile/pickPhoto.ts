import {LIMITS} from '@pinnie/contract/limits';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {launchImageLibraryAsync} from 'expo-image-picker';

const JPEG_QUALITY = 0.9;

/**
 * Opens the photo library, and resolves to the URI of a resized JPEG, or null if it is dismissed.
 * Converting here keeps the upload small, and covers HEIC, which the server cannot decode.
 */
export async function pickPhoto(): Promise<string | null> {
  const {assets} = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  const shorterSide = asset.width < asset.height ? 'width' : 'height';
  const image = await ImageManipulator.manipulate(asset.uri)
    .resize({[shorterSide]: LIMITS.photoSidePixels})
    .renderAsync();
  const {uri} = await image.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY});
  return uri;
}
