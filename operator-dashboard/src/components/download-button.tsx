import { useMutation } from '@tanstack/react-query';
import { DownloadIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { translateError } from '../api/error-messages';
import { Button } from './button';

interface DownloadButtonProps {
  label: string;
  fileName: string;
  fetchFile: () => Promise<Blob>;
}

function saveFile(file: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Fetches the file first, because a plain link would save an error response as the file. */
export function DownloadButton({ label, fileName, fetchFile }: DownloadButtonProps): ReactNode {
  const { t } = useTranslation();
  const downloadMutation = useMutation({
    mutationFn: fetchFile,
    onSuccess: (file) => saveFile(file, fileName),
    onError: (error) => toast.error(translateError(t, error)),
  });
  return (
    <Button
      icon={DownloadIcon}
      isPending={downloadMutation.isPending}
      onClick={() => downloadMutation.mutate()}
    >
      {label}
    </Button>
  );
}
