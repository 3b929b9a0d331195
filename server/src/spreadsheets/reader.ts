import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import { RequestError } from '../http/RequestError.js';
import type { ErrorCode } from '../locales/errors/index.js';
import { MAX_ROW_COUNT } from './worker/sheets.js';

export const MAX_SPREADSHEET_SIZE = '5mb';

const WORKER_URL = new URL('worker/main.js', import.meta.url);
const WORKER_TIMEOUT_MS = 12_000;
const WORKER_RESOURCE_LIMITS = { maxOldGenerationSizeMb: 112, maxYoungGenerationSizeMb: 8 };
const MAX_QUEUED_FILE_COUNT = 4;

export type SheetRow = {
  /** As the spreadsheet shows it, so it counts empty rows. */
  rowNumber: number;
  /** Trimmed text. A date cell is `YYYY-MM-DD`; a number has all its digits and the leading zeros of its format. */
  cells: string[];
};

/** The rows that are not empty. */
export type Sheet = SheetRow[];

export type WorkerResult = { sheets: Sheet[] } | { errorCode: ErrorCode };

// One worker at a time, so that the limits of one bound the memory of the process.
const runExclusively = pLimit(1);

/** Reads the visible sheets of an xlsx, binary xls, ods or delimited text file, which it tells apart by content. */
export async function readSpreadsheet(content: Buffer): Promise<Sheet[]> {
  if (runExclusively.pendingCount >= MAX_QUEUED_FILE_COUNT) throw new RequestError('service_unavailable');
  const result = await runExclusively(() => runWorker(content));
  if ('errorCode' in result) throw new RequestError(result.errorCode);
  return result.sheets;
}

/** `readSpreadsheet` tolerates some rows above the limit for titles and footers. */
export function assertDataRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new RequestError('spreadsheet_too_many_rows');
}

async function runWorker(content: Buffer): Promise<WorkerResult> {
  const worker = new Worker(WORKER_URL, {
    workerData: content,
    resourceLimits: WORKER_RESOURCE_LIMITS,
  });
  try {
    const [result] = (await once(worker, 'message', { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) })) as [
      WorkerResult,
    ];
    return result;
  } catch (error) {
    const { code } = error as { code?: string };
    if (code !== 'ERR_WORKER_OUT_OF_MEMORY' && code !== 'ABORT_ERR') throw error;
    return { errorCode: 'spreadsheet_too_large' };
  } finally {
    // An error event without a listener would end the process.
    await worker.on('error', () => undefined).terminate();
  }
}
