import { screen } from '@testing-library/react-native';

import { enterText, press, pressAndLoseResponse } from '../support/interactions';
import { buildPickResult, PDF_BYTES } from '../support/pickedFiles';
import { renderApp } from '../support/renderApp';
import { stubListLayout } from '../support/rendering';
import { server } from '../support/server';
import { setPickedStatement } from '../support/statements';

beforeEach(stubListLayout);

/** One transfer of ₹750 per name, with the references 412345678901, 412345678902 and so on. */
async function createQueue(...names: string[]) {
  const fixture = await server.call('createUpiEntryFixture');
  const transfers = [];
  for (const [index, fullName] of names.entries()) {
    const entry = await server.call('submitSiblingEntry', fixture, { fullName });
    transfers.push(await server.call('submitTransfer', fixture.owner, [entry], `41234567890${index + 1}`));
  }
  return { ...fixture, transfers };
}

function openQueue({ organizer, event }) {
  return renderApp({ user: organizer, path: `/events/${event.id}/payments` });
}

async function listStatuses({ transfers }) {
  const storedTransfers = await Promise.all(
    transfers.map((transfer) => server.call('getStoredTransfer', transfer)),
  );
  return storedTransfers.map(({ status }) => status);
}

describe('by hand', () => {
  it('opens from the waiting section of Manage', async () => {
    const { organizer } = await createQueue('Kiran Gowda');
    await renderApp({ user: organizer, path: '/manage' });

    await press(/Payments to verify/);

    expect(await screen.findByText('₹750 · Kiran Gowda')).toBeOnTheScreen();
  });

  it('opens from the daily reminder', async () => {
    const { organizer, event } = await createQueue('Kiran Gowda');
    await server.call('createNotification', organizer, {
      type: 'transfer_queue_reminder',
      targetId: event.id,
      parameters: { eventTitle: event.title, transferCount: '1' },
    });
    await renderApp({ user: organizer, path: '/notifications' });

    await press(/Payments to verify/);

    expect(await screen.findByText('₹750 · Kiran Gowda')).toBeOnTheScreen();
  });

  it('marks a transfer that a search found received', async () => {
    const fixture = await createQueue('Kiran Gowda', 'Nisha Patil');
    await openQueue(fixture);
    await enterText('Name or reference', '7890 2');

    await press(/Nisha Patil/, 'checkbox');
    await press('Mark 1 received · ₹750');

    await screen.findByText('1 payment marked received');
    expect(await listStatuses(fixture)).toEqual(['reported', 'received']);
  });

  it('asks before it marks several unmatched transfers received', async () => {
    const fixture = await createQueue('Kiran Gowda', 'Nisha Patil');
    await openQueue(fixture);
    await press(/Select all/);

    await press('Mark 2 received · ₹1,500');
    await screen.findByText(/2 of these are not matched/);
    await press('Mark received');

    await screen.findByText('Nothing to verify');
    expect(await listStatuses(fixture)).toEqual(['received', 'received']);
  });

  it('lists a transfer with its reason after it is marked not received', async () => {
    await openQueue(await createQueue('Kiran Gowda'));
    await press(/Kiran Gowda/);
    await press('Not received');
    await enterText('Reason', 'Paid to the old account');
    await press('Mark not received');

    await press('Not received (1)');

    expect(await screen.findByText('Paid to the old account')).toBeOnTheScreen();
  });

  it('accepts the retry of a decision whose response was lost', async () => {
    const phone = await openQueue(await createQueue('Kiran Gowda'));
    await press(/Kiran Gowda/, 'checkbox');
    await pressAndLoseResponse(phone, 'Mark 1 received · ₹750');

    await press('Mark 1 received · ₹750');

    expect(await screen.findByText('1 payment marked received')).toBeOnTheScreen();
  });
});

describe('with a statement', () => {
  it('marks only the matched transfers received', async () => {
    const fixture = await createQueue('Kiran Gowda', 'Nisha Patil', 'Dhruv Shetty');
    setPickedStatement(await openQueue(fixture), [
      ['412345678901', 700],
      ['412345678903', 750],
    ]);

    await press('Match a bank statement');
    await screen.findByText('Bank: ₹700');
    await press('Mark 1 received · ₹750');

    await screen.findByText('1 payment marked received');
    expect(await listStatuses(fixture)).toEqual(['reported', 'reported', 'received']);
  });

  it('marks 1,500 matches received in two presses', async () => {
    const fixture = await server.call('createUpiEntryFixture');
    const references = await server.call('copyEntryAsTransfers', fixture.entry, 1500);
    setPickedStatement(
      await openQueue(fixture),
      references.map((reference) => [reference, 750]),
    );

    await press('Match a bank statement');
    await press('Mark 1,500 received · ₹11,25,000');

    expect(await screen.findByText('1,500 payments marked received')).toBeOnTheScreen();
  });

  it('drops the match of a reference that the payer corrects afterwards', async () => {
    const fixture = await createQueue('Kiran Gowda');
    setPickedStatement(await openQueue(fixture), [['412345678901', 750]]);
    await press('Match a bank statement');
    await screen.findByText('In bank');

    await server.request(fixture.owner, 'PATCH', `/transfers/${fixture.transfers[0].id}`, {
      reference: '412345678909',
    });

    await screen.findByText('Not checked');
    expect(await screen.findByRole('button', { name: 'Mark received' })).toBeDisabled();
  });

  it('names the transfer that another organizer decided first', async () => {
    const fixture = await createQueue('Kiran Gowda');
    const phone = await openQueue(fixture);
    phone.interceptPost(`/events/${fixture.event.id}/transfer-decisions`, () =>
      server.call('rejectTransfer', fixture.organizer, fixture.transfers[0]),
    );
    await press(/Kiran Gowda/, 'checkbox');

    await press('Mark 1 received · ₹750');

    expect(await screen.findByText(/Someone else decided first.*Kiran Gowda/s)).toBeOnTheScreen();
  });

  it.each([
    [buildPickResult(PDF_BYTES), 'This is a PDF. Use an Excel or CSV file.'],
    [{ status: 'too_large' }, /larger than 5 MB/],
  ])('keeps its matches when the next file is refused (%#)', async (pickResult, message) => {
    const phone = await openQueue(await createQueue('Kiran Gowda'));
    setPickedStatement(phone, [['412345678901', 750]]);
    await press('Match a bank statement');
    await screen.findByText('In bank');
    phone.services.fileService.pickSpreadsheet.mockResolvedValue(pickResult);

    await press('Change');

    await screen.findByText(message);
    expect(screen.getByRole('button', { name: 'Mark 1 received · ₹750' })).toBeEnabled();
  });
});
