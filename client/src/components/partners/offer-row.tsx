import type { PartnerSummary } from '@holgabun/contracts/partners/partners';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '../../localization/formatters';
import { ChatButton } from '../chat/chat-button';
import { Badge, Icon, PressableArea, Text } from '../ui';
import { formatRating, PartnerIdentity } from './partner-identity';
import { ProfileLink } from './profile-link';

interface OfferRowProps {
  partner: PartnerSummary;
  amountKrw: number;
  note?: string;
  /** Shows beside a clock icon, such as the arrival window. */
  timeText?: string;
  /** The reason why the offer cannot be accepted yet. */
  warningLabel?: string;
  threadId?: string | null;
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
  timeText,
  warningLabel,
  threadId,
  highlightLabel,
  isSelected,
  onSelect,
}: OfferRowProps): ReactNode {
  const { t } = useTranslation();
  const details = [
    highlightLabel,
    formatRating(partner),
    partner.isVerified && t('partners.verified'),
    warningLabel,
    timeText,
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
          {warningLabel ? <Badge label={warningLabel} tone="warning" /> : null}
        </View>
        {Boolean(timeText) && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="clock-outline" size={18} color="muted" />
            <Text variant="label" className="shrink">
              {timeText}
            </Text>
          </View>
        )}
        {Boolean(note) && (
          <Text variant="label" weight="regular" color="muted">
            {note}
          </Text>
        )}
      </PressableArea>
      {threadId ? (
        <View className="px-4 pb-3">
          <ChatButton threadId={threadId} size="small" />
        </View>
      ) : null}
      <ProfileLink partner={partner} />
    </View>
  );
}
