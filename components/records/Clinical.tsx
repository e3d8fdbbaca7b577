import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import type { ClinicalNote } from '@/domain/schemas/record';
import { nameMoment } from '@/domain/wording';
import { useNotes } from '@/hooks/useRecord';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { EmptyNotice } from '../ui/States';
import { Text } from '../ui/Text';
import { NoteEditor } from './NoteEditor';
import { PetProfile, type Profile } from './PetProfile';

export function Clinical(profile: Profile) {
  const { shop, today } = useCounter();

  const { pet } = profile;
  const notes = useNotes(pet.id);
  const [writing, setWriting] = useState<{ corrects?: ClinicalNote }>();
  const start = (corrects?: ClinicalNote) => setWriting({ corrects });

  if (writing)
    return (
      <NoteEditor
        pet={pet}
        corrects={writing.corrects}
        lock={notes.error}
        onClose={() => setWriting(undefined)}
      />
    );
  return (
    <PetProfile
      {...profile}
      record={notes}
      footer={<Button icon="add" label="New note" size="large" grow={1} onPress={() => start()} />}
    >
      {({ items }) =>
        items.length === 0 ? (
          <EmptyNotice
            icon="document-text-outline"
            title="No notes yet"
            body="Tap New note to write the first."
          />
        ) : (
          items.map((note) => (
            <ListRow
              key={note.id}
              title={nameMoment(shop, note.createdAt, today)}
              detail={`${note.corrects ? 'Correction by' : 'By'} ${note.staffName}`}
              struck={note.struck}
              below={
                <Text struck={note.struck} quiet={note.struck}>
                  {note.text}
                </Text>
              }
            >
              {note.weightKg !== null && (
                <Badge tone={note.struck ? 'grey' : 'teal'} label={`${note.weightKg} kg`} />
              )}
              {note.struck ? (
                <Badge tone="grey" label="Corrected" />
              ) : (
                <Button look="plain" label="Correct" onPress={() => start(note)} />
              )}
            </ListRow>
          ))
        )
      }
    </PetProfile>
  );
}
