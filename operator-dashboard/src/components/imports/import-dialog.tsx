import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreview, ImportRequest } from '../../api/imports';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useLeaveConfirmation } from '../../hooks/use-leave-confirmation';
import { Button } from '../button';
import { Dialog } from '../dialogs/dialog';
import { DistrictSelect } from '../filters/district-select';
import { ErrorNotice, Notice } from '../notice';
import { Skeleton } from '../query-states';
import { ColumnMappingForm, type ImportField } from './column-mapping-form';
import { FilePicker } from './file-picker';

interface ImportDialogProps<Report> {
  title: string;
  description: string;
  fields: ImportField[];
  /** Offers a district, for files that name none. */
  districtOption?: { initialCode: string | undefined };
  previewImport: (request: ImportRequest) => Promise<ImportPreview<Report>>;
  applyImport: (request: ImportRequest) => Promise<unknown>;
  countChanges: (report: Report) => number;
  renderReport: (report: Report) => ReactNode;
  onClose: () => void;
}

/** Upload, column mapping when needed, preview and apply. */
export function ImportDialog<Report>({
  title,
  description,
  fields,
  districtOption,
  previewImport,
  applyImport,
  countChanges,
  renderReport,
  onClose,
}: ImportDialogProps<Report>): ReactNode {
  const { t } = useTranslation();
  const [districtCode, setDistrictCode] = useState(districtOption?.initialCode);
  const [isRemapping, setIsRemapping] = useState(false);
  const previewMutation = useMutation({ mutationFn: previewImport });
  const importMutation = useApiMutation(applyImport, t('imports.applied'));

  // Apply sends the request of the preview on screen, so the two cannot differ.
  const request = previewMutation.variables;
  const layout = previewMutation.data?.layout;
  const report = isRemapping ? null : previewMutation.data?.report;
  const changeCount = report ? countChanges(report) : 0;
  useLeaveConfirmation(request !== undefined && !importMutation.isSuccess);

  function loadPreview(nextRequest: ImportRequest): void {
    setIsRemapping(false);
    importMutation.reset();
    previewMutation.mutate(nextRequest);
  }

  function selectDistrict(code: string | undefined): void {
    setDistrictCode(code);
    if (request) {
      loadPreview({ ...request, districtCode: code });
    }
  }

  const actions = request && report && (
    <>
      <div className="w-full pb-2 empty:hidden">
        <ErrorNotice error={importMutation.error} />
      </div>
      <p className="mr-auto text-muted">
        {t(changeCount > 0 ? 'imports.notAppliedYet' : 'imports.noChanges')}
      </p>
      <Button disabled={importMutation.isPending} onClick={() => setIsRemapping(true)}>
        {t('imports.editMapping')}
      </Button>
      <Button
        variant="primary"
        disabled={changeCount === 0}
        isPending={importMutation.isPending}
        onClick={() => importMutation.mutate(request, { onSuccess: onClose })}
      >
        {t('imports.apply')}
      </Button>
    </>
  );

  return (
    <Dialog
      title={title}
      description={description}
      width="large"
      actions={actions}
      onClose={onClose}
    >
      <fieldset disabled={importMutation.isPending} className="min-w-0 space-y-3">
        {districtOption && (
          <DistrictSelect
            value={districtCode}
            emptyLabel={t('imports.districtsInFile')}
            onChange={selectDistrict}
          />
        )}
        <FilePicker file={request?.file} onChange={(file) => loadPreview({ file, districtCode })} />
      </fieldset>
      {previewMutation.isPending && <Skeleton />}
      <ErrorNotice error={previewMutation.error} />
      {layout && layout.ignoredSheetNames.length > 0 && (
        <Notice tone="warning">
          {t('imports.ignoredSheets', { sheetNames: layout.ignoredSheetNames.join(', ') })}
        </Notice>
      )}
      {request && layout && !report && (
        <ColumnMappingForm
          layout={layout}
          fields={fields}
          onSubmit={(columns) => loadPreview({ ...request, columns })}
        />
      )}
      {report && renderReport(report)}
    </Dialog>
  );
}
