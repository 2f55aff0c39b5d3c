import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTransferFile } from '../../api/settlements';
import { DownloadButton } from '../../components/download-button';

/** The file name depends only on the export, so that a second download is recognized as a copy. */
export function TransferFileButton({ exportId }: { exportId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <DownloadButton
      label={t('settlements.download')}
      fileName={`${t('navigation.settlements')} ${exportId.slice(0, 8)}.csv`}
      fetchFile={() => getTransferFile(exportId)}
    />
  );
}
