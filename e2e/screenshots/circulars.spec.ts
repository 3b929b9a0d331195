import { clickButton } from '../support/clickButton';
import { test } from '../support/screenshotFixtures';

const LONG_CIRCULAR_TITLE = 'Helmet and wheel rules for this season';
const KANNADA_CIRCULAR_TITLE = 'ಜಿಲ್ಲಾ ಮಟ್ಟದ ಆಯ್ಕೆ ಸ್ಪರ್ಧೆಗೆ ಸೂಚನೆಗಳು';

async function choosePdf(page, t, content: string) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, t('attachments.source.pdf'));
  await (
    await fileChooserPromise
  ).setFiles({ name: 'Trial timings.pdf', mimeType: 'application/pdf', buffer: Buffer.from(content) });
  await page.getByLabel(t('attachments.title.label')).fill('Trial timings');
}

test('circular list and reader', async ({ page, logins, openApp, capture, captureStates, t }) => {
  await openApp('/circulars', logins.parent);
  await capture('circulars');
  await clickButton(page, LONG_CIRCULAR_TITLE);
  await capture('circular-reader');
  await capture('circular-reader-full', { height: 1900 });
  await page.goBack();
  await clickButton(page, KANNADA_CIRCULAR_TITLE);
  await capture('circular-reader-kannada');

  await page.goBack();
  await page.getByRole('searchbox').fill('zebra');
  await page.getByRole('heading', { name: t('common.noMatches.title') }).waitFor();
  await capture('circulars-no-matches');

  await captureStates('circulars', { path: '/circulars', user: logins.parent, apiPath: '/circulars' });
});

test('empty circular lists', async ({ server, openApp, capture }) => {
  const stateAdmin = await server.call('createStateAdmin');
  await openApp('/circulars', stateAdmin);
  await capture('circulars-empty');
  await openApp('/manage-circulars', stateAdmin);
  await capture('circulars-managed-empty');
});

test('circular composer', async ({ page, logins, openApp, capture, t }) => {
  await openApp('/manage-circulars/new', logins.districtOfficial);
  await clickButton(page, t('circulars.composer.preview'));
  await capture('circular-composer-invalid');
  await page.getByLabel(t('circulars.form.title')).fill('Timings for the district trials');
  await page
    .getByLabel(t('circulars.form.body'))
    .fill('Reporting starts at 6:30 am.\n\nವೇಳಾಪಟ್ಟಿ ಇಲ್ಲಿದೆ: https://example.org/timings');

  await clickButton(page, t('attachments.add'));
  await choosePdf(page, t, 'plain text');
  await capture('attachment-title');
  await clickButton(page, t('attachments.attach'));
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await capture('attachment-refused');
  let releaseUpload;
  const releasePromise = new Promise((resolve) => (releaseUpload = resolve));
  await page.route('**/files?*', (route) => releasePromise.then(() => route.continue()));
  await choosePdf(page, t, '%PDF-1.4'.padEnd(300_000));
  await clickButton(page, t('attachments.attach'));
  await page.getByText('Trial timings').waitFor();
  await capture('attachment-uploading', { isLoading: true });
  releaseUpload();
  await page.getByRole('button', { name: t('attachments.remove', { name: 'Trial timings' }) }).waitFor();

  await clickButton(page, t('attachments.add'));
  await capture('attachment-sources');
  await clickButton(page, t('attachments.source.link'));
  await page.getByLabel(t('attachments.link.address')).fill('https://example.org/rules');
  await page.getByLabel(t('attachments.title.label')).fill('Technical rules');
  await capture('attachment-link');
  await clickButton(page, t('attachments.link.submit'));
  await capture('circular-composer', { height: 1200 });

  await clickButton(page, t('circulars.composer.preview'));
  await page.getByText(t('circulars.composer.publishHint')).waitFor();
  await capture('circular-preview');
});

test('circular composer of a state admin', async ({ page, logins, openApp, capture, t }) => {
  await openApp('/manage-circulars/new', logins.stateAdmin);
  await page.getByRole('radio', { name: t('circulars.form.audienceType.event') }).click();
  await capture('circular-composer-state');
  await clickButton(page, t('circulars.form.event'));
  await capture('circular-composer-events');
});

test('circular correction and retraction', async ({ page, logins, openApp, capture, captureStates, t }) => {
  await openApp('/manage-circulars', logins.stateAdmin);
  await clickButton(page, LONG_CIRCULAR_TITLE);
  await capture('circular-reader-staff');
  await clickButton(page, t('circulars.correction.action'));
  await capture('circular-correction');
  await clickButton(page, t('common.back'));

  await clickButton(page, t('circulars.retraction.action'));
  await capture('circular-retraction');
  await clickButton(page, t('circulars.retraction.action'));
  await page.getByRole('alert').waitFor();
  await capture('circular-retracted');
  const readerPath = new URL(page.url()).pathname;

  await openApp('/manage-circulars', logins.stateAdmin);
  await capture('circulars-managed');
  await captureStates('circulars-managed', {
    path: '/manage-circulars',
    user: logins.stateAdmin,
    apiPath: '/circulars',
  });
  // A retracted circular is not in Home's list, from which the reader would take it.
  await captureStates('circular-reader', { path: readerPath, user: logins.stateAdmin, apiPath: readerPath });
  await captureStates('circular-correction', {
    path: `/manage-${readerPath.slice(1)}`,
    user: logins.stateAdmin,
    apiPath: readerPath,
  });
  await openApp(readerPath, logins.parent);
  await capture('circular-unavailable');
});
