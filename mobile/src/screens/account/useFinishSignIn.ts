import type { Tokens } from '@afterglow/core/accounts/contract';
import { useServices } from '../../app/services';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { obstacleOf, useSession } from '../../store/session';

/** Starts the session, and returns to whatever opened Sign-in. */
export function useFinishSignIn() {
  const { session } = useServices();
  const navigation = useAppNavigation();

  return async (tokens: Tokens) => {
    await session.signIn(tokens);
    if (!navigation.isFocused()) return;
    const { routes } = navigation.getState();
    if (obstacleOf(useSession.getState())) navigation.popToTop();
    else navigation.pop(routes.length - routes.findIndex(({ name }) => name === 'SignIn'));
  };
}
