import type { District } from '@/core/api/types';

export type DistrictBody = Pick<District, 'name' | 'kannadaName' | 'contactPhone' | 'contactEmail'>;
export type DistrictValues = Record<keyof DistrictBody, string>;

export function buildDistrictValues(district?: District): DistrictValues {
  return {
    name: district?.name ?? '',
    kannadaName: district?.kannadaName ?? '',
    contactPhone: district?.formattedContactPhone ?? '',
    contactEmail: district?.contactEmail ?? '',
  };
}

export function buildDistrictBody(values: DistrictValues): DistrictBody {
  return {
    name: values.name.trim(),
    kannadaName: values.kannadaName.trim() || null,
    contactPhone: values.contactPhone.trim() || null,
    contactEmail: values.contactEmail.trim() || null,
  };
}
