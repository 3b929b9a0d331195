export { useDistrictListQuery, useDistrictQuery } from './api';
export { ADMIN_FIELDS, AdminFields } from './components/AdminFields';
export { PublicEmailInput, PublicPhoneInput } from './components/PublicContactInputs';
