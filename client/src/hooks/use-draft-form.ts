import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useAccountStore } from '../context/auth-context';
import {
  deleteDraft,
  type DraftDefinition,
  type Prefill,
  readDraft,
  readPrefill,
  writeDraft,
  writePrefill,
} from '../store/drafts';
import { useZodForm, type ZodForm, type ZodFormOptions } from './use-zod-form';

interface DraftFormOptions<Input extends FieldValues, Output> extends ZodFormOptions<
  Input,
  Output
> {
  draft: DraftDefinition<NoInfer<Partial<Input>>>;
  /** Maps what `useOpenPrefilledForm` was given to this form's fields. Undefined values are ignored. */
  applyPrefill?: (prefill: Prefill) => NoInfer<Partial<Input>>;
}

export interface DraftForm<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  /** Deletes the draft and stops saving it. Call it once the form is submitted. */
  clearDraft: () => void;
  prefill: Prefill | undefined;
}

function omitUndefined(values: FieldValues = {}): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

/** The app selects an address by itself, so an address alone is not the user's input. */
function hasUserInput(values: FieldValues, defaultValues: FieldValues): boolean {
  return (
    hashKey([{ ...values, addressId: null }]) !== hashKey([{ ...defaultValues, addressId: null }])
  );
}

/** A form whose values are stored on each change and restored when it opens again. */
export function useDraftForm<Input extends FieldValues, Output>(
  options: DraftFormOptions<Input, Output>,
): DraftForm<Input, Output> {
  const { schema, applyPrefill } = options;
  const store = useAccountStore();
  const isClearedRef = useRef(false);
  const [draft] = useState(options.draft);
  const [defaultValues] = useState(() => options.defaultValues);
  const [prefill] = useState(() => readPrefill(store, draft.name));
  const [initialValues] = useState(() =>
    prefill ? omitUndefined(applyPrefill?.(prefill)) : readDraft(store, draft),
  );
  const form = useZodForm({ schema, defaultValues: { ...defaultValues, ...initialValues } });
  const { getValues, subscribe } = form;

  useEffect(() => {
    function saveDraft(): void {
      if (!isClearedRef.current && hasUserInput(getValues(), defaultValues)) {
        writeDraft(store, draft, getValues());
      } else {
        deleteDraft(store, draft.name);
      }
    }
    saveDraft();
    writePrefill(store, draft.name, undefined);
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [defaultValues, draft, getValues, store, subscribe]);

  function clearDraft(): void {
    isClearedRef.current = true;
    deleteDraft(store, draft.name);
  }

  return { form, clearDraft, prefill };
}
