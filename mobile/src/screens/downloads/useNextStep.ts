import type { Download } from '@afterglow/core/downloads/download';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import LogIn from 'lucide-react-native/icons/log-in';
import Pause from 'lucide-react-native/icons/pause';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useServices } from '../../app/services';
import { requireSignIn } from '../../session/requireSignIn';
import { useSession } from '../../store/session';

/** What the viewer can do to move an unfinished download along, if anything. */
export function useNextStep({ id, state, reason }: Download) {
  const { pause, resume } = useServices().downloads;
  const signedIn = useSession((session) => session.signedIn);
  if (state === 'failed') return { name: 'retry', icon: RotateCw, take: () => resume(id) } as const;
  if (reason === 'viewer')
    return { name: 'resume', icon: ArrowDownToLine, take: () => resume(id) } as const;
  if (reason === 'sign-in' && !signedIn)
    return { name: 'signIn', icon: LogIn, take: requireSignIn } as const;
  const moving = state === 'downloading' || state === 'queued';
  return moving ? ({ name: 'pause', icon: Pause, take: () => pause(id) } as const) : null;
}
