import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { BlockTimeButton } from '@/components/diary/Blocks';
import { BookFor, type BookingStart } from '@/components/diary/BookFor';
import { useShownDay } from '@/components/diary/DayArrows';
import { Screen } from '@/components/layout/Screen';
import { MemberFinder } from '@/components/members/MemberFinder';
import { WithMember } from '@/components/members/WithMember';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/hooks/useLeave';
import { useOfflineNotice } from '@/services/connection';

export default function AddBooking() {
  const { memberId: given, ...start } = useLocalSearchParams<BookingStart & { memberId?: string }>();
  const [memberId, setMemberId] = useState(given);
  const day = useShownDay();
  const offline = useOfflineNotice();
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
      actions={
        <>
          <BlockTimeButton day={day} />
          <Button look="soft" icon="person-add-outline" label="Add a member" onPress={add} />
        </>
      }
    >
      <Notice tone="gold" icon="cloud-offline-outline" text={offline && `${offline} to add a booking.`} />
      <MemberFinder onPick={setMemberId} />
    </Screen>
  );
}
