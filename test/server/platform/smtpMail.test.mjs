import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createSmtpMail } from '../../../functions/src/platform/smtpMail.js';

const MAIL = { id: 'one', to: 'ada@lapel.example', subject: 'Grüße, 李雷', text: 'Hello' };

/** Answers an address such as 550@lapel.example with that code. */
function judge({ address }, session, done) {
  const responseCode = Number.parseInt(address, 10);
  done(responseCode ? Object.assign(new Error('No'), { responseCode }) : null);
}

async function startSmtp(context, { from = 'Lapel <hello@lapel.example>', login = '' } = {}) {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, session, done) => done(null, { user: username }),
    onMailFrom: judge,
    onRcptTo: judge,
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  context.after(() => new Promise((closed) => server.close(closed)));
  const url = `smtp://${login}127.0.0.1:${socket.address().port}`;
  return {
    received,
    send: (changes) => createSmtpMail({ url, from }).send({ ...MAIL, ...changes }),
  };
}

test('a mail arrives with both parts and its headers', async (context) => {
  const { received, send } = await startSmtp(context);
  await send({
    html: '<p>Hello</p>',
    headers: { 'List-Unsubscribe': '<https://lapel.example/u>' },
  });
  const [{ from, recipients, subject, text, html, headers }] = received;
  assert.deepEqual(from.value, [{ name: 'Lapel', address: 'hello@lapel.example' }]);
  assert.deepEqual([recipients, subject], [[MAIL.to], MAIL.subject]);
  assert.deepEqual([text.trim(), html.trim()], ['Hello', '<p>Hello</p>']);
  assert.equal(headers.get('list').unsubscribe.url, 'https://lapel.example/u');
});

test('a repeated mail keeps its Message-ID', async (context) => {
  const { received, send } = await startSmtp(context);
  for (const id of ['one', 'one', 'two']) await send({ id });
  const [first, repeat, other] = received.map(({ messageId }) => messageId);
  assert.match(first, /^<\w+@lapel\.example>$/);
  assert.equal(repeat, first);
  assert.notEqual(other, first);
});

test('a line break in a subject adds no header', async (context) => {
  const { received, send } = await startSmtp(context);
  await send({ subject: 'Hi\r\nBcc: mei@lapel.example' });
  assert.deepEqual([received[0].recipients, received[0].bcc], [[MAIL.to], undefined]);
});

test('only a final verdict on the recipient is permanent', async (context) => {
  const isPermanent = (sending) => sending.then(assert.fail, (error) => error.permanent === true);
  const { send } = await startSmtp(context);
  assert.equal(await isPermanent(send({ to: '550@lapel.example' })), true);
  assert.equal(await isPermanent(send({ to: '451@lapel.example' })), false);
  assert.equal(await isPermanent(send({ to: '530@lapel.example' })), false);

  const wrongSender = await startSmtp(context, { from: '550@lapel.example' });
  assert.equal(await isPermanent(wrongSender.send()), false);
});

test('a password is never sent without TLS', async (context) => {
  const { received, send } = await startSmtp(context, { login: 'user:secret@' });
  await assert.rejects(send(), /STARTTLS/);
  assert.deepEqual(received, []);
});
