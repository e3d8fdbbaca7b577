import { messageLink } from '@/domain/links';

/** A browser cannot be asked. Phones have messaging, and so do iPads, which call themselves Macs. */
export const canMessage = async () => /iPhone|iPad|Macintosh|Android.*Mobile/.test(navigator.userAgent);

export const openMessage = async (phone: string, text: string): Promise<unknown> =>
  window.open(messageLink(phone, text), '_self');

export const canShare = () => 'share' in navigator;

export const shareText = (text: string): Promise<unknown> =>
  navigator
    .share({ text })
    .catch((error: Error) => (error.name === 'AbortError' ? undefined : Promise.reject(error)));
