import { Dimensions } from 'react-native';

/** A browser has no text size setting, so the screenshot run stores one under `fontScale`. */
export function applyStoredFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  const getDimensions = Dimensions.get.bind(Dimensions);
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  // The event of a resize would otherwise reset `fontScale` to 1.
  Dimensions.addEventListener = (type, listener) =>
    addListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );
}
