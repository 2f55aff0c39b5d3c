import type { CarryOutAssignment } from '@holgabun/contracts/carry-out/carry-out';
import { splitItems } from '@holgabun/contracts/carry-out/item-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { Card, Divider, SummaryRow, Text } from '../../components/ui';
import { formatDate } from '../../localization/formatters';
import { formatAccess, formatExtraWork } from '../../localization/partner-text';
import { formatTimeWindow } from '../../localization/time-window-text';

/** Shows the details in parentheses, such as a size, less prominently than the name. */
function ItemRow({ item }: { item: string }): ReactNode {
  const [name, ...details] = item.split(/(?= \()/);
  return (
    <View className="flex-row gap-2">
      <Text color="primary" aria-hidden>
        •
      </Text>
      <Text weight="semibold" className="flex-1">
        {name}
        <Text variant="label" weight="regular" color="muted">
          {details.join('')}
        </Text>
      </Text>
    </View>
  );
}

interface WorkSummaryProps {
  work: Omit<CarryOutAssignment, 'districtName' | 'neighborhood' | 'quote' | 'booking'>;
  location: string;
}

export function WorkSummary({ work, location }: WorkSummaryProps): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(work.date);
  const extraWork = formatExtraWork(work);
  return (
    <Card>
      <View className="gap-1">
        <Text variant="label" weight="regular" color="muted">
          {t('carryOut.fields.items')}
        </Text>
        {splitItems(work.items).map((item, index) => (
          <ItemRow key={index} item={item} />
        ))}
      </View>
      <PhotoStrip photos={work.photos} />
      <Divider />
      <SummaryRow
        label={t('carryOut.fields.date')}
        value={work.sameDay ? `${date} · ${t('partners.job.sameDay')}` : date}
      />
      <SummaryRow
        label={t('carryOut.fields.timeWindow')}
        value={formatTimeWindow(work.timeWindow)}
      />
      <SummaryRow label={t('carryOut.fields.location')} value={location} />
      <SummaryRow label={t('carryOut.fields.access')} value={formatAccess(work)} />
      {Boolean(extraWork) && <SummaryRow label={t('carryOut.extraWork.title')} value={extraWork} />}
    </Card>
  );
}
