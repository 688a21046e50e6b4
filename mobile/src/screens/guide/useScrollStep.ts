import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** How many whole steps have been scrolled. React hears of a step, not of every frame. */
export function useScrollStep(offset: DerivedValue<number>, stepSize: number, lead = 0): number {
  const [step, setStep] = useState(() => Math.floor((offset.get() + lead) / stepSize));
  useAnimatedReaction(
    () => Math.floor((offset.get() + lead) / stepSize),
    (reached, before) => {
      if (reached !== before) scheduleOnRN(setStep, reached);
    },
  );
  return step;
}
