// Stand-ins for the native modules, which have no device to run on here.

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-secure-store', () => {
  const held = new Map();
  return {
    getItemAsync: async (name) => held.get(name) ?? null,
    setItemAsync: async (name, value) => held.set(name, value),
    deleteItemAsync: async (name) => held.delete(name),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    getRandomBytes: randomBytes,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///figtree.ttf' }) }) },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const disk = new Map([['file:///figtree.ttf', 'FONT']]);
  function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      base64: async () => btoa(disk.get(uri)),
      arrayBuffer: async () => Uint8Array.from(Buffer.from(disk.get(uri))).buffer,
      write: (text) => disk.set(uri, text),
    };
  }
  return { File, Paths: { cache: 'file:///cache' }, disk };
});
