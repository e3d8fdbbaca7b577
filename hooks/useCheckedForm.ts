import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type * as z from 'zod';
import { explain } from '@/contexts/toast';
import { Refusal } from '@/domain/refusal';
import { useOfflineNotice } from '@/services/connection';

/** A form checked by the same schemas as the server. Whatever goes wrong, what was typed stays. */
export function useCheckedForm<Typed extends FieldValues, Clean extends FieldValues>(
  schema: z.ZodType<Clean, Typed>,
  initial: NoInfer<Typed>,
) {
  const form = useForm<Typed, unknown, Clean>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });

  const offline = useOfflineNotice();

  function report(error: unknown) {
    const fields = Object.entries((error instanceof Refusal && error.fields) || {}) as [
      Path<Typed>,
      string,
    ][];
    const own = fields.filter(([name]) => form.getValues(name) !== undefined);
    for (const [name, message] of own) form.setError(name, { message }, { shouldFocus: true });
    if (own.length === 0) form.setError('root', { message: explain(error) });
  }

  return {
    ...form,
    /** For the Screen that holds the form. */
    screen: { unsaved: form.formState.isDirty, problem: offline ?? form.formState.errors.root?.message },
    submit: (save: (values: Clean) => Promise<unknown>) => () =>
      form.handleSubmit((values) => save(values).catch(report))(),
  };
}
