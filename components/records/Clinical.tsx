import { useState } from 'react';
import { useCounter } from '@/contexts/counter';
import { formatWeight } from '@/domain/formats';
import type { ClinicalNote } from '@/domain/schemas/record';
import { nameMoment } from '@/domain/wording';
import { useNotes } from '@/hooks/useRecord';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { EmptyNotice, Loaded } from '../ui/States';
import { Text } from '../ui/Text';
import { NoteEditor } from './NoteEditor';
import { isOpen, LockedRecord, PetProfile, type Profile } from './PetProfile';
import { WeightChart } from './WeightChart';

type Write = (corrects?: ClinicalNote) => void;

function NoteRow({ note, onCorrect }: { note: ClinicalNote; onCorrect: Write }) {
  const { shop, today } = useCounter();
  return (
    <ListRow
      title={nameMoment(shop, note.createdAt, today)}
      detail={`${note.corrects ? 'Correction by' : 'By'} ${note.staffName}`}
      struck={note.struck}
      below={
        note.text !== '' && (
          <Text struck={note.struck} quiet={note.struck}>
            {note.text}
          </Text>
        )
      }
    >
      {note.weightKg !== null && (
        <Badge tone={note.struck ? 'grey' : 'teal'} label={formatWeight(shop, note.weightKg)} />
      )}
      {note.struck ? (
        <Badge tone="grey" label="Corrected" />
      ) : (
        <Button look="plain" label="Correct" onPress={() => onCorrect(note)} />
      )}
    </ListRow>
  );
}

function Notes({ onWrite, ...profile }: Profile & { onWrite: Write }) {
  const { more, ...notes } = useNotes(profile.pet.id);
  return (
    <PetProfile
      {...profile}
      footer={<Button icon="add" label="New note" size="large" grow={1} onPress={() => onWrite()} />}
    >
      <Loaded from={notes}>
        {({ items, weights }) =>
          items.length === 0 ? (
            <EmptyNotice
              icon="document-text-outline"
              title="No notes yet"
              body="Tap New note to write the first."
            />
          ) : (
            <>
              <WeightChart weights={weights} />
              {items.map((note) => (
                <NoteRow key={note.id} note={note} onCorrect={onWrite} />
              ))}
              {more && <Button look="quiet" label="Earlier notes" onPress={() => more()} />}
            </>
          )
        }
      </Loaded>
    </PetProfile>
  );
}

export function Clinical(profile: Profile) {
  const [writing, setWriting] = useState<{ corrects?: ClinicalNote }>();
  const open = isOpen(profile, 'clinical');
  if (writing)
    return (
      <NoteEditor
        pet={profile.pet}
        corrects={writing.corrects}
        lock={open ? undefined : (profile.permissions.error?.message ?? 'Permission not granted')}
        onClose={() => setWriting(undefined)}
      />
    );
  return open ? (
    <Notes {...profile} onWrite={(corrects) => setWriting({ corrects })} />
  ) : (
    <LockedRecord scope="clinical" {...profile} />
  );
}
