import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startSmtp(port = 0) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      mails.push({
        to: session.envelope.rcptTo.map(each => each.address),
        text: await text(stream),
      });
      done();
    },
  });
  await new Promise(resolve => smtp.listen(port, '127.0.0.1', resolve));
  return {
    mails,
    port: smtp.server.address().port,
    lastCode: () => mails.at(-1).text.match(/(\d{6}) is your/)[1],
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
}
