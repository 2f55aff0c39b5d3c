import { MAX_REASON_LENGTH } from '@holgabun/contracts/common/fields';
import {
  createContentReportRequestSchema,
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
  reportTargetSchema,
} from '@holgabun/contracts/aggregation/moderation';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChoiceCards,
  FormTextField,
  type IconName,
  Screen,
  SubmitButton,
} from '../../components/ui';
import { useCreateContentReport } from '../../hooks/use-moderation';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';

const REASON_ICONS: Record<ReportReason, IconName> = {
  payment_demanded: 'cash-remove',
  prohibited_item: 'cancel',
  spam: 'bullhorn-outline',
  abuse: 'comment-alert-outline',
  other: 'dots-horizontal',
};

const REVIEW_REASONS: ReportReason[] = ['spam', 'abuse', 'other'];

function ReportForm({ target }: { target: ReportTarget }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm({
    schema: createContentReportRequestSchema,
    defaultValues: { ...target, note: '' },
  });
  const { field: reason } = useController({ control: form.control, name: 'reason' });
  const createMutation = useCreateContentReport();
  const reasons = target.targetType === 'review' ? REVIEW_REASONS : REPORT_REASONS;
  const reasonOptions = reasons.map((value) => ({
    value,
    label: t(`moderation.reasons.${value}`),
    icon: REASON_ICONS[value],
  }));

  return (
    <Screen
      title={t(`moderation.report.${target.targetType}`)}
      footer={
        <SubmitButton
          control={form.control}
          label={t('moderation.submit')}
          disabledReason={reason.value ? undefined : t('moderation.reasonRequired')}
          onPress={createSubmitHandler(form, createMutation.mutateAsync)}
        />
      }
    >
      <ChoiceCards
        label={t('moderation.reason')}
        options={reasonOptions}
        columnCount={1}
        value={reason.value}
        onChange={reason.onChange}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('moderation.note')}
        hint={t('moderation.noteHint')}
        maxCharacters={MAX_REASON_LENGTH}
        multiline
      />
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  const { data: target } = reportTargetSchema.safeParse(useLocalSearchParams());
  return target ? <ReportForm target={target} /> : <Redirect href="/" />;
}
