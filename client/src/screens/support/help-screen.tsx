import { E_WASTE_PHONE } from '@holgabun/contracts/catalog/disposal-options';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  ListGroup,
  ListRow,
  PressableArea,
  QueryBoundary,
  Screen,
  Section,
  Text,
  Button,
  Card,
} from '../../components/ui';
import { useCompany } from '../../hooks/use-company';
import { usePhoneCall } from '../../hooks/use-phone-call';
import { openTicketForm } from '../../utils/ticket-form-link';

const QUESTION_NAMES = [
  'label',
  'missedCollection',
  'changeOrder',
  'refund',
  'unlistedItem',
  'heavyItem',
  'appliance',
  'payout',
  'newPhone',
] as const;

function QuestionRow({ name }: { name: (typeof QUESTION_NAMES)[number] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const question = t(`support.questions.${name}.question`);
  return (
    <View>
      <PressableArea
        accessibilityLabel={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-3"
      >
        <Text variant="label" className="flex-1">
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="muted" />
      </PressableArea>
      {isExpanded && (
        <Text color="muted" className="px-4 pb-4">
          {t(`support.questions.${name}.answer`, { eWastePhone: E_WASTE_PHONE })}
        </Text>
      )}
    </View>
  );
}

function ContactCard(): ReactNode {
  const { t } = useTranslation();
  const companyQuery = useCompany();
  const callPhone = usePhoneCall();
  return (
    <QueryBoundary query={companyQuery} isInline>
      {({ phone }) => (
        <Card>
          <View>
            <Text variant="caption" color="muted">
              {t('support.deskName')}
            </Text>
            <Text variant="title" selectable maxFontSizeMultiplier={1.4}>
              {phone}
            </Text>
          </View>
          <Button icon="phone-outline" label={t('support.call')} onPress={() => callPhone(phone)} />
        </Card>
      )}
    </QueryBoundary>
  );
}

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('support.title')}>
      <ContactCard />
      <ListGroup>
        <ListRow
          icon="message-plus-outline"
          title={t('support.ask')}
          subtitle={t('support.askHint')}
          onPress={() => openTicketForm()}
        />
        <ListRow
          icon="forum-outline"
          title={t('support.tickets.title')}
          onPress={() => router.push('/support-tickets')}
        />
      </ListGroup>
      <Section title={t('support.commonQuestions')}>
        <ListGroup>
          {QUESTION_NAMES.map((name) => (
            <QuestionRow key={name} name={name} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
