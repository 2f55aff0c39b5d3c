import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import type { FormSteps } from '../hooks/use-form-steps';
import { FormError, NextStepButton, Screen, StepIndicator, SubmitButton } from './ui';

interface StepFormScreenProps<Input extends FieldValues, Output> {
  title: string;
  headerRight?: ReactNode;
  control: Control<Input, unknown, Output>;
  steps: FormSteps;
  stepLabels: readonly string[];
  /** Shows above the button on every step. */
  summary?: ReactNode;
  nextDisabledReason?: string;
  submitLabel: string;
  onSubmit: () => unknown;
  children: ReactNode;
}

export function StepFormScreen<Input extends FieldValues, Output>(
  props: StepFormScreenProps<Input, Output>,
): ReactNode {
  const { control, steps, summary } = props;

  const footer = steps.isLast ? (
    <SubmitButton
      control={control}
      summary={summary}
      label={props.submitLabel}
      onPress={props.onSubmit}
    />
  ) : (
    <>
      <FormError control={control} />
      {summary}
      <NextStepButton disabledReason={props.nextDisabledReason} onPress={steps.goToNextStep} />
    </>
  );

  return (
    <Screen
      title={props.title}
      headerRight={props.headerRight}
      subheader={<StepIndicator labels={props.stepLabels} currentIndex={steps.index} />}
      footer={footer}
      onBack={steps.goToPreviousStep}
      scrollResetKey={steps.index}
    >
      {props.children}
    </Screen>
  );
}
