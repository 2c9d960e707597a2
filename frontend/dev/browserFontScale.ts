import { Dimensions } from 'react-native';

/** A browser has no text size setting. Reports the stored `fontScale`, which the screenshot tests set. */
export function applyStoredFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  });
}
