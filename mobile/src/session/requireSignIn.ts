import { AppState } from 'react-native';
import { navigator } from '../navigation/navigator';
import type { RootRoutes } from '../navigation/routes';
import { hasHousehold, obstacleOf, useSession } from '../store/session';

const isSignInOpen = () => navigator.getRootState()?.routes.some(({ name }) => name === 'SignIn');

function openSignIn(params?: RootRoutes['SignIn']): Promise<boolean> {
  if (!navigator.isReady()) return Promise.resolve(false);
  if (!isSignInOpen()) navigator.navigate('SignIn', params);
  return new Promise((resolve) => {
    const stopListening = navigator.addListener('state', () => {
      if (isSignInOpen()) return;
      stopListening();
      const session = useSession.getState();
      resolve(session.signedIn && !obstacleOf(session));
    });
  });
}

/** Opens Sign-in if needed. Resolves once it has closed, with whether the action may go on. */
export const requireSignIn = async () => useSession.getState().signedIn || openSignIn();

/** The same, for what a viewer at home may do without signing in. */
export const requireHousehold = async () => hasHousehold(useSession.getState()) || openSignIn();

/** Returns to Sign-in after a refused refresh. A call from the watch does not wait for it. */
export async function askToSignInAgain() {
  const closed = openSignIn({ ended: true });
  if (AppState.currentState === 'active') await closed;
}
