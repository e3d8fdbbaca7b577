export const PIN_LENGTH = 4;
export const PIN_TRIES = 5;
export const LOCKOUT_SECONDS = 60;

/** `<salt>:<SHA-256 of the salt followed by the PIN>`, in hex. A PIN says who is at the till; the token keeps strangers out. */
export const pinHashOf = async (
  pin: string,
  salt: string,
  sha256: (text: string) => string | Promise<string>,
) => `${salt}:${await sha256(salt + pin)}`;

export const saltOf = (pinHash: string) => pinHash.slice(0, pinHash.indexOf(':'));
