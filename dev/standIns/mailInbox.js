import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP listener on loopback that keeps what it receives. It can stop and start again. */
export const openMailInbox = async () => {
  const messages = [];
  let listener;
  let port = 0;

  const onData = (stream, session, accept) =>
    simpleParser(stream).then(({ subject, text, html, attachments }) => {
      const files = attachments.map(({ filename, headers, content }) => ({
        filename,
        contentType: headers.get('content-type'),
        text: content.toString(),
      }));
      for (const { address } of session.envelope.rcptTo) {
        messages.unshift({ to: address, subject, text, html: html || null, attachments: files });
      }
      accept();
    }, accept);

  const start = async () => {
    listener = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData,
    });
    // A sender that dies in mid-message would otherwise take the inbox down with it.
    listener.on('error', error => console.warn(`Mail inbox: ${error.message}`));
    await once(listener.listen(port, '127.0.0.1'), 'listening');
    ({ port } = listener.server.address());
  };

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    /** Newest first; everything when no address is given. */
    to: address =>
      messages.filter(message => !address || message.to === address.trim().toLowerCase()),
    start,
    stop: () => new Promise(resolve => listener.close(resolve)),
  };
};
