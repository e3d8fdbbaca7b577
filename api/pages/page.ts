import { escapeHtml } from '@/domain/html';
import { callLink } from '@/domain/links';
import { PAW } from '@/theme/paw';
import { brand, type Colors, radii, SCHEMES } from '@/theme/tokens';
import type { Rows } from '../store';

/** HTML that is safe to put in a page as it is. */
class Markup {
  constructor(readonly text: string) {}
}
type Part = Markup | string | number | false | null | undefined | Part[];

const render = (part: Part): string =>
  part instanceof Markup
    ? part.text
    : Array.isArray(part)
      ? part.map(render).join('')
      : escapeHtml(String(part || ''));

/** A template in which every value stays text. */
export const markup = (pieces: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(pieces.map((piece, index) => piece + render(parts[index])).join(''));

const variables = ({ page, card, edge, ink, quiet, main, blue }: Colors) =>
  Object.entries({ page, card, edge, ink, quiet, main, accent: blue.ink, tint: blue.tint })
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

const STYLE = new Markup(`
:root { ${variables(SCHEMES.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(SCHEMES.dark)} } }
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--ink); font: 500 18px/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
main { display: grid; gap: 16px; max-width: 520px; margin: auto; padding: 16px }
header { display: grid; gap: 8px; padding: 28px 24px; border-radius: ${radii.banner}px; color: ${brand.white}; background: linear-gradient(135deg, ${brand.gradient.join()}) }
header svg { width: 56px; margin-bottom: 12px; fill: ${brand.stamp} }
h1 { font-size: 36px; line-height: 1.1; font-weight: 800; letter-spacing: -0.02em }
h2 { font-size: 22px; font-weight: 800 }
section { display: grid; gap: 12px; padding: 20px; border: 1px solid var(--edge); border-radius: ${radii.card}px; background: var(--card) }
section p { color: var(--quiet) }
a, output { padding: 16px; border-radius: ${radii.control}px; text-align: center; text-decoration: none; font-weight: 700; font-size: 20px; color: var(--accent); background: var(--tint) }
a.main { color: ${brand.white}; background: var(--main) }
output { font-size: 28px; letter-spacing: 0.08em }
ul { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; list-style: none }
li { padding: 6px 14px; border-radius: ${radii.pill}px; font-weight: 700; color: var(--accent); background: var(--tint) }
`);

/** A whole page in one small reply, with no script or font to wait for. */
export const publicPage = (title: string, intro: string, body?: Markup) =>
  markup`<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><meta name="robots" content="noindex">
<meta property="og:title" content="${title}"><meta property="og:description" content="${intro}">
<link rel="icon" href="data:,"><title>${title}</title><style>${STYLE}</style>
<main><header><svg viewBox="0 0 100 100" aria-hidden="true"><path d="${PAW}"/></svg><h1>${title}</h1><p>${intro}</p></header>${body}</main></html>`
    .text;

export const shopSection = ({ name, address, phone }: Rows['shops'], callClass = '') =>
  markup`<section><h2>${name}</h2>${address && markup`<p>${address}</p>`}
${phone && markup`<a class="${callClass}" href="${callLink(phone)}">Call ${phone}</a>`}</section>`;
