import nodemailer from 'nodemailer';

/** Connects only to send, so a mail server that is down costs those mails and nothing else. */
export function createMailer(smtpUrl, from) {
  const transport = nodemailer.createTransport(smtpUrl, { from });
  return { send: (message) => transport.sendMail(message) };
}
