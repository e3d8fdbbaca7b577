import { messageLink } from '@/domain/links';

/** A browser cannot be asked. Phones have messaging, and so do iPads, which call themselves Macs. */
export const canMessage = async () => /iPhone|iPad|Macintosh|Android.*Mobile/.test(navigator.userAgent);

/** Hands a link to whichever app opens it, leaving this page where it is. */
export const openLink = async (url: string): Promise<unknown> => window.open(url, '_self');

export const openMessage = (phone: string, text: string) => openLink(messageLink(phone, text));

export const canShare = () => 'share' in navigator;

export const shareText = (text: string): Promise<unknown> =>
  navigator
    .share({ text })
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : Promise.reject(error)));
