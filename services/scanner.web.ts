/** Loads the QR decoder from our own server. Left alone, expo-camera would fetch it from a CDN and hide the failure. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true });
}

const overrides = { locateFile: (name: string) => `/${name}` };

/** expo-camera leaves a stream running if it opens after its view has gone. What this returns stops them all, late ones too. */
export function watchCamera() {
  const devices = navigator.mediaDevices;
  const open = devices.getUserMedia;
  const streams: Promise<MediaStream>[] = [];
  devices.getUserMedia = (wanted) => {
    const stream = open.call(devices, wanted);
    streams.push(stream);
    return stream;
  };
  return () => {
    devices.getUserMedia = open;
    void Promise.allSettled(
      streams.map(async (stream) => (await stream).getTracks().forEach((track) => track.stop())),
    );
  };
}
