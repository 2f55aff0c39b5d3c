import { formatFullAddress } from '@holgabun/contracts/addresses/addresses';
import { getPickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import { canTransition } from '@holgabun/contracts/common/status-history';
import { PLAN_STATUS_TRANSITIONS } from '@holgabun/contracts/disposal-plans/plan-rules';
import {
  type DisposalPlan,
  moveDeadlineRequestSchema,
} from '@holgabun/contracts/disposal-plans/plans';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form-sheet';
import { Button, Card, FormDateField, Section, SummaryRow } from '../../../components/ui';
import { useMoveDeadline } from '../../../hooks/use-disposal-plans';
import { useZodForm } from '../../../hooks/use-zod-form';
import { formatDate } from '../../../localization/formatters';
import { getServerNow } from '../../../store/server-time';
import { CancelSheet } from './cancel-sheet';

function DeadlineSheet({ plan, onClose }: { plan: DisposalPlan; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const moveMutation = useMoveDeadline(plan.id);
  const { minDate, maxDate } = getPickupDateRange(getServerNow());
  const form = useZodForm({
    schema: moveDeadlineRequestSchema,
    defaultValues: { deadlineDate: plan.deadlineDate > minDate ? plan.deadlineDate : minDate },
  });
  const isDateFixed = plan.order?.status === 'scheduled' && !plan.order.collectionFailure;
  return (
    <FormSheet
      form={form}
      isVisible
      title={t('plans.move.action')}
      description={t(isDateFixed ? 'plans.move.fixedMessage' : 'plans.move.message')}
      submitLabel={t('plans.move.submit')}
      onSubmit={moveMutation.mutateAsync}
      onClose={onClose}
    >
      <FormDateField
        control={form.control}
        name="deadlineDate"
        label={t('plans.deadline')}
        minimumDate={minDate}
        maximumDate={maxDate}
      />
    </FormSheet>
  );
}

export function PlanActions({ plan }: { plan: DisposalPlan }): ReactNode {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<'deadline' | 'cancel'>();
  const closeSheet = (): void => setSheetName(undefined);
  return (
    <Section title={t('plans.details')}>
      <Card>
        <SummaryRow label={t('plans.deadline')} value={formatDate(plan.deadlineDate)} />
        <SummaryRow label={t('plans.address')} value={formatFullAddress(plan.address)} />
      </Card>
      {plan.status === 'active' && (
        <Button
          label={t('plans.move.action')}
          variant="outline"
          size="small"
          icon="calendar-refresh-outline"
          onPress={() => setSheetName('deadline')}
        />
      )}
      {canTransition(PLAN_STATUS_TRANSITIONS, plan.status, 'cancelled') && (
        <Button
          label={t('plans.cancel.action')}
          variant="destructive"
          size="small"
          onPress={() => setSheetName('cancel')}
        />
      )}
      {sheetName === 'deadline' && <DeadlineSheet plan={plan} onClose={closeSheet} />}
      {sheetName === 'cancel' && <CancelSheet plan={plan} onClose={closeSheet} />}
    </Section>
  );
}
