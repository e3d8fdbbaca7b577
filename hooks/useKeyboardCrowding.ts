import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const CRAMPED_HEIGHT = 480;

/** Whether the keyboard has taken most of a view's height, as it does on a tablet in landscape. */
export function useKeyboardCrowding() {
  const [crowded, setCramped] = useState(false);
  const tallest = useRef({ width: 0, height: 0 });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width !== tallest.current.width || layout.height > tallest.current.height)
      tallest.current = layout;
    setCramped(layout.height < Math.min(CRAMPED_HEIGHT, tallest.current.height * 0.7));
  }

  return { crowded, onLayout };
}
