import { launchImageLibraryAsync } from 'expo-image-picker';
import { invalid } from '@/domain/refusal';
import { toPngOfSize } from './resize';

// Even pure noise at this size fits the server's limit as a PNG, which keeps a logo's transparency.
const LONGEST_SIDE = 480;

/** Lets the owner choose a picture, and answers with it shrunk, as PNG in base64. Null if they change their mind. */
export async function pickLogo(): Promise<string | null> {
  try {
    const [picture] = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets ?? [];
    if (!picture) return null;
    const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
    return await toPngOfSize(picture.uri, {
      width: Math.ceil(picture.width * scale),
      height: Math.ceil(picture.height * scale),
    });
  } catch {
    throw invalid('logo', 'That file is not a picture. Choose a PNG or JPEG.');
  }
}
