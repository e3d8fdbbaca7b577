import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { MemberActions } from '@/components/members/MemberActions';
import { PetList } from '@/components/members/PetList';
import { WithMember } from '@/components/members/WithMember';
import { StampPanel } from '@/components/stamps/StampPanel';
import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { Column, Split } from '@/components/ui/Flow';
import { Text } from '@/components/ui/Text';
import { useCounter } from '@/contexts/counter';
import { dayOf } from '@/domain/calendar';
import { nameMoment } from '@/domain/wording';
import { startSale } from '@/hooks/useBill';

export default function MemberScreen() {
  const { shop, today } = useCounter();
  return (
    <WithMember>
      {(member) => {
        const [next] = member.visits
          .flatMap(({ status, startAt }) =>
            status === 'booked' && dayOf(shop, startAt) >= today ? [startAt] : [],
          )
          .sort();
        return (
          <Screen
            title={member.name}
            actions={
              <>
                <Button
                  look="soft"
                  icon="calendar-outline"
                  label="Book"
                  onPress={() => router.push(`/booking/new?memberId=${member.id}`)}
                />
                <Button
                  icon="bag-handle-outline"
                  label="Purchase"
                  onPress={() => startSale(member.id, { finish: 'back' })}
                />
              </>
            }
          >
            <Split shares={[8, 7]}>
              <Column gap={12}>
                <Card style={{ gap: 12 }}>
                  <Fact label="Phone" value={member.phone} />
                  <Fact label="Email" value={member.email || 'None given'} />
                  <Fact label="Next visit" value={next ? nameMoment(shop, next, today) : 'None booked'} />
                  {member.editable ? (
                    <Button
                      look="quiet"
                      icon="create-outline"
                      label="Edit details"
                      onPress={() => router.push(`/members/${member.id}/edit`)}
                    />
                  ) : (
                    <Text quiet>
                      They belong to another shop too, so only they can change their details and pets, on
                      their phone.
                    </Text>
                  )}
                </Card>
                <PetList member={member} />
              </Column>
              <Column grow gap={12}>
                <StampPanel card={member.stampCard} />
                <MemberActions member={member} />
              </Column>
            </Split>
          </Screen>
        );
      }}
    </WithMember>
  );
}
