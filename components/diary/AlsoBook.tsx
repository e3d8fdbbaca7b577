import * as z from 'zod';
import { ask } from '@/contexts/question';
import { LIMITS } from '@/domain/limits';
import type { Service } from '@/domain/schemas/catalogue';
import type { Pet } from '@/domain/schemas/pet';
import { Chip } from '../ui/Chips';
import { Row } from '../ui/Flow';

/** A booking form: the first pet's start, and the other pets to book in the same pass. */
export const partyDraft = z.object({
  time: z.string(),
  also: z.array(z.object({ petId: z.string(), serviceId: z.string() })),
});
export type Also = z.infer<typeof partyDraft>['also'];

interface Props {
  pets: Pet[];
  services: Service[];
  value: Also;
  onChange(also: Also): void;
}

/** A chip for each of the home's other pets. */
export function AlsoBook({ pets, services, value, onChange }: Props) {
  async function add({ id: petId, name }: Pet) {
    const serviceId =
      services.length === 1
        ? services[0]?.id
        : await ask({
            title: `What does ${name} need?`,
            answers: services.map((each) => ({ label: each.name, value: each.id, look: 'soft' })),
          });
    if (serviceId) onChange([...value, { petId, serviceId }]);
  }

  return (
    pets.length > 0 && (
      <Row wrap gap={8}>
        {pets.map((pet) => {
          const wanted = services.find(
            ({ id }) => id === value.find(({ petId }) => petId === pet.id)?.serviceId,
          );
          return (
            <Chip
              key={pet.id}
              role="checkbox"
              icon={wanted ? 'checkmark' : 'add'}
              label={wanted ? `${wanted.name} for ${pet.name}` : `${pet.name} too`}
              chosen={Boolean(wanted)}
              disabled={!wanted && value.length + 1 >= LIMITS.petsBookedTogether}
              onPress={() => (wanted ? onChange(value.filter(({ petId }) => petId !== pet.id)) : add(pet))}
            />
          );
        })}
      </Row>
    )
  );
}
