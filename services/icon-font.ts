import Ionicons from '@expo/vector-icons/Ionicons';

export const ICON_FONT = Ionicons.font;
