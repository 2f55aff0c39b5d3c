import type { Ticket } from '@holgabun/contracts/support/tickets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openRecordRow } from '../../components/open-row';
import { Button, Card, EmptyState, PagedList, Screen, StatusChip, Text } from '../../components/ui';
import { useTickets } from '../../hooks/use-support';
import { formatDateTime } from '../../localization/formatters';
import { getStatusLabel } from '../../localization/messages';
import { openTicketForm } from '../../utils/ticket-form-link';

function TicketCard({ ticket }: { ticket: Ticket }): ReactNode {
  return (
    <Card
      accessibilityLabel={`${ticket.text}, ${getStatusLabel('support_ticket', ticket.status)}`}
      onPress={() =>
        openRecordRow({
          recordType: 'support_ticket',
          id: ticket.id,
          status: ticket.status,
          title: ticket.text,
          details: [formatDateTime(ticket.createdAt)],
        })
      }
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusChip recordType="support_ticket" status={ticket.status} />
        <Text variant="caption" color="muted">
          {formatDateTime(ticket.createdAt)}
        </Text>
      </View>
      <Text numberOfLines={2}>{ticket.text}</Text>
    </Card>
  );
}

export function TicketListScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTickets();
  return (
    <Screen
      title={t('support.tickets.title')}
      isScrollable={false}
      footer={<Button label={t('support.ask')} onPress={() => openTicketForm()} />}
    >
      <PagedList
        query={query}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        emptyState={
          <EmptyState
            illustration="chat"
            title={t('support.tickets.emptyTitle')}
            message={t('support.tickets.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
