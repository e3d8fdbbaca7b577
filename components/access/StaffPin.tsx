import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { takeTill } from '@/contexts/session';
import { formatDay } from '@/domain/formats';
import { PIN_TITLES } from '@/hooks/useRole';
import { SignInLayout } from '../layout/SignInLayout';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ForgotPin } from './ForgotPin';
import { PinPad } from './PinPad';

export function StaffPin() {
  const { shop, today } = useCounter();
  const [forgot, setForgot] = useState(false);
  if (forgot) return <ForgotPin onBack={() => setForgot(false)} />;
  return (
    <SignInLayout name={shop.name} logoUrl={shop.logoUrl} motto={formatDay(shop, today, 'EEEE d MMMM')}>
      <Text kind="title" role="heading" aria-level={1} center>
        {PIN_TITLES.staff}
      </Text>
      <PinPad onPass={takeTill} />
      <Button look="quiet" label="Forgot PIN" onPress={() => setForgot(true)} />
    </SignInLayout>
  );
}
