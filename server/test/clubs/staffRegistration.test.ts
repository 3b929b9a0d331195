import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { dependencies, runJobs } from '../support/context.js';
import {
  createClub,
  createDistrict,
  createDistrictOfficial,
  createStateAdmin,
  createUser,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const ADMIN = { adminContact: 'Deepa@example.org', adminName: 'Deepa Nayak' };

function registerClub(user, district, body = {}) {
  return createClient(user)
    .post('/clubs')
    .send({ name: 'Mysuru Wheelers', districtId: district.id, ...body });
}

describe('registering a club', () => {
  it('approves an official’s club at once, with its admin', async () => {
    const district = await createDistrict();

    const { body } = await registerClub(await createDistrictOfficial(district), district, ADMIN).expect(201);

    expect(body).toMatchObject({ status: 'approved', applicant: null, adminNames: ['Deepa Nayak'] });
  });

  it('tells the admin by e-mail how to sign in, after the request', async () => {
    await registerClub(await createStateAdmin(), await createDistrict(), ADMIN).expect(201);
    expect(dependencies.mailSender.sentMessages).toEqual([]);

    await runJobs();

    expect(dependencies.mailSender.sentMessages).toMatchObject([
      { to: 'deepa@example.org', text: expect.stringContaining('enter deepa@example.org') },
    ]);
  });

  it('keeps the name of an admin who has an account', async () => {
    const coach = await createUser();

    const { body } = await registerClub(await createStateAdmin(), await createDistrict(), {
      ...ADMIN,
      adminContact: coach.contact,
    });

    expect(body).toMatchObject({ adminUserIds: [coach.id], adminNames: [coach.name] });
  });

  it('is an application in another district, where no admin can be named', async () => {
    const official = await createDistrictOfficial(await createDistrict());
    const district = await createDistrict();

    await registerClub(official, district, ADMIN).expect(403);
    expect((await registerClub(official, district)).body.status).toBe('pending');
  });

  it.each([{ adminName: 'Deepa Nayak' }, { adminContact: '9845012345' }])(
    'refuses the admin %o, who could not sign in while SMS is off',
    async (admin) => {
      dependencies.codeSender.isSmsEnabled = false;

      const { body } = await registerClub(await createStateAdmin(), await createDistrict(), admin);

      expect(Object.keys(body.fieldErrors)).toEqual(['adminContact']);
    },
  );
});

describe('appointing an admin', () => {
  it('grants the role once, however often an official asks', async () => {
    const club = await createClub();
    const coach = await createUser();
    const client = createClient(await createDistrictOfficial({ id: club.districtId }));
    const appointCoach = () => client.post(`/clubs/${club.id}/admins`).send({ adminContact: coach.contact });
    await appointCoach().expect(201);

    expect((await appointCoach()).body.adminUserIds).toEqual([coach.id]);
    expect(await listNotificationTypes(coach)).toEqual(['role_granted']);
  });

  it('is refused for a pending club', async () => {
    const club = await createClub({ status: 'pending' });

    const { body } = await createClient(await createStateAdmin())
      .post(`/clubs/${club.id}/admins`)
      .send(ADMIN);

    expect(body.code).toBe('club_not_approved');
  });
});
