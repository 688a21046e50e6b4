import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { OpenDownloadsButton } from '../../components/OpenDownloadsButton';
import { PageScroll, Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { requireSignIn } from '../../session/requireSignIn';
import { useSession } from '../../store/session';
import { SignOutButton } from '../account/SignOutButton';

/** Stands in for the tabs. A guest can sign in to get past it, and a member can sign out. */
export function ObstaclePage({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['account', 'common']);
  const signedIn = useSession((session) => session.signedIn);
  return (
    <Screen>
      <TopBar leading="mark" title={t('common:appName')} />
      <PageScroll>
        {children}
        <Column>
          {signedIn ? (
            <SignOutButton />
          ) : (
            <Button look="secondary" label={t('signIn.asGuest')} onPress={requireSignIn} />
          )}
          <OpenDownloadsButton />
        </Column>
      </PageScroll>
    </Screen>
  );
}
