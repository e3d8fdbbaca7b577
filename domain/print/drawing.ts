/** Something to print, in millimetres and black on white. The preview, the print and the PDF all render this. */
export interface Drawing {
  title: string;
  width: number;
  height: number;
  /** With a margin it prints on whatever paper is loaded. With none, the paper is the drawing's own size. */
  paper: { width: number; height: number; margin: number };
  /** Paths to cut along. */
  cuts: string[];
  lines: Line[];
  /** The black square alone. The layout leaves four modules of white around it. */
  qr: { value: string; x: number; y: number; size: number };
}

/** Text centred on x, standing on y. */
export interface Line {
  text: string;
  x: number;
  y: number;
  size: number;
  /** Figtree has only Latin letters. Other scripts are set in the system's bold. */
  latin: boolean;
}

export const CUT_WIDTH = 0.25;
export const QR_LEVEL = 'M';
export const A4 = { width: 210, height: 297, margin: 20 };

export const toPoints = (mm: number) => (mm * 72) / 25.4;

/** A text's width in ems, never too little. It is estimated so that every renderer breaks lines in the same places. */
function widthOf(text: string): number {
  let ems = 0;
  for (const letter of text) {
    if (/[ iIjl.,'’:;!|]/.test(letter)) ems += 0.3;
    else if (/[frt()ł-]/.test(letter)) ems += 0.44;
    else if (/[mwMW@%æœÆŒжмфшщыюЖМФШЩЫЮ]/.test(letter)) ems += 1.15;
    else if (letter > '\u0530') ems += 1.25;
    else
      ems +=
        (/[a-z]/.test(letter.normalize('NFD')) ? 0.6 : 0.78) +
        (letter > '\u036f' && letter !== letter.toLowerCase() ? 0.1 : 0);
  }
  return ems;
}

function wrap(pieces: readonly string[], ems: number): string[] {
  const lines: string[] = [];
  for (const piece of pieces) {
    const last = lines.at(-1);
    if (last !== undefined && widthOf((last + piece).trim()) <= ems) lines[lines.length - 1] = last + piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trim());
}

const LEADING = 1.15;
/** Below this size, breaking inside a word reads better than shrinking further. */
const SMALL = 1.9;

/** Sets the whole text as large as fits the box, on as many lines as it needs. */
export function fitText(
  text: string,
  box: { x: number; y: number; width: number; height: number },
  largest: number,
): Line[] {
  const words = text.match(/[^ -]*[ -]?/g) ?? [];
  for (let size = largest; ; size *= 0.97) {
    const lines = wrap(
      words.flatMap((word) => (size < SMALL && widthOf(word) * size > box.width ? [...word] : [word])),
      box.width / size,
    );
    const height = lines.length * size * LEADING;
    if (height > box.height || lines.some((line) => widthOf(line) * size > box.width)) continue;
    const top = box.y + (box.height - height) / 2;
    const latin = /^[ -\u017f’]*$/.test(text);
    return lines.map((line, index) => ({
      text: line,
      size,
      latin,
      x: box.x + box.width / 2,
      y: top + size * (LEADING * index + 0.92),
    }));
  }
}
