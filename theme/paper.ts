import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { SCHEMES } from './tokens';

function paperTheme(scheme: keyof typeof SCHEMES) {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { main, page, card, ink, edge } = SCHEMES[scheme];
  return {
    ...base,
    colors: { ...base.colors, primary: main, background: page, surface: card, onSurface: ink, outline: edge },
  };
}

export const PAPER_THEMES = { light: paperTheme('light'), dark: paperTheme('dark') };
