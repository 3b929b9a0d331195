import { i18n } from '@/core/i18n/i18n';

import { buildReceiptHtml } from './receiptHtml';

const ASSOCIATION = { associationName: 'Skating Association', supportContact: '+91 81234 56789' };
const PAYMENT = {
  id: 'payment',
  receiptNumber: 417,
  method: 'gateway',
  reference: 'TXN42',
  amountPaise: 180_000,
  paidAt: '2027-02-01T19:00:00.000Z',
  refund: null,
};

function buildEntry(options = {}) {
  return {
    event: {
      title: 'State Championship',
      venue: 'University Rink',
      startDate: '2027-02-12',
      endDate: '2027-02-14',
    },
    skaterName: 'Ananya Rao',
    registrationNo: 'RB-004217',
    clubName: 'Mysuru Wheelers',
    categories: [{ code: 'U14', name: null }],
    status: 'confirmed',
    statusCause: null,
    feePaise: 180_000,
    payments: [PAYMENT],
    createdAt: '2027-02-01T18:55:00.000Z',
    updatedAt: '2027-02-02T04:00:00.000Z',
    ...options,
  };
}

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['ಪರೀಕ್ಷಾ ಹೆಸರು', 'ಪರೀಕ್ಷಾ ಹೆಸರು'],
  ['A. B. Test', 'A. B. Test'],
  ["D'Test", 'D&#39;Test'],
  ['<b>Test</b> & Co', '&#60;b&#62;Test&#60;/b&#62; &#38; Co'],
])('prints the name %s as text', (skaterName, expectedHtml) => {
  expect(buildReceiptHtml(buildEntry({ skaterName }), ASSOCIATION)).toContain(`<td>${expectedHtml}</td>`);
});

it('escapes every text that a user, provider or operator wrote', () => {
  const text = '<img src=x>';
  const entry = buildEntry({
    event: { ...buildEntry().event, title: text, venue: text },
    clubName: text,
    categories: [{ code: text, name: null }],
    payments: [{ ...PAYMENT, reference: text }],
  });

  const html = buildReceiptHtml(entry, { associationName: text, supportContact: text });

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img/g)).toHaveLength(7);
});

it('prints the payment’s amount, time in IST and reference', () => {
  expect(buildReceiptHtml(buildEntry(), ASSOCIATION)).toMatch(
    /Amount paid.*₹1,800.*2 Feb 2027, 12:30 am IST.*TXN42/s,
  );
});

it('prints the receipt number, method and reference of a UPI payment', () => {
  const entry = buildEntry({ payments: [{ ...PAYMENT, method: 'upi', reference: '012345678901' }] });

  expect(buildReceiptHtml(entry, ASSOCIATION)).toMatch(/Receipt no\..*417.*Paid by.*UPI.*0123 4567 8901/s);
});

it('prints no reference for cash', () => {
  const entry = buildEntry({ payments: [{ ...PAYMENT, method: 'cash', reference: null }] });

  const html = buildReceiptHtml(entry, ASSOCIATION);

  expect(html).toContain('<td>Cash</td>');
  expect(html).not.toContain('Reference');
});

it.each([
  [{ status: 'due', reason: 'withdrawn', refundedAt: null }, 'Refund due: ₹1,800'],
  [{ status: 'due', reason: 'duplicate_payment' }, 'The fee was paid twice'],
  [{ status: 'due', reason: 'cancelled' }, 'The event or this entry was cancelled'],
  [{ reason: 'withdrawn', method: 'bank_transfer', reference: 'UTR1234' }, 'Bank transfer · UTR1234'],
  [
    { status: 'refunded', reason: 'withdrawn', refundedAt: '2027-02-04T06:30:00.000Z' },
    'Refunded ₹1,800 on 4 Feb 2027, 12:00 pm IST',
  ],
])('prints the refund %j', (refund, expectedText) => {
  const entry = buildEntry({ status: 'withdrawn', payments: [{ ...PAYMENT, refund }] });

  expect(buildReceiptHtml(entry, ASSOCIATION)).toContain(expectedText);
});

it('prints no payment for a fee-free entry', () => {
  const html = buildReceiptHtml(buildEntry({ feePaise: 0, payments: [] }), ASSOCIATION);

  expect(html).toContain('<td>Free</td>');
  expect(html).not.toContain('Amount paid');
});

it('omits the association when its configuration was never loaded', () => {
  expect(buildReceiptHtml(buildEntry(), undefined)).not.toMatch(/undefined|Questions/);
});

it('prints in the app’s language', async () => {
  await i18n.changeLanguage('kn');

  expect(buildReceiptHtml(buildEntry(), ASSOCIATION)).toMatch(/lang="kn".*ನೋಂದಣಿ ರಸೀದಿ/s);
});
