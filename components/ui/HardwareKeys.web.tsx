import { hearKey } from '@/services/key-reader';
import { noteKey } from '@/services/us-keys';

window.addEventListener(
  'keydown',
  (event) => {
    noteKey(event);
    const typing = event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement;
    if (typing || event.ctrlKey || event.metaKey || !hearKey(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
  },
  true,
);

/** A page hears every key by itself, so no screen needs to do anything. */
export const HardwareKeys = () => null;
