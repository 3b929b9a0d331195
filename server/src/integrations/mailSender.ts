import { createTransport } from 'nodemailer';

const DEFAULT_SMTP_TIMEOUT_MS = 8000;

export type MailMessage = { to: string; subject: string; text: string };
export type MailSender = { send: (message: MailMessage) => Promise<void> };
export type MailOptions = { smtpUrl: string; smtpTimeoutMs?: number; mailFrom: string };

export function createMailSender({
  smtpUrl,
  smtpTimeoutMs = DEFAULT_SMTP_TIMEOUT_MS,
  mailFrom,
}: MailOptions): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: smtpTimeoutMs,
    greetingTimeout: smtpTimeoutMs,
    socketTimeout: smtpTimeoutMs,
  });
  return {
    send: async (message) => {
      await transport.sendMail({ ...message, from: mailFrom });
    },
  };
}
