import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepFormScreen } from '../../components/step-form-screen';
import { Button, IconButton } from '../../components/ui';
import { useCreateDonation } from '../../hooks/use-donations';
import { useFormSteps } from '../../hooks/use-form-steps';
import { useScreenRouter } from '../../hooks/use-screen-router';
import { createSubmitHandler } from '../../hooks/use-zod-form';
import { DONATION_STEP_FIELDS, useDonationForm } from './donation-form';
import { GoodsStep, PickupStep } from './donation-form-steps';
import { ReceiptDetailsSheet } from './receipt-details-sheet';

export function NewDonationScreen(): ReactNode {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { form, clearDraft } = useDonationForm();
  const steps = useFormSteps(form, DONATION_STEP_FIELDS);
  const createMutation = useCreateDonation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const stepLabels = [t('donations.goods'), t('clothes.form.steps.pickup')];
  const openReceiptPrompt = createSubmitHandler(form, () => setIsSheetVisible(true));

  /** Without `donorName` the donation is booked without a receipt. */
  function bookDonation(donorName?: string): Promise<void> {
    const submitDonation = createSubmitHandler(form, async (values) => {
      const isReceiptRequested = donorName !== undefined;
      const { id } = await createMutation.mutateAsync({ ...values, isReceiptRequested, donorName });
      clearDraft();
      screenRouter.replace(`/donations/${id}`);
    });
    setIsSheetVisible(false);
    return submitDonation();
  }

  return (
    <StepFormScreen
      title={t('donations.title')}
      headerRight={
        <IconButton
          icon="receipt-text-outline"
          accessibilityLabel={t('donations.list.title')}
          onPress={() => router.push('/donations')}
        />
      }
      control={form.control}
      steps={steps}
      stepLabels={stepLabels}
      submitLabel={t('donations.form.submit')}
      onSubmit={openReceiptPrompt}
    >
      {steps.isLast ? <PickupStep form={form} /> : <GoodsStep form={form} />}
      <ReceiptDetailsSheet
        isVisible={isSheetVisible}
        submitLabel={t('donations.form.withReceipt')}
        onSubmit={bookDonation}
        onClose={() => setIsSheetVisible(false)}
        secondaryButton={
          <Button
            variant="ghost"
            size="small"
            label={t('donations.form.withoutReceipt')}
            requiresNetwork
            onPress={() => bookDonation()}
          />
        }
      />
    </StepFormScreen>
  );
}
