import { openProgram, programsOn } from '../programs';

export async function recordings(tour) {
  const { world, phone, get, tap, see, openFromMenu, stop } = tour;
  const [livingRoom, bedroom] = await get('/decoders');
  const record = (decoder, program, kind = 'single') =>
    world.api().post('/recordings', { decoderId: decoder.id, programId: program.id, kind });
  const [wanted] = await programsOn(tour, 1);
  const [rival] = await programsOn(tour, 2);
  const episode = (await programsOn(tour, 4)).findLast(({ seriesId }) => seriesId);
  await record(bedroom, rival);
  await record(livingRoom, episode, 'series');

  await openProgram(tour, wanted);
  await tap('recordings:record');
  await phone.getByRole('radio', { name: bedroom.name }).click();
  await stop('choices');
  await tap('recordings:record');
  await see('recordings:conflict.waysOut');
  await stop('conflict');
  await tap('recordings:conflict.otherDecoder', { decoder: livingRoom.name });
  await tour.control('button', 'recordings:action.cancel').waitFor();
  await stop('program');

  await tap('recordings:action.cancel');
  await see('recordings:cancel.keep');
  await stop('cancel');

  await phone.reload();
  await openFromMenu('Recordings');
  await see('recordings:section.series');
  await stop('list');
}

export async function reminders(tour) {
  const { phone, get, toggle, tapNamed, see, openFromMenu, stop } = tour;
  const [livingRoom] = await get('/decoders');
  const [, coming] = await programsOn(tour, 2);
  await openProgram(tour, coming);
  await toggle('reminders:alert');
  await tapNamed('Don’t allow');
  await see('reminders:permission.notSaved');
  await stop('not-allowed');

  await phone.evaluate(() => {
    localStorage['phone.notifications'] = JSON.stringify({ state: { allowed: true }, version: 0 });
  });
  await phone.reload();
  await openProgram(tour, coming);
  await toggle('reminders:alert');
  await phone.getByRole('switch', { checked: true }).waitFor();
  await toggle('reminders:autoSwitch');
  await see('reminders:chooseDecoder');
  await stop('decoder');
  await tapNamed(livingRoom.name);
  await phone.getByRole('switch', { checked: true }).nth(1).waitFor();
  await stop('program');

  await phone.reload();
  await openFromMenu('Reminders');
  await see('reminders:autoSwitch');
  await stop('list');
}
