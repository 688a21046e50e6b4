import { useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { mark } from '../theme/mark';

export function BrandMark({ size }: { size: number }) {
  const glow = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
      <Defs>
        <LinearGradient
          id={glow}
          x1="0"
          y1={mark.top}
          x2="0"
          y2={mark.bottom}
          gradientUnits="userSpaceOnUse"
        >
          {mark.shades.map((shade, index) => (
            <Stop key={shade} offset={index / 2} stopColor={shade} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={mark.path} fill={`url(#${glow})`} />
    </Svg>
  );
}
