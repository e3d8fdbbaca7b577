import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { BookFor, type BookingStart } from '@/components/diary/BookFor';
import { goBack, Screen } from '@/components/layout/Screen';
import { MemberFinder } from '@/components/members/MemberFinder';
import { WithMember } from '@/components/members/WithMember';
import { Button } from '@/components/ui/Button';

export default function AddBooking() {
  const { memberId: given, ...start } = useLocalSearchParams<BookingStart & { memberId?: string }>();
  const [memberId, setMemberId] = useState(given);
  if (memberId) {
    return (
      <WithMember id={memberId}>
        {(member) => (
          <BookFor member={member} start={start} onBack={() => (given ? goBack() : setMemberId(undefined))} />
        )}
      </WithMember>
    );
  }
  const add = () => router.push({ pathname: '/members/add', params: { then: 'booking', day: start.day } });
  return (
    <Screen
      title="Who is booking?"
      fixed
      actions={<Button look="soft" icon="person-add-outline" label="Add a member" onPress={add} />}
    >
      <MemberFinder onPick={setMemberId} />
    </Screen>
  );
}
