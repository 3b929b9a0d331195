import type { account as englishAccount } from '../en/account';
import type { Translations } from '../translations';

export const account: Translations<typeof englishAccount> = {};
