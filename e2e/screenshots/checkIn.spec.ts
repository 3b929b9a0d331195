import { randomUUID } from 'node:crypto';

import { encodePass } from '../../src/features/checkIn/passCode';
import { expect, test } from '../support/screenshotFixtures';

const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshminarayana Chandrashekhara Subrahmanya Sharmaa';

/** Replaces the browser's camera with a blank video, in which the detector finds `window.nextCode` once. */
function installFakeCamera(page, permissionState) {
  return page.addInitScript((state) => {
    navigator.permissions.query = async () => ({ state });
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = document.createElement('canvas');
      const context = canvas.getContext('2d');
      context.fillStyle = '#33332F';
      setInterval(() => context.fillRect(0, 0, canvas.width, canvas.height), 100);
      return canvas.captureStream();
    };
    window.BarcodeDetector = class {
      async detect() {
        const rawValue = window.nextCode;
        window.nextCode = undefined;
        return rawValue
          ? [{ format: 'qr_code', rawValue, boundingBox: new DOMRect(), cornerPoints: [] }]
          : [];
      }
    };
  }, permissionState);
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
}

test('entry pass', async ({ server, openApp, capture }) => {
  const { owner, official, entry, checkInPath } = await server.call('createCheckInFixture', {
    skater: { fullName: LONG_NAME },
    event: { title: 'State Speed Championship' },
  });
  await server.request(official, 'POST', checkInPath);
  await openApp(`/entries/${entry.id}`, owner);
  await capture('entry-pass-checked-in-long-name', { height: 1000 });
});

test('scan results', async ({ page, server, logins, openApp, capture, t }) => {
  const user = logins.districtOfficial;
  const { items: events } = await server.request(user, 'GET', '/events?search=Rink Meet');
  const eventId = events[0].id;
  const { entries } = await server.request(user, 'GET', `/events/${eventId}/check-in-list`);
  const { items: ownEntries } = await server.request(logins.parent, 'GET', '/entries?period=upcoming');
  const [validEntry, slowEntry, offlineEntry] = entries.filter(
    (row) => row.status === 'confirmed' && !row.isCheckedIn,
  );
  const buildCode = ({ id }) => encodePass({ eventId, entryId: id });
  const waitForResult = (type) =>
    page.getByRole('heading', { name: t(`checkIn.result.${type}`), exact: true }).waitFor();
  const scanCode = async (code, expectedType) => {
    await page.evaluate((nextCode) => void (window.nextCode = nextCode), code);
    await waitForResult(expectedType);
  };

  await installFakeCamera(page, 'granted');
  await openApp(`/events/${eventId}/check-in`, user);
  await page.getByText(t('checkIn.camera.hint')).waitFor();
  await capture('check-in-scan');

  await scanCode(buildCode(validEntry), 'valid');
  await capture('check-in-valid');
  await getButton(page, t('checkIn.action')).click();
  await waitForResult('checked_in');
  await capture('check-in-checked-in');
  await getButton(page, t('checkIn.nextSkater')).click();

  const otherEntry = ownEntries.find((entry) => entry.eventId !== eventId);
  const codesByType = {
    already_checked_in: buildCode(entries.find((row) => row.isCheckedIn)),
    not_confirmed: buildCode(entries.find((row) => row.status !== 'confirmed')),
    not_listed: buildCode({ id: randomUUID() }),
    other_event: encodePass({ eventId: otherEntry.eventId, entryId: otherEntry.id }),
    unreadable: 'upi://pay?pa=shop@bank',
  };
  for (const [type, code] of Object.entries(codesByType)) {
    await scanCode(code, type);
    await capture(`check-in-${type.replaceAll('_', '-')}`);
    await getButton(page, t('common.close')).click();
  }

  // The request gets no response.
  await page.route(`**/check-ins/${slowEntry.id}`, () => {});
  await scanCode(buildCode(slowEntry), 'checking');
  await capture('check-in-checking');
  await getButton(page, t('common.close')).click();

  await page.context().setOffline(true);
  await scanCode(buildCode(offlineEntry), 'valid');
  await capture('check-in-valid-offline');
});

test('search among 1,500 entries', async ({ page, server, openApp, capture, t }) => {
  const { official, event, club } = await server.call('createLargeEventFixture', 1499);
  const { owner, skaterId } = await server.call('createListedEntry', club, event, {
    fullName: LONG_NAME,
    categoryCodes: ['R0'],
  });
  await server.call('addSkaterPhoto', owner, { id: skaterId });
  await server.request(official, 'POST', `/events/${event.id}/chest-numbers`, { startNumber: 1 });
  await server.call('markEntriesCheckedIn', event, 412);

  await installFakeCamera(page, 'denied');
  await openApp(`/events/${event.id}/check-in`, official);
  await page.getByText(t('checkIn.camera.denied.title')).waitFor();
  await capture('check-in-camera-denied');
  await getButton(page, t('checkIn.camera.searchInstead')).click();
  await page.getByText('Ananya').first().waitFor();
  // The list is virtualized.
  expect(await page.getByRole('button').count()).toBeLessThan(60);
  await page.getByRole('searchbox').fill('41');
  await page.getByText('410', { exact: true }).waitFor();
  await capture('check-in-search');
  await page.getByRole('searchbox').fill('Zoya');
  await capture('check-in-search-no-matches');
  await page.getByRole('searchbox').fill('Venkata');
  await page.getByText(LONG_NAME).click();
  await capture('check-in-photo-long-name');
});

test('desk states', async ({ page, server, openApp, capture, captureStates, t }) => {
  const { official, event } = await server.call('createEntryListFixture', {
    title: 'Mysuru District Trials',
  });
  const path = `/events/${event.id}/check-in`;

  await installFakeCamera(page, 'prompt');
  await openApp(path, official);
  await getButton(page, t('checkIn.camera.allow')).waitFor();
  await capture('check-in-camera-prompt');
  await page.getByRole('tab', { name: t('checkIn.tabs.search') }).click();
  await capture('check-in-empty');
  await captureStates('check-in', { path, user: official, apiPath: `${path}-list` });

  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'granted' });
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await openApp(path, official);
  await page.getByText(t('checkIn.camera.failed.title')).waitFor();
  await capture('check-in-camera-failed');

  await server.request(official, 'POST', `/events/${event.id}/cancel`, { reason: 'The rink is flooded' });
  await openApp(path, official);
  await capture('check-in-closed');
});
