import { screen, waitFor } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function renderEventList() {
  const district = await server.call('createDistrict', { name: 'Udupi' });
  await server.call('createEvent', { title: 'State Championship' });
  await server.call('createEvent', {
    title: 'Udupi Open',
    districtId: district.id,
    startDate: '2027-03-06',
    endDate: '2027-03-06',
  });
  await renderApp({ user: await server.call('createUser'), path: '/events' });
  await screen.findByText('State Championship');
}

function listTitles() {
  return screen.queryAllByText(/State Championship|Udupi Open/).map((element) => element.props.children);
}

it.each([
  ['Level', 'District'],
  ['District', 'Udupi'],
  ['Month', 'March 2027'],
])('filters by %s', async (filterLabel, optionLabel) => {
  await renderEventList();

  await press(`Filter: ${filterLabel}`);
  await press(optionLabel, 'radio');

  await waitFor(() => expect(listTitles()).toEqual(['Udupi Open']));
});

it('offers to clear filters that match nothing', async () => {
  await renderEventList();
  await press('Filter: Discipline');
  await press('Freestyle', 'radio');

  await press('Clear filters');

  await waitFor(() => expect(listTitles()).toEqual(['State Championship', 'Udupi Open']));
});

it('searches by title', async () => {
  await renderEventList();
  await press('Search events');

  await enterText('Event, venue or district', 'champ');

  await waitFor(() => expect(listTitles()).toEqual(['State Championship']));
});
