// What differs when the app runs in a browser: see host.web.ts. An installed app is one window, trusted and always at hand.

export const isSecureHost = () => true;

export const onOtherWindowWrite = (_listener: (key: string) => void) => () => undefined as void;

export const keepAppOffline = (): (() => void) | undefined => undefined;
