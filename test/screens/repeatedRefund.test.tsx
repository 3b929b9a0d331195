import { screen } from '@testing-library/react-native';

import { press, pressAndLoseResponse } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function openRefundSheet() {
  const { organizer, event, skater, refund } = await server.call('createUpiRefundFixture');
  const phone = await renderApp({ user: organizer, path: `/events/${event.id}/payments?tab=refunds` });
  await press(new RegExp(`^${skater.fullName}`));
  await press(/^Cash/, 'radio');
  return { phone, refund };
}

it('acknowledges the retry of a refund whose response was lost', async () => {
  const { phone } = await openRefundSheet();
  await pressAndLoseResponse(phone, 'Mark as refunded');

  await press('Mark as refunded');

  expect(await screen.findByText('₹750 refunded')).toBeOnTheScreen();
});

it('names the user who records the refund while its sheet is open', async () => {
  const { refund } = await openRefundSheet();
  const stateAdmin = await server.call('createStateAdmin');

  await server.call('recordRefund', stateAdmin, refund, { isCash: true });

  expect(
    await screen.findByText(`${stateAdmin.name} has refunded this payment. Do not send the money again.`),
  ).toBeOnTheScreen();
});
