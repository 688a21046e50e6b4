import type { Title } from '@afterglow/core/catalogue/contract';
import { useId } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Artwork } from '../../components/Artwork';
import { colors } from '../../theme';

const FADE = [
  { offset: 0.35, opacity: 0 },
  { offset: 0.5, opacity: 0.18 },
  { offset: 0.7, opacity: 0.72 },
  { offset: 1, opacity: 1 },
];

/** A title's wide picture, darkening downward so that text can stand on it. */
export function Backdrop({ title, style }: { title: Title; style: StyleProp<ViewStyle> }) {
  const fade = useId();
  return (
    <Artwork url={title.backdropUrl || title.posterUrl} name="" style={[styles.frame, style]}>
      <Svg aria-hidden width="100%" height="101%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
            {FADE.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={colors.page} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${fade})`} />
      </Svg>
    </Artwork>
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: colors.tile } });
