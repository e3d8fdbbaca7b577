import { router } from 'expo-router';
import { JustJoined } from '@/components/join/JustJoined';
import { Screen } from '@/components/layout/Screen';
import { ShareButton } from '@/components/reminders/ShareButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Split } from '@/components/ui/Flow';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { useCounter } from '@/contexts/counter';
import { joinMessage } from '@/domain/messages';
import { drawPoster } from '@/domain/print/poster';
import { usePrinter } from '@/hooks/usePrinter';

export default function NewMember() {
  const { shop } = useCounter();
  const { run, failed } = usePrinter();
  return (
    <Screen
      title="New Member"
      problem={failed && 'The poster didn’t print. Check the printer.'}
      footer={
        <>
          <Button
            look="plain"
            icon="print-outline"
            label={failed ? 'Retry printing' : 'Print poster'}
            grow={1}
            onPress={() => run('print', drawPoster(shop))}
          />
          <ShareButton label="Share link" text={joinMessage(shop)} url={shop.joinUrl} grow={1} />
          <Button
            icon="person-add-outline"
            label="Add at the counter"
            grow={1}
            onPress={() => router.push('/members/add')}
          />
        </>
      }
    >
      <Split>
        <Card grow style={{ alignItems: 'center', gap: 8, paddingVertical: 20 }}>
          <Text kind="title">Scan to join</Text>
          <QrCode url={shop.joinUrl} label="Join QR" size={392} />
          <Text quiet center>
            Point a phone’s camera at the code
          </Text>
        </Card>
        <JustJoined />
      </Split>
    </Screen>
  );
}
