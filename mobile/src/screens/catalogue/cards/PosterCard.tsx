import type { Title } from '@afterglow/core/catalogue/contract';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork } from '../../../components/Artwork';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { colors, radius, space } from '../../../theme';
import { lengthOf } from '../wording';

export const POSTER_RATIO = 2 / 3;

interface Props {
  title: Title;
  style?: StyleProp<ViewStyle>;
}

export function Poster({ title, style }: Props) {
  return <Artwork url={title.posterUrl} name={title.name} style={[styles.poster, style]} />;
}

interface CardProps extends Props {
  nameLines?: number;
  /** Replaces the line of details under the name. */
  children?: ReactNode;
}

/** Opens the title. */
export function PosterCard({ title, style, nameLines = 1, children }: CardProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable style={style} onPress={() => navigation.push('Title', { titleId: title.id })}>
      <Poster title={title} />
      <Text variant="label" numberOfLines={nameLines} style={styles.name}>
        {title.name}
      </Text>
      {children ?? (
        <Text variant="caption" color={colors.muted} numberOfLines={1}>
          {joinDetails(title.year, lengthOf(title))}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  poster: {
    aspectRatio: POSTER_RATIO,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  name: { marginTop: space.sm, marginBottom: space.xxs },
});
