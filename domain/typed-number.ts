export type Reading = { value: number } | { problem: string };

const THOUSANDS = /^[1-9]\d{0,2}([ .,'])(?:\d{2,3}\1)*\d{3}$/;

/** Reads a number typed with a point or a comma, as a whole count of its smallest unit: "4,5" with 2 decimals is 450. */
export function readNumber(typed: string, decimals: number): Reading {
  const text = typed.normalize('NFKC').replace(/’/g, "'").trim();
  const unclear = { problem: `Enter a number such as ${(12.5 - (decimals ? 0 : 0.5)).toFixed(decimals)}` };
  if (/^[-−–]/.test(text)) return { problem: 'It cannot be less than zero' };
  // Normalising turns a raised or circled digit into a plain one, and 12² is not 122.
  if (!/\d/.test(text) || /[²³¹\u2070-\u24ff]/.test(typed)) return unclear;

  const scaled = (whole: string, fraction = '') => ({
    value: Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0')),
  });

  if (THOUSANDS.test(text)) {
    const couldBeDecimal = decimals > 0 && /^\d+[.,]\d+$/.test(text);
    if (!couldBeDecimal) return scaled(text);
    if (decimals < 3 || text.includes(',')) {
      const small = Number(text.replace(',', '.')).toFixed(decimals);
      return { problem: `${text} can be read two ways. Type ${text.replace(/\D/, '')} or ${small}` };
    }
  }

  const [, whole = '', mark = '', fraction = ''] = /^(.*?)(?:([.,])(\d*))?$/s.exec(text) ?? [];
  const grouped = THOUSANDS.test(whole) && !whole.includes(mark);
  if (!grouped && !/^\d*$/.test(whole))
    return /^[\d.,]+$/.test(text) ? { problem: 'Use only one decimal point or comma' } : unclear;
  const significant = fraction.replace(/0+$/, '');
  if (significant.length > decimals)
    return { problem: decimals ? `Use at most ${decimals} decimals` : 'Use a whole number' };
  return scaled(whole, significant);
}
