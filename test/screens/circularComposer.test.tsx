import { screen } from '@testing-library/react-native';

import { enterText, press } from '../support/interactions';
import { buildPickResult, ONE_PIXEL_PNG, PDF_BYTES } from '../support/pickedFiles';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function listCirculars(user) {
  return (await server.request(user, 'GET', '/circulars')).items;
}

describe('composing', () => {
  async function renderComposer(author) {
    const phone = await renderApp({ user: author, path: '/manage-circulars' });
    await press('New circular');
    await enterText('Title', 'Helmet rules');
    await enterText('Message', 'Helmets are compulsory.');
    return phone;
  }

  async function publishCircular(buttonLabel: string) {
    await press('Preview');
    await press(buttonLabel);
    await screen.findByText('Published');
  }

  async function photographPage() {
    await press('Add an attachment');
    await press('Photograph a page');
  }

  it('publishes to the district of an official after showing the recipient count', async () => {
    const { district, owner } = await server.call('createMembershipFixture');
    await renderComposer(await server.call('createDistrictOfficial', district));

    await publishCircular('Publish to 3 people');

    expect(await listCirculars(owner)).toMatchObject([{ title: 'Helmet rules', districtId: district.id }]);
    expect(await screen.findByRole('button', { name: 'Helmet rules' })).toBeOnTheScreen();
  });

  it('offers an official of one district no choice of district', async () => {
    await renderComposer(await server.call('createDistrictOfficial', await server.call('createDistrict')));

    expect(screen.getByRole('radio', { name: 'Your district' })).toBeChecked();
    expect(screen.queryByRole('button', { name: /^District/ })).toBeNull();
  });

  it('publishes an announcement to the entrants of an event', async () => {
    const { event, owner } = await server.call('createSubmittedEntryFixture');
    await renderComposer(await server.call('createStateAdmin'));
    await press('Announcement', 'radio');
    await press('Event entrants', 'radio');
    await press('Event');
    await press(event.title, 'radio');

    await publishCircular('Publish to 1 person');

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

    await publishCircular('Publish to 1 person');

    expect(await listCirculars(author)).toMatchObject([
      {
        attachments: [
          { name: 'Checklist.pdf', byteCount: PDF_BYTES.length },
          { url: 'https://example.org/rules' },
        ],
      },
    ]);
  });

  it('gives a photographed page a name that no other attachment has', async () => {
    const { services } = await renderComposer(await server.call('createStateAdmin'));
    services.fileService.pickCompressedImage.mockResolvedValue(buildPickResult('page.png', ONE_PIXEL_PNG));
    for (const name of ['Page 1', 'Page 2']) {
      await photographPage();
      await screen.findByRole('button', { name: `Remove ${name}` });
    }
    await press('Remove Page 1');

    await photographPage();

    expect(await screen.findByRole('button', { name: 'Remove Page 1' })).toBeOnTheScreen();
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
    services.fileService.pickCompressedImage.mockResolvedValue(pickResult);

    await photographPage();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('correcting and retracting', () => {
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
