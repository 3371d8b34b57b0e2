import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback. */
export async function openMailbox() {
  const latest = new Map();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('bounces@') ? new Error('No such user') : null),
    async onData(stream, { envelope }, done) {
      latest.set(envelope.rcptTo[0].address, await PostalMime.parse(await buffer(stream)));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailTo: (email) => latest.get(email),
    codeFor: (email) => latest.get(email).text.match(/\d{6}/)[0],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
