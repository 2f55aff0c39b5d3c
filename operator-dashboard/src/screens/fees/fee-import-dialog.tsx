import {
  FEE_IMPORT_FIELDS,
  REQUIRED_FEE_IMPORT_FIELDS,
} from '@holgabun/contracts/catalog/fee-imports';
import { UploadIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { applyFeeImport, previewFeeImport } from '../../api/imports';
import { DialogButton } from '../../components/dialogs/dialog-button';
import { ImportDialog } from '../../components/imports/import-dialog';
import { FeeReport } from './fee-report';

interface FeeImportDialogProps {
  districtCode: string | undefined;
  onClose: () => void;
}

function FeeImportDialog({ districtCode, onClose }: FeeImportDialogProps): ReactNode {
  const { t } = useTranslation();
  const fields = FEE_IMPORT_FIELDS.map((name) => ({
    name,
    label: t(`fees.fields.${name}`),
    isRequired: REQUIRED_FEE_IMPORT_FIELDS.includes(name),
  }));
  return (
    <ImportDialog
      title={t('feeImport.title')}
      description={t('feeImport.description')}
      fields={fields}
      districtOption={{ initialCode: districtCode }}
      previewImport={previewFeeImport}
      applyImport={applyFeeImport}
      countChanges={({ added, changed, removed, replacedSampleCount }) =>
        added.count + changed.count + removed.count + replacedSampleCount
      }
      renderReport={(report) => <FeeReport report={report} />}
      onClose={onClose}
    />
  );
}

export function FeeImportButton({ districtCode }: { districtCode?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <DialogButton label={t('feeImport.title')} icon={UploadIcon} variant="primary">
      {(closeDialog) => <FeeImportDialog districtCode={districtCode} onClose={closeDialog} />}
    </DialogButton>
  );
}
