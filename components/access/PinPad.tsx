import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { PIN_LENGTH } from '@/domain/pin';
import type { Role, Staff } from '@/domain/schemas/staff';
import { useClock } from '@/hooks/useClock';
import { secondsLocked, tryPin } from '@/services/pins';
import { Column } from '../ui/Flow';
import { Keypad } from '../ui/Keypad';
import { Text } from '../ui/Text';

/** Says who gave their PIN, if they have the role. */
export function PinPad({
  role = 'staff',
  onPass,
  onType,
}: {
  role?: Role;
  onPass(person: Staff): void;
  onType?(): void;
}) {
  const { staff } = useCounter();
  const { colors } = useLook();
  const [pin, setPin] = useState('');
  const [mistake, setMistake] = useState<string>();
  const wait = useClock(secondsLocked);

  async function type(digits: string) {
    onType?.();
    setMistake(undefined);
    setPin(digits.length < PIN_LENGTH ? digits : '');
    if (digits.length < PIN_LENGTH) return;
    const holder = await tryPin(digits, staff, role);
    if (typeof holder === 'string')
      setMistake(holder === 'wrong' ? 'Wrong PIN. Try again.' : 'That PIN can’t open this.');
    else onPass(holder);
  }

  const problem = wait ? `Locked. Try again in ${wait} s.` : mistake;
  return (
    <Column grow gap={12}>
      <Text
        role="alert"
        kind={problem ? 'label' : 'body'}
        center
        color={problem ? colors.red.ink : colors.quiet}
      >
        {problem ?? 'Four digits'}
      </Text>
      <Keypad secret value={pin} disabled={wait > 0} onChange={(digits) => void type(digits)} />
    </Column>
  );
}
