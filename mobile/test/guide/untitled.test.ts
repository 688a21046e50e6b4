import { getProgram } from '@afterglow/core/guide/contract';
import { expect, test } from 'vitest';
import { createApi } from '../../src/api/client';
import { startI18n } from '../../src/i18n/startI18n';

test('a program with no title gets a name, however deep in an answer it lies', async () => {
  startI18n();
  const sent = { title: '', synopsis: '', conflicts: [{ title: 'News' }, { title: '' }, null] };
  const { data } = await createApi('').http.get(getProgram.path, {
    adapter: async () => ({ status: 200, data: JSON.stringify(sent) }),
  });
  expect(data).toEqual({
    title: 'Untitled program',
    synopsis: '',
    conflicts: [{ title: 'News' }, { title: 'Untitled program' }, null],
  });
});
