import { html, PRINT_FONT_FAMILIES } from '@/shared/printing/markup';

export const PAGE_MARGIN_POINTS = 36;

// Black on white without fills, for an office printer.
export const START_LIST_STYLES = html`<style>
  @page {
    margin: ${String(PAGE_MARGIN_POINTS)}pt;
  }
  body {
    margin: 0;
    color: #000;
    font: 12px/20px ${PRINT_FONT_FAMILIES};
    overflow-wrap: break-word;
  }
  header {
    margin-bottom: 12px;
  }
  h1 {
    margin: 0;
    font-size: 22px;
    line-height: 32px;
  }
  h2 {
    margin: 0;
    font-size: 16px;
    line-height: 26px;
  }
  p {
    margin: 0;
    color: #55554f;
    font-weight: 400;
  }
  table {
    width: 100%;
    margin-bottom: 20px;
    border-collapse: collapse;
    table-layout: fixed;
  }
  table,
  tr {
    break-inside: avoid;
  }
  /* Moving the first table to the next page would leave the title alone. */
  section:first-of-type table:first-child {
    break-inside: auto;
  }
  th,
  td {
    padding: 3px 8px 3px 0;
    border-bottom: 1px solid #c8c7c1;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom: 1px solid #000;
  }
  th[colspan] {
    border-bottom: 0;
  }
  td:first-child {
    font-size: 14px;
    font-weight: 700;
  }
</style>`;
