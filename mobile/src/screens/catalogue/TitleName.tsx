import { useWindowDimensions } from 'react-native';
import { Text } from '../../components/Text';

/** A name over its backdrop: in display type, unless it is long or the screen is narrow. */
export function TitleName({ name, numberOfLines }: { name: string; numberOfLines?: number }) {
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = name.length <= 24 && width / fontScale >= 360;
  return (
    <Text role="heading" variant={hasRoom ? 'display' : 'title'} numberOfLines={numberOfLines}>
      {name}
    </Text>
  );
}
