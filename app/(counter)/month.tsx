import { showDiary, useShownDay } from '@/components/diary/DayArrows';
import { DayLoad } from '@/components/diary/DayLoad';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { useCounter } from '@/contexts/counter';
import { useOfflineNotice } from '@/services/connection';

export default function DiaryMonth() {
  const { shop, today } = useCounter();
  const day = useShownDay();
  const offline = useOfflineNotice();
  return (
    <Screen
      title="Choose a day"
      actions={<Button look="plain" label="Today" onPress={() => showDiary(today, today)} />}
    >
      <Notice
        tone="gold"
        icon="cloud-offline-outline"
        text={offline && `${offline} to show how full each day is now.`}
      />
      <MonthGrid
        shop={shop}
        today={today}
        start={day}
        chosen={[day]}
        Detail={DayLoad}
        onPick={(picked) => showDiary(picked, today)}
      />
    </Screen>
  );
}
