import type { Dependencies } from '../../dependencies.js';
import { contactSchema, verificationCodeSchema } from '../../http/contactFields.js';
import { RequestError } from '../../http/RequestError.js';
import type { Language } from '../../locales/language.js';
import { deleteAccount } from '../accountDeletion/service.js';
import { consumeCode, sendCode } from '../auth/service.js';
import { findUserByContact } from '../users/queries.js';
import type { DeletionPageState } from './pages.js';
import type { DeletionForm } from './schemas.js';

/** Executes the form's step, and returns the next one. Throws a `RequestError` to refuse it. */
export async function advanceDeletion(
  dependencies: Dependencies,
  form: DeletionForm,
  requester: { language: Language; clientAddress: string },
): Promise<DeletionPageState> {
  const { data: contact } = contactSchema.safeParse(form.contact);
  if (!contact) throw new RequestError('contact_invalid');
  if (form.code === undefined) {
    await sendCode(dependencies, { contact, ...requester });
    return { step: 'code', contact };
  }

  const code = verificationCodeSchema.catch('').parse(form.code);
  await consumeCode(dependencies, { contact, code, clientAddress: requester.clientAddress });
  const user = await findUserByContact(dependencies.pool, contact);
  if (user) await deleteAccount(dependencies, user);
  return { step: user ? 'deleted' : 'noAccount', contact };
}
