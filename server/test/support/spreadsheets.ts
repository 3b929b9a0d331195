import { CFB, type BookType, utils, write } from '@e965/xlsx';

/** A cell is a value or a SheetJS cell object. */
export function buildWorkbook(bookType: BookType, ...sheets: unknown[][][]): Buffer {
  const workbook = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  return write(workbook, { bookType, type: 'buffer', bookSST: true, compression: true });
}

export function buildDelimitedText(rows: unknown[][], delimiter = ','): Buffer {
  return Buffer.from(rows.map((row) => row.join(delimiter)).join('\r\n'));
}

/** A zip archive or a compound file, the container of binary xls and of encrypted workbooks. */
export function buildContainer(fileType: 'zip' | 'cfb', files: Record<string, Buffer>): Buffer {
  const container = CFB.utils.cfb_new();
  for (const [name, content] of Object.entries(files)) CFB.utils.cfb_add(container, name, content);
  return CFB.write(container, { fileType, type: 'buffer', compression: true });
}
