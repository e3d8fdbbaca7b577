// What differs when the app runs in a browser: see host.web.ts. An installed app is one window, trusted and always at hand.

export const isSecureHost = () => true;

export const onOtherWindowWrite = (_listener: (key: string) => void) => () => undefined as void;

export const keepAppOffline = (_loadTheRest: () => Promise<unknown>): (() => void) | undefined => undefined;

export const tellOtherWindows = (_key?: string) => undefined as void;

export const onEveryTouch = (_listener: () => void) => () => undefined as void;

export const showApp = () => undefined as void;

export const isUnplugged = () => false;

export const askBeforeUnload = (): (() => void) | undefined => undefined;

const drafts = new Map<string, string>();
/** An installed app has no reload for a draft to outlive. */
export const draftStorage = {
  getItem: (key: string) => drafts.get(key) ?? null,
  setItem: (key: string, text: string) => void drafts.set(key, text),
  removeItem: (key: string) => void drafts.delete(key),
};

export const nameOnHomeScreen = (_name: string, _manifestUrl: string) => undefined as void;
