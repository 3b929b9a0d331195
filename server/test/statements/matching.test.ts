import { describe, expect, it } from 'vitest';

import { parseAmount } from '../../src/features/statements/amounts.js';
import { parseCredits } from '../../src/features/statements/credits.js';
import { matchTransfers } from '../../src/features/statements/matching.js';
import { readSpreadsheet } from '../../src/spreadsheets/reader.js';
import { BANK_FILES } from './bankFiles.js';

const REFERENCE = '012345678901';
const OTHER_REFERENCE = '412345678901';
const HEADER = ['Description', 'Ref No', 'Debit', 'Credit', 'Balance'];

function buildTransfers(references: string[]) {
  return references.map((reference) => ({ id: reference, reference, amountPaise: 120_000 }));
}

async function listOutcomes(rows: string[][], references = [REFERENCE], receivedReferences: string[] = []) {
  const credits = await parseCredits([rows.map((cells, index) => ({ rowNumber: index + 1, cells }))]);
  return matchTransfers(buildTransfers(references), credits, new Set(receivedReferences)).map(
    (match) => match.outcome,
  );
}

it.each(Object.entries(BANK_FILES))('matches the layout of %s', async (_bankName, content) => {
  const transfers = buildTransfers([REFERENCE, '412345678902', '412345678903', '412345678904']);

  const matches = matchTransfers(transfers, await parseCredits(await readSpreadsheet(content)), new Set());

  expect(matches.map((match) => [match.outcome, match.bankAmountPaise])).toEqual([
    ['matched', 120_000],
    ['amount_differs', 110_000],
    ['not_found', null],
    ['not_found', null],
  ]);
});

describe('a transfer of ₹1,200', () => {
  it.each([
    ['a credit of the same amount', [`UPI/CR/${REFERENCE}/Fee`, '', '', '1,200.00', '9,000.00'], 'matched'],
    ['a reference padded with zeros', ['UPI', `0000${REFERENCE}`, '', '1200', '9000'], 'matched'],
    [
      'a balance of the same amount',
      [`UPI/CR/${REFERENCE}/`, '', '', '1,100.00', '1,200.00'],
      'amount_differs',
    ],
    ['a debit', [`UPI/DR/${REFERENCE}/`, '', '1,200.00', '', '1,200.00'], 'not_found'],
    ['a negative credit', [`UPI/${REFERENCE}/`, '', '', '-1,200.00', '0'], 'not_found'],
    ['a run with a digit before it', [`UPI/CR/9${REFERENCE}/`, '', '', '1200', '0'], 'not_found'],
    ['a run with a digit after it', [`UPI/CR/${REFERENCE}0/`, '', '', '1200', '0'], 'not_found'],
    ['a UPI ID of the same digits', [`UPI/${REFERENCE}@ybl`, '', '', '1200', '0'], 'not_found'],
    ['a balance of the same digits', ['Interest', '', '', '1200', REFERENCE], 'not_found'],
  ])('against %s', async (_description, row, outcome) => {
    expect(await listOutcomes([HEADER, row])).toEqual([outcome]);
  });

  it('matches a row that overlapping statements repeat', async () => {
    const row = [`UPI/${REFERENCE}/`, '', '', '1200', '0'];

    expect(await listOutcomes([HEADER, row, HEADER, row])).toEqual(['matched']);
  });

  it('is not found in a statement without transactions', async () => {
    expect(await listOutcomes([HEADER])).toEqual(['not_found']);
  });
});

describe('a credit that holds two 12-digit numbers', () => {
  const rows = [
    ['Ref No', 'Description', 'Credit'],
    [`UPI-${OTHER_REFERENCE}`, `UPI/MEERA/${REFERENCE}/Fee`, '1200'],
  ];

  it('matches only the transfer of its description when both were reported', async () => {
    expect(await listOutcomes(rows, [OTHER_REFERENCE, REFERENCE])).toEqual(['not_found', 'matched']);
  });

  it('matches nothing once one of them was received', async () => {
    expect(await listOutcomes(rows, [OTHER_REFERENCE], [REFERENCE])).toEqual(['not_found']);
  });
});

describe('a statement that cannot be matched safely', () => {
  it.each([
    [
      'has two Dr / Cr columns in an unknown order',
      [
        ['Dr / Cr', 'Balance', 'Dr / Cr', 'Amount', 'Description'],
        ['CR', '5', 'DR', '1200', REFERENCE],
      ],
      'statement_columns_missing',
    ],
    ['has no header', [[`UPI/${REFERENCE}`, '1200']], 'statement_columns_missing'],
    [
      'does not tell credits from debits',
      [
        ['Description', 'Amount'],
        [`UPI/${REFERENCE}`, '1200'],
      ],
      'statement_columns_missing',
    ],
    [
      'has only the direction of the balance',
      [
        ['Description', 'Amount', 'Balance', 'Dr / Cr'],
        [REFERENCE, '1200', '5', 'CR'],
      ],
      'statement_columns_missing',
    ],
    [
      'has references in scientific notation',
      [HEADER, ['UPI', '4.12346E+11', '', '1200', '0']],
      'statement_references_damaged',
    ],
    [
      'has a debit shifted into the credit column',
      [HEADER, [`UPI/${REFERENCE}/Rent`, 'Feb', '', '1200', '', '50']],
      'statement_row_unreadable',
    ],
    [
      'has the reference without an amount',
      [HEADER, [`UPI/${REFERENCE}`, '', '', '', '50']],
      'statement_row_unreadable',
    ],
    [
      'has 10,001 transactions',
      [HEADER, ...Array(10_001).fill(['Fee', '', '', '1', '1'])],
      'spreadsheet_too_many_rows',
    ],
  ])('is refused when it %s', async (_description, rows, code) => {
    await expect(listOutcomes(rows)).rejects.toThrow(`code=${code}`);
  });

  it('is accepted when its unreadable row concerns no reported transfer', async () => {
    const rows = [HEADER, [`UPI/${OTHER_REFERENCE}`, '', '', '###', '0'], [REFERENCE, '', '', '1200', '0']];

    expect(await listOutcomes(rows)).toEqual(['matched']);
  });
});

describe('parseAmount', () => {
  it.each([
    ['1,20,000.5', { paise: 12_000_050 }],
    ['₹ 1,200', { paise: 120_000 }],
    ['Rs. 500/-', { paise: 50_000 }],
    ['1.200,00', { paise: 120_000 }],
    ['1200,5', { paise: 120_050 }],
    ['1,200.00 Cr', { paise: 120_000, direction: 'credit' }],
    ['1200.00(Dr)', { paise: 120_000, direction: 'debit' }],
    ['(1,200.00)', { paise: 120_000, direction: 'debit' }],
    ['-', { paise: 0 }],
    ['1.200', undefined],
    ['02/02/2027', undefined],
  ])('reads %s', (cell, expectedAmount) => {
    expect(parseAmount(cell)).toEqual(expectedAmount);
  });
});
