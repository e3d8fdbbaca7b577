import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Answers in base64. */
export async function toPngOfSize(uri: string, size: { width: number; height: number }) {
  const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.PNG, base64: true })).base64 ?? null;
}
