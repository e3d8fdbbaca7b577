/** expo-image-manipulator first draws at full size, and older Safari refuses a canvas as large as a photograph. */
export async function toPngOfSize(uri: string, size: { width: number; height: number }) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = Object.assign(canvas.getContext('2d') as CanvasRenderingContext2D, {
    imageSmoothingQuality: 'high',
  });
  pen.drawImage(image, 0, 0, size.width, size.height);
  return canvas.toDataURL().split(',')[1] ?? null;
}
