import { calculateAge, getAssociationDate } from '../../time/calendar.js';
import { addThumbnailUrl, type UrlSigner } from '../files/signedUrls.js';
import type { SkaterSummary } from './schemas.js';
import type { SkaterSummaryRow } from './summaryQueries.js';

export function buildSkaterSummary<Row extends SkaterSummaryRow<SkaterSummary>>(
  signer: UrlSigner,
  row: Row,
): Omit<Row, 'photoFileId'> & Pick<SkaterSummary, 'age' | 'thumbnailUrl'> {
  const today = getAssociationDate(signer.clock.getCurrentTime());
  return { ...addThumbnailUrl(signer, row), age: calculateAge(row.dob, today) };
}
