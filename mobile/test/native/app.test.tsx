// Needs the development backend at BACKEND_URL; ../native.test.ts starts one.
import { DAY, HOUR } from '@afterglow/core/time';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { t } from 'i18next';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import accounts from '../../../dev/accounts.json';
import { navigator, showTab } from '../../src/navigation/navigator';
import { useSession } from '../../src/store/session';
import { Player, players } from './doubles/player';
import { isAndroid, moveAppTo } from './doubles/system';
import { askFromWatch } from './doubles/watch';

configure({ asyncUtilTimeout: 120_000 });

const complaints = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...said) => complaints.push(said.join(' ')));
}
afterEach(() => expect(complaints.splice(0)).toEqual([]));

// Searching a whole screen is slow, so doing it more often would only hold the app up.
const until = (check) => waitFor(check, { interval: 250 });
const sees = (text) =>
  until(() => expect(screen.queryAllByText(text, { exact: false }).length).not.toBe(0));
const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
const routeName = () => navigator.getCurrentRoute().name;

/** A browser shows such text. A phone does not. */
function textOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(textOutsideText);
}

let App, program, recording, title;

beforeAll(async () => {
  // The app runs by itself here, on real timers and a real backend.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const backend = require('axios').create({ baseURL: process.env.BACKEND_URL });
  const first = async (path, params?) => (await backend.get(path, { params })).data[0];
  const [from, to] = [0, HOUR].map((later) => new Date(Date.now() + 2 * DAY + later));
  program = await first('/guide', { from, to });
  title = await first('/titles', { kind: 'movie' });
  const decoderId = (await first('/decoders')).id;
  await backend.post('/recordings', { decoderId, programId: program.id, kind: 'single' });
  recording = (await backend.get('/recordings')).data.find(
    ({ programId }) => programId === program.id,
  );

  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  App = Object.fromEntries(register.mock.calls).Afterglow();
});

test('the watch is answered before any screen has opened, in a build without Firebase', async () => {
  const reply = JSON.parse(await askFromWatch(JSON.stringify({ requestId: 'first', target: '' })));
  expect(reply.rows[0].look).toBe('channel');
});

describe('on the screen', () => {
  beforeAll(() => void render(<App />));
  afterEach(() => expect(textOutsideText(screen.toJSON())).toEqual([]));
  afterAll(() => screen.unmount());

  test('the app opens on a playing channel, which stops in the background and returns', async () => {
    await until(() =>
      expect(players[0].props.src.uri).toContain(`${process.env.BACKEND_URL}/play/`),
    );
    act(() => moveAppTo('background'));
    await until(() => expect(players.length).toBe(0));
    act(() => moveAppTo('active'));
    await until(() => expect(players.length).toBe(1));
  });

  test("full screen is left with its button, or with Android's back button", async () => {
    // Controls that a screen reader asks for stay. Each platform tells of that in its own way.
    const reveal = await screen.findByLabelText(t('player:showControls'));
    fireEvent(reveal, isAndroid ? 'accessibilityAction' : 'accessibilityTap');
    await press(t('live:fullScreen'));
    expect(screen.queryAllByRole('tab').length).toBe(0);
    if (isAndroid) act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    else await press(t('live:leaveFullScreen'));
    expect(screen.queryAllByRole('tab').length).toBe(4);
  });

  test('the viewer signs in', async () => {
    act(() => navigator.navigate('SignIn'));
    for (const field of ['username', 'password']) {
      fireEvent.changeText(
        await screen.findByLabelText(t(`account:fields.${field}.label`)),
        accounts[0][field],
      );
    }
    await press(t('signIn'));
    await until(() =>
      expect([routeName(), useSession.getState().signedIn]).toEqual(['Live', true]),
    );
  });

  test.each([
    ['Live', 'live:onNow'],
    ['Guide', 'today'],
    ['Catalogue', 'catalogue:newReleases'],
    ['Menu', 'menu:rows.Library.detail'],
  ])('the %s tab is drawn', async (tab, key) => {
    act(() => showTab({ screen: tab }));
    await sees(t(key));
    expect(routeName()).toBe(tab);
  });

  /** For each route, its parameters and some words that show once it has its data. */
  const ROUTES = {
    SignIn: () => [{ ended: true }, t('account:signIn.ended')],
    NewPassword: () => [{ reason: 'forgotten', username: '' }, t('account:forgotten.lead')],
    SetPin: () => [undefined, t('account:pin.lead')],
    Settings: () => [undefined, t('menu:account.changePin')],
    Program: () => [{ programId: program.id }, program.synopsis],
    ChannelSchedule: () => [{ channelId: program.channelId }, t('tomorrow')],
    GuideSearch: () => [undefined, t('guide:searchPrompt')],
    Record: () => [{ programId: program.id }, t('recordings:decoder.online')],
    CancelRecording: () => [{ target: recording }, t('recordings:cancel.keep')],
    Recordings: () => [{ decoderId: recording.decoderId }, program.title],
    Reminders: () => [undefined, t('reminders:title')],
    Browse: () => [{ kind: 'movie' }, title.name],
    TitleSearch: () => [undefined, t('catalogue:newReleases')],
    Title: () => [{ titleId: title.id }, t('catalogue:directors')],
    Sale: () => [{ title, type: 'buy', price: title.buyPrice }, t('catalogue:sale.billed')],
    Library: () => [undefined, t('catalogue:library.empty')],
    TitlePlayer: () => [{ titleId: title.id }, title.name],
    Downloads: () => [undefined, t('downloads:empty.title')],
  };

  test('no route is left out below', () => {
    expect(new Set(navigator.getRootState().routeNames)).toEqual(
      new Set(['Tabs', ...Object.keys(ROUTES)]),
    );
  });

  test.each(Object.keys(ROUTES))('%s is drawn', async (name) => {
    const [params, words] = ROUTES[name]();
    // Alone on the stack, so that the words cannot come from another screen.
    act(() => navigator.resetRoot({ routes: [{ name, params }] }));
    await sees(words);
    expect(routeName()).toBe(name);
  });

  test('a film is bought with the PIN, and plays', async () => {
    Player.isFilm = () => true;
    act(() => navigator.navigate('Sale', { title, type: 'buy', price: title.buyPrice }));
    await sees(t('catalogue:sale.enterPin'));
    for (const digit of accounts[0].pin) await press(digit);
    await until(() => expect(routeName()).not.toBe('Sale'));
    act(() => navigator.navigate('TitlePlayer', { titleId: title.id }));
    await until(() => expect(players[0].props.muted).toBe(false));
  });

  test.each([
    [{ launching: true }, 'appName'],
    [{ suspended: true }, 'account:suspended.title'],
    [{ equipment: 'silver-button' }, 'account:equipment.title'],
  ])('the screen for %j is drawn', async (change, key) => {
    const before = useSession.getState();
    // In the foreground, the next context check would undo the change.
    act(() => {
      moveAppTo('inactive');
      useSession.setState(change);
      navigator.resetRoot({ routes: [{ name: 'Tabs' }] });
    });
    expect(screen.queryAllByText(t(key)).length).toBe(1);
    act(() => {
      navigator.resetRoot({ routes: [{ name: 'Downloads' }] });
      useSession.setState(before);
    });
  });

  test('a screen that throws is reported, and leaves a way back', async () => {
    act(() => navigator.navigate('Title', undefined));
    await press(t('crash.wayBack'));
    await sees(t('live:onNow'));
    expect(useSession.getState().signedIn).toBe(true);
    expect(complaints.splice(0)).toContainEqual(expect.stringMatching(/^TypeError/));
  });
});
