import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a free loopback port. It hands each mail over and delivers none. */
export async function startMailCatcher(onMail) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse((await buffer(stream)).toString());
      onMail({ to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text });
      done();
    }
  });
  await once(smtp.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => smtp.server.close()
  };
}
