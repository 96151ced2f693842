// The real mail adapter, from the operator's setting to a server that demands TLS and a login.
import { once } from 'node:events';
import { createSmtpMail } from '@kinkeli/server/gateways/smtp';
import { smtpUrl } from '@kinkeli/server/production/values';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { CERTIFICATES } from './certificates';

const USER = 'codes@bank.example';
const PASSWORD = 'p@ss:/#?% é';
const MESSAGE = { to: 'awa@example.com', subject: 'Votre code de sécurité', text: 'Code : 123456' };

async function startServer(options) {
  const seen = { logins: [], mails: [] };
  const server = new SMTPServer({
    ...CERTIFICATES.api,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, done) {
      seen.logins.push({ username, secure });
      done(password === PASSWORD ? null : new Error('Wrong password'), { user: username });
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        seen.mails.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text: text.trim() });
        done();
      }, done);
    },
    ...options,
  });
  // A client that refuses the certificate hangs up during the handshake.
  server.on('error', () => {});
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => new Promise((closed) => server.close(closed)));
  return { seen, port: socket.address().port };
}

function send(scheme, port, password = PASSWORD) {
  const login = [USER, password].map(encodeURIComponent).join(':');
  // The setting is read as that of a remote server, since a local one is allowed clear text.
  const url = new URL(smtpUrl.parse(`${scheme}://${login}@mail.bank.example:${port}`));
  url.hostname = '127.0.0.1';
  url.searchParams.set('tls.ca', CERTIFICATES.publicAuthority.cert);
  return createSmtpMail({ url: url.href, from: USER }).send(MESSAGE);
}

describe.each([
  ['smtps', { secure: true }],
  ['smtp', { secure: false }],
])('%s', (scheme, options) => {
  test('logs in only once the line is encrypted, and delivers', async () => {
    const { seen, port } = await startServer(options);
    await send(scheme, port);
    expect(seen).toEqual({ logins: [{ username: USER, secure: true }], mails: [MESSAGE] });
  });

  test('fails on a wrong password', async () => {
    const { seen, port } = await startServer(options);
    await expect(send(scheme, port, 'another')).rejects.toMatchObject({ code: 'EAUTH' });
    expect(seen.mails).toEqual([]);
  });

  test('gives nothing to a server whose certificate is from another authority', async () => {
    const { seen, port } = await startServer({ ...options, ...CERTIFICATES.network });
    await expect(send(scheme, port)).rejects.toThrow('certificate');
    expect(seen).toEqual({ logins: [], mails: [] });
  });
});

test('gives nothing to a server that offers no STARTTLS', async () => {
  const { seen, port } = await startServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });
  await expect(send('smtp', port)).rejects.toMatchObject({ code: 'ETLS' });
  expect(seen).toEqual({ logins: [], mails: [] });
});
