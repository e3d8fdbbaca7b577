/** The phone's own camera stack decodes QR codes, so there is nothing to load. */
export const prepareScanner = async (): Promise<void> => undefined;

/** It also closes the camera by itself. */
export const watchCamera = () => () => undefined as void;
