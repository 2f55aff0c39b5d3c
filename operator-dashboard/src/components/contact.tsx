import { formatPhone } from '@holgabun/contracts/common/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedText } from './captioned-text';

interface ContactProps {
  /** Missing once the person has requested deletion. */
  name?: string | null;
  phone?: string | null;
}

export function Contact({ name, phone }: ContactProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CaptionedText caption={phone && formatPhone(phone)}>
      {name || t('common.deletedUser')}
    </CaptionedText>
  );
}
