import { useMutation, useQuery } from '@tanstack/react-query';
import { allChannelsQuery } from '../../../mobile/src/api/channels';
import { createApi } from '../../../mobile/src/api/client';
import type { DevDecoder } from '../../decoders/dev-decoders';
import type { DecoderControls } from '../../decoders/simulated-decoder';
import { backendUrl } from '../backend-url';
import './decoders.css';
import { Section } from './Section';
import { devApi, useDevRoute } from './useDevRoute';

const channelsQuery = allChannelsQuery(createApi(backendUrl));

function Television({ decoder, refresh }: { decoder: DevDecoder; refresh(): unknown }) {
  const { id, name, household, online, diskFull, recording, scheduled } = decoder;
  const channel = useQuery(channelsQuery).data?.find((listed) => listed.id === decoder.channelId);
  const { mutate: control } = useMutation({
    mutationFn: (change: DecoderControls) => devApi.put(`/decoders/${id}`, change),
    onSuccess: refresh,
  });

  return (
    <div className="television" role="group" aria-label={name}>
      <div className="picture" data-on={online}>
        {online && channel?.logoUrl && <img src={backendUrl + channel.logoUrl} alt="" />}
        <span>{online ? channel?.name : 'Unplugged'}</span>
        {recording.length > 0 && <b title={recording.join(', ')}>REC</b>}
      </div>
      <p>
        {name}
        <span className="hint">
          {household === 'home' ? `${scheduled} scheduled` : 'Second household'}
        </span>
      </p>
      <button onClick={() => control({ online: !online })}>{online ? 'Unplug' : 'Plug in'}</button>
      <button onClick={() => control({ diskFull: !diskFull })}>
        {diskFull ? 'Free disk' : 'Fill disk'}
      </button>
    </div>
  );
}

export function DecodersSection() {
  const { data: decoders, refetch } = useDevRoute<DevDecoder[]>('/decoders');
  return (
    <Section title="Decoders">
      <div className="televisions">
        {decoders?.map((decoder) => (
          <Television key={decoder.id} decoder={decoder} refresh={() => refetch()} />
        ))}
      </div>
    </Section>
  );
}
