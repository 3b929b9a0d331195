import { screen, waitFor, within } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ScrollView, View } from 'react-native';

import { FIELD_COMPONENTS, FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { createDistrict } from '@/features/districts/api';
import { showToast } from '@/shared/state/toastStore';

import { enterText, pickDate, press } from '../support/interactions';
import { createPhone } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { renderAsStateAdmin } from '../support/renderAsStateAdmin';
import { server } from '../support/server';

const PHONE_ERROR = 'Enter a mobile number, or a landline with its STD code';

describe('a field without validators', () => {
  const FIELD_CASES = {
    FormCheckbox: { defaultValue: false, changeValue: () => press('Field', 'checkbox') },
    FormChoiceChips: { defaultValue: '', changeValue: () => press('Option', 'radio') },
    FormDateInput: { defaultValue: '', changeValue: () => pickDate('Field', '2027-03-06') },
    FormMultiChoiceChips: { defaultValue: [], changeValue: () => press('Option', 'checkbox') },
    FormSelect: { defaultValue: '', changeValue: () => press('Field').then(() => press('Option', 'radio')) },
    FormTextInput: { defaultValue: '', changeValue: () => enterText('Field', 'Text') },
  };

  /** The server refuses the field while it has its default value. */
  function SingleFieldForm({ componentName }) {
    const { defaultValue } = FIELD_CASES[componentName];
    const Field = FIELD_COMPONENTS[componentName];
    const onSubmit = useFormSubmission({
      mutationFn: ({ contactPhone }) =>
        createDistrict({ name: 'Udupi', contactPhone: contactPhone === defaultValue ? '12' : null }),
      onSuccess: () => showToast('Stored'),
    });
    const form = useAppForm({ ...FORM_OPTIONS, defaultValues: { contactPhone: defaultValue }, onSubmit });

    return (
      <form.AppForm>
        <form.AppField name="contactPhone">
          {() => <Field label="Field" options={[{ value: 'option', label: 'Option' }]} />}
        </form.AppField>
        <form.SubmitBar label="Send" />
      </form.AppForm>
    );
  }

  it.each(Object.keys(FIELD_COMPONENTS))('drops a server error when %s changes', async (componentName) => {
    const overrides = { '(member)/clubs/new': () => <SingleFieldForm componentName={componentName} /> };
    await renderApp({
      user: await server.call('createStateAdmin'),
      path: '/clubs/new',
      context: getMockContext({ appDir: 'src/app', overrides }),
    });
    await press('Send');
    await screen.findByText(PHONE_ERROR);

    await FIELD_CASES[componentName].changeValue();
    await waitFor(() => expect(screen.queryByText(PHONE_ERROR)).not.toBeOnTheScreen());
    await press('Send');

    expect(await screen.findByText('Stored')).toBeOnTheScreen();
  });

  it('sends a club’s application after its phone number is corrected', async () => {
    const district = await server.call('createDistrict');
    await renderApp({ user: await server.call('createUser'), path: `/clubs/new?districtId=${district.id}` });
    await enterText('Club name', 'Lakeside Skaters');
    await enterText('Public phone number', '984501234');
    await press('Send application');
    await screen.findByText(PHONE_ERROR);

    await enterText('Public phone number', '9845012345');
    await press('Send application');

    expect(await screen.findByText('+91 98450 12345')).toBeOnTheScreen();
  });

  it('keeps its server error while another field changes', async () => {
    await renderAsStateAdmin('/manage-districts/new');
    await enterText('Name in English', 'Udupi');
    await enterText('Public phone number', '12');
    await press('Save');
    await screen.findByText(PHONE_ERROR);

    await enterText('Name in English', 'Kodagu');

    await screen.findByDisplayValue('Kodagu');
    expect(screen.getByText(PHONE_ERROR)).toBeOnTheScreen();
  });

  it('is sent again unchanged once the cause of its refusal is gone', async () => {
    const { owner, skater, clubAdmin, entry } = await server.call('createSubmittedEntryFixture');
    await renderApp({ user: owner, path: `/skaters/${skater.id}/edit` });
    await press(/^Club,/);
    await press(/^No club/, 'radio');
    await press('Save skater');
    await screen.findByText(/is still pending/);
    await server.request(clubAdmin, 'POST', `/entries/${entry.id}/decision`, { decision: 'approve' });

    await press('Save skater');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

it('scrolls to the first invalid field, also when it was mounted last', async () => {
  await renderApp({ user: await server.call('createUser'), path: '/skaters/new' });
  await enterText('Full name', 'Meera Rao');
  await pickDate('Date of birth', '2015-01-02');
  await press('Female', 'radio');
  // Jest has no layout, so the test supplies each field's position.
  const { measureLayout } = View.prototype;
  measureLayout.mockImplementation((_content, onSuccess) => onSuccess(0, 416));

  await press('Save skater');

  await waitFor(() => expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 400 }]]));
  const field = screen
    .UNSAFE_getAllByType(View)
    .find(({ instance }) => instance === measureLayout.mock.contexts[0]);
  expect(within(field).getByRole('checkbox')).toHaveTextContent(/^I am this child’s parent or guardian/);
});

it.each([
  ['a form’s picker', '/clubs/new', 'District'],
  ['a filter', '/events', 'Filter: District'],
])('offers Retry in %s when its list fails to load', async (_description, path, buttonName) => {
  await server.call('createDistrict', { name: 'Mysuru' });
  const phone = createPhone();
  phone.services.fetch.mockImplementation(async (request, init) =>
    request.url.includes('/districts') ? new Response(null, { status: 429 }) : fetch(request, init),
  );
  await renderApp({ user: await server.call('createUser'), path, phone });
  await press(buttonName);
  await screen.findByText('Something went wrong. Please try again.');
  expect(screen.queryByText('No matches')).toBeNull();
  phone.services.fetch.mockImplementation(fetch);

  await press('Retry');

  expect(await screen.findByRole('radio', { name: 'Mysuru' })).toBeOnTheScreen();
});
