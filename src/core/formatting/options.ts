import type { Option } from '@/shared/components/OptionSheet';

import type { Discipline, Level } from '../api/types';
import { i18n } from '../i18n/i18n';

const DISCIPLINES: Discipline[] = ['speed', 'artistic', 'inline_hockey', 'freestyle'];
const LEVELS: Level[] = ['state', 'district'];

export function getDisciplineOptions(): Option<Discipline>[] {
  return DISCIPLINES.map((value) => ({ value, label: i18n.t(`common.discipline.${value}`) }));
}

export function getLevelOptions(): Option<Level>[] {
  return LEVELS.map((value) => ({ value, label: i18n.t(`common.level.${value}`) }));
}
