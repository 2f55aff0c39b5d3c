import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_UPLOAD_BYTES } from '@holgabun/contracts/common/imports';
import { clsx } from 'clsx';
import { FileSpreadsheetIcon, UploadIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CaptionedText } from '../captioned-text';
import { IconCircle } from '../icon-circle';
import { Notice } from '../notice';

interface FilePickerProps {
  file: File | undefined;
  onChange: (file: File) => void;
}

const MAX_UPLOAD_SIZE_TEXT = `${MAX_IMPORT_UPLOAD_BYTES / 1024 / 1024} MB`;

/** The transparent input covers the whole area, so the browser handles a dropped file itself. */
export function FilePicker({ file, onChange }: FilePickerProps): ReactNode {
  const { t } = useTranslation();
  const [isTooLarge, setIsTooLarge] = useState(false);

  function selectFile(input: HTMLInputElement): void {
    const selectedFile = input.files?.[0];
    // Cleared, so that choosing the same file again after correcting it is a change.
    input.value = '';
    if (!selectedFile) {
      return;
    }
    const exceedsLimit = selectedFile.size > MAX_IMPORT_UPLOAD_BYTES;
    setIsTooLarge(exceedsLimit);
    if (!exceedsLimit) {
      onChange(selectedFile);
    }
  }

  return (
    <>
      <div
        className={clsx(
          'relative flex items-center gap-3 rounded-card border border-dashed border-border-strong px-4 ring-primary hover:bg-background has-[:focus-visible]:ring-2',
          file ? 'py-3' : 'flex-col py-14 text-center',
        )}
      >
        <IconCircle icon={file ? FileSpreadsheetIcon : UploadIcon} />
        <p className="min-w-0 font-semibold">
          <CaptionedText
            caption={
              file
                ? t('imports.replaceFile')
                : t('imports.fileLimits', {
                    size: MAX_UPLOAD_SIZE_TEXT,
                    rowCount: MAX_IMPORT_ROW_COUNT,
                  })
            }
          >
            {file?.name ?? t('imports.chooseFile')}
          </CaptionedText>
        </p>
        <input
          type="file"
          accept=".csv,.tsv,.txt,.xlsx"
          aria-label={t('imports.file')}
          className="absolute inset-0 size-full cursor-pointer opacity-0"
          onChange={(event) => selectFile(event.target)}
        />
      </div>
      {isTooLarge && (
        <Notice tone="error">
          {t('errorCodes.PAYLOAD_TOO_LARGE', { limit: MAX_UPLOAD_SIZE_TEXT })}
        </Notice>
      )}
    </>
  );
}
