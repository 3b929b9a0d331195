import type { Logger } from 'pino';

import type { Dependencies, Settings } from '../src/dependencies.js';
import { deriveSecretKeys } from '../src/security/secretKeys.js';
import { createFakePaymentProvider, type FakePaymentProvider } from '../test/support/fakePaymentProvider.js';
import { createFakeCodeSender, type FakeCodeSender } from './fakeCodeSender.js';
import { createFakeMailSender, type FakeMailSender } from './fakeMailSender.js';
import { createFakePushSender, type FakePushSender } from './fakePushSender.js';

type FakeProviders = {
  codeSender: FakeCodeSender;
  mailSender: FakeMailSender;
  pushSender: FakePushSender;
  paymentProvider: FakePaymentProvider;
};

export type FakeDependencies = Dependencies & FakeProviders;

export function createFakeProviders(logger: Logger): FakeProviders {
  return {
    codeSender: createFakeCodeSender(logger),
    mailSender: createFakeMailSender(logger),
    pushSender: createFakePushSender(),
    paymentProvider: createFakePaymentProvider(),
  };
}

export function createDevelopmentSettings(publicUrl: string): Settings {
  return {
    publicUrl,
    associationName: 'Sample State Skating Association',
    supportContact: 'support@example.org',
    trustedProxyCount: 0,
    smsDailyLimit: 2000,
    secretKeys: deriveSecretKeys('0'.repeat(64)),
  };
}
