import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function MenuScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar leading="mark" title={t('tabs.Menu')} />
    </Screen>
  );
}
