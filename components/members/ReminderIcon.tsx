import type { ReminderKind } from '@/domain/schemas/reminder';
import { IconSquare } from '../ui/Icon';

export const ReminderIcon = ({ kind }: { kind: ReminderKind }) =>
  kind === 'food' ? <IconSquare name="bone" tone="green" /> : <IconSquare name="water-outline" tone="blue" />;
