import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../hooks/use-confirm';
import { useScreenRouter } from '../../../hooks/use-screen-router';

interface AmendmentNavigation {
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
  /** Leaves without the dialog about unsaved changes. */
  closeScreen: () => void;
}

/** Back closes the item picker first, and opens a confirmation dialog before it discards changes. */
export function useAmendmentNavigation(hasUnsavedChanges: boolean): AmendmentNavigation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screenRouter = useScreenRouter();
  const confirm = useConfirm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isClosingRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('common.unsavedEdit.leave.title'),
      message: t('common.unsavedEdit.leave.message'),
      confirmLabel: t('common.unsavedEdit.discard'),
      cancelLabel: t('common.unsavedEdit.keep'),
      isDestructive: true,
    });
  }

  usePreventRemove(isPickerOpen || hasUnsavedChanges, async ({ data }) => {
    if (isPickerOpen && !isClosingRef.current) {
      setIsPickerOpen(false);
    } else if (isClosingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function closeScreen(): void {
    isClosingRef.current = true;
    screenRouter.goBack();
  }

  return { isPickerOpen, setIsPickerOpen, closeScreen };
}
