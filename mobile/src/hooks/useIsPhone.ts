import { useWindowDimensions } from 'react-native';

const SMALLEST_TABLET = 600;

export function useIsPhone(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) < SMALLEST_TABLET;
}
