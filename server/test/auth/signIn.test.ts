import { describe, expect, it, vi } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, dependencies, pool } from '../support/context.js';
import { createUser } from '../support/factories/index.js';

const CONTACT = '+918123456789';

function requestCode(contact = CONTACT) {
  return createClient().post('/auth/code').send({ contact });
}

async function receiveCode(contact = CONTACT) {
  await requestCode(contact).expect(200);
  return dependencies.codeSender.getLastCode();
}

function submitCode(code, contact = CONTACT) {
  return createClient().post('/auth/verify').send({ contact, code });
}

async function submitWrongCodes(attemptCount) {
  for (let index = 0; index < attemptCount; index++) await submitCode('0').expect(400);
}

describe('POST /auth/code', () => {
  it.each([
    ['8123456789', CONTACT],
    ['08123456789', CONTACT],
    ['+91 81234 56789', CONTACT],
    ['91-81234-56789', CONTACT],
    ['0091 81234 56789', CONTACT],
    ['(812) 345.6789', CONTACT],
    ['81234\ufe0d56789', CONTACT],
    ['+91 081234\u00a056789', CONTACT],
    ['\u202a+91 81234 56789\u202c', CONTACT],
    ['೮೧೨೩೪೫೬೭೮೯', CONTACT],
    ['9123456789', '+919123456789'],
    [' Parent@Example.ORG ', 'parent@example.org'],
  ])('normalizes the contact %s to %s', async (contact, expectedContact) => {
    const response = await requestCode(contact);

    expect(response.body.contact).toBe(expectedContact);
  });

  it.each(['812345678', '011 2345 6789', '+14155550123', 'parent@', 'a@example.org\nBcc: b@example.org', ''])(
    'names the contact field for the invalid contact %j',
    async (contact) => {
      const response = await requestCode(contact).expect(400);

      expect(response.body.fieldErrors).toEqual({
        contact: 'Enter a 10-digit Indian mobile number or an e-mail address',
      });
    },
  );

  it('responds identically for a known and an unknown contact', async () => {
    const unknownResponse = await requestCode();
    await createUser({ contact: CONTACT });
    clock.advanceSeconds(30);

    const knownResponse = await requestCode();

    expect(knownResponse.body).toEqual(unknownResponse.body);
  });

  it('stores neither the code nor the contact', async () => {
    const code = await receiveCode();

    const { rows } = await pool.query('SELECT contact_hash, code_hash FROM verification_codes');

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|8123456789`));
  });

  it('refuses a resend within 30 seconds and says when to retry', async () => {
    await receiveCode();
    clock.advanceSeconds(10);

    const response = await requestCode().expect(429).expect('Retry-After', '20');

    expect(response.body.message).toBe('Please wait 20 s and try again');
  });

  it('refuses the seventh send in an hour', async () => {
    for (let index = 0; index < 6; index++) {
      await receiveCode();
      clock.advanceMinutes(1);
    }

    const response = await requestCode().expect(429);

    expect(response.body.message).toBe('Too many attempts. Try again in 54 minutes.');
  });

  it('sends codes to 100 contacts at one address', async () => {
    const contacts = Array.from({ length: 100 }, (_, index) => `parent${index}@example.org`);

    const responses = await Promise.all(contacts.map((contact) => requestCode(contact)));

    expect(responses.filter((response) => !response.ok)).toEqual([]);
  });

  it('reports a failed send', async () => {
    vi.spyOn(dependencies.codeSender, 'send').mockRejectedValueOnce(new Error('Connection refused'));

    const response = await requestCode().expect(503);

    expect(response.body.code).toBe('code_not_sent');
  });

  it('allows an immediate retry after a failed send', async () => {
    vi.spyOn(dependencies.codeSender, 'send').mockRejectedValueOnce(new Error('Connection refused'));
    await requestCode();

    const response = await requestCode();

    expect(response.status).toBe(200);
  });

  it('refuses a mobile number while SMS is off', async () => {
    dependencies.codeSender.isSmsEnabled = false;

    const response = await requestCode().expect(400);

    expect(response.body.code).toBe('sms_unavailable');
  });
});

describe('POST /auth/verify', () => {
  it('creates a user without a name for a new contact', async () => {
    const response = await submitCode(await receiveCode());

    expect(response.body.user).toMatchObject({ name: null, phone: CONTACT, roles: [] });
  });

  it('signs in to the existing account of another spelling of the number', async () => {
    const user = await createUser({ contact: CONTACT });

    const response = await submitCode(await receiveCode('08123456789'), '81234 56789');

    expect(response.body.user.id).toBe(user.id);
  });

  it('stores the sign-in language on an existing account', async () => {
    await createUser({ contact: CONTACT, language: 'en' });

    const response = await submitCode(await receiveCode()).set('Accept-Language', 'kn');

    expect(response.body.user.language).toBe('kn');
  });

  it('accepts a code typed in Kannada digits', async () => {
    const kannadaCode = (await receiveCode()).replace(/\d/g, (digit) => '೦೧೨೩೪೫೬೭೮೯'[digit]);

    const response = await submitCode(kannadaCode);

    expect(response.status).toBe(200);
  });

  it('accepts a code with a space between its halves', async () => {
    const code = await receiveCode();

    expect((await submitCode(`${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
  });

  it('accepts the first code once after a resend', async () => {
    const firstCode = await receiveCode();
    clock.advanceSeconds(30);
    await receiveCode();

    const responses = [await submitCode(firstCode), await submitCode(firstCode)];

    expect(responses.map((response) => response.status)).toEqual([200, 400]);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    clock.advanceMinutes(10);

    const response = await submitCode(code);

    expect(response.body.code).toBe('code_incorrect');
  });

  it('refuses the code of another contact', async () => {
    const code = await receiveCode('other@example.org');

    const response = await submitCode(code);

    expect(response.body.code).toBe('code_incorrect');
  });

  it('refuses the right code after 5 wrong attempts, despite a resend', async () => {
    await receiveCode();
    await submitWrongCodes(5);
    clock.advanceSeconds(30);

    const response = await submitCode(await receiveCode());

    expect(response.status).toBe(429);
  });

  it('accepts a new code 10 minutes after 5 wrong attempts', async () => {
    await submitWrongCodes(5);
    clock.advanceMinutes(10);

    expect((await submitCode(await receiveCode())).status).toBe(200);
  });

  it('checks only 5 of 20 parallel wrong codes', async () => {
    await receiveCode();

    const responses = await Promise.all(Array.from({ length: 20 }, () => submitCode('0')));

    expect(responses.filter((response) => response.status === 400)).toHaveLength(5);
  });

  it('writes its message in the language of Accept-Language', async () => {
    const response = await submitCode('0').set('Accept-Language', 'kn-IN');

    expect(response.body.message).toBe('ಈ ಕೋಡ್ ತಪ್ಪಾಗಿದೆ ಅಥವಾ ಅದರ ಅವಧಿ ಮುಗಿದಿದೆ. ಪರಿಶೀಲಿಸಿ, ಅಥವಾ ಹೊಸ ಕೋಡ್ ಕೇಳಿ.');
  });
});
