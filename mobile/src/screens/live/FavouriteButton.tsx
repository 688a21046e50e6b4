import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { toggleFavouriteChannel, useIsFavourite } from '../../store/settings';
import { colors } from '../../theme';

interface Props {
  channelId: string;
  look: 'bare' | 'overVideo';
}

export function FavouriteButton({ channelId, look }: Props) {
  const { t } = useTranslation('live');
  const favourite = useIsFavourite(channelId);
  return (
    <IconButton
      icon={Star}
      label={t(favourite ? 'removeFavourite' : 'addFavourite')}
      look={look}
      filled={favourite}
      color={favourite ? colors.ember : colors.text}
      onPress={() => toggleFavouriteChannel(channelId)}
    />
  );
}
