import { formatPhone } from '@holgabun/contracts/common/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedText } from './captioned-text';
import { RecordAnchor } from './record-anchor';

interface ContactProps {
  /** Missing once the person has requested deletion. */
  name?: string | null;
  phone?: string | null;
  /** Links the name to the user's page. */
  userId?: string;
  /** Links the name to the partner's record. */
  partnerId?: string;
}

export function Contact({ name, phone, userId, partnerId }: ContactProps): ReactNode {
  const { t } = useTranslation();
  const label = name || t('common.deletedUser');
  const id = partnerId ?? userId;
  const type = partnerId ? 'partner' : 'user';
  return (
    <CaptionedText caption={phone && formatPhone(phone)}>
      {id ? <RecordAnchor record={{ type, id }}>{label}</RecordAnchor> : label}
    </CaptionedText>
  );
}
