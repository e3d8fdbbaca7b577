import { Redirect, useLocalSearchParams } from 'expo-router';
import { ClosedDateFields } from '@/components/shop/ClosedDateFields';
import { DiaryFields } from '@/components/shop/DiaryFields';
import { HoursFields } from '@/components/shop/HoursFields';
import { RegionFields } from '@/components/shop/RegionFields';
import { ShopEditor } from '@/components/shop/ShopEditor';
import { IdentityFields, ReachFields, ReminderFields, type ShopForm } from '@/components/shop/ShopFields';

const DetailFields = ({ form }: ShopForm) => (
  <>
    <IdentityFields form={form} />
    <ReachFields form={form} />
  </>
);

const PARTS = [
  { name: 'shop', title: 'Shop details', Fields: DetailFields },
  { name: 'hours', title: 'Opening hours', Fields: HoursFields },
  { name: 'closed', title: 'Closed dates', Fields: ClosedDateFields },
  { name: 'diary', title: 'The diary', Fields: DiaryFields },
  { name: 'region', title: 'Time and money', Fields: RegionFields },
  { name: 'reminders', title: 'Reminders', Fields: ReminderFields },
];

export default function ShopSetting() {
  const params = useLocalSearchParams<{ part: string }>();
  const part = PARTS.find(({ name }) => name === params.part);
  if (!part) return <Redirect href="/settings" />;
  return <ShopEditor title={part.title}>{(form) => <part.Fields form={form} />}</ShopEditor>;
}
