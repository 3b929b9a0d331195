/** The requests of direct payments. Each command returns the responses of its requests. */
import { createClient } from '../support/api.js';
import { buildReference } from '../support/factories/index.js';

// Families share this reference, so that their requests compete for it.
const SHARED_REFERENCE = '412345678901';
const REASON = 'Not in the statement';

function getReference(variant: string) {
  return variant === 'shared' ? SHARED_REFERENCE : buildReference();
}

export const TRANSFER_COMMANDS = {
  report: async ({ target, variant }) => {
    const entryIds = variant === 'siblings' ? [target.sibling.entryId, target.entryId] : [target.entryId];
    return [
      await createClient(target.owner)
        .post('/transfers')
        .send({ entryIds, reference: getReference(variant) }),
    ];
  },
  correct: ({ target, transfers, variant }) =>
    Promise.all(
      transfers.map(({ id }) =>
        createClient(target.owner)
          .patch(`/transfers/${id}`)
          .send({ reference: getReference(variant) }),
      ),
    ),
  decideTransfer: ({ target, transfers, variant }) =>
    Promise.all(
      transfers.map(({ id }) =>
        createClient(target.stateAdmin)
          .post(`/transfers/${id}/decision`)
          .send({ decision: variant, reason: REASON }),
      ),
    ),
  decideEventTransfers: async ({ target, variant }) => {
    const client = createClient(target.stateAdmin);
    const queue = await client.get(`/events/${target.event.id}/transfers?status=reported`);
    const transfers = queue.body.items.map(({ id, reference }) => ({ id, expectedReference: reference }));
    const body = { decision: variant, reason: REASON, transfers };
    return [queue, await client.post(`/events/${target.event.id}/transfer-decisions`).send(body)];
  },
  reverse: ({ target, transfers }) =>
    Promise.all(
      transfers.map(({ id }) =>
        createClient(target.stateAdmin).post(`/transfers/${id}/reverse`).send({ reason: REASON }),
      ),
    ),
  recordCash: async ({ target }) => [
    await createClient(target.stateAdmin).post(`/entries/${target.entryId}/cash-payment`).send({}),
  ],
  reinstate: async ({ target }) => [
    await createClient(target.stateAdmin).post(`/entries/${target.entryId}/reinstate`),
  ],
};
