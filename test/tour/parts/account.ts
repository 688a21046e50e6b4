import { OTHER_EQUIPMENT_VIEWER, VIEWER } from '../visitor';

export async function account({ phone, tap, see, openTab, openFromMenu, signIn, stop }) {
  await openTab('Menu');
  await stop('menu-signed-out');

  await tap('signIn');
  await stop('sign-in');
  await signIn({ ...VIEWER, password: 'not the password' });
  await see('account:failure.wrong_credentials');
  await stop('sign-in-refused');

  await tap('account:activation.link');
  await stop('activation');
  await tap('account:code.haveOne');
  await tap('account:activation.submit');
  await see('account:fields.code.error');
  await stop('activation-errors');
  await tap('back');

  await signIn();
  await phone.getByText(VIEWER.username, { exact: true }).waitFor();
  await stop('menu');
  await openFromMenu('Settings');
  await see('menu:account.changePin');
  await stop('settings');

  await tap('menu:account.changePin');
  await stop('new-pin');
  await tap('back');
  await tap('account:signOut.label');
  await see('account:signOut.title');
  await stop('sign-out');
}

export async function obstacles({ phone, get, tap, see, openTab, signIn, answer, stop }) {
  await openTab('Menu');
  await tap('signIn');
  await signIn(OTHER_EQUIPMENT_VIEWER);
  await see('account:equipment.title');
  await stop('other-equipment');

  await answer(['/context']);
  await phone.reload();
  await see('account:openDownloads');
  await stop('slow-launch');

  await answer(['/context'], { contentType: 'text/html', body: 'Enter your room number' });
  await see('account:outage.unreachable.title');
  await stop('no-contact');

  await answer(['/context'], { json: { ...(await get('/context')), suspended: true } });
  await phone.reload();
  await see('account:suspended.title');
  await stop('suspended');
}
