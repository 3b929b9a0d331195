export const TEST_LOGINS = {
  parent: { name: 'Lakshmi Rao', contact: '+919000000001' },
  skater: { name: 'Imran Pasha', contact: '+919000000002' },
  clubAdmin: { name: 'Suresh Hegde', contact: '+919000000003' },
  districtOfficial: { name: 'Kavitha Urs', contact: '+919000000004' },
  stateAdmin: { name: 'Joseph Pinto', contact: '+919000000005' },
};
