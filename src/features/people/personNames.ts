import type { User } from '@/core/api/types';
import { formatContact } from '@/shared/formatting/text';

type Person = Pick<User, 'name' | 'phone' | 'email'>;

export function formatPrimaryContact({ phone, email }: Person): string {
  return formatContact(phone ?? email ?? '');
}

/** A user has no name until Role Setup is complete, and is known by their contact until then. */
export function formatPersonName(person: Person): string {
  return person.name ?? formatPrimaryContact(person);
}
