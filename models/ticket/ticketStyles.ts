import { themes } from '@/constants/theme';

import { markup, type Markup } from './markup';
import { PREVIEW_GUTTER, type PageLayout } from './pageLayout';

/** An `@supports` condition that holds in iOS WebKit only. */
export const IOS_CONDITION = '(-webkit-touch-callout: none)';

/** The ticket is dark on white in either theme. System fonts cover every script offline. */
export function renderStyles(layout: PageLayout, jobNumber: string): Markup {
  const { text, secondary, primary, border, control, paper, background } = themes.light.colors;
  return markup`<style>
    @page {
      size: ${layout.paperSize};
      margin: ${layout.margin}pt;
      @bottom-right {
        content: '${jobNumber} · ' counter(page) ' / ' counter(pages);
        font: 8pt sans-serif;
        color: ${secondary};
      }
    }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
    body {
      font: 10pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
      color: ${text};
      overflow-wrap: anywhere;
    }
    @media screen {
      main {
        width: ${layout.width}pt;
        min-height: ${layout.height}pt;
        margin: ${PREVIEW_GUTTER}pt auto;
        padding: ${layout.margin}pt;
        background: ${paper};
        box-shadow: ${themes.light.raisedShadow};
      }
    }
    .text { white-space: pre-wrap; orphans: 2; widows: 2; }
    .secondary { color: ${secondary}; font-size: 9pt; font-weight: 400; }
    .strong { font-weight: 700; }

    header { display: flex; gap: 14pt; padding-bottom: 12pt; border-bottom: 2pt solid ${primary}; }
    .logo { flex: none; align-self: flex-start; max-width: 130pt; max-height: 52pt; }
    .company { flex: 1; }
    h1 { font-size: 16pt; line-height: 1.2; margin-bottom: 3pt; }
    .reference { max-width: 35%; text-align: right; }
    .job-number { color: ${primary}; font-size: 20pt; font-weight: 700; line-height: 1.1; margin-bottom: 3pt; }

    section { margin-top: 12pt; }
    h2 { color: ${primary}; font-size: 10pt; margin-bottom: 3pt; break-after: avoid; }
    .columns { display: flex; gap: 20pt; }
    .columns > section { flex: 1; }

    li { display: flex; gap: 7pt; padding: 1.5pt 0; break-inside: avoid; }
    li svg { flex: none; width: 11pt; height: 11pt; margin-top: 1pt; fill: none; stroke: ${control}; }
    li path { stroke: ${primary}; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }

    table { width: 100%; margin-top: 13pt; border-spacing: 0; table-layout: fixed; }
    tr { break-inside: avoid; }
    th, td { padding: 3.5pt 7pt; text-align: left; vertical-align: top; }
    th { background: ${background}; color: ${secondary}; font-size: 9pt; vertical-align: middle; }
    th:first-child { color: ${primary}; font-size: 10pt; }
    td { border-bottom: 0.5pt solid ${border}; }
    .number { text-align: right; font-variant-numeric: tabular-nums; }
    .total { break-before: avoid; font-weight: 700; }
    .total td { border-top: 1pt solid ${text}; border-bottom: 0; }
    .group-header { display: none; }
    @supports ${IOS_CONDITION} {
      table { display: block; }
      thead { display: none; }
      tbody { display: table; width: 100%; table-layout: fixed; page-break-inside: avoid; }
      .group-header { display: table-row; }
    }

    .signature { break-inside: avoid; break-before: avoid; margin-top: 16pt; }
    .signature .columns { align-items: flex-end; }
    .signature .columns > div { flex: 2; }
    .signature .columns > div:first-child { flex: 3; }
    .line { display: flex; align-items: flex-end; min-height: 48pt; padding-bottom: 3pt; margin-bottom: 3pt; border-bottom: 0.75pt solid ${text}; }
    .line img { max-width: 100%; max-height: 64pt; }
  </style>`;
}
