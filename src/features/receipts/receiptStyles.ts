import { html, PRINT_FONT_FAMILIES } from '@/shared/printing/markup';
import { colorTokens } from '@/shared/theme';

// The margin is the body's padding, because iOS ignores the margin of @page.
export const RECEIPT_STYLES = html`<style>
  @page {
    margin: 0;
  }
  body {
    margin: 0;
    padding: 36px;
    color: ${colorTokens.onAccent};
    font: 14px/1.6 ${PRINT_FONT_FAMILIES};
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
  }
  header {
    padding: 24px 28px;
    border-radius: 16px;
    background: ${colorTokens.accent};
  }
  p {
    margin: 0;
  }
  h1 {
    margin: 0;
    font-size: 30px;
    line-height: 1.5;
  }
  h2 {
    margin: 28px 0 0;
    font-size: 19px;
  }
  section {
    break-inside: avoid;
  }
  table {
    width: 100%;
    margin-top: 8px;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 6px 0;
    border-bottom: 1px solid #dddcd6;
    text-align: left;
    vertical-align: top;
  }
  th {
    width: 32%;
    font-weight: 400;
  }
  td,
  header p {
    font-weight: 600;
  }
  th,
  section p,
  footer {
    color: #55554f;
  }
  footer {
    margin-top: 32px;
    font-size: 12px;
  }
</style>`;
