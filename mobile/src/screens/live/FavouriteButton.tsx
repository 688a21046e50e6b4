import { useTranslation } from 'react-i18next';
import { StarButton } from '../../components/StarButton';
import { toggleFavouriteChannel, useIsFavourite } from '../../store/settings';

interface Props {
  channelId: string;
  look: 'bare' | 'overVideo';
}

export function FavouriteButton({ channelId, look }: Props) {
  const { t } = useTranslation('live');
  const favourite = useIsFavourite(channelId);
  return (
    <StarButton
      label={t(favourite ? 'removeFavourite' : 'addFavourite')}
      look={look}
      lit={favourite}
      onPress={() => toggleFavouriteChannel(channelId)}
    />
  );
}
