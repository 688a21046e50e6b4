import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { navigator } from '../../navigation/navigator';

export function OpenDownloadsButton() {
  const { t } = useTranslation('account');
  return (
    <Button
      compact
      look="quiet"
      icon={Download}
      label={t('openDownloads')}
      onPress={() => navigator.navigate('Downloads')}
    />
  );
}
