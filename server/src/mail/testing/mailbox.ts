import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It turns away the next `refusals` messages. */
export async function startMailbox() {
  const mailbox = { messages: [], refusals: 0, logins: 0 };
  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (_login, _session, done) => done(null, { user: (mailbox.logins += 1) }),
    onRcptTo({ address }, _session, done) {
      if (mailbox.refusals === 0) return done();
      mailbox.refusals -= 1;
      done(Object.assign(new Error(`${address} is busy`), { responseCode: 451 }));
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mailbox.messages.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    to: (address) => mailbox.messages.filter(({ recipients }) => recipients.includes(address)),
    close: () => new Promise((closed) => server.close(closed)),
  });
}
