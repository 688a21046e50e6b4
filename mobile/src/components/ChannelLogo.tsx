import type { Channel } from '@afterglow/core/channels/contract';
import { Artwork } from './Artwork';

interface Props {
  channel: Pick<Channel, 'name' | 'logoUrl'>;
  size: number;
}

export function ChannelLogo({ channel, size }: Props) {
  return (
    <Artwork
      url={channel.logoUrl}
      name={channel.name}
      fit="contain"
      initialsVariant={size < 44 ? 'label' : 'heading'}
      style={{ width: size, height: size, borderRadius: Math.min(14, size * 0.22) }}
    />
  );
}
