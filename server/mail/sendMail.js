import { wording } from './wording.js';

/**
 * `template` is 'topic.name': the `{ subject, text }` under `name` in locale/<language>/topic.json.
 * Any other field goes to nodemailer as it is.
 */
export const sendMail = ({ mailer }, { language = 'en', template, values, ...fields }) =>
  mailer.send({
    subject: wording(language, `${template}.subject`, values),
    text: wording(language, `${template}.text`, values),
    // Keeps out-of-office replies from coming back.
    headers: { 'Auto-Submitted': 'auto-generated' },
    ...fields,
  });

/** The address or the message was refused for good. Any other failure is worth another try. */
export const isUndeliverable = ({ command, responseCode }) =>
  ['RCPT TO', 'DATA'].includes(command) && responseCode >= 500;
