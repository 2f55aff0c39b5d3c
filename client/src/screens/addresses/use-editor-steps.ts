import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useConfirm } from '../../hooks/use-confirm';
import { useScreenRouter } from '../../hooks/use-screen-router';

export type EditorStep = 'search' | 'area' | 'map' | 'details';

interface EditorSteps {
  step: EditorStep;
  openStep: (step: EditorStep) => void;
  closeEditor: () => void;
}

/**
 * Adding starts at the search and editing at the details, so the steps form a history and not a
 * sequence. Any way of going back returns through it, and opens a confirmation dialog before it
 * discards changes.
 */
export function useEditorSteps(initialStep: EditorStep, hasChanges: boolean): EditorSteps {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [history, setHistory] = useState([initialStep]);
  const isClosingRef = useRef(false);

  // From iOS 26 the back swipe starts anywhere on the screen, where it would compete with the map.
  const isFirstStep = history.length === 1;
  useEffect(
    () => navigation.setOptions({ gestureEnabled: isFirstStep }),
    [isFirstStep, navigation],
  );

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('addresses.discard.title'),
      message: t('addresses.discard.message'),
      confirmLabel: t('addresses.discard.confirm'),
      isDestructive: true,
    });
  }

  usePreventRemove(!isFirstStep || hasChanges, async ({ data }) => {
    if (!isClosingRef.current && !isFirstStep) {
      setHistory(history.slice(0, -1));
    } else if (isClosingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    step: history.at(-1) ?? initialStep,
    openStep(step) {
      Keyboard.dismiss();
      const index = history.indexOf(step);
      setHistory(index === -1 ? [...history, step] : history.slice(0, index + 1));
    },
    closeEditor() {
      isClosingRef.current = true;
      screenRouter.goBack();
    },
  };
}
