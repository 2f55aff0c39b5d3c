import type { Ticket, TicketMessage } from '@holgabun/contracts/support/tickets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sendTicketMessage, ticketKeys } from '../../api/support';
import { ConversationScreen } from '../../components/chat/conversation-screen';
import {
  Button,
  getAccessibleData,
  QueryScreen,
  StatusChip,
  Text,
  TextLink,
} from '../../components/ui';
import { useFeeTablePrefetch } from '../../hooks/use-fee-items';
import { useMarkRecordNotificationsRead } from '../../hooks/use-notifications';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { useRouteId } from '../../hooks/use-route-id';
import { useCloseTicket, useTicket, useTicketMessages } from '../../hooks/use-support';
import { getRecordHref } from '../../utils/record-links';
import { SuggestedFeeCard } from './suggested-fee-card';

function TicketSubheader({
  ticket: { status, recordType, recordId },
}: {
  ticket: Ticket;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View>
        <StatusChip recordType="support_ticket" status={status} />
      </View>
      {recordType !== null && recordId !== null && (
        <TextLink
          label={t('support.ticket.openRecord')}
          onPress={() => router.push(getRecordHref(recordType, recordId))}
        />
      )}
    </View>
  );
}

/** Closing needs no confirmation, because the next message reopens the ticket. */
function TicketClosure({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const closeMutation = useCloseTicket(ticket.id);
  if (ticket.status === 'closed') {
    return (
      <Text variant="caption" color="muted" className="pt-4 text-center">
        {t('support.ticket.closedHint')}
      </Text>
    );
  }
  return (
    <Button
      variant="ghost"
      size="small"
      icon="check"
      label={t('support.ticket.close')}
      isLoading={closeMutation.isPending}
      requiresNetwork
      className="pt-2"
      onPress={() => closeMutation.mutate()}
    />
  );
}

interface TicketConversationProps {
  ticket: Ticket;
  messagesQuery: PagedQuery<TicketMessage>;
}

function TicketConversation({ ticket, messagesQuery }: TicketConversationProps): ReactNode {
  const { t } = useTranslation();
  // An answer that the user reads here must not also arrive by SMS.
  useMarkRecordNotificationsRead(ticket.id);

  function renderMessageFooter(messageIndex: number): ReactNode {
    const feeItem = messagesQuery.data?.[messageIndex]?.feeItem;
    return (
      <>
        {feeItem && <SuggestedFeeCard suggestedRow={feeItem} ticketAddressId={ticket.addressId} />}
        {messageIndex === 0 && <TicketClosure ticket={ticket} />}
      </>
    );
  }

  return (
    <ConversationScreen
      conversationId={ticket.id}
      query={messagesQuery}
      messagesKey={ticketKeys.getMessagesKey(ticket.id)}
      postMessage={(request) => sendTicketMessage(ticket.id, request)}
      otherPartyName={t('support.deskName')}
      introduction={t('support.ticket.introduction')}
      subheader={<TicketSubheader ticket={ticket} />}
      renderMessageFooter={renderMessageFooter}
    />
  );
}

export function TicketScreen(): ReactNode {
  const { t } = useTranslation();
  const id = useRouteId();
  const ticketQuery = useTicket(id);
  const messagesQuery = useTicketMessages(id);
  const ticket = getAccessibleData(ticketQuery);
  // Starts the request for `SuggestedFeeCard` together with the messages'.
  useFeeTablePrefetch(messagesQuery.isPending);

  if (!ticket || !messagesQuery.data) {
    return (
      <QueryScreen<object>
        title={t('support.deskName')}
        query={ticket ? messagesQuery : ticketQuery}
      >
        {() => null}
      </QueryScreen>
    );
  }
  return <TicketConversation ticket={ticket} messagesQuery={messagesQuery} />;
}
