import type { SaleListing } from '@holgabun/contracts/sales/sales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '../../components/ui';
import { useOpenPrefilledForm } from '../../hooks/use-open-prefilled-form';

/** The other ways to dispose of an item that did not sell. Each opens its form filled in. */
export function UnsoldOptions({ listing }: { listing: SaleListing }): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenPrefilledForm();
  const { category, brand, description, photos, addressId } = listing;
  const isCatchAllCategory = category === 'other_appliance' || category === 'other_furniture';
  const prefill = {
    itemName: isCatchAllCategory ? undefined : t(`sales.categories.${category}`),
    description: [brand, description].filter(Boolean).join('\n'),
    photos,
    addressId,
  };

  return (
    <Section title={t('sales.unsold.title')} description={t('sales.unsold.description')}>
      <ListGroup>
        <ListRow
          icon="gift-outline"
          title={t('sales.unsold.share')}
          subtitle={t('sales.unsold.shareHint')}
          onPress={() => openForm('share_post', prefill)}
        />
        <ListRow
          icon="sticker-text-outline"
          title={t('sales.unsold.sticker')}
          subtitle={t('sales.unsold.stickerHint')}
          onPress={() => openForm('order', prefill)}
        />
      </ListGroup>
    </Section>
  );
}
