/** Loads the QR decoder from our own server. Left alone, expo-camera would fetch it from a CDN and hide the failure. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
}

const overrides = { locateFile: (name: string) => `/${name}` };
