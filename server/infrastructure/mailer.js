import nodemailer from 'nodemailer';

/** `send` takes nodemailer's message fields. */
export const createMailer = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      pool: true,
      maxConnections: 4,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    },
    { from: mailFrom, disableFileAccess: true, disableUrlAccess: true },
  );
  return { send: message => transport.sendMail(message), close: () => transport.close() };
};
