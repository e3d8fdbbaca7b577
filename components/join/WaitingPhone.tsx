import { useLook } from '@/contexts/look';
import { dotted, petNames } from '@/domain/wording';
import { type CardRequest, useLinking } from '@/hooks/useLinking';
import { radii } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flow';
import { Text } from '../ui/Text';

/** Someone already known has scanned the join QR. Seeing the digits on their phone is what proves that it is theirs. */
export function WaitingPhone({
  request: { id, digits, member },
  onLinked,
}: {
  request: CardRequest;
  onLinked(memberId: string): void;
}) {
  const { blue } = useLook().colors;
  const { answer } = useLinking();
  return (
    <Card role="status" style={{ gap: 12, borderColor: blue.ink, borderWidth: 2 }}>
      <Column gap={0}>
        <Text kind="title">{`Is this ${member.name}?`}</Text>
        <Text quiet>{dotted(petNames(member.pets), member.phone)}</Text>
      </Column>
      <Row spread style={{ paddingHorizontal: 24, borderRadius: radii.control, backgroundColor: blue.tint }}>
        <Text kind="label" color={blue.ink}>
          Their phone must show
        </Text>
        <Text kind="total" color={blue.ink} style={{ flexShrink: 0 }}>
          {digits}
        </Text>
      </Row>
      <Row gap={12} wrap>
        <Button look="plain" label="No" grow={1} commits onPress={() => answer(id, 'refused')} />
        <Button
          label={`Yes, it shows ${digits}`}
          grow={2}
          commits
          onPress={async () => (await answer(id, 'confirmed')) && onLinked(member.id)}
        />
      </Row>
    </Card>
  );
}
