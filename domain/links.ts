/** Only what a phone dials. A bracketed zero after a country code is not dialled. */
const dialled = (phone: string) => phone.replace(/(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');

export const callLink = (phone: string) => `tel:${dialled(phone)}`;

/** Android reads the text after "?" and iOS after "&". */
export const messageLink = (phone: string, text: string) =>
  `sms:${dialled(phone)}?&body=${encodeURIComponent(text)}`;

export const subscribeLink = (calendarUrl: string) => calendarUrl.replace(/^https?/, 'webcal');
