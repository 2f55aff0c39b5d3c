import type { PickupRequest } from '@holgabun/contracts/pickup-requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PickupAction, sendPickupAction } from '../../api/share';
import { Button, type ButtonProps } from '../../components/ui';
import { useApiMutation } from '../../hooks/use-api-mutation';
import { useConfirm } from '../../hooks/use-confirm';
import { SHARE_QUERY_ROOTS } from '../../hooks/use-share';

const DESTRUCTIVE_ACTIONS: PickupAction[] = ['withdraw', 'release', 'no-show'];

interface PickupActionButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'className' | 'accessibilityLabel'
> {
  request: PickupRequest;
  action: PickupAction;
  onSuccess?: (request: PickupRequest) => void;
}

/** Asks for confirmation, then applies `action` to the request. */
export function PickupActionButton({
  request,
  action,
  onSuccess,
  ...buttonProps
}: PickupActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const label = t(`share.actions.${action}.label`);
  const mutation = useApiMutation({
    mutationFn: () => sendPickupAction(request.id, action),
    invalidates: SHARE_QUERY_ROOTS,
    successMessage: t(`share.actions.${action}.success`),
    onSuccess,
  });

  async function confirmAction(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`share.actions.${action}.title`, {
        name: request.pickerName ?? t('common.deletedUser'),
      }),
      message: t(`share.actions.${action}.message`),
      confirmLabel: label,
      cancelLabel: t('common.close'),
      isDestructive: DESTRUCTIVE_ACTIONS.includes(action),
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  }

  return (
    <Button
      label={label}
      isLoading={mutation.isPending}
      requiresNetwork
      onPress={confirmAction}
      {...buttonProps}
    />
  );
}
