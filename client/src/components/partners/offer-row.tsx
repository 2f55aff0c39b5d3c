import type { PartnerSummary } from '@holgabun/contracts/partners/partners';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '../../localization/formatters';
import { Badge, Icon, PressableArea, Text } from '../ui';
import { formatRating, PartnerIdentity } from './partner-identity';
import { ProfileLink } from './profile-link';

interface OfferRowProps {
  partner: PartnerSummary;
  amountKrw: number;
  note?: string;
  /** Marks the best offer. */
  highlightLabel?: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One quote or bid in a comparison. */
export function OfferRow({
  partner,
  amountKrw,
  note,
  highlightLabel,
  isSelected,
  onSelect,
}: OfferRowProps): ReactNode {
  const { t } = useTranslation();
  const details = [
    highlightLabel,
    formatRating(partner),
    partner.isVerified && t('partners.verified'),
    note,
  ];
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card border-2 bg-surface',
        isSelected ? 'border-primary' : 'border-border',
      )}
    >
      <PressableArea
        accessibilityRole="radio"
        accessibilityLabel={`${partner.businessName} ${formatMoney(amountKrw)}`}
        accessibilityValue={{ text: details.filter(Boolean).join(', ') }}
        aria-checked={isSelected}
        onPress={onSelect}
        className="gap-2 p-4"
      >
        <View className="flex-row gap-3">
          <PartnerIdentity partner={partner} />
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={26}
            color={isSelected ? 'primary' : 'border-strong'}
          />
        </View>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="title">{formatMoney(amountKrw)}</Text>
          {highlightLabel ? <Badge label={highlightLabel} /> : null}
        </View>
        {Boolean(note) && (
          <Text variant="label" weight="regular" color="muted">
            {note}
          </Text>
        )}
      </PressableArea>
      <ProfileLink partner={partner} />
    </View>
  );
}
