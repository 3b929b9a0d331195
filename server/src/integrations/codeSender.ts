import { createTransport } from 'nodemailer';

import { isEmail } from '../http/contactFields.js';
import { CODE_EMAIL } from '../locales/labels.js';
import { type Language, renderTemplate } from '../locales/language.js';
import { type Gateway, GatewayStatusError } from './gateway.js';

const DEFAULT_SMTP_TIMEOUT_MS = 8000;
const GATEWAY_TIMEOUT_STATUS = 504;
const LOST_REPLY_CODES = ['ETIMEDOUT', 'ECONNRESET', 'UND_ERR_SOCKET'];

export type CodeMessage = { contact: string; code: string; language: Language };

export type CodeSender = {
  isSmsEnabled: boolean;
  send: (message: CodeMessage) => Promise<void>;
};

type Options = { smtpUrl: string; smtpTimeoutMs?: number; mailFrom: string; smsGateway: Gateway | null };

export function createCodeSender({
  smtpUrl,
  smtpTimeoutMs = DEFAULT_SMTP_TIMEOUT_MS,
  mailFrom,
  smsGateway,
}: Options): CodeSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: smtpTimeoutMs,
    greetingTimeout: smtpTimeoutMs,
    socketTimeout: smtpTimeoutMs,
  });

  async function sendEmail({ contact, code, language }: CodeMessage): Promise<void> {
    const { subject, body } = CODE_EMAIL[language];
    await transport.sendMail({
      from: mailFrom,
      to: contact,
      subject: renderTemplate(subject, { code }),
      text: renderTemplate(body, { code }),
    });
  }

  async function sendSms({ contact, code, language }: CodeMessage): Promise<void> {
    if (!smsGateway) throw new Error('Cannot send an SMS: SMS_GATEWAY_URL is not set');
    await smsGateway.postJson('', { phone: contact, code, language });
  }

  return {
    isSmsEnabled: smsGateway !== null,
    send: (message) => (isEmail(message.contact) ? sendEmail(message) : sendSms(message)),
  };
}

/** True when `send` failed with `error` for lack of a reply, so that the message can have been delivered. */
export function isDeliveryUncertain(error: unknown): boolean {
  if (error instanceof GatewayStatusError) return error.status === GATEWAY_TIMEOUT_STATUS;
  if (!(error instanceof Error)) return false;

  // fetch wraps a socket's error in its own.
  const { name, code = '', cause }: NodeJS.ErrnoException = error;
  return name === 'TimeoutError' || LOST_REPLY_CODES.includes(code) || isDeliveryUncertain(cause);
}
