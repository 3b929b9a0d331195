import { assertAllowed } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { removeDuplicates } from '../../http/fields.js';
import { mapPage, type Page } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import { describeAttachments } from '../files/attachments.js';
import { applyTitles } from '../files/attachmentTitles.js';
import { getCircular, listCirculars } from './queries.js';
import type { Circular, CircularListQuery } from './schemas.js';

/** The items are whole circulars, so that one cached page makes each of them readable offline. */
export async function readCirculars(
  dependencies: Dependencies,
  user: SessionUser,
  query: CircularListQuery,
): Promise<Page<Circular>> {
  const page = await listCirculars(dependencies.pool, user, query);
  const sources = removeDuplicates(page.items.flatMap((circular) => circular.attachments));
  const attachments = await describeAttachments(dependencies, dependencies.pool, sources);

  return mapPage(page, ({ attachmentTitles, ...circular }) => ({
    ...circular,
    attachments: applyTitles(
      circular.attachments.flatMap((source) =>
        attachments.filter((attachment) => attachment.source === source),
      ),
      attachmentTitles,
    ),
  }));
}

export async function readCircular(
  dependencies: Dependencies,
  user: SessionUser,
  circularId: string,
): Promise<Circular> {
  const { isVisible, attachmentTitles, ...circular } = await getCircular(dependencies.pool, user, circularId);
  if (circular.retractedAt && !circular.isManageable) throw new RequestError('not_found');
  assertAllowed(isVisible);

  return {
    ...circular,
    attachments: applyTitles(
      await describeAttachments(dependencies, dependencies.pool, circular.attachments),
      attachmentTitles,
    ),
  };
}
