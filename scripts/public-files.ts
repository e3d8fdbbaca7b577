import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { webManifest } from '@/domain/web-manifest';
import { PAW } from '@/theme/paw';
import { brand, SCHEMES } from '@/theme/tokens';

/** The page that Expo adds the app to. It shows the mark at once, while the rest downloads. */
const PAGE = `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><title>Wagtill</title>
<meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
<style>
html, body, #root { height: 100%; margin: 0 }
body { overflow: hidden; background: ${SCHEMES.light.page} }
@media (prefers-color-scheme: dark) { body { background: ${SCHEMES.dark.page} } }
#root { display: flex }
#splash { position: fixed; inset: 0; margin: auto; width: 64px; height: 64px; padding: 24px; border-radius: 30px; fill: ${brand.white}; background: linear-gradient(135deg, ${brand.gradient.join()}) }
</style></head>
<body><noscript>Wagtill needs JavaScript.</noscript>
<svg id="splash" role="img" aria-label="Wagtill" viewBox="0 0 100 100"><path d="${PAW}"/></svg>
<div id="root"></div></body></html>`;

/** Keeps each icon whose name stands in quotes anywhere in the screens' code. */
async function usedIcons() {
  let code = '';
  for (const folder of ['app', 'components', 'contexts', 'hooks'])
    for (const name of await readdir(folder, { recursive: true }))
      if (/\.tsx?$/.test(name)) code += await readFile(`${folder}/${name}`, 'utf8');
  const used = Object.entries(glyphs).filter(
    ([name]) => code.includes(`'${name}'`) || code.includes(`"${name}"`),
  );
  const font = await readFile(
    require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
  );
  return subsetFont(font, String.fromCodePoint(...used.map(([, point]) => point)), {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
}

/** Writes the web app's own files that are made from others. Left alone, the QR decoder would load from a CDN. */
export async function writePublicFiles() {
  await cp(require.resolve('zxing-wasm/reader/zxing_reader.wasm'), 'public/zxing_reader.wasm');
  await writeFile('public/counter.webmanifest', JSON.stringify(webManifest('Wagtill', '/counter')));
  await writeFile('public/index.html', PAGE);
  await writeFile('public/icons.woff2', await usedIcons());
}
