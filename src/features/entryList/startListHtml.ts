import type { EntrySummary, Starter, StartList } from '@/core/api/types';
import { formatAgeGroup, getCategoryName } from '@/core/formatting/categories';
import { i18n } from '@/core/i18n/i18n';
import {
  formatFullDate,
  formatFullDateRange,
  formatTime,
  getAssociationDate,
} from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { html, type Markup } from '@/shared/printing/markup';

import { START_LIST_STYLES } from './startListStyles';

// iOS prints through WebKit, which does not repeat a thead, so each table is short enough for one A4 page.
const MAX_TABLE_HEIGHT_PIXELS = 810;
// These follow from START_LIST_STYLES and the width of the name columns.
const LINE_HEIGHT_PIXELS = 20;
const ROW_SPACING_PIXELS = 7;
const LINE_CHARACTER_COUNT = 26;

const COLUMNS = [
  { name: 'number', width: '8%' },
  { name: 'skater', width: '28%' },
  { name: 'club', width: '26%' },
  { name: 'registrationNo', width: '13%' },
  { name: 'dob', width: '15%' },
  { name: 'result', width: '10%' },
] as const;

export function buildStartListHtml(
  event: EntrySummary['event'],
  { sections }: StartList,
  printedAt: Date,
): string {
  const title = i18n.t('entryList.startList.title');
  const printedAtLabel = i18n.t('entryList.startList.printedAt', {
    date: formatFullDate(getAssociationDate(printedAt)),
    time: formatTime(printedAt),
  });

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${START_LIST_STYLES}
      </head>
      <body>
        <header>
          <h1>${joinDetails([title, event.title])}</h1>
          <p>${joinDetails([formatFullDateRange(event), event.venue, printedAtLabel])}</p>
        </header>
        ${sections.map((section) => buildSection(section, event.title))}
        ${sections.length === 0 && i18n.t('entryList.empty.filteredMessage')}
      </body>
    </html>`.source;
}

function buildSection({ category, starters }: StartList['sections'][number], eventTitle: string): Markup {
  const parts = splitIntoPages(starters);
  const partCount = parts.length;
  const tables = parts.map((partStarters, partIndex) => {
    const details = joinDetails([
      eventTitle,
      i18n.t(`common.discipline.${category.discipline}`),
      i18n.t('events.ages', { range: formatAgeGroup(category) }),
      i18n.t('entryList.startList.skaterCount', { count: starters.length }),
      partCount > 1 && i18n.t('entryList.startList.part', { partNumber: partIndex + 1, partCount }),
    ]);
    return buildTable(getCategoryName(category), details, partStarters);
  });
  return html`<section>${tables}</section>`;
}

function splitIntoPages(starters: Starter[]): Starter[][] {
  const pages: Starter[][] = [];
  let remainingHeight = 0;
  for (const starter of starters) {
    const rowHeight = estimateRowHeight(starter);
    if (rowHeight > remainingHeight) {
      pages.push([]);
      remainingHeight = MAX_TABLE_HEIGHT_PIXELS;
    }
    pages.at(-1)?.push(starter);
    remainingHeight -= rowHeight;
  }
  return pages;
}

function estimateRowHeight({ skaterName, clubName }: Starter): number {
  const lineCount = Math.ceil(Math.max(skaterName?.length ?? 0, clubName.length) / LINE_CHARACTER_COUNT);
  return lineCount * LINE_HEIGHT_PIXELS + ROW_SPACING_PIXELS;
}

function buildTable(heading: string, details: string, starters: Starter[]): Markup {
  return html`<table>
    <colgroup>
      ${COLUMNS.map(({ width }) => html`<col width="${width}" />`)}
    </colgroup>
    <thead>
      <tr>
        <th colspan="${String(COLUMNS.length)}">
          <h2>${heading}</h2>
          <p>${details}</p>
        </th>
      </tr>
      <tr>
        ${COLUMNS.map(({ name }) => html`<th scope="col">${i18n.t(`entryList.startList.${name}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${starters.map(buildRow)}
    </tbody>
  </table>`;
}

/** The last cell stays empty, for the judges to write in. */
function buildRow({ chestNumber, skaterName, clubName, registrationNo, dob }: Starter): Markup {
  return html`<tr>
    <td>${chestNumber?.toString()}</td>
    <td>${skaterName ?? i18n.t('common.removedSkater')}</td>
    <td>${clubName}</td>
    <td>${registrationNo}</td>
    <td>${dob && formatFullDate(dob)}</td>
    <td></td>
  </tr>`;
}
