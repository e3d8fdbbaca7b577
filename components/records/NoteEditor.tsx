import * as z from 'zod';
import { useCounter } from '@/contexts/counter';
import { formatWeight } from '@/domain/formats';
import { optionalParagraph, typedNumber } from '@/domain/schemas/fields';
import type { Pet } from '@/domain/schemas/pet';
import { type ClinicalNote, NOTE_OR_WEIGHT, weightKg } from '@/domain/schemas/record';
import type { Formats } from '@/domain/schemas/shop';
import { readWeight } from '@/domain/typed-number';
import { useAppForm } from '@/hooks/useAppForm';
import { useRecordWrites } from '@/hooks/useWrites';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { EmptyNotice } from '../ui/States';
import { Text } from '../ui/Text';

const schemaIn = (unit: Formats['weightUnit']) =>
  z
    .object({
      text: optionalParagraph(),
      weightKg: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(
          typedNumber((text) => readWeight(text, unit))
            .pipe(weightKg)
            .nullable(),
        ),
    })
    .refine(...NOTE_OR_WEIGHT);

interface Props {
  pet: Pet;
  corrects?: ClinicalNote;
  /** Why the record is closed at the moment, if it is. */
  lock?: string;
  onClose(): void;
}

/** The draft lives in memory only, and stays through a failed save. */
export function NoteEditor({ pet, corrects, lock, onClose }: Props) {
  const { shop } = useCounter();
  const { addNote } = useRecordWrites();
  const form = useAppForm({
    name: 'note',
    subject: corrects?.id ?? pet.id,
    schema: schemaIn(shop.formats.weightUnit),
    initial: {
      text: corrects?.text ?? '',
      weightKg: corrects?.weightKg ? String(parseFloat(formatWeight(shop, corrects.weightKg))) : '',
    },
  });
  const submit = form.submit(
    ({ id, values }) => addNote(pet.id, { id, ...values, corrects: corrects?.id }),
    onClose,
  );
  return (
    <Screen
      title={`${corrects ? 'Correct a note' : 'New note'} for ${pet.name}`}
      onBack={onClose}
      {...form.screen}
      footer={<Button label="Save note" grow={1} commits onPress={submit} />}
    >
      {/* A correction holds the old note's words, so it hides whenever that note would. */}
      {corrects && lock ? (
        <EmptyNotice
          icon="lock-closed-outline"
          tone="gold"
          title={lock}
          body="Stay here and your correction is kept, for when the record opens again."
        />
      ) : (
        <Card>
          <Field form={form} name="text" label="Note" multiline autoComplete="off" />
          <Field
            form={form}
            name="weightKg"
            label={`Weight in ${shop.formats.weightUnit} (optional)`}
            inputMode="decimal"
            autoComplete="off"
          />
          <Text quiet>
            {corrects
              ? 'The old note stays, struck through.'
              : 'A weight can stand alone. A saved note can be corrected, but never changed or deleted.'}
          </Text>
        </Card>
      )}
    </Screen>
  );
}
