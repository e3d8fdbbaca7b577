const CHECK_FOR_RELEASE_MS = 60 * 60_000;

/** A browser offers hashing, the camera and the wake lock only over HTTPS or on localhost. */
export const isSecureHost = () => window.isSecureContext;

export function onOtherWindowWrite(listener: (key: string) => void) {
  const heard = ({ key }: StorageEvent) => listener(key ?? '');
  window.addEventListener('storage', heard);
  return () => window.removeEventListener('storage', heard);
}

/** Installs the service worker that the build names. A new release shows at the next load, never in the middle of a sale. */
export function keepAppOffline() {
  const worker = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]')?.content;
  if (!worker) return undefined;
  const whenOffline = () => undefined;
  const check = () =>
    navigator.serviceWorker
      ?.register(worker)
      .then((registration) => registration.update())
      .catch(whenOffline);
  void check();
  const timer = setInterval(check, CHECK_FOR_RELEASE_MS);
  return () => clearInterval(timer);
}

export const isUnplugged = () => !navigator.onLine;

export function askBeforeUnload() {
  const ask = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

/** Outlives a reload, and ends with the tab. */
export const draftStorage = sessionStorage;

/** Says what "Add to Home Screen" installs from this page. */
export function nameOnHomeScreen(name: string, manifestUrl: string) {
  document.title = name;
  document
    .querySelectorAll('link[rel=manifest], link[rel=apple-touch-icon], meta[name=apple-mobile-web-app-title]')
    .forEach((tag) => tag.remove());
  document.head.append(
    Object.assign(document.createElement('link'), { rel: 'manifest', href: manifestUrl }),
    Object.assign(document.createElement('link'), { rel: 'apple-touch-icon', href: '/icon-180.png' }),
    Object.assign(document.createElement('meta'), { name: 'apple-mobile-web-app-title', content: name }),
  );
}

/** Hands a link to whichever app opens it, leaving this page where it is. */
export const openLink = async (url: string): Promise<unknown> => window.open(url, '_self');
