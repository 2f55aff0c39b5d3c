import { formatPhone } from '@holgabun/contracts/common/phone';
import {
  DAILY_SMS_LIMIT,
  JOB_DIGEST_SMS_LIMIT,
  type SmsSettings,
} from '@holgabun/contracts/messaging/sms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, QueryScreen, Section, SwitchRow, Text } from '../../components/ui';
import { useCurrentUser } from '../../context/auth-context';
import { useHomeSummary } from '../../hooks/use-home-summary';
import { useIsOnline } from '../../hooks/use-is-online';
import { useSmsSettings, useUpdateSmsSettings } from '../../hooks/use-sms-settings';

function SettingCard({
  name,
  settings,
}: {
  name: keyof SmsSettings;
  settings: SmsSettings;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateMutation = useUpdateSmsSettings();
  const pendingValue = updateMutation.isPending ? updateMutation.variables[name] : undefined;
  return (
    <Card>
      <SwitchRow
        label={t(`inbox.sms.${name}.label`)}
        disabledReason={isOnline ? undefined : t('common.offline.disabledReason')}
        value={pendingValue ?? settings[name]}
        onChange={(value) => updateMutation.mutate({ [name]: value })}
      />
      <Text variant="caption" color="muted">
        {t(`inbox.sms.${name}.description`, { limit: JOB_DIGEST_SMS_LIMIT })}
      </Text>
    </Card>
  );
}

export function SmsSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useCurrentUser();
  const query = useSmsSettings();
  const isPartner = Boolean(useHomeSummary().data?.partnerStatus);
  return (
    <QueryScreen title={t('inbox.sms.title')} query={query}>
      {(settings) => (
        <>
          <Notice
            tone={phone ? 'primary' : 'warning'}
            icon="message-text-outline"
            message={
              phone
                ? t('inbox.sms.recipient', { phone: formatPhone(phone) })
                : t('inbox.sms.noRecipient')
            }
          />
          <SettingCard name="isUrgentSmsEnabled" settings={settings} />
          {isPartner && <SettingCard name="isJobDigestEnabled" settings={settings} />}
          <Section title={t('inbox.sms.alwaysSent.title')}>
            <Text color="muted">{t('inbox.sms.alwaysSent.description')}</Text>
            <Text variant="caption" color="muted">
              {t('inbox.sms.dailyLimit', { limit: DAILY_SMS_LIMIT })}
            </Text>
          </Section>
        </>
      )}
    </QueryScreen>
  );
}
