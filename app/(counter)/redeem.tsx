import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { CodeResult } from '@/components/offers/CodeResult';
import { Card } from '@/components/ui/Card';
import { Split } from '@/components/ui/Flow';
import { Keypad } from '@/components/ui/Keypad';
import { EmptyNotice, Loaded } from '@/components/ui/States';
import { isRefusal } from '@/domain/refusal';
import { useLeave } from '@/hooks/useLeave';
import { useCodeLookup } from '@/hooks/useOffers';
import { useOfferWrites } from '@/hooks/useWrites';
import { useOfflineNotice } from '@/services/connection';

export default function RedeemCode() {
  const { buyer } = useLocalSearchParams<{ buyer?: string }>();
  const [code, setCode] = useState('');
  const [spent, setSpent] = useState<string>();
  const writes = useOfferWrites();
  const leave = useLeave();
  const lookup = useCodeLookup(code);
  const offline = useOfflineNotice();

  async function redeem() {
    try {
      const member = await writes.redeem(code);
      leave(member.id === buyer ? undefined : () => router.replace(`/purchase/${member.id}`));
    } catch (error) {
      if (!isRefusal(error, 'code_not_valid')) throw error;
      setSpent(code);
    }
  }

  function answer() {
    if (offline)
      return (
        <EmptyNotice
          icon="cloud-offline-outline"
          tone="gold"
          title={offline}
          body="Codes are checked online. Sales still work, with the member discount."
        />
      );
    if (code.length < 4)
      return (
        <EmptyNotice
          icon="ticket-outline"
          tone="gold"
          title="Enter the 4 digits"
          body="The member has them on their phone."
        />
      );
    if (code === spent || isRefusal(lookup.error, 'code_not_valid'))
      return (
        <EmptyNotice
          icon="close-circle-outline"
          tone="red"
          title="Code not valid"
          body="It may be mistyped, used or expired. Type it again to retry."
        />
      );
    return (
      <Loaded key={code} from={lookup}>
        {(found) => <CodeResult found={found} onConfirm={redeem} />}
      </Loaded>
    );
  }

  return (
    <Screen title="Redeem Code">
      <Split>
        <Keypad value={code} onChange={setCode} listening={useIsFocused()} />
        <Card grow aria-live="polite">
          {answer()}
        </Card>
      </Split>
    </Screen>
  );
}
