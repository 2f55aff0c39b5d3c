import type { CarryOutAssignment } from '@holgabun/contracts/carry-out/carry-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { Card, Divider, SummaryRow, Text } from '../../components/ui';
import { formatDate } from '../../localization/formatters';
import { formatAccess } from '../../localization/partner-text';

interface WorkSummaryProps {
  work: Pick<CarryOutAssignment, 'items' | 'photos' | 'floor' | 'hasLift' | 'date' | 'sameDay'>;
  location: string;
}

export function WorkSummary({ work, location }: WorkSummaryProps): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(work.date);
  return (
    <Card>
      <Text variant="heading">{work.items || t('carryOut.title')}</Text>
      <PhotoStrip photos={work.photos} />
      <Divider />
      <SummaryRow
        label={t('carryOut.fields.date')}
        value={work.sameDay ? `${date} · ${t('partners.job.sameDay')}` : date}
      />
      <SummaryRow label={t('carryOut.fields.location')} value={location} />
      <SummaryRow label={t('carryOut.fields.access')} value={formatAccess(work)} />
    </Card>
  );
}
