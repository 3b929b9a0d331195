import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/core/api/queryClient';

import { renderConsole } from '../support/clubConsole';
import { enterText, pickDate, press, pressAndLoseResponse } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const CONSENT_LABEL = 'I am this child’s parent or guardian';

function createClaimFixture(options = {}) {
  return server.call('createClaimFixture', { fullName: 'Ananya Rao', ...options });
}

async function fillInClaim(dob = '2015-06-15') {
  await press(/^A\. R\./);
  await pickDate('Date of birth', dob);
  await press(CONSENT_LABEL, 'checkbox');
}

describe('a parent', () => {
  it('is offered their child instead of Add Skater after signing up', async () => {
    await createClaimFixture({ contact: '+918123456789' });
    await renderApp();
    await enterText('Mobile number or e-mail', '81234 56789');
    await press('Send code');
    await screen.findByText('Enter your code');
    await enterText('6-digit code', await server.call('getLastCode'));
    await enterText('Your name', 'Lakshmi Rao');
    await press('Parent', 'radio');
    await press('Continue');

    await fillInClaim();
    await press('Add to my account');
    await screen.findByText('No one left to confirm');
    await press('Done');
    await press('Profile', 'tab');

    expect(await screen.findByRole('button', { name: /^Ananya Rao/ })).toBeOnTheScreen();
  });

  it('claims from Home after a wrong date and a lost response', async () => {
    const { parent } = await createClaimFixture();
    const phone = await renderApp({ user: parent });
    await press(/^Is this your child\?/);
    await fillInClaim('2015-06-16');
    await press('Add to my account');
    await screen.findByText('The club has a different date of birth. Tries left: 4');
    await pickDate('Date of birth', '2015-06-15');
    await pressAndLoseResponse(phone, 'Add to my account');

    await press('Add to my account');

    expect(await screen.findByText('Ananya Rao has been added')).toBeOnTheScreen();
  });

  it('is not asked on Home to add a child who is offered', async () => {
    const { parent } = await createClaimFixture();

    await renderApp({ user: parent });

    await screen.findByText('Is this your child?');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(screen.queryByText('Add a skater')).toBeNull();
  });

  it('is sent to the club after the fifth wrong date', async () => {
    const { parent, skater } = await createClaimFixture();
    await server.call('sendWrongDobs', parent, skater, 4);
    await renderApp({ user: parent, path: '/claims' });
    await fillInClaim('2015-06-16');

    await press('Add to my account');

    expect(await screen.findByText(/^The date did not match five times/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to my account' })).toBeNull();
  });

  it('is told when the club has changed the contact meanwhile', async () => {
    const { parent, skater, clubAdmin } = await createClaimFixture();
    await renderApp({ user: parent, path: '/claims' });
    await fillInClaim();
    await server.request(clubAdmin, 'PUT', `/skaters/${skater.id}/claim-contact`, { contact: '9900011111' });

    await press('Add to my account');

    expect(await screen.findByText(/^This skater is no longer waiting for you/)).toBeOnTheScreen();
  });

  it('declines another family’s child', async () => {
    const { parent, clubAdmin } = await createClaimFixture();
    await renderApp({ user: parent, path: '/claims' });
    await press(/^A\. R\./);
    await press('Not my child');
    await screen.findByText('A. R. is not your child?');

    await press('Not my child');

    expect(await screen.findByText('No one left to confirm')).toBeOnTheScreen();
    expect(await server.call('listNotificationTypes', clubAdmin)).toEqual(['claim_declined']);
  });
});

describe('a club admin', () => {
  it('adds a member once, although the first response is lost', async () => {
    const { club, clubAdmin } = await server.call('createMembershipFixture');
    const phone = await renderApp({ user: clubAdmin, path: `/clubs/${club.id}/console?tab=roster` });
    await press(/^Add a member/);
    await enterText('Full name', 'Meera Naik');
    await pickDate('Date of birth', '2016-03-01');
    await press('Female', 'radio');
    await enterText('Mobile number or e-mail', '98450 12345');
    await press('We hold the guardian’s consent', 'checkbox');
    await pressAndLoseResponse(phone, 'Add member');

    await press('Add member');

    expect(await screen.findByRole('button', { name: /^Meera Naik/ })).toHaveTextContent(/Not claimed yet/);
    expect(await screen.findByText('2 members')).toBeOnTheScreen();
  });

  it('lists those who have not claimed, and corrects a detached contact', async () => {
    const fixture = await createClaimFixture();
    const { parent, skater, club } = fixture;
    await server.call('createSkater', parent, { fullName: 'Dhruv Shetty', clubId: club.id });
    await server.request(parent, 'DELETE', `/me/claims/${skater.id}`);
    await renderConsole(fixture, 'roster');
    await press('Only those not claimed yet', 'checkbox');
    await screen.findByText('Needs a parent’s contact');
    expect(screen.queryByText('Dhruv Shetty')).toBeNull();

    await press(/^Ananya Rao/);
    await press('Correct the contact');
    await enterText('Mobile number or e-mail', '9900011111');
    await press('Save');

    expect(await screen.findByText('+91 99000 11111')).toBeOnTheScreen();
  });

  it('deletes an unclaimed member from the roster', async () => {
    await renderConsole(await createClaimFixture(), 'roster');
    await press('Edit: 1 member');
    await press(/^Remove Ananya Rao/);

    await press('Delete skater');

    expect(await screen.findByText('No members yet')).toBeOnTheScreen();
  });
});
