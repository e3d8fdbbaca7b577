import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { invalid } from '@/domain/refusal';

// Even pure noise at this size fits the server's limit as a PNG, which keeps a logo's transparency.
const LONGEST_SIDE = 480;

/** Lets the owner choose a picture, and answers with it shrunk, as PNG in base64. Null if they change their mind. */
export async function pickLogo(): Promise<string | null> {
  try {
    const [picture] = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets ?? [];
    if (!picture) return null;
    const side = picture.width >= picture.height ? 'width' : 'height';
    const image = await ImageManipulator.manipulate(picture.uri)
      .resize({ [side]: Math.min(LONGEST_SIDE, picture[side] || LONGEST_SIDE) })
      .renderAsync();
    return (await image.saveAsync({ format: SaveFormat.PNG, base64: true })).base64 ?? null;
  } catch {
    throw invalid('logo', 'That file is not a picture. Choose a PNG or JPEG.');
  }
}
