import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first: it is the same engine, without a window's toolbars to draw for every page. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** How Playwright starts the Chromium that is already on this machine. */
export function chromiumOptions(args: string[] = []) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return { executablePath, args: ['--disable-quic', ...args] };
}
