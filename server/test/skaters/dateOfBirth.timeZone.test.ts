import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import { buildSkaterBody, createDistrict, createUser } from '../support/factories/index.js';

const LAST_SECOND_OF_FEBRUARY_1_IST = '2027-02-01T18:29:59Z';
const FIRST_SECOND_OF_FEBRUARY_2_IST = '2027-02-01T18:30:00Z';

async function postSkater(owner, fields) {
  return createClient(owner)
    .post('/skaters')
    .send(buildSkaterBody({ districtId: (await createDistrict()).id, ...fields }));
}

it.each(['2015-01-01', '2015-01-02', '1962-06-15', '2016-02-29'])('returns dob %s unchanged', async (dob) => {
  const owner = await createUser();
  await postSkater(owner, { dob });

  const response = await createClient(owner).get('/skaters');

  expect(response.body.items).toMatchObject([{ dob }]);
});

it.each([
  { birthday: '3rd', dob: '2024-02-02', time: LAST_SECOND_OF_FEBRUARY_1_IST, expectedStatus: 400 },
  { birthday: '3rd', dob: '2024-02-02', time: FIRST_SECOND_OF_FEBRUARY_2_IST, expectedStatus: 201 },
  { birthday: '81st', dob: '1946-02-02', time: LAST_SECOND_OF_FEBRUARY_1_IST, expectedStatus: 201 },
  { birthday: '81st', dob: '1946-02-02', time: FIRST_SECOND_OF_FEBRUARY_2_IST, expectedStatus: 400 },
])(
  'answers $expectedStatus at $time around the $birthday birthday',
  async ({ dob, time, expectedStatus }) => {
    clock.setCurrentTime(time);

    expect((await postSkater(await createUser(), { dob })).status).toBe(expectedStatus);
  },
);

it.each([
  { time: LAST_SECOND_OF_FEBRUARY_1_IST, expectedStatus: 400 },
  { time: FIRST_SECOND_OF_FEBRUARY_2_IST, expectedStatus: 201 },
])(
  'answers $expectedStatus without consent at $time around the 18th birthday',
  async ({ time, expectedStatus }) => {
    clock.setCurrentTime(time);

    const response = await postSkater(await createUser(), { dob: '2009-02-02', hasGuardianConsent: false });

    expect(response.status).toBe(expectedStatus);
  },
);
