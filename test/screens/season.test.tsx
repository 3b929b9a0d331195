import { screen } from '@testing-library/react-native';

import { enterText, pickDate, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const SEASON_TIMEOUT_MS = 400_000;
const STATE_ADMIN_CONTACT = 'secretary@example.org';
const OFFICIAL_CONTACT = 'official@example.org';

/** Signs in on a new phone and completes Role Setup, which leads to Add Skater. Returns the phone. */
async function signUp(contact, name) {
  const phone = await renderApp();
  await enterText('Mobile number or e-mail', contact);
  await press('Send code');
  await screen.findByText('Enter your code');
  await enterText('6-digit code', await server.call('getLastCode'));
  await press(/^Parent/, 'radio');
  await enterText('Your name', name);
  await press('Continue');
  await screen.findByLabelText('Full name');
  return phone;
}

async function signUpWithoutSkater(contact, name) {
  const phone = await signUp(contact, name);
  await press('Skip');
  return phone;
}

async function openTab(phone, tabName) {
  await renderApp({ phone });
  await press(new RegExp(`^${tabName}`), 'tab');
}

async function selectOption(fieldLabel, optionLabel) {
  await press(fieldLabel);
  await press(optionLabel, 'radio');
}

async function addDistrict(phone) {
  await openTab(phone, 'Manage');
  await press(/^Add your districts/);
  await press('Add district');
  await enterText('Name in English', 'Mysuru');
  await press('Save');
  await screen.findByText('Mysuru was added');
}

async function appointOfficial(phone) {
  await openTab(phone, 'Manage');
  await press(/^Appoint district officials/);
  await press('Person');
  await enterText('Name, mobile number or e-mail', OFFICIAL_CONTACT);
  await press(`Use ${OFFICIAL_CONTACT}`);
  await selectOption('District', 'Mysuru');
  await press('Give this role');
  await screen.findByText(/now has this role$/);
}

async function registerClub(phone) {
  await openTab(phone, 'Home');
  await press(/^Clubs and districts/);
  await press('Register a club');
  await enterText('Club name', 'Mysuru Wheelers');
  await selectOption('District', 'Mysuru');
  await press('Send application');
  await screen.findByText('Application sent');
}

async function approveClub(phone) {
  await openTab(phone, 'Manage');
  await press(/^New clubs/);
  await press(/^Mysuru Wheelers/);
  await press('Approve');
  await screen.findByText('Mysuru Wheelers is approved');
}

async function appointClubAdmin(phone) {
  await openTab(phone, 'Manage');
  await press(/^Clubs with no administrator/);
  await press(/^Mysuru Wheelers/);
  await press('Appoint administrator');
  await screen.findByRole('button', { name: 'Person, Suresh Hegde' });
  await press('Give this role');
  await screen.findByText('Suresh Hegde now has this role');
}

async function publishEvent(phone) {
  await openTab(phone, 'Manage');
  await press(/^Events/);
  await press('New event');
  await enterText('Event name', 'Dasara Open');
  await enterText('Venue', 'Palace Circuit');
  await pickDate('First day', '2027-03-06');
  await pickDate('Entries close on', '2027-02-28');
  await enterText('Fee per skater', '750');
  await press(/^Generate categories/);
  await press('Add 14 categories');
  await screen.findByText('14 categories');
  await press('Save draft');
  await press('Publish');
  await screen.findByText('Publish this event?');
  await press('Publish');
  await screen.findByText('Event published');
}

async function submitSkaterForm() {
  await enterText('Full name', 'Ananya Rao');
  await pickDate('Date of birth', '2015-06-15');
  await press('Female', 'radio');
  await press('Speed', 'checkbox');
  await selectOption('District', 'Mysuru');
  await selectOption(/^Club/, /^Mysuru Wheelers/);
  await press('I am this child’s parent or guardian', 'checkbox');
  await press('Save skater');
  await screen.findByText('Ananya Rao has been added');
}

async function approveRequest(phone, queueName, expectedMessage) {
  await openTab(phone, 'Manage');
  await press(new RegExp(`^${queueName}`));
  await press(/^Ananya Rao/, 'checkbox');
  await press('Approve 1');
  await screen.findByText(expectedMessage);
}

async function enterAndPay(phone) {
  await openTab(phone, 'Events');
  await press(/Dasara Open/);
  await press('Enter skater');
  await screen.findByRole('checkbox', { name: /^10–11 Girls/, checked: true });
  await press('Continue to pay ₹750');
  await press('Pay ₹750');
  await screen.findByText('Payment received');
}

async function cancelEvent(phone) {
  await openTab(phone, 'Manage');
  await press(/^Events/);
  // Home's card has the same title, and only the list's card shows the age groups.
  await screen.findByText('10–11');
  await press(/Dasara Open/);
  await press('Cancel event');
  await screen.findByText('₹750 in fees will be due for refund.');
  await enterText('Reason', 'The circuit is flooded');
  await press('Cancel event');
  await screen.findByText('Event cancelled');
}

async function processRefund(phone) {
  await openTab(phone, 'Manage');
  await press(/^Refunds/);
  await press(/Dasara Open/);
  await press('Refund ₹750');
  await screen.findByText('No refunds due');
}

it(
  'runs a season from an empty database to a refunded entry, through screens alone',
  async () => {
    expect(await server.call('runGrantStateAdmin', [STATE_ADMIN_CONTACT])).toMatchObject({ status: 0 });
    const stateAdminPhone = await signUpWithoutSkater(STATE_ADMIN_CONTACT, 'Joseph Pinto');
    await addDistrict(stateAdminPhone);
    await appointOfficial(stateAdminPhone);
    const officialPhone = await signUpWithoutSkater(OFFICIAL_CONTACT, 'Kavitha Urs');
    const coachPhone = await signUpWithoutSkater('8123456701', 'Suresh Hegde');
    await registerClub(coachPhone);
    await approveClub(officialPhone);
    await appointClubAdmin(stateAdminPhone);
    await publishEvent(officialPhone);

    const parentPhone = await signUp('8123456702', 'Lakshmi Rao');
    await submitSkaterForm();
    await approveRequest(coachPhone, 'Membership requests', '1 skater added to the club');
    await enterAndPay(parentPhone);
    await approveRequest(coachPhone, 'Entry requests', '1 entry confirmed');
    await openTab(parentPhone, 'Entries');
    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();

    await cancelEvent(officialPhone);
    await processRefund(stateAdminPhone);
    await openTab(parentPhone, 'Entries');
    expect(await screen.findByText('Refunded')).toBeOnTheScreen();
    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  },
  SEASON_TIMEOUT_MS,
);
