import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../button';
import { Dialog } from './dialog';

interface DiscardDialogProps {
  onKeep: () => void;
  onDiscard: () => void;
}

/** Confirms the closing of a dialog that has unsaved input. */
export function DiscardDialog({ onKeep, onDiscard }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.discardTitle')}
      onClose={onKeep}
      actions={
        <>
          <Button onClick={onKeep}>{t('common.keepEditing')}</Button>
          <Button variant="destructive" onClick={onDiscard}>
            {t('common.discard')}
          </Button>
        </>
      }
    />
  );
}
