/** Only the icons that the app uses, which is a tenth of the font. See scripts/public-files.ts. */
export const ICON_FONT = { ionicons: '/icons.woff2' };
