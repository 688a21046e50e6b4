import Pause from 'lucide-react-native/icons/pause';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { Download } from '@afterglow/core/downloads/download';
import { useServices } from '../../app/services';

/** What the viewer can do to move an unfinished download along, if anything. */
export function useNextStep({ id, state, reason }: Download) {
  const { pause, resume } = useServices().downloads;
  if (state === 'failed') return { name: 'retry', icon: RotateCw, take: () => resume(id) } as const;
  if (reason === 'viewer')
    return { name: 'resume', icon: ArrowDownToLine, take: () => resume(id) } as const;
  const moving = state === 'downloading' || state === 'queued';
  return moving ? ({ name: 'pause', icon: Pause, take: () => pause(id) } as const) : null;
}
