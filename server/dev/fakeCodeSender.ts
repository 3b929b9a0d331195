import type { Logger } from 'pino';

import type { CodeMessage, CodeSender } from '../src/integrations/codeSender.js';

export type FakeCodeSender = CodeSender & {
  sentMessages: CodeMessage[];
  getLastCode: () => string | undefined;
};

/** Logs each code instead of sending it. */
export function createFakeCodeSender(logger: Logger): FakeCodeSender {
  const sentMessages: CodeMessage[] = [];
  return {
    isSmsEnabled: true,
    sentMessages,
    getLastCode: () => sentMessages.at(-1)?.code,
    send: (message) => {
      sentMessages.push(message);
      logger.info(`Code for ${message.contact}: ${message.code}`);
      return Promise.resolve();
    },
  };
}
