import { formatDate, formatInstant } from '@/models/dateFormat';
import { formatJobNumber } from '@/models/jobNumber';
import { sortByField } from '@/models/sorting';
import { joinDetails } from '@/models/text';
import { calculateTotals } from '@/models/totals';

import { markup, type Markup, renderText } from './markup';
import { getPreviewWidth } from './pageLayout';
import type { TicketContent } from './TicketContent';
import { renderStyles } from './ticketStyles';
import { renderMaterials, renderTime, renderTrips } from './ticketTables';

function renderSection(title: string, body: Markup | null): Markup | null {
  return body && markup`<section><h2>${title}</h2>${body}</section>`;
}

function renderHeader(content: TicketContent): Markup {
  const { workspace, job, statusName, logoDataUri, labels, locale } = content;
  return markup`<header>
    ${logoDataUri && markup`<img class="logo" alt="Logo" src="${logoDataUri}">`}
    <div class="company">
      <h1>${renderText(workspace.name)}</h1>
      <div class="secondary">
        ${renderText(workspace.address)}
        ${renderText(joinDetails(workspace.phone, workspace.email))}
      </div>
    </div>
    <div class="reference">
      <div class="job-number">${labels.job.singular} ${formatJobNumber(job.number)}</div>
      <div class="secondary">
        Opened ${formatInstant(job.createdAt, 'date', locale)}
        ${renderText(statusName && `Status: ${statusName}`)}
      </div>
    </div>
  </header>`;
}

function renderSummary({ workspace, job, customer, labels, locale }: TicketContent): Markup {
  const customerDetails = markup`
    <div class="strong">${renderText(customer?.name)}</div>
    ${renderText(customer?.phone)}${renderText(customer?.email)}`;
  const deadline = job.deadline && formatDate(job.deadline, 'date', locale);
  const trackingNumber = workspace.trackingEnabled ? job.trackingNumber : null;
  return markup`
    <div class="columns">
      ${renderSection(labels.customer.singular, customerDetails)}
      ${renderSection(labels.address.singular, renderText(job.address))}
      ${renderSection(labels.deadline.singular, renderText(deadline))}
    </div>
    ${renderSection(labels.item.singular, renderText(job.itemDetails))}
    ${renderSection(labels.trackingNumber.singular, renderText(trackingNumber))}
    ${renderSection(labels.issue.singular, renderText(job.issue))}`;
}

function renderTasks({ records, labels }: TicketContent): Markup | null {
  if (records.task.length === 0) return null;
  const items = sortByField(records.task, 'order').map(
    ({ title, done }) => markup`<li>
      <svg viewBox="0 0 14 14" role="img" aria-label="${done ? 'Done' : 'Not done'}">
        <rect x="0.5" y="0.5" width="13" height="13" rx="3"/>
        ${done && markup`<path d="M3.6 7.3l2.4 2.4 4.5-5.2"/>`}
      </svg>
      ${renderText(title)}
    </li>`,
  );
  return renderSection(labels.task.plural, markup`<ul>${items}</ul>`);
}

function renderSignature(content: TicketContent): Markup | null {
  const { workspace, job, signatureDataUri, includesSignature, labels, locale } = content;
  if (!workspace.signatureEnabled || !includesSignature) return null;
  const title = labels.signature.singular;
  const signature = signatureDataUri
    ? markup`<img alt="${title}" src="${signatureDataUri}">`
    : job.signatureUrl && `${title} on file`;
  const signedAt = job.signedAt && formatInstant(job.signedAt, 'dateAndTime', locale);
  return markup`<section class="signature"><div class="columns">
    <div>
      <div class="line">${signature}</div>
      <div class="secondary">${title}</div>
    </div>
    <div>
      <div class="line">${signedAt}</div>
      <div class="secondary">${signedAt ? 'Signed' : 'Date'}</div>
    </div>
  </div></section>`;
}

/** Returns a self-contained HTML document that serves both the preview and the printed pages. */
export function buildTicketHtml(content: TicketContent): string {
  const { workspace, job, records, members, labels, layout } = content;
  const jobNumber = formatJobNumber(job.number);
  const totals = calculateTotals(
    {
      timeEntries: sortByField(records.timeEntry, 'start'),
      materialLines: records.materialLine,
      trips: records.trip,
    },
    { currency: workspace.currency, members },
  );
  return markup`<!DOCTYPE html>
<html lang="${content.locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=${getPreviewWidth(layout)}">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${labels.job.singular} ${jobNumber}</title>
    ${renderStyles(layout, jobNumber)}
  </head>
  <body>
    <main>
      ${renderHeader(content)}
      ${renderSummary(content)}
      ${renderTasks(content)}
      ${renderMaterials(content, totals)}
      ${renderTime(content, totals)}
      ${renderTrips(content, totals)}
      ${renderSignature(content)}
    </main>
  </body>
</html>`.html;
}
