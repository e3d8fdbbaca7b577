const CHECK_FOR_RELEASE_MS = 60 * 60_000;

/** A browser offers hashing, the camera and the wake lock only over HTTPS or on localhost. */
export const isSecureHost = () => window.isSecureContext;

/** IndexedDB, unlike localStorage, tells other windows nothing. */
const otherWindows = new BroadcastChannel('wagtill');
export const tellOtherWindows = (key?: string) => otherWindows.postMessage(key);

export function onOtherWindowWrite(listener: (key: string) => void) {
  const listening = new AbortController();
  window.addEventListener('storage', ({ key }) => listener(key ?? ''), listening);
  otherWindows.addEventListener('message', ({ data }) => listener(data ?? ''), listening);
  return () => listening.abort();
}

/** Safari gives a page its first wake lock only during a touch. */
export function onEveryTouch(listener: () => void) {
  window.addEventListener('pointerup', listener, true);
  return () => window.removeEventListener('pointerup', listener, true);
}

/** Takes the page's own splash away, and from then on keeps the app above Safari's keyboard, which only covers a page. */
export function showApp() {
  document.getElementById('splash')?.remove();
  const view = window.visualViewport;
  view?.addEventListener('resize', () => {
    const covered = view.height * view.scale < document.documentElement.clientHeight - 1;
    document.body.style.height = covered ? `${view.height * view.scale}px` : '';
    if (covered) window.scrollTo(0, 0);
  });
}

/** Installs the service worker that the build names. A new release shows at the next load, never in the middle of a sale. */
export function keepAppOffline(loadTheRest: () => Promise<unknown>) {
  void navigator.storage?.persist?.();
  const worker = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]')?.content;
  if (!worker) return undefined;
  const whenOffline = () => undefined;
  const check = () =>
    navigator.serviceWorker
      ?.register(worker)
      .then((registration) => registration.update())
      .catch(whenOffline);
  void check();
  // A new release deletes this one's files, so the parts that load on demand cannot wait until they are wanted.
  navigator.serviceWorker?.ready.then(loadTheRest).catch(whenOffline);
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
