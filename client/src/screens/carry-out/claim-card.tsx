import type { Claim, ClaimWithPhotos } from '@holgabun/contracts/carry-out/carry-out-claims';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoStrip } from '../../components/photos/photo-strip';
import { Badge, Card, SummaryRow, Text } from '../../components/ui';
import { getStatusStyle } from '../../components/ui/status-styles';
import { formatMoney } from '../../localization/formatters';

export function ClaimCard({ claim }: { claim: Claim & Partial<ClaimWithPhotos> }): ReactNode {
  const { t } = useTranslation();
  const { type, status, reason, lowerPriceKrw, refundKrw, rejectionReason, response } = claim;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">{t(`carryOut.claims.types.${type}`)}</Text>
        <Badge label={t(`carryOut.claims.statuses.${status}`)} tone={getStatusStyle(status).tone} />
      </View>
      {Boolean(reason) && <Text color="muted">{reason}</Text>}
      <PhotoStrip photos={claim.photos ?? []} />
      {response !== null && (
        <View className="gap-1">
          <Text variant="label">{t('carryOut.claims.response')}</Text>
          <Text color="muted">{response}</Text>
        </View>
      )}
      <PhotoStrip photos={claim.responsePhotos ?? []} />
      {lowerPriceKrw !== null && (
        <SummaryRow
          label={t('carryOut.priceClaim.lowerPrice')}
          value={formatMoney(lowerPriceKrw)}
        />
      )}
      {refundKrw !== null && (
        <SummaryRow
          label={t('carryOut.fields.refund')}
          value={formatMoney(refundKrw)}
          isEmphasized
        />
      )}
      {rejectionReason !== null && (
        <SummaryRow label={t('carryOut.claims.rejectionReason')} value={rejectionReason} />
      )}
    </Card>
  );
}
