import { CFB, utils, write } from '@e965/xlsx';
import iconv from 'iconv-lite';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { readSpreadsheet } from '../../src/spreadsheets/reader.js';
import { buildContainer, buildDelimitedText, buildWorkbook } from '../support/spreadsheets.js';

const ROWS = [
  ['BMS Skating Club, members'],
  [],
  ['Name', 'Born', 'Number'],
  ['Renée D’Costa', '02/05/2015', '007'],
];
const EXPECTED_TABLE = [
  { rowNumber: 3, cells: ROWS[2] },
  { rowNumber: 4, cells: ROWS[3] },
];
const TEXT = buildDelimitedText(ROWS).toString();

async function readCells(content: Buffer | string) {
  const [rows] = await readSpreadsheet(Buffer.from(content));
  return rows.map((row) => row.cells);
}

describe('readSpreadsheet', () => {
  it.each([
    ['comma-separated UTF-8', Buffer.from(TEXT)],
    ['semicolon-separated text', buildDelimitedText(ROWS, ';')],
    ['tab-separated text', buildDelimitedText(ROWS, '\t')],
    ['text with a sep= line', Buffer.from(`sep=,\r\n${TEXT}`)],
    ['UTF-8 with a byte order mark', iconv.encode(TEXT, 'utf-8', { addBOM: true })],
    ['UTF-16LE', iconv.encode(TEXT, 'utf-16le', { addBOM: true })],
    ['UTF-16BE', iconv.encode(TEXT, 'utf-16be', { addBOM: true })],
    ['Windows-1252', iconv.encode(TEXT, 'windows-1252')],
    ['xlsx', buildWorkbook('xlsx', ROWS)],
    ['binary xls', buildWorkbook('biff8', ROWS)],
    ['ods', buildWorkbook('ods', ROWS)],
  ])('reads the text and row numbers of %s', async (_format, content) => {
    const [rows] = await readSpreadsheet(content);

    expect(rows.slice(1)).toEqual(EXPECTED_TABLE);
  });

  it('reads an HTML table as text', async () => {
    const html = '<html><table><tr><td>02/05/2015</td><td>007</td></tr></table></html>';

    expect(await readCells(html)).toEqual([['02/05/2015', '007']]);
  });

  it('reads Kannada in UTF-8 without a byte order mark', async () => {
    expect(await readCells('ಹೆಸರು,ಲಿಂಗ\nರಾಧಾ,ಹೆಣ್ಣು')).toEqual([
      ['ಹೆಸರು', 'ಲಿಂಗ'],
      ['ರಾಧಾ', 'ಹೆಣ್ಣು'],
    ]);
  });

  it('counts a cell with a line break as one row', async () => {
    const [rows] = await readSpreadsheet(Buffer.from('"a\nb",c\nd,e'));

    expect(rows.map((row) => row.rowNumber)).toEqual([1, 2]);
  });

  it('keeps empty cells of tab-separated text in their columns', async () => {
    expect(await readCells('a\tb\tc\n\t \t "3"')).toEqual([
      ['a', 'b', 'c'],
      ['', '', '3'],
    ]);
  });

  it('ignores any number of empty rows at the end', async () => {
    expect(await readCells(`a,b,\r\n${',,\r\n'.repeat(1_000_000)}`)).toEqual([['a', 'b', '']]);
  });

  it('unwraps cells that are written as a text formula', async () => {
    expect(await readCells('="1,200.00","=""012""",x')).toEqual([['1,200.00', '012', 'x']]);
  });

  it('keeps the rows after a quote that nothing closes', async () => {
    expect(await readCells('a,b\n"c,d\ne,f')).toEqual([
      ['a', 'b'],
      ['c', 'd'],
      ['e', 'f'],
    ]);
  });

  it.each(['xlsx', 'biff8'] as const)('gives every digit of a number cell in %s', async (bookType) => {
    const cells = [412345678901, { t: 'n', v: 12345678901, z: '000000000000' }, 0.1 + 0.2, 42126];

    expect(await readCells(buildWorkbook(bookType, [cells]))).toEqual([
      ['412345678901', '012345678901', '0.3', '42126'],
    ]);
  });

  it('returns each visible sheet that has rows', async () => {
    const workbook = utils.book_new();
    for (const rows of [[], [['first']], [['hidden']], [['second']]]) {
      utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
    }
    utils.book_set_sheet_visibility(workbook, 2, 1);

    const sheets = await readSpreadsheet(write(workbook, { bookType: 'xlsx', type: 'buffer' }));

    expect(sheets.map((rows) => rows[0].cells)).toEqual([['first'], ['second']]);
  });
});

describe('a file that readSpreadsheet refuses', () => {
  const buildZipBomb = () => buildContainer('zip', { 'xl/workbook.xml': Buffer.alloc(25 * 1024 * 1024) });

  function buildUnderstatedZipBomb() {
    const content = buildZipBomb();
    const declaredSize = Buffer.alloc(4);
    declaredSize.writeUInt32LE(25 * 1024 * 1024);
    content.writeUInt32LE(100, content.lastIndexOf(declaredSize));
    return content;
  }

  function buildEncryptedXls() {
    const stream = Buffer.from(
      CFB.find(CFB.read(buildWorkbook('biff8', ROWS), { type: 'buffer' }), 'Workbook').content,
    );
    // A FilePass record with XOR obfuscation, after the 20 bytes of the BOF record.
    const filePassRecord = Buffer.from('2f000600000001000100', 'hex');
    return buildContainer('cfb', {
      Workbook: Buffer.concat([stream.subarray(0, 20), filePassRecord, stream.subarray(20)]),
    });
  }

  const buildEncryptedXlsx = () =>
    buildContainer('cfb', { EncryptionInfo: Buffer.alloc(64), EncryptedPackage: Buffer.alloc(64) });
  const buildImage = () =>
    sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer();
  const buildRepeatedString = () => buildWorkbook('xlsx', Array(400).fill(['x'.repeat(30_000)]));

  it.each([
    ['no bytes', () => Buffer.alloc(0), 'spreadsheet_empty'],
    ['a PDF', () => Buffer.from('\n%PDF-1.7\n'), 'spreadsheet_is_pdf'],
    ['a picture', buildImage, 'spreadsheet_is_image'],
    ['a password-protected xlsx', buildEncryptedXlsx, 'spreadsheet_encrypted'],
    ['a password-protected xls', buildEncryptedXls, 'spreadsheet_encrypted'],
    ['a truncated xlsx', () => buildWorkbook('xlsx', ROWS).subarray(0, 900), 'spreadsheet_unreadable'],
    [
      'a zip of other files',
      () => buildContainer('zip', { 'a.txt': Buffer.from('a') }),
      'spreadsheet_unreadable',
    ],
    ['a zip that expands beyond the limit', buildZipBomb, 'spreadsheet_too_large'],
    ['a zip that understates its expanded size', buildUnderstatedZipBomb, 'spreadsheet_too_large'],
    ['one long string in many cells', buildRepeatedString, 'spreadsheet_too_large'],
    ['a million line breaks', () => Buffer.from(`${'\n'.repeat(1_000_000)}a`), 'spreadsheet_too_many_rows'],
    ['too many rows', () => Buffer.from('a,b\n'.repeat(10_201)), 'spreadsheet_too_many_rows'],
  ])('names the cause for %s', async (_description, buildContent, code) => {
    await expect(readSpreadsheet(await buildContent())).rejects.toMatchObject({ code });
  });

  it('refuses a file while four others are queued', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 6 }, () => readSpreadsheet(Buffer.from('a'))),
    );

    expect(results.map((result) => result.status)).toEqual([...Array(5).fill('fulfilled'), 'rejected']);
  });
});
