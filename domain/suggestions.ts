import { samplePrice } from './money';
import { BATH_KINDS, type ServiceKind } from './schemas/catalogue';
import type { Shop, ShopType } from './schemas/shop';

type Suggestion = [name: string, kind: ServiceKind, minutes: number, price: number];

const BATH: Suggestion = ['Bath', 'bath', 45, 40];
const GROOM: Suggestion = ['Full groom', 'grooming', 90, 60];
const NAILS: Suggestion = ['Nail trim', 'other', 15, 12];

const SUGGESTIONS: Record<ShopType, Suggestion[]> = {
  pet_shop: [BATH, GROOM, NAILS],
  groomer: [BATH, GROOM, ['Puppy groom', 'grooming', 45, 30], NAILS],
  clinic: [
    ['Consultation', 'consultation', 30, 48],
    ['Vaccination', 'consultation', 15, 55],
    ['Medicated bath', 'bath', 45, 40],
    NAILS,
  ],
  hotel: [['Overnight stay', 'other', 15, 45], BATH, NAILS],
  daycare: [['Full day', 'other', 15, 35], ['Half day', 'other', 15, 22], BATH],
};

/** Services that this type of shop usually has, at a starting price to edit. A stay books only its drop-off. */
export const suggestedServices = ({ type, currency, petsAtOnce }: Shop) =>
  SUGGESTIONS[type].map(([name, kind, durationMin, price]) => ({
    name,
    kind,
    durationMin,
    priceCents: samplePrice(price, currency),
    atOnce: petsAtOnce ?? 1,
    earnsStamp: BATH_KINDS.includes(kind),
  }));
