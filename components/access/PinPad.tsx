import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { useLook } from '@/contexts/look';
import { showToast } from '@/contexts/toast';
import { PIN_LENGTH } from '@/domain/pin';
import { mayActAs, type Role } from '@/domain/schemas/staff';
import { useClock } from '@/hooks/useClock';
import { takeTill, useSession } from '@/repositories/session';
import { secondsLocked, tryPin } from '@/services/pins';
import { Column } from '../ui/Flow';
import { Keypad } from '../ui/Keypad';
import { Text } from '../ui/Text';

/** Puts whoever gives their PIN at the till, if they have the role. */
export function PinPad({
  role = 'staff',
  onPass,
  onType,
}: {
  role?: Role;
  onPass?(): void;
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
    const holder = await tryPin(digits, staff);
    if (!holder) return setMistake('Wrong PIN. Try again.');
    if (!mayActAs(holder.role, role)) return setMistake('That PIN can’t open this.');
    const before = useSession.getState().atTill?.staffId;
    if (before && before !== holder.id)
      showToast(`${holder.name} is at the till now. Tap Lock on Home to hand it back.`);
    takeTill(holder.id);
    onPass?.();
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
