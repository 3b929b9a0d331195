import { screen, waitFor } from '@testing-library/react-native';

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

  async function attachPdf(title) {
    await press('Add an attachment');
    await press('Choose a PDF');
    await enterText('Attachment title', title);
    await press('Attach');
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
    services.fileService.pickPdf.mockResolvedValue(buildPickResult(PDF_BYTES));
    for (const title of ['Draft', 'Kit checklist']) {
      await attachPdf(title);
      await screen.findByRole('button', { name: `Remove ${title}` });
    }
    await press('Remove Draft');
    await press('Add an attachment');
    await press('Add a web link');
    await enterText('Web address', 'example.org/rules');
    await enterText('Attachment title', 'Technical rules');
    await press('Add link');
    await screen.findByRole('button', { name: 'Remove Technical rules' });

    await publishCircular('Publish to 1 person');

    expect(await listCirculars(author)).toMatchObject([
      {
        attachments: [
          { name: 'Kit checklist', byteCount: PDF_BYTES.length },
          { name: 'Technical rules', url: 'https://example.org/rules' },
        ],
      },
    ]);
  });

  it('gives a photographed page a name that no other attachment has', async () => {
    const { services } = await renderComposer(await server.call('createStateAdmin'));
    services.fileService.pickCompressedImage.mockResolvedValue(buildPickResult(ONE_PIXEL_PNG));
    for (const name of ['Page 1', 'Page 2']) {
      await photographPage();
      await press('Attach');
      await screen.findByRole('button', { name: `Remove ${name}` });
    }
    await press('Remove Page 1');

    await photographPage();

    expect(await screen.findByDisplayValue('Page 1')).toBeOnTheScreen();
  });

  it('uploads the same file again on Retry after a server error', async () => {
    const { services } = await renderComposer(await server.call('createStateAdmin'));
    services.fileService.pickPdf.mockResolvedValue(buildPickResult(PDF_BYTES));
    const sendRequest = services.fetch.getMockImplementation();
    services.fetch.mockImplementation(async (request, init) =>
      request.method === 'POST' ? new Response('{}', { status: 500 }) : sendRequest(request, init),
    );
    await attachPdf('Kit checklist');
    await screen.findByText('Something went wrong. Please try again.');
    services.fetch.mockImplementation(sendRequest);

    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Remove Kit checklist' })).toBeOnTheScreen();
    expect(services.fileService.pickPdf).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ status: 'permission_denied' }, /^Allow Rollbook to use the camera/],
    [{ status: 'too_large' }, 'This file is too large. The limit is 10 MB.'],
  ])('explains why a photographed page was not attached (%#)', async (pickResult, expectedMessage) => {
    const { services } = await renderComposer(await server.call('createStateAdmin'));
    services.fileService.pickCompressedImage.mockResolvedValue(pickResult);

    await photographPage();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers the sources again after the server refuses a file', async () => {
    const { services } = await renderComposer(await server.call('createStateAdmin'));
    services.fileService.pickPdf.mockResolvedValue(buildPickResult(new Uint8Array(8)));

    await attachPdf('Kit checklist');

    expect(await screen.findByText('Use a PDF, JPEG or PNG file')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a PDF' })).toBeOnTheScreen();
  });

  it('asks for the title of a PDF before uploading it', async () => {
    const { services } = await renderComposer(await server.call('createStateAdmin'));
    services.fileService.pickPdf.mockResolvedValue(buildPickResult(PDF_BYTES));

    await attachPdf(' ');

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
  });
});

describe('correcting and retracting', () => {
  async function renderOwnCircular() {
    const author = await server.call('createStateAdmin');
    const circular = await server.call('createCircular', { author });
    await renderApp({ user: author, path: `/circulars/${circular.id}` });
    return author;
  }

  it('renames an attachment that was stored without a title', async () => {
    const author = await server.call('createStateAdmin');
    const { source } = await server.call('createAttachment', author, 'msf:42');
    const circular = await server.call('createCircular', { author, attachments: [source] });
    await renderApp({ user: author, path: `/manage-circulars/${circular.id}` });
    await press(/^msf:42/);
    await enterText('Attachment title', 'Prospectus');
    await press('Done');
    await screen.findByRole('button', { name: 'Remove Prospectus' });

    await press('Save correction');

    await waitFor(async () =>
      expect(await listCirculars(author)).toMatchObject([{ attachments: [{ source, name: 'Prospectus' }] }]),
    );
  });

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
