// ISO 4217's minor units. Intl's differ between devices, which would move the point in a stored price.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const decimalsOf = (currency: string) =>
  NO_DECIMALS.includes(currency) ? 0 : THREE_DECIMALS.includes(currency) ? 3 : 2;

/** A line's total, rounded half up once. The limits keep every step a safe integer. */
export const lineTotal = (unitPriceCents: number, quantity: number, discountPct: number) =>
  Math.floor((unitPriceCents * quantity * (100 - discountPct) + 50) / 100);

/** A made-up price, for a suggestion or an example: 40 is £40.00, but ¥4,000. */
export const samplePrice = (amount: number, currency: string) =>
  amount * 10 ** Math.max(2, decimalsOf(currency));

/** A price as it stands in a text field: "58.99". */
export const moneyText = (cents: number, currency: string) =>
  (cents / 10 ** decimalsOf(currency)).toFixed(decimalsOf(currency));
