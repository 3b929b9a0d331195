import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const PDF_BYTES = new TextEncoder().encode('%PDF-1.4\n%%EOF\n');

function buildPickResult(name, bytes) {
  return { status: 'picked', file: { name, uri: `file:///${name}`, bytes } };
}

async function listCirculars(user) {
  return (await server.request(user, 'GET', '/circulars')).items;
}

describe('reading', () => {
  async function renderCircularList() {
    const { district, owner } = await server.call('createMembershipFixture');
    await server.call('createCircular', { title: 'Helmet rules' });
    await server.call('createCircular', { title: 'Rink closed', districtId: district.id });
    await renderApp({ user: owner, path: '/circulars' });
    await screen.findByText('Helmet rules');
  }

  it('filters by level', async () => {
    await renderCircularList();

    await press('Filter: Level');
    await press('District', 'radio');

    await waitFor(() =>
      expect(screen.getByText(/Helmet rules|Rink closed/)).toHaveTextContent('Rink closed'),
    );
  });

  it('searches by title', async () => {
    await renderCircularList();

    await enterText('Search circulars', 'rink');

    await waitFor(() =>
      expect(screen.getByText(/Helmet rules|Rink closed/)).toHaveTextContent('Rink closed'),
    );
  });

  it('opens a circular offline after a cold start, when only Home was loaded', async () => {
    const circular = await server.call('createCircular', { title: 'Helmet rules', body: 'ಹೆಲ್ಮೆಟ್ ಕಡ್ಡಾಯ' });
    const phone = await renderApp({ user: await server.call('createUser') });
    await waitFor(() => expect(phone.storage.cache.get('queries')).toContain('Helmet rules'));
    phone.setAirplaneMode(true);

    await renderApp({ phone, path: `/circulars/${circular.id}` });

    expect(await screen.findByText('ಹೆಲ್ಮೆಟ್ ಕಡ್ಡಾಯ')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  it('opens an attachment with a new signed URL after the first has expired', async () => {
    const author = await server.call('createStateAdmin');
    const file = await server.call('createAttachment', author, 'Checklist.pdf');
    const circular = await server.call('createCircular', { author, attachments: [file.source] });
    await renderApp({ user: await server.call('createUser'), path: `/circulars/${circular.id}` });
    await screen.findByText('Checklist.pdf');
    await server.call('advanceMinutes', 30);

    await press('Checklist.pdf');

    await waitFor(() => expect(openURL).toHaveBeenCalled());
    const { pathname, search } = new URL(openURL.mock.lastCall[0]);
    expect((await fetch(server.url + pathname + search)).status).toBe(200);
  });

  it('opens a link in the text without its closing punctuation', async () => {
    const circular = await server.call('createCircular', { body: 'See https://example.org/rules.' });
    await renderApp({ user: await server.call('createUser'), path: `/circulars/${circular.id}` });

    await press(/example.org/, 'link');

    expect(openURL).toHaveBeenCalledWith('https://example.org/rules');
  });

  it('says that a retracted circular is no longer available', async () => {
    const author = await server.call('createStateAdmin');
    const circular = await server.call('createCircular', { author });
    await server.request(author, 'POST', `/circulars/${circular.id}/retract`);

    await renderApp({ user: await server.call('createUser'), path: `/circulars/${circular.id}` });

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });
});

describe('composing', () => {
  async function renderComposer(author) {
    const phone = await renderApp({ user: author, path: '/manage-circulars' });
    await press('New circular');
    await enterText('Title', 'Helmet rules');
    await enterText('Message', 'Helmets are compulsory.');
    return phone;
  }

  async function publish(buttonLabel: string) {
    await press('Preview');
    await press(buttonLabel);
    await screen.findByText('Published');
  }

  it('publishes to the district of an official after showing the recipient count', async () => {
    const { district, owner } = await server.call('createMembershipFixture');
    await renderComposer(await server.call('createDistrictOfficial', district));

    await publish('Publish to 3 people');

    expect(await listCirculars(owner)).toMatchObject([{ title: 'Helmet rules', districtId: district.id }]);
    expect(await screen.findByRole('button', { name: 'Helmet rules' })).toBeOnTheScreen();
  });

  it('publishes an announcement to the entrants of an event', async () => {
    const { event, owner } = await server.call('createSubmittedEntryFixture');
    await renderComposer(await server.call('createStateAdmin'));
    await press('Announcement', 'radio');
    await press('Event entrants', 'radio');
    await press('Event');
    await press(event.title, 'radio');

    await publish('Publish to 1 person');

    expect(await listCirculars(owner)).toMatchObject([{ circularType: 'announcement', eventId: event.id }]);
  });

  it('drops the error of an audience field when another audience is chosen', async () => {
    await renderComposer(await server.call('createStateAdmin'));
    await press('One district', 'radio');
    await press('Preview');
    await screen.findByText('This is required');

    await press('Whole state', 'radio');
    await press('Preview');

    expect(await screen.findByRole('button', { name: 'Publish to 1 person' })).toBeEnabled();
  });

  it('asks before discarding a previewed circular', async () => {
    await renderComposer(await server.call('createStateAdmin'));
    await press('Preview');
    await press('Close');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Helmet rules')).toBeOnTheScreen();
  });

  it('publishes with an uploaded PDF and a link, and without a removed file', async () => {
    const author = await server.call('createStateAdmin');
    const { services } = await renderComposer(author);
    for (const name of ['Draft.pdf', 'Checklist.pdf']) {
      services.fileService.pickPdf.mockResolvedValue(buildPickResult(name, PDF_BYTES));
      await press('Add an attachment');
      await press('Choose a PDF');
      await screen.findByRole('button', { name: `Remove ${name}` });
    }
    await press('Remove Draft.pdf');
    await press('Add an attachment');
    await press('Add a web link');
    await enterText('Web address', 'example.org/rules');
    await press('Add link');
    await screen.findByRole('button', { name: 'Remove example.org' });

    await publish('Publish to 1 person');

    expect(await listCirculars(author)).toMatchObject([
      {
        attachments: [
          { name: 'Checklist.pdf', byteCount: PDF_BYTES.length },
          { url: 'https://example.org/rules' },
        ],
      },
    ]);
  });

  it('uploads the same file again on Retry after a server error', async () => {
    const { services } = await renderComposer(await server.call('createStateAdmin'));
    services.fileService.pickPdf.mockResolvedValue(buildPickResult('Checklist.pdf', PDF_BYTES));
    const sendRequest = services.fetch.getMockImplementation();
    services.fetch.mockImplementation(async (request, init) =>
      request.method === 'POST' ? new Response('{}', { status: 500 }) : sendRequest(request, init),
    );
    await press('Add an attachment');
    await press('Choose a PDF');
    await screen.findByText('Something went wrong. Please try again.');
    services.fetch.mockImplementation(sendRequest);

    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Remove Checklist.pdf' })).toBeOnTheScreen();
    expect(services.fileService.pickPdf).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ status: 'permission_denied' }, /^Allow Rollbook to use the camera/],
    [{ status: 'too_large' }, 'This file is too large. The limit is 10 MB.'],
    [buildPickResult('page.jpg', new Uint8Array(8)), 'Use a PDF, JPEG or PNG file'],
  ])('explains why a photographed page was not attached (%#)', async (pickResult, expectedMessage) => {
    const { services } = await renderComposer(await server.call('createStateAdmin'));
    services.fileService.pickImage.mockResolvedValue(pickResult);

    await press('Add an attachment');
    await press('Photograph a page');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('changing', () => {
  async function renderOwnCircular() {
    const author = await server.call('createStateAdmin');
    const circular = await server.call('createCircular', { author });
    await renderApp({ user: author, path: `/circulars/${circular.id}` });
    return author;
  }

  it('shows a correction in the reader', async () => {
    await renderOwnCircular();
    await press('Correct');
    await enterText('Message', 'Wrist guards are compulsory too.');

    await press('Save correction');

    expect(await screen.findByText(/Corrected 2 Feb/)).toBeOnTheScreen();
    expect(screen.getByText('Wrist guards are compulsory too.')).toBeOnTheScreen();
  });

  it('retracts a circular after a confirmation', async () => {
    const author = await renderOwnCircular();
    await press('Retract');
    await screen.findByText('Retract this circular?');

    await press('Retract');

    expect(await screen.findByText(/^Hidden from readers since/)).toBeOnTheScreen();
    expect(await listCirculars(author)).toEqual([]);
  });
});
