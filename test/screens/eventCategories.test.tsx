import { screen } from '@testing-library/react-native';

import { fillRequiredFields, openEditForm, saveChanges, saveDraft } from '../support/eventForm';
import { enterText, press } from '../support/interactions';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

it('generates categories from an edited preset', async () => {
  const user = await renderAsStateAdmin('/manage-events/new');
  await fillRequiredFields();

  await press(/^Generate categories/);
  await press('18+', 'checkbox');
  await press('Add age group');
  await enterText('From age', '30');
  await press('Done');
  await screen.findByRole('checkbox', { name: '30+' });
  await enterText('Races', 'Rink 500 m\nRink 1,000 m\nRoad');
  await press('Add 42 categories');
  await screen.findByText('42 categories');

  const { categories } = await saveDraft(user);
  expect(categories).toHaveLength(42);
  expect(categories.at(-1)).toMatchObject({
    name: '30+ Men · Road',
    minAge: 30,
    maxAge: 80,
    gender: 'male',
  });
});

it('does not generate more than 300 categories', async () => {
  await renderAsStateAdmin('/manage-events/new');

  await press(/^Generate categories/);
  await enterText('Races', Array.from({ length: 22 }, (_, index) => `Race ${index}`).join('\n'));

  expect(await screen.findByRole('button', { name: 'Add 308 categories' })).toBeDisabled();
  expect(screen.getByText('An event can have up to 300 categories.')).toBeOnTheScreen();
});

it('removes only the categories that match a search', async () => {
  const user = await renderAsStateAdmin('/manage-events/new');
  await fillRequiredFields();
  await press(/^Generate categories/);
  await press('Add 14 categories');
  await press(/^14 categories/);

  await enterText('Search categories', 'boys');
  await press('Remove all 6');
  await press('Remove');
  await screen.findByText('No matches');
  await press('Done');

  const { categories } = await saveDraft(user);
  expect(categories.filter(({ gender }) => gender === 'female')).toHaveLength(7);
  expect(categories.filter(({ gender }) => gender === 'male')).toMatchObject([{ name: '18+ Men · Speed' }]);
});

it('edits one category and keeps its code', async () => {
  const event = await server.call('createEvent');
  const user = await openEditForm(event);

  await press(/^2 categories/);
  await press(/^U14/);
  await enterText('To age', '14');
  await press('Done');
  await screen.findByText(/Ages 10–14/);
  await press('Done');

  expect((await saveChanges(user, event)).categories).toMatchObject([
    { code: 'U10', maxAge: 9 },
    { code: 'U14', maxAge: 14 },
  ]);
});

it('names the skater whose category was removed, and keeps the form', async () => {
  const { event, skater } = await server.call('createSubmittedEntryFixture');
  await openEditForm(event);

  await press(/^2 categories/);
  await press('Remove U14');
  await press('Done');
  await press('Save changes');

  expect(await screen.findByText(new RegExp(`their categories: ${skater.fullName}$`))).toBeOnTheScreen();
  expect(screen.getByText('1 category')).toBeOnTheScreen();
});

it('keeps the typed races when the generator is closed without adding', async () => {
  await renderAsStateAdmin('/manage-events/new');
  await press(/^Generate categories/);
  await enterText('Races', 'Rink 500 m');

  await press('Close');
  await press(/^Generate categories/);

  expect(await screen.findByLabelText('Races')).toHaveDisplayValue('Rink 500 m');
});
