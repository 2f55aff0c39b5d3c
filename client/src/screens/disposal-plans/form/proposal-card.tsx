import { isOfferType } from '@holgabun/contracts/disposal-plans/plan-rules';
import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getItemIcon } from '../../../components/item-icons';
import {
  Button,
  Card,
  Chip,
  Icon,
  IconButton,
  PressableArea,
  RowIcon,
  Text,
} from '../../../components/ui';
import { formatMoney } from '../../../localization/formatters';
import { getRecordHref } from '../../../utils/record-links';
import { formatFee } from '../../fee-picker/fee-text';
import { OPTION_ICONS } from '../option-icons';
import { formatLineSize, formatPlanItem, getLocalName } from '../plan-text';
import { updateItem } from './draft-items';
import type { PlanForm } from './plan-draft';
import { hasSticker, isUncovered, type PlannedItem } from './planned-items';

function describeOption(item: PlannedItem, t: TFunction): string {
  if (!item.entry) {
    return t('plans.proposal.removedEntry');
  }
  if (item.optionTypes.length === 0) {
    return t('plans.proposal.noOption');
  }
  const rate = formatMoney(item.entry.clothesRatePerKg ?? 0);
  return t(`plans.optionDescriptions.${item.optionType}`, { rate });
}

function StickerRow({ item, onPress }: { item: PlannedItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const sizes = (item.pieceLines ?? []).map(({ row, ...amount }) =>
    formatLineSize({ ...row, ...amount }),
  );
  const title = hasSticker(item)
    ? t('plans.proposal.sticker', { fee: formatFee(item.feeKrw) })
    : t('plans.proposal.noSticker');
  const isRefundable = item.feeKrw > 0 && isOfferType(item.optionType);
  const caption = [...sizes, ...(isRefundable ? [t('plans.proposal.refundable')] : [])].join(' · ');
  return (
    <PressableArea
      accessibilityLabel={t('plans.proposal.changeSize', { name: getLocalName(item) })}
      accessibilityValue={{ text: `${title}, ${caption}` }}
      onPress={onPress}
      className="min-h-touch flex-row items-center gap-2 border-t border-border px-4 py-2.5"
    >
      <View className="flex-1">
        <Text variant="label" color={hasSticker(item) ? 'foreground' : 'warning'}>
          {title}
        </Text>
        {caption !== '' && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} color="border-strong" />
    </PressableArea>
  );
}

/** Describes the outcome for an offered item that has no sticker and is not collected. */
function FallbackRow({ item }: { item: PlannedItem }): ReactNode {
  const { t } = useTranslation();
  if (item.optionType !== 'sale' && item.optionType !== 'share') {
    return null;
  }
  return (
    <View className="border-t border-border px-4 py-3">
      <Text variant="caption" weight="semibold" color={isUncovered(item) ? 'warning' : 'muted'}>
        {t(isUncovered(item) ? 'plans.proposal.noFallback' : 'plans.proposal.freeFallback')}
      </Text>
    </View>
  );
}

interface ProposalCardProps {
  form: PlanForm;
  item: PlannedItem;
  onChangeSize: (itemKey: string) => void;
  onRemove: (itemKey: string) => void;
}

/** `pricePlan` builds every item anew on each change, so `item` is compared by value. */
function arePropsEqual(previousProps: ProposalCardProps, nextProps: ProposalCardProps): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

export const ProposalCard = memo(function ProposalCard({
  form,
  item,
  onChangeSize,
  onRemove,
}: ProposalCardProps): ReactNode {
  const { t } = useTranslation();
  const name = getLocalName(item);
  const hasOptions = item.optionTypes.length > 0;
  return (
    <Card isPadded={false}>
      <View className="flex-row items-center gap-3 pl-4 pr-1 pt-3">
        <RowIcon icon={getItemIcon(item.name)} tone={hasOptions ? 'primary' : 'warning'} />
        <View accessible className="flex-1">
          <Text variant="heading" maxFontSizeMultiplier={1.7}>
            {formatPlanItem(item)}
          </Text>
          <Text variant="caption" color={hasOptions ? 'muted' : 'warning'}>
            {describeOption(item, t)}
          </Text>
        </View>
        <IconButton
          icon="close"
          color="border-strong"
          accessibilityLabel={t('plans.proposal.remove', { name })}
          onPress={() => onRemove(item.key)}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-1.5 px-4 pb-2 pt-1.5">
        {item.optionTypes.map((optionType) => (
          <Chip
            key={optionType}
            label={t(`plans.options.${optionType}`)}
            accessibilityLabel={`${name}: ${t(`plans.options.${optionType}`)}`}
            icon={optionType === item.optionType ? OPTION_ICONS[optionType] : undefined}
            isSelected={optionType === item.optionType}
            onPress={() => updateItem(form, item.key, { chosenOptionType: optionType })}
          />
        ))}
        {item.entry && !hasOptions && (
          <Button
            label={t('plans.proposal.openDictionary')}
            variant="secondary"
            size="small"
            className="w-full pb-2"
            onPress={() => router.push(getRecordHref('dictionary_entry', item.entryId))}
          />
        )}
      </View>
      {item.needsSticker ? (
        <StickerRow item={item} onPress={() => onChangeSize(item.key)} />
      ) : (
        <FallbackRow item={item} />
      )}
    </Card>
  );
}, arePropsEqual);
