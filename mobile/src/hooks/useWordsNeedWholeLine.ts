import { useWindowDimensions } from 'react-native';

/** Measured in the viewer's text size. */
const NARROWEST_SHARED_LINE = 220;

/** Beside a picture, text this large on a screen this narrow would break mid-word. */
export function useWordsNeedWholeLine() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_SHARED_LINE;
}
