/**
 * One invented statement per bank layout. Each credits ₹1,200 to 012345678901 and ₹1,100 to 412345678902, and
 * debits ₹1,200 to 412345678903.
 */
import { buildDelimitedText, buildWorkbook } from '../support/spreadsheets.js';

const TITLE_ROWS = [
  ['Account Name', 'STATE SKATING ASSOCIATION'],
  ['Address', '12, 3rd Cross, Jayanagar, Mysuru'],
  ['Account Number', '412345678904'],
  ...Array.from({ length: 10 }, (_value, index) => [`Note ${index}`, 'Nomination registered']),
  [],
];

function buildText(rows: unknown[][], footer: string, delimiter = ',') {
  return buildDelimitedText([...TITLE_ROWS, ...rows, [], [footer]], delimiter);
}

function padCells(cells: string[]) {
  return cells.map((cell) => ` ${cell}`.padEnd(24));
}

// prettier-ignore
export const BANK_FILES = {
  'SBI, tab-separated': buildText([
    ['Txn Date', 'Value Date', 'Description', 'Ref No./Cheque No.', '        Debit', 'Credit', 'Balance', ''],
    ['2 Feb 2027', '2 Feb 2027', '   BY TRANSFER-UPI/CR/012345678901/MEERA\n RAO/HDFC/meera/Fee--', 'TRANSFER FROM 4897691162095', ' ', '1,200.00', '1,01,200.00', ''],
    ['2 Feb 2027', '2 Feb 2027', '"BY TRANSFER-UPI/CR/4123456\n78902/KIRAN/SBIN--"', 'TRANSFER FROM 4897691162095', ' ', '1,100.00', '1,200.00', ''],
    ['3 Feb 2027', '3 Feb 2027', 'TO TRANSFER-UPI/DR/412345678903/RINK--', 'TRANSFER TO 4897691162095', '1,200.00', ' ', '1,200.00', ''],
  ], '**This is a computer generated statement and does not require a signature', '\t'),

  'HDFC, binary xls': buildWorkbook('biff8', [
    ...TITLE_ROWS,
    ['Date', 'Narration', 'Chq./Ref.No.', 'Value Dt', 'Withdrawal Amt.', 'Deposit Amt.', 'Closing Balance'],
    Array(7).fill('********'),
    ['02/02/27', 'UPI-MEERA RAO-412345678904@YBL-SBIN0001234-012345678901-FEE', '0000012345678901', '02/02/27', null, 1200, 101200],
    ['02/02/27', 'UPI-KIRAN GOWDA-KIRAN@OKAXIS', '0000412345678902', '02/02/27', null, 1100, 1200],
    ['03/02/27', 'UPI-RINK-RINK@YBL-YESB0000001-412345678903-RENT', '0000412345678903', '03/02/27', 1200, null, 1200],
    ['STATEMENT SUMMARY :-'],
    ['Opening Balance', null, 'Dr Count', 'Cr Count', 'Debits', 'Credits', 'Closing Bal'],
    [100000, null, 1, 2, 1200, 2300, 1200],
  ]),

  'HDFC, padded text': buildDelimitedText([
    [],
    ['Date', 'Narration', 'Value Dat', 'Debit Amount', 'Credit Amount', 'Chq/Ref Number', 'Closing Balance'],
    ['02/02/27', 'UPI-MEERA RAO-MEERA@YBL-SBIN0001234-012345678901-FEE', '02/02/27', '0.00', '1200.00', '0000012345678901', '101200.00'],
    ['02/02/27', 'UPI-KIRAN-KIRAN@OKAXIS-UTIB0000001-412345678902-UPI', '02/02/27', '0.00', '1100.00', '0000412345678902', '1200.00'],
    ['03/02/27', 'UPI-RINK-RINK@YBL-YESB0000001-412345678903-RENT', '03/02/27', '1200.00', '0.00', '0000412345678903', '1200.00'],
  ].map(padCells)),

  'ICICI, binary xls': buildWorkbook('biff8', [
    ...TITLE_ROWS,
    ['S No.', 'Value Date', 'Transaction Date', 'Cheque Number', 'Transaction Remarks', 'Withdrawal Amount (INR )', 'Deposit Amount (INR )', 'Balance (INR )'],
    ['1', '02/02/2027', '02/02/2027', '-', 'UPI/012345678901/Fee/meera@ybl/SBI', '0.0', '1200.0', '101200.0'],
    ['2', '02/02/2027', '02/02/2027', '-', 'UPI/412345678902/UPI/kiran@okaxis/Axis', '0.0', '1100.0', '1200.0'],
    ['3', '03/02/2027', '03/02/2027', '-', 'UPI/412345678903/Rent/rink@ybl/Yes', '1200.0', '0.0', '1200.0'],
    ['Legends Used in Account Statement'],
  ].map((row) => [null, ...row])),

  'Canara, CSV': buildText([
    ['Txn Date', 'Value Date', 'Cheque No.', 'Description', 'Branch Code', 'Debit', 'Credit', 'Balance', ''],
    ['="02-02-2027 10:15:00"', '="02 Feb 2027"', '=""', '="UPI/CR/012345678901/MEERA RAO/SBIN/**a@ybl/Fee"', '="33"', '', '="1,200.00"', '="1,01,200.00"', ''],
    ['="02-02-2027 11:20:00"', '="02 Feb 2027"', '=""', '="UPI/CR/412345678902/KIRAN/UTIB/**n@okaxis/UPI"', '="33"', '', '="1,100.00"', '="1,200.00"', ''],
    ['="03-02-2027 09:00:00"', '="03 Feb 2027"', '=""', '="UPI/DR/412345678903/RINK/YESB/**k@ybl/Rent"', '="33"', '="1,200.00"', '', '="1,200.00"', ''],
  ], 'End of statement'),

  'Axis, DR and CR columns': buildText([
    ['Tran Date', 'CHQNO', 'PARTICULARS', 'DR', 'CR', 'BAL', 'SOL'],
    ['02-02-2027', '-', 'UPI/P2A/012345678901/MEERA RAO/SBI/Fee', ' ', '  1200.00', '101200.00', '151'],
    ['02-02-2027', '-', 'UPI/P2A/412345678902/KIRAN/Axis/UPI', ' ', '  1100.00', '1200.00', '151'],
    ['03-02-2027', '-', 'UPI/P2A/412345678903/RINK/Yes/Rent', '  1200.00', ' ', '1200.00', '151'],
  ], '"Unless the constituent notifies the bank, the statement is taken as correct'),

  'Axis, one amount column': buildText([
    ['S.No', 'Transaction Date', 'Particulars', 'Amount(INR)', 'Debit/Credit', 'Balance(INR)'],
    ['1', '02/02/2027', 'UPI/P2A/012345678901/MEERA RAO/SBI/Fee', '"1,200.00"', 'CR', '"1,01,200.00"'],
    ['2', '02/02/2027', 'UPI/P2A/412345678902/KIRAN/Axis/UPI', '"1,100.00"', 'CR', '"1,200.00"'],
    ['3', '03/02/2027', 'UPI/P2A/412345678903/RINK/Yes/Rent', '"1,200.00"', 'DR', '"1,200.00"'],
  ], 'End of statement'),

  'Kotak, CSV': buildText([
    ['Sl. No.', 'Date', 'Description', 'Chq / Ref No.', 'Amount', 'Dr / Cr', 'Balance', 'Dr / Cr'],
    ['1', '02-02-2027', 'UPI/MEERA RAO/012345678901/Fee', 'UPI-412345678904', '"1,200.00"', 'CR', '"1,200.00"', 'DR'],
    ['2', '02-02-2027', 'UPI/KIRAN/412345678902/UPI', 'UPI-703300000002', '"1,100.00"', 'CR', '"1,200.00"', 'CR'],
    ['3', '03-02-2027', 'UPI/RINK/412345678903/Rent', 'UPI-703300000003', '"1,200.00"', 'DR', '"1,200.00"', 'CR'],
  ], 'Closing balance,as on 03/02/2027 INR 1200.00'),
};
