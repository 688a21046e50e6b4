import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/platform/mailer';

test('a mail reaches an SMTP server with its login, sender and recipient', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: `${username} ${password}` }),
    async onData(stream, { user, envelope }, done) {
      received.push({ user, ...envelope, message: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtp.close());

  const url = `smtp://tv:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  const mail = { to: 'kari@example.com', subject: 'Your code', text: '40218873' };
  await createSmtpMailer(url, 'Afterglow <tv@example.com>').send(mail);

  expect(received).toMatchObject([
    {
      user: 'tv p@ss',
      mailFrom: { address: 'tv@example.com' },
      rcptTo: [{ address: mail.to }],
      message: expect.stringContaining(mail.text),
    },
  ]);
});
