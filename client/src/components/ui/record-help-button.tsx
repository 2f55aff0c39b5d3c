import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openTicketForm } from '../../utils/ticket-form-link';
import { Button } from './button';

/** Opens the form for a support ticket, with the record attached if `recordId` is set. */
export function RecordHelpButton({ recordId }: { recordId?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      size="small"
      icon="help-circle-outline"
      label={t(recordId ? 'support.askAboutRecord' : 'support.contact')}
      onPress={() => openTicketForm({ recordId })}
    />
  );
}
