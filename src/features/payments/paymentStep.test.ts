import { getPaymentStep } from './paymentStep';

describe('past the payment deadline, while the entry still reads pending_payment', () => {
  const entry = { status: 'pending_payment', statusCause: null, paymentState: 'due', event: { payee: null } };
  const conditions = { isPaymentEnabled: true, isPastPaymentDeadline: true };

  it('returns checking for an open order', () => {
    const payment = { status: 'created', checkoutUrl: 'https://pay.example.org/1' };

    expect(getPaymentStep({ entry, payment }, conditions)).toBe('checking');
  });

  it('returns expired after a failed order', () => {
    const payment = { status: 'failed', checkoutUrl: null };

    expect(getPaymentStep({ entry, payment }, conditions)).toBe('expired');
  });
});
