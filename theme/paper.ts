import { DefaultTheme } from 'react-native-paper';
import { SCHEMES } from './tokens';

function paperTheme(scheme: keyof typeof SCHEMES) {
  const { main, page, card, ink, edge } = SCHEMES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: main,
      background: page,
      surface: card,
      onSurface: ink,
      outline: edge,
    },
  };
}

export const PAPER_THEMES = { light: paperTheme('light'), dark: paperTheme('dark') };
