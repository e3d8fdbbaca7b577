import { useState } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flow';
import { List } from '@/components/ui/List';
import { EmptyNotice, Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { useCounter } from '@/contexts/counter';
import { confirm } from '@/contexts/question';
import { showToast } from '@/contexts/toast';
import { idsOf } from '@/domain/lists';
import { dotted, nameWhen, plural } from '@/domain/wording';
import { useLeave } from '@/hooks/useLeave';
import { useNewcomers } from '@/hooks/useShop';
import { useShopWrites } from '@/hooks/useWrites';

export default function NewJoinQr() {
  const { shop, today } = useCounter();
  const { rotateJoinToken } = useShopWrites();
  const leave = useLeave();
  const listed = useNewcomers();
  const [ticked, setTicked] = useState<string[]>([]);
  const everyone = idsOf(listed.data ?? []);
  const allTicked = everyone.every((id) => ticked.includes(id));

  async function make() {
    const warning = 'Their bookings are cancelled, and they can join again only at the counter.';
    if (
      ticked.length > 0 &&
      !(await confirm(`Remove ${plural(ticked.length, 'member')}?`, warning, 'Remove and block'))
    )
      return;
    await rotateJoinToken(ticked);
    showToast('The new join QR is ready. Print a poster from New Member.');
    leave();
  }

  return (
    <Screen
      title="New join QR"
      fixed
      actions={
        everyone.length > 1 && (
          <Button
            look="plain"
            label={allTicked ? 'Tick none' : 'Tick all'}
            onPress={() => setTicked(allTicked ? [] : everyone)}
          />
        )
      }
      footer={
        <Button
          look="danger"
          label={`Make a new QR${ticked.length > 0 ? ` and block ${ticked.length}` : ''}`}
          grow={1}
          commits
          onPress={make}
        />
      }
    >
      <Loaded from={listed}>
        {(people) => (
          <List
            data={people}
            ListHeaderComponent={
              <Column>
                <Notice
                  tone="gold"
                  text="Posters and shared links of the old QR stop working. Members’ cards and pet tags carry on."
                />
                {people.length > 0 && (
                  <Text quiet>These joined lately and have not been in. Tick any to remove and block.</Text>
                )}
              </Column>
            }
            renderItem={({ item: { id, name, phone, joinedAt, bookings } }) => (
              <Tick
                label={name}
                hint={dotted(phone, `joined ${nameWhen(shop, joinedAt, today)}`, plural(bookings, 'booking'))}
                value={ticked.includes(id)}
                onChange={(on) => setTicked(on ? [...ticked, id] : ticked.filter((each) => each !== id))}
              />
            )}
            ListEmptyComponent={
              <EmptyNotice
                icon="qr-code-outline"
                title="No strangers have joined"
                body="Make a new QR if the old one has reached people you don’t want."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
