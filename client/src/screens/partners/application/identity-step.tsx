import { formatPhone } from '@holgabun/contracts/common/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormTextField, StepHeading, SummaryRow } from '../../../components/ui';
import { useCurrentUser } from '../../../context/auth-context';
import { useRequestIdentityCode } from '../../../hooks/use-partners';
import type { IdentityForm } from './application-form';

export function IdentityStep({ form }: { form: IdentityForm }): ReactNode {
  const { t } = useTranslation();
  const { phone } = useCurrentUser();
  const codeMutation = useRequestIdentityCode();
  const { control } = form;

  return (
    <>
      <StepHeading
        title={t('partners.application.identityTitle')}
        description={t('partners.application.identityDescription')}
      />
      <FormTextField
        control={control}
        name="representativeName"
        label={t('partners.application.legalName')}
        autoComplete="name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('birthDate')}
      />
      <FormTextField
        control={control}
        name="birthDate"
        label={t('partners.application.birthDate')}
        placeholder={t('partners.application.birthDatePlaceholder')}
        keyboardType="number-pad"
      />
      <Card>
        <SummaryRow label={t('partners.application.phone')} value={formatPhone(phone)} />
        <Button
          label={t(
            codeMutation.isSuccess
              ? 'partners.application.resendCode'
              : 'partners.application.sendCode',
          )}
          variant="secondary"
          size="small"
          isLoading={codeMutation.isPending}
          requiresNetwork
          onPress={() => codeMutation.mutate(undefined, { onSuccess: () => form.setFocus('code') })}
        />
        <FormTextField
          control={control}
          name="code"
          label={t('partners.application.code')}
          hint={t('partners.application.codeHint')}
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
      </Card>
    </>
  );
}
