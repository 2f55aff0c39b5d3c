import type { PickupRequest } from '@holgabun/contracts/share/pickup-requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickupAction } from '../../api/share';
import { ConfirmButton } from '../../components/confirm-button';
import type { ButtonProps } from '../../components/ui';
import { usePickupAction } from '../../hooks/use-share';
import { formatUserName } from '../../localization/messages';

const DESTRUCTIVE_ACTIONS: PickupAction[] = ['withdraw', 'release', 'no-show'];

interface PickupActionButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'className' | 'accessibilityLabel' | 'disabledReason'
> {
  request: PickupRequest;
  action: PickupAction;
  onSuccess?: (request: PickupRequest) => void;
}

/** Opens a confirmation dialog before it applies `action` to the request. */
export function PickupActionButton({
  request,
  action,
  onSuccess,
  ...buttonProps
}: PickupActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const actionMutation = usePickupAction(request.id, action, onSuccess);
  const name = formatUserName(request.pickerName);

  return (
    <ConfirmButton
      {...buttonProps}
      label={t(`share.actions.${action}.label`)}
      question={t(`share.actions.${action}.title`, { name })}
      message={t(`share.actions.${action}.message`)}
      isDestructive={DESTRUCTIVE_ACTIONS.includes(action)}
      mutation={actionMutation}
    />
  );
}
