/** What a browser needs to install the counter, or a member's card, on a home screen. */
export const webManifest = (name: string, startUrl: string) => ({
  id: startUrl,
  name,
  short_name: name,
  start_url: startUrl,
  scope: '/',
  display: 'standalone',
  theme_color: '#1552E0',
  background_color: '#1552E0',
  icons: [192, 512].map((size) => ({
    src: `/icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
});
