import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { create } from 'zustand';

const useFloors = create(() => ({ floors: [] as { height: number }[] }));

/** The height of the highest floor on the screen, among those within the limit. */
export const useHighestFloor = (limit: number) =>
  useFloors(({ floors }) =>
    Math.max(0, ...floors.map(({ height }) => (height > limit ? 0 : height))),
  );

/** Keeps notices above its parent, which reaches the bottom of the screen, or above `top` in it. */
export function NoticeFloor({ top = 0 }: { top?: DimensionValue }) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const own = { height };
      useFloors.setState(({ floors }) => ({ floors: [...floors, own] }));
      return () => {
        useFloors.setState(({ floors }) => ({ floors: floors.filter((floor) => floor !== own) }));
      };
    }, [height]),
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.floor, { top }]}
    />
  );
}

const styles = StyleSheet.create({ floor: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
