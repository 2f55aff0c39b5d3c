import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type Path, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { goBack } from '../utils/navigation';
import { useHardwareBack } from './use-hardware-back';
import type { ZodForm } from './use-zod-form';

export interface FormSteps {
  index: number;
  isLast: boolean;
  /** Advances only if the fields of the current step are valid. */
  goToNextStep: () => Promise<void>;
  /** Leaves the screen from the first step. */
  goToPreviousStep: () => void;
  goToStep: (index: number) => void;
}

/** `stepFields` lists the fields of each step. */
export function useFormSteps<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  stepFields: readonly (readonly Path<Input>[])[],
): FormSteps {
  const [index, setIndex] = useState(0);
  const navigation = useNavigation();
  const { submitCount } = useFormState({ control: form.control });
  const { subscribe } = form;
  const isLast = index === stepFields.length - 1;

  function listInvalidFields(stepIndex: number): Path<Input>[] {
    return (stepFields[stepIndex] ?? []).filter((name) => form.getFieldState(name).invalid);
  }

  const showFirstInvalidStep = useEffectEvent(() => {
    const invalidIndex = stepFields.findIndex(
      (_fields, stepIndex) => listInvalidFields(stepIndex).length > 0,
    );
    if (invalidIndex >= 0) {
      setIndex(invalidIndex);
    }
  });
  useEffect(() => showFirstInvalidStep(), [submitCount]);

  // react-hook-form revalidates on change only after a submit, and `goToNextStep` is not a submit.
  const revalidateStep = useEffectEvent(() => {
    const invalidFields = listInvalidFields(index);
    if (submitCount === 0 && invalidFields.length > 0) {
      void form.trigger(invalidFields);
    }
  });
  useEffect(() => {
    let previousValues = '';
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (JSON.stringify(values) !== previousValues) {
          previousValues = JSON.stringify(values);
          revalidateStep();
        }
      },
    });
  }, [subscribe]);

  // The iOS back swipe would skip the earlier steps.
  useEffect(() => navigation.setOptions({ gestureEnabled: index === 0 }), [index, navigation]);
  useHardwareBack(() => setIndex(index - 1), index > 0);

  function goToStep(newIndex: number): void {
    Keyboard.dismiss();
    setIndex(newIndex);
  }

  async function goToNextStep(): Promise<void> {
    const fields = stepFields[index] ?? [];
    const isValid = fields.length === 0 || (await form.trigger(fields, { shouldFocus: true }));
    if (isValid && !isLast) {
      goToStep(index + 1);
    }
  }

  return {
    index,
    isLast,
    goToNextStep,
    goToStep,
    goToPreviousStep: index > 0 ? () => goToStep(index - 1) : goBack,
  };
}
