import { isGone } from '@holgabun/contracts/disposal-plans/plan-rules';
import type { DisposalPlan } from '@holgabun/contracts/disposal-plans/plans';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/api-error';
import { Button, ListGroup, ListRow, Notice, Section, Sheet, Text } from '../../../components/ui';
import { useRequestPlanCarryOut } from '../../../hooks/use-disposal-plans';
import { useSeoulToday } from '../../../hooks/use-server-now';
import { formatDate, formatMoney } from '../../../localization/formatters';
import { getStatusLabel } from '../../../localization/messages';
import { getRecordHref } from '../../../utils/record-links';
import { AccessFields, DEFAULT_ACCESS } from '../access-fields';

function RequestSheet({ planId, onClose }: { planId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [access, setAccess] = useState(DEFAULT_ACCESS);
  const { mutate, isPending, error } = useRequestPlanCarryOut(planId);
  const footer = (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={t('plans.carryOut.submit')}
        isLoading={isPending}
        requiresNetwork
        onPress={() => mutate(access, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet isVisible title={t('plans.carryOut.action')} onClose={onClose} footer={footer}>
      <AccessFields value={access} onChange={setAccess} />
      <Text variant="caption" color="muted">
        {t('plans.carryOut.hint')}
      </Text>
    </Sheet>
  );
}

export function CarryOutSection({ plan }: { plan: DisposalPlan }): ReactNode {
  const { t } = useTranslation();
  const today = useSeoulToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { carryOut, putOutDate } = plan;
  const canRequest =
    plan.status === 'active' &&
    !carryOut?.isActive &&
    carryOut?.status !== 'done' &&
    (putOutDate ?? plan.deadlineDate) >= today &&
    plan.items.some(
      ({ status, hasSticker }) => status === 'uncovered' || (hasSticker && !isGone(status)),
    );

  if (!carryOut && !canRequest) {
    return null;
  }
  return (
    <Section title={t('activity.types.carry_out')}>
      <ListGroup>
        {carryOut && (
          <ListRow
            icon="truck-outline"
            tone={carryOut.isActive ? 'primary' : 'neutral'}
            title={getStatusLabel('carry_out', carryOut.status)}
            subtitle={carryOut.date ? formatDate(carryOut.date) : undefined}
            value={carryOut.amountKrw ? formatMoney(carryOut.amountKrw) : undefined}
            onPress={() => router.push(getRecordHref('carry_out', carryOut.id))}
          />
        )}
        {canRequest && (
          <ListRow
            icon="truck-plus-outline"
            title={t('plans.carryOut.action')}
            subtitle={t('plans.carryOut.hint')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {carryOut?.isActive && putOutDate !== null && carryOut.date !== putOutDate && (
        <Notice
          tone="warning"
          message={t('plans.carryOut.otherDate', { date: formatDate(putOutDate) })}
        />
      )}
      {isSheetOpen && <RequestSheet planId={plan.id} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
