import type { OrderDetail } from '@holgabun/contracts/orders/orders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/confirm-button';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { Button, Card, Notice, Text } from '../../components/ui';
import { useReportTaken } from '../../hooks/use-orders';
import { formatDate } from '../../localization/formatters';

export function OverdueCard({ order }: { order: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const takenMutation = useReportTaken(order.id);
  const { answer = 'unanswered', note = '', photoIds = [] } = order.overdueReport ?? {};
  return (
    <Card>
      <Notice
        tone={answer === 'unanswered' ? 'warning' : 'info'}
        title={t(`orders.overdue.${answer}.title`)}
        message={t(`orders.overdue.${answer}.message`, {
          date: formatDate(order.expectedCollectionDate),
        })}
      />
      {note !== '' && <Text color="muted">{note}</Text>}
      <PhotoStrip photos={order.photos.filter((photo) => photoIds.includes(photo.id))} />
      {answer !== 'still_here' && (
        <Button
          label={t('orders.overdue.reportStillHere')}
          variant={answer === 'unanswered' ? 'primary' : 'outline'}
          size="small"
          onPress={() => router.push(`/orders/${order.id}/missed-collection`)}
        />
      )}
      {answer !== 'taken' && (
        <ConfirmButton
          label={t('orders.overdue.reportTaken')}
          variant="outline"
          size="small"
          question={t('orders.overdue.takenQuestion')}
          message={t('orders.overdue.taken.message')}
          mutation={takenMutation}
        />
      )}
    </Card>
  );
}
