import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
import { MISSING_ADDRESS_ID } from './use-address-choice';
import { useUnsavedEditPrompts } from './use-unsaved-edit-prompts';
import { useStoredIdempotencyKeys } from './use-stored-idempotency-keys';
import { useZodForm, type ZodForm, type ZodFormOptions } from './use-zod-form';

interface DraftFormOptions<Input extends FieldValues, Output> extends ZodFormOptions<
  Input,
  Output
> {
  draft: DraftDefinition<NoInfer<Partial<Input>>>;
  /**
   * Set it when `defaultValues` are a saved record's. Leaving then discards the draft after a
   * confirmation dialog.
   */
  isEdit?: boolean;
  /** Maps a prefill to the fields that it sets on top of `storedValues`. Undefined values are ignored. */
  applyPrefill?: (
    prefill: Prefill,
    storedValues: NoInfer<Partial<Input>> | undefined,
  ) => NoInfer<Partial<Input>>;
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

/** `useAddressChoice` fills an empty address and marks a deleted one. Neither is the user's input. */
function hasUserInput(values: FieldValues, baseValues: FieldValues): boolean {
  const isAutomatic = baseValues.addressId === '' || values.addressId === MISSING_ADDRESS_ID;
  const addressId = isAutomatic ? baseValues.addressId : values.addressId;
  return hashKey([{ ...values, addressId }]) !== hashKey([baseValues]);
}

/**
 * A form whose values are stored on each change and restored when it opens again. A prefill becomes
 * part of the draft only once the user changes a value.
 */
export function useDraftForm<Input extends FieldValues, Output>(
  options: DraftFormOptions<Input, Output>,
): DraftForm<Input, Output> {
  const { schema, applyPrefill, isEdit = false } = options;
  const store = useAccountStore();
  useStoredIdempotencyKeys();
  const isClearedRef = useRef(false);
  const [draft] = useState(options.draft);
  const [defaultValues] = useState(() => options.defaultValues);
  const [prefill] = useState(() => readPrefill(store, draft.name));
  const [storedValues] = useState(() => readDraft(store, draft));
  const [initialValues] = useState(() => ({
    ...defaultValues,
    ...storedValues,
    ...omitUndefined(prefill && applyPrefill?.(prefill, storedValues)),
  }));
  const form = useZodForm({ schema, defaultValues: initialValues });
  const { subscribe } = form;

  const saveDraft = useEffectEvent(() => {
    if (isClearedRef.current) {
      return;
    }
    const isUntouchedPrefill = prefill && !hasUserInput(form.getValues(), initialValues);
    const values = isUntouchedPrefill ? storedValues : form.getValues();
    if (values && hasUserInput(values, defaultValues)) {
      writeDraft(store, draft, values);
    } else {
      deleteDraft(store, draft.name);
    }
  });

  useEffect(() => {
    saveDraft();
    writePrefill(store, draft.name, undefined);
    return subscribe({ formState: { values: true }, callback: () => saveDraft() });
  }, [draft, store, subscribe]);

  useUnsavedEditPrompts({
    isEnabled: isEdit,
    draftName: draft.name,
    resetForm: () => form.reset(defaultValues),
  });

  function clearDraft(): void {
    isClearedRef.current = true;
    deleteDraft(store, draft.name);
  }

  return { form, clearDraft, prefill };
}
