import {
  type KeywordAlert,
  MAX_KEYWORD_ALERT_COUNT,
} from '@holgabun/contracts/share/keyword-alerts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { IconButton, ListGroup, ListRow, Notice, QueryScreen, Section } from '../../components/ui';
import { useIsOnline } from '../../hooks/use-is-online';
import { useDeleteKeywordAlert, useKeywordAlerts } from '../../hooks/use-keyword-alerts';
import { KeywordAlertForm } from './keyword-alert-form';

const keywordParamSchema = z.string().catch('');

function AlertRow({ alert }: { alert: KeywordAlert }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteKeywordAlert(alert.id);
  const { keyword, neighborhood, radiusKm } = alert;
  return (
    <ListRow
      icon="bell-outline"
      title={keyword}
      subtitle={t('share.alerts.area', { neighborhood, radiusKm })}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="muted"
          accessibilityLabel={t('share.alerts.delete', { keyword })}
          isDisabled={deleteMutation.isPending || !isOnline}
          onPress={() => deleteMutation.mutate()}
        />
      }
    />
  );
}

export function KeywordAlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const initialKeyword = keywordParamSchema.parse(useLocalSearchParams().keyword);
  const limit = MAX_KEYWORD_ALERT_COUNT;
  return (
    <QueryScreen title={t('share.alerts.title')} query={useKeywordAlerts()}>
      {(alerts) => (
        <>
          {alerts.length === 0 && (
            <Notice tone="primary" icon="bell-outline" message={t('share.alerts.introduction')} />
          )}
          {alerts.length < limit ? (
            <KeywordAlertForm initialKeyword={initialKeyword} />
          ) : (
            <Notice tone="neutral" message={t('share.errors.KEYWORD_LIMIT_REACHED', { limit })} />
          )}
          {alerts.length > 0 && (
            <Section title={t('share.alerts.saved', { savedCount: alerts.length, limit })}>
              <ListGroup>
                {alerts.map((alert) => (
                  <AlertRow key={alert.id} alert={alert} />
                ))}
              </ListGroup>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
