import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme';

/** A setting sun whose reflection breaks into a television's scan lines. */
export function BrandMark({ size }: { size: number }) {
  const glow = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Defs>
        <LinearGradient id={glow} x1="0" y1="4" x2="0" y2="44" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor="#FFC46B" />
          <Stop offset="0.5" stopColor={colors.ember} />
          <Stop offset="1" stopColor="#F0456B" />
        </LinearGradient>
      </Defs>
      <G fill={`url(#${glow})`}>
        <Path d="M4 24a20 20 0 0 1 40 0 1.5 1.5 0 0 1-1.5 1.5h-37A1.5 1.5 0 0 1 4 24Z" />
        <Rect x="5.5" y="28.5" width="37" height="4" rx="2" />
        <Rect x="9.5" y="35.2" width="29" height="3.4" rx="1.7" />
        <Rect x="16.5" y="41.2" width="15" height="2.8" rx="1.4" />
      </G>
    </Svg>
  );
}
