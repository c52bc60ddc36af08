import { useWindowDimensions } from 'react-native';

export const MAX_TEXT_SCALE = 2;

/** Returns the factor by which the system's font size setting enlarges body text. Multiply a width that holds text by it. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
