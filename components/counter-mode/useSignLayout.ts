import { useWindowDimensions } from 'react-native';
import { useLook } from '@/contexts/look';

/** Counter Mode cannot scroll, so it goes by the screen's shape, and sets smaller where there is less room. */
export function useSignLayout() {
  const { narrow } = useLook();
  const { width, height } = useWindowDimensions();
  const wide = !narrow && width > height;
  return { width, height, narrow, wide, tight: narrow || height < (wide ? 760 : 1150) };
}
