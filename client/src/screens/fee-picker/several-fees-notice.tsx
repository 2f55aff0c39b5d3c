import type { AddressSnapshot } from '@holgabun/contracts/addresses/address-snapshot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DistrictContact } from '../../components/districts/district-contact';
import { Notice } from '../../components/ui';

interface SeveralFeesNoticeProps {
  address: AddressSnapshot;
  /** Names the items that have several fees. */
  title?: string;
}

export function SeveralFeesNotice({ address, title }: SeveralFeesNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" title={title} message={t('fees.severalFees')} />
      <DistrictContact address={address} />
    </>
  );
}
