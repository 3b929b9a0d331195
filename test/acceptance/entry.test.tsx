import { screen, waitFor } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

describe('Acceptance check 3: age filtering', () => {
  it.each([
    { dob: '2015-01-01', expectedName: /^U14/ },
    { dob: '2015-01-02', expectedName: /^U10/ },
  ])('offers a skater born on $dob only $expectedName in 2025', async ({ dob, expectedName }) => {
    await server.call('setCurrentTime', '2025-05-01T04:00:00Z');
    const { owner, event } = await server.call('createEntryFixture', {
      skater: { dob },
      event: { startDate: '2025-06-14', endDate: '2025-06-15', regDeadline: '2025-06-01T00:00:00Z' },
    });
    await renderApp({ user: owner, path: `/events/${event.id}` });

    await press('Enter skater');

    expect(await screen.findByRole('checkbox', { name: expectedName })).toBeEnabled();
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });
});

describe('Acceptance check 4: fee-free entry', () => {
  it('shows the new entry as waiting for the club', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    await renderApp({ user: owner, path: `/events/${event.id}/enter` });

    await press('Submit entry');

    expect(await screen.findByText('Waiting for club')).toBeOnTheScreen();
    expect((await server.request(owner, 'GET', '/entries')).items).toMatchObject([
      { status: 'pending_club', categoryCodes: ['U14'] },
    ]);
  });
});

describe('Acceptance check 5: club approval', () => {
  it('shows the approved entry as confirmed and shares its PDF receipt', async () => {
    const { owner, clubAdmin, entry } = await server.call('createSubmittedEntryFixture', {
      skater: { fullName: 'Ananya Rao' },
    });
    await server.request(clubAdmin, 'POST', `/entries/${entry.id}/decision`, { decision: 'approve' });
    const { services } = await renderApp({ user: owner, path: '/entries' });
    await screen.findByText('Confirmed');

    await press('Receipt');

    await waitFor(() =>
      expect(services.fileService.sharePdf).toHaveBeenCalledWith({
        fileName: 'Receipt-RB-000001-2027-02-12.pdf',
        html: expect.stringMatching(/Sample State Skating Association.*Confirmed.*Ananya Rao/s),
      }),
    );
  });
});

describe('Acceptance check 8: deadline passed', () => {
  it('shows the server’s refusal of a form that was opened before the deadline', async () => {
    const { owner, event } = await server.call('createEntryFixture');
    const phone = await renderApp({ user: owner, path: `/events/${event.id}/enter` });
    await screen.findByRole('checkbox', { name: /^U14/ });
    phone.interceptPost('/entries', async () => {
      await server.call('setCurrentTime', event.regDeadline);
      await server.call('advanceMinutes', 1);
    });

    await press('Submit entry');

    await screen.findByText('This event is not taking entries.');
    expect(screen.getByText('Registration closed')).toBeOnTheScreen();
    expect((await server.request(owner, 'GET', '/entries')).items).toEqual([]);
  });
});
