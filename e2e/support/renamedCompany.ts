import type { Browser } from '@playwright/test';

import type { LabelKey } from '@/services/api/generated';

import { addMember } from './accountActions';
import type { Company } from './api';
import { renderPhoto } from './sampleImages';
import { uploadImage } from './ticketActions';
import { createOpenWork } from './worklogActions';

/** Singular forms of 29 characters, so that each plural has the maximum length of 30. */
export const LONG_LABELS: Record<LabelKey, string> = {
  job: 'Maintenance and service order',
  customer: 'Property owner or main tenant',
  item: 'Installed appliance or system',
  issue: 'Reported symptom or complaint',
  address: 'Installation site or location',
  deadline: 'Promised completion milestone',
  task: 'Inspection and checklist step',
  material: 'Consumable or spare component',
  time: 'Billable on-site labour shift',
  trip: 'Call-out and delivery journey',
  vehicle: 'Company van or flatbed tipper',
  employee: 'Certified workshop technician',
  photo: 'Before and after site picture',
  note: 'Handover and follow-up remark',
  trackingNumber: 'Courier consignment reference',
  signature: 'Written acceptance and waiver',
};

export function getPlural(key: LabelKey): string {
  return `${LONG_LABELS[key]}s`;
}

export function getLower(key: LabelKey): string {
  return LONG_LABELS[key].toLowerCase();
}

export async function renameAllLabels(company: Company): Promise<void> {
  for (const [key, text] of Object.entries(LONG_LABELS)) await company.renameLabel(key, text);
}

/** Adds a member, open work, and a job for "Quayside Café" with every field and kind of record. */
export async function createCompleteRecords(company: Company, browser: Browser): Promise<void> {
  const { memberId, workspaceId } = company;
  await addMember(company);
  await createOpenWork(company);
  await company.saveRecord(
    'workspace',
    { trackingEnabled: true, signatureEnabled: true },
    workspaceId,
  );

  const start = new Date().toISOString();
  const end = new Date(Date.parse(start) + 90 * 60_000).toISOString();
  const date = start.slice(0, 10);
  const jobId = await company.createJob('Quayside Café', {
    address: '7 Quay Road',
    itemDetails: 'Water heater',
    issue: 'No hot water',
    deadline: date,
    trackingNumber: 'JD0146',
    notes: 'Side door',
    assigneeId: memberId,
  });
  const vehicleId = (await company.pullRecords()).vehicle[0]?.id;
  const remoteUrl = await uploadImage(company, await renderPhoto(browser));
  const readings = { unit: 'mi', startOdometer: '1100', endOdometer: '1112' };
  const material = { name: 'Anode rod', quantity: '1', unit: 'each', unitPrice: '32.50' };

  await company.saveRecord('task', { jobId, title: 'Drain tank', order: 1 });
  await company.saveRecord('materialLine', { jobId, ...material });
  await company.saveRecord('timeEntry', { jobId, memberId, date, start, end });
  await company.saveRecord('trip', {
    jobId,
    memberId,
    vehicleId,
    ...readings,
    startAt: start,
    endAt: end,
  });
  await company.saveRecord('photo', { jobId, remoteUrl });
  await company.saveRecord('note', { jobId, text: 'Valve is seized' });
}
