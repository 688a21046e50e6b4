import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { navigator } from '../navigation/navigator';
import { Button } from './Button';

export function OpenDownloadsButton({ look = 'quiet' }: { look?: 'quiet' | 'primary' }) {
  const { t } = useTranslation('account');
  return (
    <Button
      compact
      look={look}
      icon={Download}
      label={t('openDownloads')}
      onPress={() => navigator.navigate('Downloads')}
    />
  );
}
