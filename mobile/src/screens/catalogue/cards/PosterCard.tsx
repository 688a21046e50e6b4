import type { Title } from '@afterglow/core/catalogue/contract';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork } from '../../../components/Artwork';
import { ClampedText } from '../../../components/ClampedText';
import { Touchable } from '../../../components/Touchable';
import { joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { colors, radius, space } from '../../../theme';
import { lengthOf } from '../wording';

export const POSTER_RATIO = 2 / 3;
/** Any larger, and a word of ten letters is wider than its card on a small phone. */
const LARGEST_NAME_SCALE = 1.8;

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
      <ClampedText
        variant="label"
        lines={nameLines}
        maxFontSizeMultiplier={LARGEST_NAME_SCALE}
        style={styles.name}
      >
        {title.name}
      </ClampedText>
      {children ?? (
        <ClampedText variant="caption" color={colors.muted} lines={1}>
          {joinDetails(title.year, lengthOf(title))}
        </ClampedText>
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
