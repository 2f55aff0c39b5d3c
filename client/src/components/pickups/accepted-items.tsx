import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../ui';

interface AcceptedItemsProps {
  acceptedText: string;
  refusedText: string;
}

export function AcceptedItems({ acceptedText, refusedText }: AcceptedItemsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow icon="check" tone="success" title={t('clothes.accepted')} subtitle={acceptedText} />
      <ListRow icon="close" tone="error" title={t('clothes.refused')} subtitle={refusedText} />
    </ListGroup>
  );
}
