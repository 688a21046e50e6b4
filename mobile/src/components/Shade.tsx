import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';

interface Props {
  /** From 0 at the top to 1 at the bottom. */
  stops: { offset: number; opacity: number }[];
  height?: `${number}%`;
  /** The stops run from left to right instead. */
  sideways?: boolean;
}

/** Fades what lies under it into the page. */
export function Shade({ stops, height = '100%', sideways }: Props) {
  const shade = useId();
  return (
    <Svg aria-hidden width="100%" height={height} style={styles.over}>
      <Defs>
        <LinearGradient id={shade} x1="0" y1="0" x2={sideways ? 1 : 0} y2={sideways ? 0 : 1}>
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
