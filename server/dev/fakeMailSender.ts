import type { Logger } from 'pino';

import type { MailMessage, MailSender } from '../src/integrations/mailSender.js';

export type FakeMailSender = MailSender & { sentMessages: MailMessage[] };

/** Logs each message instead of sending it. */
export function createFakeMailSender(logger: Logger): FakeMailSender {
  const sentMessages: MailMessage[] = [];
  return {
    sentMessages,
    send: (message) => {
      sentMessages.push(message);
      logger.info(`E-mail to ${message.to}: ${message.subject}`);
      return Promise.resolve();
    },
  };
}
