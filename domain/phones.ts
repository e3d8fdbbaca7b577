import {
  type CountryCode,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

export const digitsOf = (text: string) => text.replace(/\D/g, '');

const regionOf = (country: string | null) =>
  country && isSupportedCountry(country) ? (country as CountryCode) : undefined;

/** A number that could be real, read as people in the shop's country write it. */
export function parsePhone(text: string, country: string | null) {
  function possible(spelling: string) {
    const number = parsePhoneNumberFromString(spelling, regionOf(country));
    return number?.isPossible() ? number : undefined;
  }
  return possible(text.replace(/^\W*00(?!11)/, '+')) ?? possible(text);
}

/** The same for every way to write one number. One that doesn't parse is its digits, and no number is empty. */
export const phoneKeyOf = (text: string, country: string | null): string =>
  parsePhone(text, country)?.number ?? digitsOf(text);

/** The digits of a whole or partial number that every way to write it contains. */
export function significantDigits(text: string, country: string | null): string {
  const region = regionOf(country);
  const whole = parsePhone(text, country)?.nationalNumber;
  if (whole && digitsOf(text).endsWith(whole)) return whole;
  const prefix = new RegExp(`^(\\+|00)${region ? getCountryCallingCode(region) : ''}0?|^0(?=\\d{4})`);
  return digitsOf(text.replace(/[^\d+]/g, '').replace(prefix, ''));
}
