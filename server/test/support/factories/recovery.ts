import { updateContacts } from '../../../src/features/users/queries.js';
import { dependencies, pool } from '../context.js';
import { createMembershipFixture, createSkater } from './skaters.js';
import { createStateAdmin, createUser } from './users.js';

/** One child who is a member through one parent, and whom the other parent has added again. */
export async function createDuplicateSkaterFixture() {
  const fixture = await createMembershipFixture({ fullName: 'Ananya Rao' });
  const otherOwner = await createUser({ name: 'Suresh Rao' });
  const duplicate = await createSkater(otherOwner, {
    fullName: 'Rao Ananya',
    clubId: fixture.club.id,
    membershipStatus: 'pending',
  });
  return { ...fixture, otherOwner, duplicate, stateAdmin: await createStateAdmin() };
}

export function createParentWithoutSms() {
  dependencies.codeSender.isSmsEnabled = false;
  return createUser({ name: 'Lakshmi Rao', contact: 'lakshmi@example.org' });
}

export async function createUserWithBothContacts() {
  const user = await createUser();
  await updateContacts(pool, user.id, { phone: user.contact, email: 'suresh@example.org' });
  return user;
}
