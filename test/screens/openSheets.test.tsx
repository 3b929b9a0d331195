import { screen } from '@testing-library/react-native';

import { press } from '../support/interactions';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

async function sendAsStateAdmin(method, path, body = undefined) {
  return server.request(await server.call('createStateAdmin'), method, path, body);
}

it('stops asking for a refund that another admin has paid', async () => {
  const { event, refund } = await server.call('createRefundFixture');
  await renderAsStateAdmin('/refunds');
  await press(new RegExp(event.title));
  await screen.findByRole('button', { name: 'Refund ₹750' });

  await sendAsStateAdmin('POST', `/refunds/${refund.id}/process`, { bankReference: 'UTR123456789012' });

  expect(await screen.findByText(/^This refund is no longer due/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Refund ₹750' })).toBeNull();
});
