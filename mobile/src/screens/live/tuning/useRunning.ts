import { SECOND } from '@afterglow/core/time';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { navigator } from '../../../navigation/navigator';
import { isSheet } from '../../../navigation/routes';
import { useTuner } from './TunerContext';
import type { Viewing } from './viewing';

/** Picture in picture is reported a moment after the app has left the screen. */
const PICTURE_IN_PICTURE_GRACE_MS = 2 * SECOND;

const followNavigation = (notify: () => void) => navigator.addListener('state', notify);

function followAppState(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** Whether Live TV can be seen: its tab is open, with nothing over it but sheets. */
export function useInView(): boolean {
  const stack = useNavigation().getParent();
  const isOpenTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Live');
  const isCovered = useSyncExternalStore(followNavigation, () =>
    stack?.getState().routes.some((route) => route.name !== 'Tabs' && !isSheet(route)),
  );
  return isOpenTab && !isCovered;
}

/** Plays while `wanted`, unless the app is in the background with no picture showing anywhere. */
export function useRunning(viewing: Viewing, wanted: boolean) {
  const tuner = useTuner();
  const inBackground = useSyncExternalStore(
    followAppState,
    () => AppState.currentState === 'background',
  );
  const elsewhere = useStore(viewing.playback.store, (state) => state.elsewhere);
  const unseen = inBackground && !elsewhere;

  useEffect(() => {
    if (!wanted || !unseen) return tuner.setRunning(wanted);
    const stop = () => tuner.setRunning(false);
    const timer = setTimeout(stop, PICTURE_IN_PICTURE_GRACE_MS);
    return () => {
      clearTimeout(timer);
      // Timers sleep in the background, so the stop that makes the return fresh may still be due.
      if (AppState.currentState !== 'background') stop();
    };
  }, [tuner, wanted, unseen]);

  useEffect(() => () => tuner.setRunning(false), [tuner]);
}
