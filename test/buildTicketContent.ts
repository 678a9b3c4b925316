import { createLabels } from '@/models/labels';
import { getPageLayout } from '@/models/ticket/pageLayout';

export function buildMaterialLines(...lines) {
  return lines.map(([name, quantity, unit, unitPrice], index) => {
    const createdAt = new Date(Date.UTC(2027, 0, 8, 9, index)).toISOString();
    return { id: `line${index}`, name, quantity, unit, unitPrice, createdAt };
  });
}

function buildTimeEntry(id, memberId, start, end) {
  const span = { start: `2027-01-08T${start}:00.000Z`, end: `2027-01-08T${end}:00.000Z` };
  return { id, jobId: 'job', memberId, note: 'Private entry note', ...span };
}

const RECORDS = {
  task: [
    { id: 'c', order: 3, title: 'Replace the anode rod at the next service', done: false },
    { id: 'a', order: 1, title: 'Drain and flush the tank', done: true },
    { id: 'b', order: 2, title: 'Replace the thermocouple', done: true },
  ],
  materialLine: buildMaterialLines(
    ['Copper pipe, 3/4 in', '3', 'ft', '12.50'],
    ['Thread sealant', '1', 'tube', '5'],
  ),
  timeEntry: [
    buildTimeEntry('a', 'maya', '09:00', '11:30'),
    buildTimeEntry('b', 'jon', '13:00', '14:15'),
  ],
  trip: [
    {
      id: 'a',
      vehicleId: 'van',
      memberId: 'maya',
      startOdometer: '41200',
      endOdometer: '41218.4',
      unit: 'mi',
      startAt: '2027-01-08T08:20:00.000Z',
      endAt: '2027-01-08T08:55:00.000Z',
    },
  ],
};

/** Returns the content of a typical unsigned ticket. Nested overrides merge into the defaults. */
export function buildTicketContent({ workspace = {}, job = {}, records = {}, ...overrides } = {}) {
  return {
    workspace: {
      name: 'Northside Plumbing',
      address: '88 Foundry Road, Portland, OR 97209',
      phone: '(503) 555-0142',
      email: 'office@northside.example',
      currency: 'USD',
      trackingEnabled: false,
      signatureEnabled: true,
      ...workspace,
    },
    job: {
      number: 42,
      createdAt: '2027-01-07T12:00:00.000Z',
      address: '214 Alder Street, Portland',
      itemDetails: 'Water heater, 50 gal, gas',
      issue: 'No hot water since Friday. Pilot lights, then goes out after a minute.',
      deadline: '2027-03-10',
      trackingNumber: '1Z999AA10123456784',
      notes: 'Private pinned note',
      signatureUrl: null,
      signedAt: null,
      ...job,
    },
    customer: {
      name: 'Alder Street Bakery',
      phone: '(503) 555-0178',
      email: 'rosa@alderbakery.example',
      notes: 'Private customer note',
    },
    statusName: 'Done',
    records: { ...RECORDS, ...records },
    members: [
      { id: 'maya', name: 'Maya Ruiz', hourlyRate: '47' },
      { id: 'jon', name: 'Jon Okafor', hourlyRate: null },
    ],
    vehicles: [{ id: 'van', name: 'Transit van' }],
    logoDataUri: null,
    signatureDataUri: null,
    includesSignature: true,
    labels: createLabels([]),
    locale: 'en-US',
    layout: getPageLayout('US'),
    ...overrides,
  };
}

/** Overrides for an issue longer than a page and 80 materials of 1 × 1.25. */
export const LONG_TICKET = {
  job: {
    issue: Array.from(
      { length: 70 },
      (_, index) => `Reading ${index + 1}: pressure drops after the valve closes.`,
    ).join('\n'),
  },
  records: {
    materialLine: buildMaterialLines(
      ...Array.from({ length: 80 }, (_, index) => [`Fitting ${index + 1}`, '1', 'pc', '1.25']),
    ),
  },
};
