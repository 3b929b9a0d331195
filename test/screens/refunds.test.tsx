import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/core/api/queryClient';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

async function openRefundSheet(fixture) {
  await renderAsStateAdmin('/refunds');
  await press(new RegExp(fixture.event.title));
}

async function createRefunds(eventTitles) {
  const fixtures = [];
  for (const title of eventTitles)
    fixtures.push(await server.call('createRefundFixture', { event: { title } }));
  return fixtures.map(({ refund }) => refund);
}

async function listStatuses(refunds) {
  const storedRefunds = await Promise.all(refunds.map((refund) => server.call('getStoredRefund', refund)));
  return storedRefunds.map(({ status }) => status);
}

describe('queue', () => {
  it('shows the total and count of the queue', async () => {
    await server.call('createRefundFixture');
    await server.call('createRefundFixture', { event: { feeInr: 50_000 } });

    await renderAsStateAdmin('/refunds');

    expect(await screen.findByText('₹1,250')).toBeOnTheScreen();
    expect(screen.getByText('2 refunds, oldest first')).toBeOnTheScreen();
  });

  it('exports as a CSV file', async () => {
    await server.call('createRefundFixture', { skater: { fullName: 'Ananya Rao' } });
    const { services } = await renderApp({ user: await server.call('createStateAdmin'), path: '/refunds' });

    await press('Export refunds');

    await waitFor(() => expect(services.fileService.shareCsv).toHaveBeenCalledTimes(1));
    expect(new TextDecoder().decode(services.fileService.shareCsv.mock.lastCall[0].bytes)).toContain(
      'Ananya Rao',
    );
  });
});

describe('one refund', () => {
  it('removes a refund from the queue once the provider has refunded it', async () => {
    await openRefundSheet(await server.call('createRefundFixture'));

    await press('Refund ₹750');

    expect(await screen.findByText('₹750 refunded')).toBeOnTheScreen();
    expect(await screen.findByText('No refunds due')).toBeOnTheScreen();
  });

  it('records a bank transfer', async () => {
    const fixture = await server.call('createRefundFixture');
    await openRefundSheet(fixture);

    await press(/Bank transfer/, 'radio');
    await enterText('Bank reference', 'UTR123456789012');
    await press('Mark as refunded');

    await screen.findByText('No refunds due');
    expect(await server.call('getStoredRefund', fixture.refund)).toMatchObject({
      status: 'refunded',
      bankReference: 'UTR123456789012',
    });
  });

  it('blocks a bank transfer without a reference', async () => {
    await openRefundSheet(await server.call('createRefundFixture'));

    await press(/Bank transfer/, 'radio');
    await press('Mark as refunded');

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
  });

  it('uses the provider after a blocked bank transfer', async () => {
    await openRefundSheet(await server.call('createRefundFixture'));
    await press(/Bank transfer/, 'radio');
    await press('Mark as refunded');
    await screen.findByText('This is required');

    await press(/Original payment method/, 'radio');
    await press('Refund ₹750');

    expect(await screen.findByText('₹750 refunded')).toBeOnTheScreen();
  });

  it('offers no second attempt after a provider timeout', async () => {
    await server.call('setNextRefundResult', 'timeout');
    await openRefundSheet(await server.call('createRefundFixture'));
    await press('Refund ₹750');

    await press(/Processing/);

    expect(await screen.findByText(/has not confirmed this refund yet/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('switches to a bank transfer when the provider refuses', async () => {
    await server.call('setNextRefundResult', 'failed');
    await openRefundSheet(await server.call('createRefundFixture'));

    await press('Refund ₹750');

    await screen.findByText(/then record it here/);
    expect(screen.getByRole('radio')).toHaveTextContent(/^Bank transfer/);
    expect(screen.getByLabelText('Bank reference')).toBeOnTheScreen();
  });

  it('shows the last attempt of a stalled refund, and goes on to a bank transfer once it is stopped', async () => {
    await openRefundSheet(await server.call('createStalledRefundFixture'));
    await screen.findByText(/^Attempt 3, .*error 400$/);

    await press(/It shows no refund/, 'radio');
    await press('Stop asking');

    expect(await screen.findByLabelText('Bank reference')).toBeOnTheScreen();
  });

  it('finishes a stalled refund with the provider’s refund ID', async () => {
    await openRefundSheet(await server.call('createStalledRefundFixture'));

    await enterText('Refund ID', 'rfnd_1');
    await press('Mark as refunded');

    expect(await screen.findByText('₹750 refunded')).toBeOnTheScreen();
  });

  it('warns of a repeated reference before it records it', async () => {
    const earlierFixture = await server.call('createUpiRefundFixture');
    await server.call('recordRefund', earlierFixture.organizer, earlierFixture.refund, {
      bankReference: '612345678901',
    });
    const fixture = await server.call('createUpiRefundFixture');
    await openRefundSheet(fixture);
    await enterText('Bank reference', '6123 4567 8901');

    await press('Mark as refunded');
    await screen.findByText('Reference used twice');
    expect(await listStatuses([fixture.refund])).toEqual(['pending']);
    await press('Record it anyway');

    expect(await screen.findByText('₹750 refunded')).toBeOnTheScreen();
  });

  it('finds a finished refund by its reference', async () => {
    const { organizer, refund } = await server.call('createUpiRefundFixture');
    await server.call('recordRefund', organizer, refund, { bankReference: '612345678901' });
    await renderAsStateAdmin('/refunds');

    await press('Refunded');
    await enterText('Name, event or reference', '6123 4567');

    await waitFor(() => expect(screen.queryByText('Returned')).not.toBeOnTheScreen());
    expect(await screen.findByText(/Bank transfer · 6123 4567 8901/)).toBeOnTheScreen();
  });

  it('offers only a bank transfer while payments are off', async () => {
    const fixture = await server.call('createRefundFixture');
    await server.call('disablePayments');

    await openRefundSheet(fixture);

    expect(await screen.findByRole('radio', { name: /Bank transfer/ })).toBeChecked();
    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });
});

describe('all refunds', () => {
  it('returns those that match the search, and no other', async () => {
    const refunds = await createRefunds(['Dasara Open', 'Dasara Relay', 'Winter Cup']);
    await renderAsStateAdmin('/refunds');
    await enterText('Name, event or reference', 'Dasara');

    await press('Refund all matches');
    await press('Refund ₹1,500');

    await screen.findByText('Refunds sent');
    expect(await listStatuses(refunds)).toEqual(['refunded', 'refunded', 'pending']);
  });

  it('totals a queue that is longer than the largest page', async () => {
    await createRefunds(Array(101).fill('Dasara Open'));
    await renderAsStateAdmin('/refunds');

    await press('Refund all');

    expect(await screen.findByRole('button', { name: 'Refund ₹75,750' })).toBeOnTheScreen();
  });

  it('omits a refund that became due after the total was shown', async () => {
    await createRefunds(['Dasara Open', 'Dasara Relay']);
    await renderAsStateAdmin('/refunds');
    await press('Refund all');
    await screen.findByRole('button', { name: 'Refund ₹1,500' });
    const lateRefunds = await createRefunds(['Winter Cup']);

    await press('Refund ₹1,500');

    await screen.findByText('Refunds sent');
    expect(await listStatuses(lateRefunds)).toEqual(['pending']);
  });

  it('continues past a refund that another admin has processed', async () => {
    const refunds = await createRefunds(['Dasara Open', 'Dasara Relay']);
    const stateAdmin = await renderAsStateAdmin('/refunds');
    await press('Refund all');
    await screen.findByRole('button', { name: 'Refund ₹1,500' });
    await server.request(stateAdmin, 'POST', `/refunds/${refunds[0].id}/process`, {});

    await press('Refund ₹1,500');

    await screen.findByText('Refunds sent');
    expect(await listStatuses(refunds)).toEqual(['refunded', 'refunded']);
  });

  it('stops at a refund that the provider does not confirm', async () => {
    const refunds = await createRefunds(['Dasara Open', 'Dasara Relay']);
    await server.call('setNextRefundResult', 'timeout');
    await renderAsStateAdmin('/refunds');

    await press('Refund all');
    await press('Refund ₹1,500');

    await screen.findByText(/so sending has stopped/);
    expect((await listStatuses(refunds)).sort()).toEqual(['pending', 'processing']);
  });

  it('stops at a refund that the provider refuses', async () => {
    const refunds = await createRefunds(['Dasara Open', 'Dasara Relay']);
    await server.call('setNextRefundResult', 'failed');
    await renderAsStateAdmin('/refunds');

    await press('Refund all');
    await press('Refund ₹1,500');

    await screen.findByText(/That one needs a bank transfer/);
    expect(await listStatuses(refunds)).toEqual(['pending', 'pending']);
  });

  it('does not count a refused refund as sent', async () => {
    await createRefunds(['Dasara Open', 'Dasara Relay']);
    await server.call('setNextRefundResult', 'failed');
    await renderAsStateAdmin('/refunds');
    await press('Refund all');
    await press('Refund ₹1,500');
    await screen.findByText('0 of 2 sent · 1 refused');

    await press('Refund ₹750');

    expect(await screen.findByText('1 of 2 sent · 1 refused')).toBeOnTheScreen();
  });

  it('omits a refund that the provider has refused', async () => {
    const [refund] = await createRefunds(['Dasara Open', 'Dasara Relay', 'Winter Cup']);
    const user = await server.call('createStateAdmin');
    await server.call('setNextRefundResult', 'failed');
    await expect(server.request(user, 'POST', `/refunds/${refund.id}/process`, {})).rejects.toThrow(
      'refund_refused',
    );
    await renderApp({ user, path: '/refunds' });

    await press('Refund all');

    expect(await screen.findByRole('button', { name: 'Refund ₹1,500' })).toBeOnTheScreen();
  });

  it('sends no further refund once the sheet is closed', async () => {
    const [firstRefund] = await createRefunds(['Dasara Open']);
    await server.call('advanceMinutes', 1);
    const [secondRefund] = await createRefunds(['Dasara Relay']);
    const phone = await renderApp({ user: await server.call('createStateAdmin'), path: '/refunds' });
    phone.interceptPost(`/refunds/${firstRefund.id}/process`, () => press('Close'));

    await press('Refund all');
    await press('Refund ₹1,500');

    await waitFor(() => expect(screen.queryByText(/^Each goes back/)).not.toBeOnTheScreen());
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(await listStatuses([firstRefund, secondRefund])).toEqual(['refunded', 'pending']);
  });

  it('counts only the unsent refunds after a stop', async () => {
    await createRefunds(['Dasara Open', 'Dasara Relay']);
    await server.call('setNextRefundResult', 'timeout');
    await renderAsStateAdmin('/refunds');

    await press('Refund all');
    await press('Refund ₹1,500');

    await screen.findByText(/so sending has stopped/);
    expect(screen.getByText('1 refund')).toBeOnTheScreen();
  });

  it('resumes with the remaining refunds after a stop', async () => {
    await createRefunds(['Dasara Open', 'Dasara Relay']);
    await server.call('setNextRefundResult', 'timeout');
    await renderAsStateAdmin('/refunds');
    await press('Refund all');
    await press('Refund ₹1,500');
    await screen.findByText(/so sending has stopped/);

    await press('Refund ₹750');

    expect(await screen.findByText('Refunds sent')).toBeOnTheScreen();
  });
});
