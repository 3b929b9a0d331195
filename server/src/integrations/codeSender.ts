import { isEmail } from '../http/contactFields.js';
import { CODE_EMAIL } from '../locales/labels.js';
import { type Language, renderTemplate } from '../locales/language.js';
import { type Gateway, GatewayStatusError } from './gateway.js';
import { createMailSender, type MailOptions } from './mailSender.js';

const GATEWAY_TIMEOUT_STATUS = 504;
const LOST_REPLY_CODES = ['ETIMEDOUT', 'ECONNRESET', 'UND_ERR_SOCKET'];

export type CodeMessage = { contact: string; code: string; language: Language };

export type CodeSender = {
  isSmsEnabled: boolean;
  send: (message: CodeMessage) => Promise<void>;
};

export function createCodeSender({
  smsGateway,
  ...mailOptions
}: MailOptions & { smsGateway: Gateway | null }): CodeSender {
  const mailSender = createMailSender(mailOptions);

  async function sendEmail({ contact, code, language }: CodeMessage): Promise<void> {
    const { subject, body } = CODE_EMAIL[language];
    await mailSender.send({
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
