import type { ServiceKind } from '@/domain/schemas/catalogue';
import type { Species } from '@/domain/schemas/pet';

const service = (name: string, kind: ServiceKind, durationMin: number, priceCents: number) => ({
  name,
  kind,
  durationMin,
  priceCents,
  atOnce: 2,
  earnsStamp: kind === 'bath' || kind === 'grooming',
});

const product = (name: string, priceCents: number, defaultPackDays: number | null = null) => ({
  name,
  priceCents,
  isFood: defaultPackDays !== null,
  defaultPackDays,
});

export const SHOPS = {
  groomer: {
    name: 'Bubbles & Bark',
    offer: 'Rainy day bath',
    services: [
      service('Bath', 'bath', 45, 4000),
      service('Full groom', 'grooming', 90, 6000),
      service('Nail trim', 'other', 15, 1200),
    ],
  },
  clinic: {
    name: 'Willow Lane Vets',
    offer: 'Quiet afternoon bath',
    services: [
      service('Medicated bath', 'bath', 45, 4000),
      service('Consultation', 'consultation', 30, 4800),
      service('Vaccination', 'consultation', 15, 5500),
    ],
  },
};

export const PRODUCTS = [
  product('Salmon kibble 12 kg', 5490, 30),
  product('Puppy kibble 3 kg', 1990, 21),
  product('Dental chews', 850),
  product('Oatmeal shampoo', 1285),
];

export const STAFF = [
  { name: 'Ana', role: 'owner', pin: '1234' },
  { name: 'Ben', role: 'staff', pin: '2580' },
  { name: 'Dr Osei', role: 'clinician', pin: '3690' },
] as const;

const pet = (name: string, breed: string, years: number, species: Species = 'dog') => ({
  name,
  breed,
  years,
  species,
});

/** `stamps` is where each card stands before today. */
export const MEMBERS = [
  { name: 'Marta Silva', stamps: 11, pets: [pet('Luna', 'Cockapoo', 3), pet('Pip', 'Jack Russell', 8)] },
  { name: 'Sam Okafor', stamps: 2, pets: [pet('Otto', 'Dachshund', 6)] },
  { name: 'Priya Nair', stamps: 6, pets: [pet('Biscuit', 'Golden Retriever', 2)] },
  { name: 'Jonas Weber', stamps: 9, pets: [pet('Milo', 'Beagle', 4)] },
  { name: 'Zoë Martin', stamps: 6, pets: [pet('Nala', 'Border Collie', 5)] },
  { name: 'Bjørn Dahl', stamps: 4, pets: [pet('Freya', 'Samoyed', 1)] },
  { name: 'Kasia Nowak', stamps: 8, pets: [pet('Łatek', 'Dalmatian', 7)] },
  {
    name: 'Tom Ellis',
    stamps: 3,
    pets: [pet('Juno', 'Whippet', 2), pet('Marmalade', 'Maine Coon', 9, 'cat')],
  },
  { name: 'Aisha Rahman', stamps: 5, pets: [pet('Coco', 'Toy Poodle', 3)] },
  { name: 'Olga Petrova', stamps: 2, pets: [pet('Шарик', 'Husky', 4)] },
  { name: 'Hugh O’Brien', stamps: 7, pets: [pet('Finn', 'Irish Setter', 6)] },
  {
    name: 'Mei Tanaka',
    stamps: 3,
    pets: [pet('Mochi', 'Shiba Inu', 1), pet('Truffle', 'Mini Lop', 2, 'rabbit')],
  },
];

/** Today's diary: minutes from now, a member and a service by their place in the lists, and how it went. */
export const TODAY = [
  [-150, 0, 0, 'paid'],
  [-120, 1, 2, 'no_show'],
  [-90, 2, 1, 'done'],
  [15, 3, 0],
  [45, 4, 1],
  [60, 5, 2],
  [120, 6, 0],
  [150, 7, 2],
] as const;
