import { HOUR, MINUTE, SECOND } from '@afterglow/core/time';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ServicesContext } from '../../src/app/services';
import { NativeVideo } from '../../src/native/NativeVideo';
import { createPlayback } from '../../src/player/playback';
import { PlaybackView } from '../../src/player/PlaybackView';
import { useSettings } from '../../src/store/settings';
import { activity, liveEdge, players, setInCall, WINDOW_MS } from './doubles/player';
import { isAndroid, moveAppTo } from './doubles/system';

jest.useFakeTimers();

const CHANNEL = { uri: 'https://tv.example.com/live.m3u8', format: 'hls', startSec: 0 };
const services = { device: { Video: NativeVideo } };

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const stage = (current, spare?) => (
  <ServicesContext value={services}>
    {[current, spare].filter(Boolean).map((shown) => (
      <PlaybackView
        key={shown.name}
        playback={shown}
        standby={shown === spare}
        allowsAirPlay={shown.name !== 'home only'}
      />
    ))}
  </ServicesContext>
);

function tune(name, source = CHANNEL) {
  const locate = jest.fn(async () => ({ source }));
  const positionOf = ({ broadcastAt, positionSec }) => broadcastAt ?? positionSec * SECOND;
  const playback = createPlayback({ locate, positionOf });
  playback.start();
  return { ...playback, name, locate, state: playback.store.getState };
}

async function watch(source?) {
  const playback = tune('first', source);
  render(stage(playback));
  await pass(0);
  await pass(SECOND);
  return playback;
}

async function changeChannel(from, to) {
  screen.rerender(stage(from, to));
  await pass(0);
  await pass(SECOND);
  screen.rerender(stage(to));
  await pass(SECOND);
  return to;
}

test('a channel starts at live, and its position is the time of the picture', async () => {
  const playback = await watch();
  await pass(MINUTE);
  expect(players[0].at).toBe(liveEdge());
  expect(Math.abs(playback.state().position - liveEdge())).toBeLessThanOrEqual(SECOND / 2);
});

test('a rewind lands on its time after the window has slid, and plays on', async () => {
  const playback = await watch();
  await pass(MINUTE);
  const wanted = Date.now() - HOUR;
  act(() => playback.seek(wanted));
  expect(Math.abs(players[0].at - wanted)).toBeLessThanOrEqual(SECOND / 2);
  await pass(SECOND);
  expect(playback.state()).toMatchObject({ status: 'showing', paused: false });
});

test('a download starts where it was left, and has no broadcast time', async () => {
  const playback = await watch({ uri: 'file:///film.mp4', format: 'mp4', startSec: 600 });
  expect(playback.state().position).toBe(601 * SECOND);
});

test('a pause keeps its place when the window passes it, though Android jumps to live', async () => {
  const playback = await watch();
  act(() => playback.setPaused(true));
  const { position } = playback.state();
  jest.setSystemTime(Date.now() + WINDOW_MS);
  await pass(SECOND);
  expect(playback.state()).toMatchObject({ position, paused: true });

  act(() => playback.setPaused(false));
  await pass(0);
  expect(playback.locate).toHaveBeenLastCalledWith(isAndroid ? 'behind-window' : null);
});

test.each([
  ['refused', { android: 22004, ios: -1102 }],
  ['decoder', { android: 24001, ios: -11821 }],
  ['network', { android: 22001, ios: -1009 }],
])('the code for a %s failure is understood', async (failure, codes) => {
  const playback = await watch();
  act(() => void players[0].fail(Platform.select(codes)));
  await pass(0);
  expect(playback.locate).toHaveBeenLastCalledWith(failure);
});

test('a call pauses a channel that began on standby, and Android resumes after it', async () => {
  const playback = await changeChannel(await watch(), tune('second'));
  act(() => setInCall(true));
  expect([playback.state().paused, players[0].paused]).toEqual([true, true]);
  act(() => setInCall(false));
  expect([playback.state().paused, players[0].paused]).toEqual([!isAndroid, !isAndroid]);
});

test('the end of a call does not start what the viewer had paused', async () => {
  const playback = await watch();
  act(() => playback.setPaused(true));
  act(() => setInCall(true));
  act(() => setInCall(false));
  expect(players[0].paused).toBe(true);
});

test('the end of a call starts no sound in the background', async () => {
  await watch();
  act(() => setInCall(true));
  act(() => moveAppTo('background'));
  act(() => setInCall(false));
  expect(players[0].paused).toBe(true);
  act(() => moveAppTo('active'));
});

test('unplugged headphones pause, and then the screen may sleep', async () => {
  await watch();
  expect(players[0].props.preventsDisplaySleepDuringVideoPlayback).toBe(true);
  act(() => void players[0].emit('onVideoAudioBecomingNoisy'));
  expect(players[0].props).toMatchObject({
    paused: true,
    preventsDisplaySleepDuringVideoPlayback: false,
  });
});

test('picture in picture is still offered after a swipe that is abandoned', async () => {
  const playback = await watch();
  screen.rerender(stage(playback, tune('second')));
  await pass(0);
  screen.rerender(stage(playback));
  await pass(SECOND);
  expect(activity.entersPictureInPicture).toBe(true);

  screen.unmount();
  expect(activity.hasAudioFocus).toBe(false);
});

test('the picture comes back from its small window, playing', async () => {
  const playback = await watch();
  const [player] = players;
  act(() => {
    moveAppTo('background');
    player.emit('onPictureInPictureStatusChanged', { isActive: true });
  });
  expect(playback.state().elsewhere).toBe(true);

  act(() => {
    if (isAndroid) player.setPaused(true);
    else player.emit('onRestoreUserInterfaceForPictureInPictureStop');
    player.emit('onPictureInPictureStatusChanged', { isActive: false });
    moveAppTo('active');
  });
  expect([playback.state().elsewhere, player.paused]).toEqual([false, false]);
  expect(player.props.restoreUserInterfaceForPIPStopCompletionHandler).toBe(!isAndroid);
});

test.each([
  ['en', 'en'],
  ['de', 'nb'],
])('a viewer who has chosen %s hears %s', async (audioLanguage, heard) => {
  useSettings.setState({ audioLanguage });
  await watch();
  expect(players[0].heard).toBe(heard);
});

test('audio description is chosen by name, and its language is heard where there is none', async () => {
  const playback = await watch();
  const audioTracks = ['English', 'Described'].map((title) => ({ language: 'en', title }));
  act(() => void players[0].emit('onVideoLoad', { audioTracks, textTracks: [] }));
  const [, described] = playback.state().tracks.audio;
  act(() => void useSettings.setState({ audioLanguage: described.language }));
  expect(players[0].props.selectedAudioTrack).toEqual({ type: 'title', value: 'Described' });

  await changeChannel(playback, tune('second'));
  expect(players[0].heard).toBe('en');
});

test('subtitles for the hard of hearing are chosen by name, and give way to the ordinary ones', async () => {
  const playback = await watch();
  const offer = (...titles) => {
    const textTracks = titles.map((title) => ({ language: 'en', title }));
    act(() => void players[0].emit('onVideoLoad', { audioTracks: [], textTracks }));
  };
  offer('English', 'English SDH', 'English', 'English SDH');
  const { subtitles } = playback.state().tracks;
  expect(subtitles.map(({ name }) => name)).toEqual(['English', 'English SDH']);

  act(() => void useSettings.setState({ subtitleLanguage: 'en' }));
  expect(players[0].props.selectedTextTrack).toEqual({ type: 'language', value: 'en' });
  act(() => void useSettings.setState({ subtitleLanguage: subtitles[1].language }));
  expect(players[0].props.selectedTextTrack).toEqual({ type: 'title', value: 'English SDH' });

  await changeChannel(playback, tune('second'));
  offer('English');
  expect(players[0].props.selectedTextTrack).toEqual({ type: 'language', value: 'en' });
});

test('AirPlay follows the rights', async () => {
  const playback = await watch();
  expect(players[0].props.allowsExternalPlayback).toBe(true);
  await changeChannel(playback, tune('home only'));
  expect(players[0].props.allowsExternalPlayback).toBe(false);
});
