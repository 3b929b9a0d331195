import { createClub, createDistrict } from './association.js';
import { createDistrictOfficial, createUser } from './users.js';

/** A club that waits for a decision, its applicant, and the official of its district. */
export async function createClubApplicationFixture(options: { name?: string } = {}) {
  const district = await createDistrict();
  const official = await createDistrictOfficial(district);
  const applicant = await createUser();
  const club = await createClub({
    ...options,
    districtId: district.id,
    status: 'pending',
    applicantId: applicant.id,
  });
  return { district, official, applicant, club };
}
