import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import * as z from 'zod';
import { dropDraft, keepDraft, readDraft } from '@/contexts/drafts';
import { explain, showToast } from '@/contexts/toast';
import { changesSince, isSame } from '@/domain/changes';
import { type FormName, FORMS } from '@/domain/forms';
import { Refusal } from '@/domain/refusal';
import { useOfflineNotice } from '@/services/connection';
import { Unreachable } from '@/services/http';
import { newId } from '@/services/ids';
import { wasSaved } from '@/services/send-write';

export interface Submission<Clean> {
  /** The name of the form's record. It stays the same however often the form is saved. */
  id: string;
  values: Clean;
  /** All that an edit may send. */
  changes: Partial<Clean>;
}

interface Options<Typed, Clean> {
  name: FormName;
  /** What it is about, such as the record being edited. Each subject has a draft of its own. */
  subject?: string;
  schema: z.ZodType<Clean, Typed>;
  initial: NoInfer<Typed>;
}

/**
 * Every form. It is checked by the server's own schemas, names its record when it opens, sends only what was changed,
 * and keeps what was typed until it is saved or deliberately left.
 */
export function useAppForm<Typed extends FieldValues, Clean extends FieldValues>({
  name,
  subject = '',
  schema,
  initial,
}: Options<Typed, Clean>) {
  const draftKey = `${name} ${subject}`;
  const [opened] = useState(() => ({ values: initial, draft: readDraft(draftKey), id: newId() }));
  const [recordId, setRecordId] = useState(opened.draft?.id ?? opened.id);
  const record = useRef({ id: recordId, sent: opened.draft?.sent ?? false, saves: 0, closed: false });
  /** What the form opened with, and each version that the server may since have taken. */
  const [versions] = useState([initial]);
  const form = useForm<Typed, unknown, Clean>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
  const { reset, setError, subscribe } = form;
  const offline = useOfflineNotice();

  const remember = useCallback(
    (values: Typed) => {
      const { id, sent, closed } = record.current;
      const typed = changesSince([opened.values], values);
      if (closed || FORMS[name].saves === 'nothing') return;
      if (sent || Object.keys(typed).length > 0)
        keepDraft(draftKey, { id, typed, sent, secret: 'secret' in FORMS[name] });
      else dropDraft(draftKey, id);
    },
    [draftKey, name, opened],
  );

  useEffect(() => {
    const { current } = record;
    current.closed = false;
    if (opened.draft) reset({ ...opened.values, ...opened.draft.typed }, { keepDefaultValues: true });
    // A draft whose save did land must not be written over with the next customer.
    if (opened.draft?.sent && FORMS[name].saves === 'new')
      void wasSaved(current.id).then((saved) => {
        if (!saved || current.saves > 0) return;
        dropDraft(draftKey, current.id);
        Object.assign(current, { id: opened.id, sent: false });
        setRecordId(opened.id);
        reset(opened.values);
        setError('root', { message: 'The last one was saved. This is a new form.' });
      });
    const stop = subscribe({ formState: { values: true }, callback: ({ values }) => remember(values) });
    return () => {
      current.closed = true;
      stop();
    };
  }, [draftKey, name, opened, remember, reset, setError, subscribe]);

  function report(error: unknown) {
    if (record.current.closed) return showToast(explain(error), { kind: 'problem' });
    const fields = Object.entries((error instanceof Refusal && error.fields) || {}) as [
      Path<Typed>,
      string,
    ][];
    const own = fields.filter(([field]) => form.getValues(field) !== undefined);
    for (const [field, message] of own) setError(field, { message }, { shouldFocus: true });
    // "Needs internet" shows by itself, for as long as it is true.
    if (own.length === 0 && !(error instanceof Unreachable)) setError('root', { message: explain(error) });
  }

  function discard() {
    record.current.closed = true;
    dropDraft(draftKey, record.current.id);
  }

  /** The handler for the form's main button. `then` runs once what is on the screen is saved. */
  const submit =
    <Result>(save: (submission: Submission<Clean>) => Promise<Result>, then?: (result: Result) => void) =>
    () =>
      form.handleSubmit(async (values) => {
        const { current } = record;
        const typed = structuredClone(form.getValues());
        const changed = changesSince(versions, typed);
        const changes = Object.fromEntries(
          Object.entries(values).filter(([field]) => field in changed),
        ) as Partial<Clean>;
        const turn = ++current.saves;
        current.sent = true;
        versions.push(typed);
        remember(typed);
        try {
          const result = await save({ id: current.id, values, changes });
          if (turn !== current.saves) return;
          if (!current.closed && !isSame(typed, form.getValues()))
            return setError('root', { message: 'Saved, but not your latest change. Save again to keep it.' });
          discard();
          then?.(result);
        } catch (error) {
          if (turn === current.saves) report(error);
        }
      })();

  return {
    ...form,
    id: recordId,
    submit,
    discard,
    versions,
    /** For the Screen that holds the form. */
    screen: {
      unsaved: form.formState.isDirty,
      onDiscard: discard,
      problem: offline ?? form.formState.errors.root?.message,
    },
  };
}
