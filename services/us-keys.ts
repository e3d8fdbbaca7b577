// Most scanners press the keys of a US keyboard, which a tablet set to QWERTZ or AZERTY reads as other characters.

const SIGNS: Record<string, string> = {
  Minus: '-_',
  Period: '.>',
  Slash: '/?',
  Semicolon: ';:',
  Equal: '=+',
};

let pressed: { key: string; us: string }[] = [];

export function noteKey({ key, code = '', shiftKey }: { key?: string; code?: string; shiftKey: boolean }) {
  if (key?.length !== 1) return;
  const letter = /^(?:Key|Digit)(.)$/.exec(code)?.[1];
  const us = (shiftKey ? letter : letter?.toLowerCase()) ?? SIGNS[code]?.[Number(shiftKey)] ?? key;
  pressed = [...pressed.slice(-500), { key, us }];
}

/** What the keys that lately typed this text mean on a US keyboard. */
export function asUsKeys(text: string) {
  const at = pressed
    .map(({ key }) => key)
    .join('')
    .lastIndexOf(text);
  return at < 0
    ? text
    : pressed
        .slice(at, at + text.length)
        .map(({ us }) => us)
        .join('');
}
