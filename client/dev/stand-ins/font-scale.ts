import { Dimensions } from 'react-native';

/** A browser has no text size setting, so the screenshot run stores one under `fontScale`. */
export function applyStoredFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
}
