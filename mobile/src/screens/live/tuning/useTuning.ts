import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
  allChannelsQuery,
  allowedChannelsQuery,
  useAllChannels,
  useAllowedChannels,
} from '../../../api/channels';
import { streamsQuery } from '../../../api/streams';
import { useServices, type Services } from '../../../app/services';
import { showNotice } from '../../../components/notices';
import type { TabRoutes } from '../../../navigation/routes';
import { useSettings } from '../../../store/settings';
import { createTuner } from './tuner';

export type LiveScreenProps = BottomTabScreenProps<TabRoutes, 'Live'>;

const tunerFor = ({ api, queries, clock, session }: Services) =>
  createTuner({
    api,
    queries,
    clock,
    onDisplaced: (why) => showNotice('info', t(`live:displaced.${why}`)),
    // The viewer has moved, or the operator has changed the channel's rights.
    onRefused() {
      void session.recheck();
      for (const query of [allChannelsQuery, allowedChannelsQuery, streamsQuery]) {
        void queries.invalidateQueries({ queryKey: query(api).queryKey }, { cancelRefetch: false });
      }
    },
  });

/** The screen's tuner, set to the channel that was asked for, or else the last one watched. */
export function useTuning({ route: { params }, navigation }: LiveScreenProps) {
  const services = useServices();
  const [tuner] = useState(() => tunerFor(services));
  const viewing = useStore(tuner.store, (state) => state.current?.viewing);
  const allowed = useAllowedChannels().data;
  const all = useAllChannels().data;
  useQuery(streamsQuery(services.api));

  const find = (channelId: string | undefined) =>
    allowed?.find(({ id }) => id === channelId) ?? all?.find(({ id }) => id === channelId);
  const askedFor = find(params?.channelId);
  const watched = find(viewing?.channelId);

  useEffect(() => {
    if (!askedFor) return;
    tuner.tune(askedFor, { from: params?.from ?? 'live' });
    // Used up, so that asking for the same channel again is a change.
    navigation.setParams({ channelId: undefined, from: undefined });
  }, [askedFor, navigation, params, tuner]);

  useEffect(() => {
    const wasWithdrawn = viewing && all && !watched;
    if (tuner.store.getState().current && !wasWithdrawn) return;
    const { lastChannelId } = useSettings.getState();
    const first = allowed?.find(({ id }) => id === lastChannelId) ?? allowed?.[0];
    if (first) tuner.tune(first);
  }, [all, allowed, tuner, viewing, watched]);

  useEffect(() => {
    if (!watched) return;
    viewing?.store.setState({ channel: watched });
    useSettings.setState({ lastChannelId: watched.id });
  }, [viewing, watched]);

  return { tuner, viewing };
}
