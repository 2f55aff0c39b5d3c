import type { PartnerSummary } from '@holgabun/contracts/partners/partners';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openRow } from '../open-row';
import { Icon, PressableArea, Text } from '../ui';

/** The last row of a card. A partner who deleted their account has no profile. */
export function ProfileLink({ partner }: { partner: PartnerSummary }): ReactNode {
  const { t } = useTranslation();
  const { id, businessName } = partner;
  if (!businessName) {
    return null;
  }
  return (
    <PressableArea
      accessibilityLabel={`${businessName} ${t('partners.profile.open')}`}
      onPress={() => openRow(`/partners/${id}`, { id, title: businessName, details: [] })}
      className="min-h-touch flex-row items-center border-t border-border px-4 py-2"
    >
      <Text variant="caption" weight="semibold" color="muted" className="flex-1">
        {t('partners.profile.open')}
      </Text>
      <Icon name="chevron-right" size={18} color="muted" />
    </PressableArea>
  );
}
