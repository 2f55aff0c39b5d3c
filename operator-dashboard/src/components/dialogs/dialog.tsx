import { clsx } from 'clsx';
import { XIcon } from 'lucide-react';
import { Dialog as RadixDialog } from 'radix-ui';
import { type ReactNode, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsMutationPending } from '../../hooks/use-api-mutation';
import { Button } from '../button';

const WIDTH_CLASSES = { small: 'max-w-md', medium: 'max-w-2xl', large: 'max-w-5xl' };

export interface DialogProps {
  title: string;
  description?: string;
  badge?: ReactNode;
  width?: keyof typeof WIDTH_CLASSES;
  actions?: ReactNode;
  /** Without it the dialog cannot be dismissed, and it hides the page behind it. */
  onClose?: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  description,
  badge,
  width = 'small',
  actions,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const [openerElement] = useState(document.activeElement);
  const descriptionId = useId();
  const contentRef = useRef<HTMLDivElement>(null);
  const isMutationPending = useIsMutationPending();

  /** Radix would focus the first control, which can be a destructive action. */
  function focusContent(event: Event): void {
    event.preventDefault();
    const firstField = contentRef.current?.querySelector<HTMLElement>('input, select, textarea');
    (firstField ?? contentRef.current)?.focus();
  }

  /** The dialog stays open during a write, because it is where a failure is shown. */
  function requestClose(): void {
    if (!isMutationPending) {
      onClose?.();
    }
  }

  return (
    <RadixDialog.Root open onOpenChange={requestClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay
          className={clsx('fixed inset-0 z-30', onClose ? 'bg-scrim opacity-50' : 'bg-background')}
        />
        <RadixDialog.Content
          aria-describedby={description ? descriptionId : undefined}
          ref={contentRef}
          onOpenAutoFocus={focusContent}
          onCloseAutoFocus={() => openerElement instanceof HTMLElement && openerElement.focus()}
          className={clsx(
            'fixed inset-0 z-30 m-auto flex h-fit max-h-[92vh] w-[94%] flex-col rounded-action border bg-surface shadow-2xl outline-none max-sm:overflow-y-auto',
            WIDTH_CLASSES[width],
          )}
        >
          <div className="px-gutter sm:px-6 py-5">
            <div className="flex flex-wrap items-center gap-3 pr-10">
              <RadixDialog.Title className="min-w-0 text-lg font-bold">{title}</RadixDialog.Title>
              {badge}
            </div>
            {description && (
              <p id={descriptionId} className="mt-1.5 text-muted">
                {description}
              </p>
            )}
          </div>
          <div className="space-y-5 px-gutter sm:px-6 pb-6 pt-1 empty:hidden sm:overflow-y-auto">
            {children}
          </div>
          <div className="flex flex-wrap items-center justify-end gap-2 border-t px-gutter sm:px-6 py-4 empty:hidden">
            {actions}
          </div>
          {onClose && (
            <Button
              variant="ghost"
              icon={XIcon}
              aria-label={t('common.close')}
              className="absolute right-3 top-3.5"
              onClick={requestClose}
            />
          )}
        </RadixDialog.Content>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
