import type { BookingStatus } from '@/domain/schemas/booking';
import { STATUS_WORDS } from '@/domain/wording';
import { Badge } from '../ui/Badge';

const LOOKS = {
  booked: { tone: 'blue', icon: 'time' },
  done: { tone: 'green', icon: 'checkmark-circle' },
  no_show: { tone: 'red', icon: 'close-circle' },
  cancelled: { tone: 'grey', icon: 'ban' },
} as const;

export const OutcomeBadge = ({ status }: { status: BookingStatus }) => (
  <Badge {...LOOKS[status]} label={STATUS_WORDS[status]} />
);

export const OfferBadge = ({ pct }: { pct: number }) => (
  <Badge tone="violet" icon="flash" label={`${pct}% offer`} />
);
