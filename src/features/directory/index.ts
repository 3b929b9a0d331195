export { useDistrictListQuery, useDistrictQuery } from './api';
export { PublicEmailInput, PublicPhoneInput } from './components/PublicContactInputs';
