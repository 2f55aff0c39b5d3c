import type { BookingParty, DateProposal } from '@holgabun/contracts/carry-out/booking-changes';
import type { CarryOut } from '@holgabun/contracts/carry-out/carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, SummaryRow, Text } from '../../../components/ui';
import { useAcceptDateProposal, useRemoveDateProposal } from '../../../hooks/use-date-proposals';
import { formatVisitTime } from '../../../localization/time-window-text';

interface DateProposalCardProps {
  /** The reader's side of the booking. */
  party: BookingParty;
  booking: Pick<CarryOut, 'id' | 'date' | 'timeWindow'>;
  proposal: DateProposal;
}

export function DateProposalCard({ party, booking, proposal }: DateProposalCardProps): ReactNode {
  const { t } = useTranslation();
  const acceptMutation = useAcceptDateProposal(party, booking.id);
  const removeMutation = useRemoveDateProposal(party, booking.id);
  const { date, timeWindow } = proposal;
  const isOwn = proposal.proposedBy === party;

  return (
    <Card>
      <Text variant="heading" accessibilityRole="header">
        {t(isOwn ? 'carryOut.dateProposal.ownTitle' : 'carryOut.dateProposal.receivedTitle')}
      </Text>
      <Text variant="heading" color="primary">
        {formatVisitTime(date, timeWindow)}
      </Text>
      <SummaryRow
        label={t('carryOut.dateProposal.current')}
        value={formatVisitTime(booking.date, booking.timeWindow)}
      />
      <Text variant="caption" color="muted">
        {t('carryOut.dateProposal.explanation')}
      </Text>
      {!isOwn && (
        <Button
          label={t('carryOut.dateProposal.accept')}
          isLoading={acceptMutation.isPending}
          requiresNetwork
          onPress={() => acceptMutation.mutate({ date, timeWindow })}
        />
      )}
      <Button
        label={t(isOwn ? 'carryOut.dateProposal.withdraw' : 'carryOut.dateProposal.decline')}
        variant="outline"
        size="small"
        isLoading={removeMutation.isPending}
        requiresNetwork
        onPress={() => removeMutation.mutate()}
      />
    </Card>
  );
}
