import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';

interface Props {
  /** From 0 at the top to 1 at the bottom. */
  stops: { offset: number; opacity: number }[];
  height?: `${number}%`;
}

/** Darkens the picture under it, so that text can stand there. */
export function Shade({ stops, height = '100%' }: Props) {
  const shade = useId();
  return (
    <Svg aria-hidden width="100%" height={height} style={styles.over}>
      <Defs>
        <LinearGradient id={shade} x1="0" y1="0" x2="0" y2="1">
          {stops.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={colors.page} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${shade})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({ over: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
