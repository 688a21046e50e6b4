import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text } from './Text';

interface Props extends Omit<ComponentProps<typeof Text>, 'numberOfLines'> {
  /** At the usual text size. */
  lines: number;
}

/** Text that is cut after a few lines. Larger text gets more of them, so that it says as much. */
export function ClampedText({ lines, ...rest }: Props) {
  const { fontScale } = useWindowDimensions();
  return <Text numberOfLines={Math.ceil(lines * fontScale)} {...rest} />;
}
