import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../app/services';

/** The server's time, refreshed on each whole `stepMs` and whenever it may have gone stale. */
export function useNow(stepMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const untilNextStep = () => stepMs - (clock.now() % stepMs);
    let timer = setTimeout(tick, untilNextStep());
    function tick() {
      clearTimeout(timer);
      timer = setTimeout(tick, untilNextStep());
      setNow(clock.now());
    }
    const stopFollowingJumps = clock.onJump(tick);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      stopFollowingJumps();
      foreground.remove();
    };
  }, [clock, stepMs]);

  return now;
}
