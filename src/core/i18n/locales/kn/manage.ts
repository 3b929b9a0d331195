import type { manage as englishManage } from '../en/manage';
import type { Translations } from '../translations';

export const manage: Translations<typeof englishManage> = {};
