import type { Equipment } from '@afterglow/core/context/contract';
import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme';

const KEY = '#46536A';
const KEY_COLUMNS = [19, 37, 55];
const KEY_ROWS = [38, 52, 66, 152, 166];
const COLOUR_KEYS = [colors.error, colors.success, colors.warning, colors.info];

/** The two generations' remotes differ only at the bottom, where the ring points. */
export function Remote({ equipment, height }: { equipment: Equipment; height: number }) {
  const shell = useId();
  const silver = useId();
  const hasButton = equipment === 'silver-button';
  return (
    <Svg aria-hidden height={height} width={(height * 88) / 248} viewBox="0 0 88 248">
      <Defs>
        <LinearGradient id={shell} x1="0" y1="0" x2="1" y2="0.2">
          <Stop offset="0" stopColor="#2E3A4C" />
          <Stop offset="1" stopColor={colors.tile} />
        </LinearGradient>
        <LinearGradient id={silver} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.text} />
          <Stop offset="1" stopColor={colors.muted} />
        </LinearGradient>
      </Defs>
      <Rect
        x="8"
        y="1"
        width="72"
        height="246"
        rx={hasButton ? 16 : 30}
        fill={`url(#${shell})`}
        stroke={colors.outlineStrong}
      />
      <Circle cx="60" cy="22" r="5.5" fill={colors.error} />
      <G fill={KEY}>
        <Circle cx="28" cy="22" r="5.5" />
        {KEY_ROWS.flatMap((y) =>
          KEY_COLUMNS.map((x) => (
            <Rect key={`${x} ${y}`} x={x} y={y} width="14" height="9" rx="4.5" />
          )),
        )}
        <Circle cx="44" cy="107" r="24" />
      </G>
      <Circle cx="44" cy="107" r="10" fill={colors.raised} />
      <Path
        d="m41 91 3-3 3 3m-6 32 3 3 3-3m-19-19-3 3 3 3m32-6 3 3-3 3"
        fill="none"
        stroke={colors.dim}
        strokeWidth="1.5"
        strokeLinecap="round"
      />
      {COLOUR_KEYS.map((fill, index) => (
        <Rect
          key={fill}
          x={19 + index * 13.5}
          y="139"
          width="9.5"
          height="5"
          rx="2.5"
          fill={fill}
        />
      ))}

      {hasButton && (
        <Circle cx="44" cy="211" r="16" fill={`url(#${silver})`} stroke={colors.page} />
      )}
      <Path
        d="M35 211a9 9 0 0 1 18 0Zm1 2h16v2H36Zm4 4h8v2h-8Z"
        fill={hasButton ? colors.raised : colors.soft}
      />
      <Circle
        cx="44"
        cy="211"
        r="24"
        fill="none"
        stroke={colors.ember}
        strokeWidth="1.5"
        strokeDasharray="4 3.5"
      />
    </Svg>
  );
}
