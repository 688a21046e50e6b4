import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../api/account';
import { ListGroup, ListRow } from '../../components/ListGroup';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { requireSignIn } from '../../session/requireSignIn';
import { useSession } from '../../store/session';

export function AccountSection() {
  const { t } = useTranslation(['menu', 'common']);
  const navigation = useAppNavigation();
  const signedIn = useSession((session) => session.signedIn);
  const account = useAccount().data;
  return (
    <ListGroup label={t('account.title')}>
      {signedIn ? (
        <ListRow icon={User} label={account?.username ?? t('signedIn')} detail={account?.email} />
      ) : (
        <ListRow icon={LogIn} label={t('common:signIn')} onPress={requireSignIn} />
      )}
      {account && (
        <ListRow icon={Users} label={t('account.household')} detail={account.householdReference} />
      )}
      {account && (
        <ListRow
          icon={KeyRound}
          label={t(account.hasPin ? 'account.changePin' : 'account.choosePin')}
          detail={t('account.pinUse')}
          onPress={() => navigation.navigate('SetPin')}
        />
      )}
    </ListGroup>
  );
}
