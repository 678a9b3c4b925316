import { DEFAULT_LABELS } from '@/constants/defaultLabels';
import { createLabels } from '@/models/labels';
import { buildTicketContent } from '@/test/buildTicketContent';

import { buildTicketHtml } from './buildTicketHtml';

const signedJob = { signatureUrl: '/photos/a', signedAt: '2027-01-08T12:00:00.000Z' };

function buildHtml(overrides) {
  return buildTicketHtml(buildTicketContent(overrides));
}

function buildText(overrides) {
  const body = buildHtml(overrides).split('<body>')[1];
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

function renameAllLabels(text) {
  return createLabels(Object.keys(DEFAULT_LABELS).map((key) => ({ key, text, pluralText: text })));
}

test('notes, hourly rates and labour costs stay off the ticket', () => {
  expect(buildText()).not.toMatch(/Private|\$47|117\.50/);
});

test('tasks print in their order', () => {
  expect(buildText()).toMatch(/Drain.*thermocouple.*anode/);
});

test('sections without content are left out', () => {
  const records = { task: [], materialLine: [], timeEntry: [], trip: [] };
  const job = { address: null, itemDetails: null, issue: null, deadline: null };
  expect(buildText({ records, job })).not.toMatch(/Address|Item|Issue|Deadline|Tasks|Total|null/);
});

test('a running timer and an open trip are left out', () => {
  const { timeEntry, trip } = buildTicketContent().records;
  const records = {
    timeEntry: [{ ...timeEntry[0], end: null }],
    trip: [{ ...trip[0], endOdometer: null, endAt: null }],
  };
  expect(buildText({ records })).not.toContain('Maya Ruiz');
});

test.each([true, false])('the tracking number follows trackingEnabled %s', (trackingEnabled) => {
  expect(buildText({ workspace: { trackingEnabled } }).includes('1Z999')).toBe(trackingEnabled);
});

test('a job without a number prints as #—', () => {
  expect(buildText({ job: { number: null } })).toContain('Job #—');
});

test('no default label remains when all are renamed', () => {
  const job = { itemDetails: 'x', issue: 'x' };
  const workspace = { trackingEnabled: true };
  const text = buildText({ labels: renameAllLabels('Renamed'), job, workspace });
  expect(text).not.toMatch(new RegExp(Object.values(DEFAULT_LABELS).flat().join('|'), 'i'));
});

test('markup in any text or label is escaped', () => {
  const text = '"><u>';
  const { records } = buildTicketContent();
  const html = buildHtml({
    labels: renameAllLabels(text),
    workspace: { name: text, address: text, phone: text, email: text, trackingEnabled: true },
    job: { ...signedJob, address: text, itemDetails: text, issue: text, trackingNumber: text },
    customer: { name: text, phone: text, email: text },
    statusName: text,
    members: [{ id: 'maya', name: text, hourlyRate: null }],
    vehicles: [{ id: 'van', name: text }],
    signatureDataUri: 'data:image/png;base64,',
    records: {
      task: [{ ...records.task[0], title: text }],
      materialLine: [{ ...records.materialLine[0], name: text, unit: text }],
    },
  });
  expect(html).not.toContain('<u>');
});

test('an unsigned ticket prints lines for the signature and the date', () => {
  expect(buildText()).toContain('Signature Date');
});

test('a signature that is not on the phone prints as on file', () => {
  expect(buildText({ job: signedJob })).toMatch(/Signature on file .* Signed/);
});

test.each([{ workspace: { signatureEnabled: false } }, { includesSignature: false }])(
  'the signature block is absent with %j',
  (overrides) => {
    expect(buildText({ job: signedJob, ...overrides })).not.toMatch(/signature|signed/i);
  },
);
