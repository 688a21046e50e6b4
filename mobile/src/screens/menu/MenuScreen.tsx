import Bell from 'lucide-react-native/icons/bell';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Download from 'lucide-react-native/icons/download';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/ListGroup';
import { PageScroll, Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AccountCard } from './AccountCard';

const ICONS = {
  Library: LibraryBig,
  Downloads: Download,
  Recordings: CircleDot,
  Reminders: Bell,
  Settings,
};

function MenuRow({ to }: { to: keyof typeof ICONS }) {
  const { t } = useTranslation('menu');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={ICONS[to]}
      label={t(`rows.${to}.label`)}
      detail={t(`rows.${to}.detail`)}
      onPress={() => navigation.navigate(to)}
    />
  );
}

export function MenuScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar leading="mark" title={t('tabs.Menu')} />
      <PageScroll>
        <AccountCard />
        <ListGroup>
          <MenuRow to="Library" />
          <MenuRow to="Downloads" />
          <MenuRow to="Recordings" />
          <MenuRow to="Reminders" />
        </ListGroup>
        <ListGroup>
          <MenuRow to="Settings" />
        </ListGroup>
      </PageScroll>
    </Screen>
  );
}
