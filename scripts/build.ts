import { execFileSync } from 'node:child_process';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';
import { writePublicFiles } from './public-files';

const WEB = 'dist/web';

async function buildWebApp() {
  await writePublicFiles();
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', WEB],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

  // Only a built page names a service worker, so the dev server's pages are never cached.
  const page = join(WEB, 'index.html');
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('</head>', '<meta name="service-worker" content="/sw.js"></head>'),
  );
  await cp(require.resolve('@expo-google-fonts/figtree/LICENSE_FONT'), join(WEB, 'figtree-licence.txt'));
}

/** Lets the counter open with no network. A new release takes over as soon as it is downloaded. */
const buildServiceWorker = () =>
  generateSW({
    swDest: join(WEB, 'sw.js'),
    globDirectory: WEB,
    globPatterns: ['**/*.{html,js,css,ttf,woff2,ico,wasm}'],
    // The default would leave out our fonts, which Expo keeps under assets/node_modules. The whole icon fonts are never loaded.
    globIgnores: ['**/{MaterialCommunityIcons,Ionicons}*'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|t|offer)\//],
    runtimeCaching: [
      {
        urlPattern: /\/api\/logos\//,
        handler: 'CacheFirst',
        options: { cacheName: 'logos', expiration: { maxEntries: 4 } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });

async function compressFiles() {
  const names = (await readdir(WEB, { recursive: true })).filter((name) =>
    /\.(js|css|ttf|wasm|ico)$/.test(name),
  );
  await Promise.all(
    names.map(async (name) => {
      const bytes = await readFile(join(WEB, name));
      await writeFile(join(WEB, `${name}.br`), await promisify(brotliCompress)(bytes));
      await writeFile(join(WEB, `${name}.gz`), await promisify(gzip)(bytes));
    }),
  );
}

async function main() {
  await build({
    entryPoints: ['api/main.ts', 'api/lists/reader-main.ts'],
    outdir: 'dist/api',
    bundle: true,
    platform: 'node',
    // Bundling the libraries leaves out their unused parts, which the server would otherwise hold in memory.
    external: ['@node-rs/argon2', 'pg-native'],
    minifyWhitespace: true,
    lineLimit: 200,
  });
  await buildWebApp();
  await buildServiceWorker();
  await compressFiles();
}

void main();
