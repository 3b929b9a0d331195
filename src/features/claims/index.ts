export { fetchClaims, useClaimsQuery } from './api';
export { ClaimOfferRow } from './components/ClaimOfferRow';
export { UnclaimedSection } from './components/UnclaimedSection';
