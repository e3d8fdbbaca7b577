import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import { ICON_FONT } from './icon-font';

export const FONT_FILES = { Figtree_500Medium, Figtree_700Bold, Figtree_800ExtraBold, ...ICON_FONT };
