import { useTranslation } from 'react-i18next';
import { showTab } from '../navigation/navigator';
import { Button } from './Button';

/** Leads from an empty screen to the tab where it can be filled. */
export function OpenTabButton({ tab }: { tab: 'Guide' | 'Catalogue' }) {
  const { t } = useTranslation();
  return <Button compact label={t(`openTab.${tab}`)} onPress={() => showTab({ screen: tab })} />;
}
