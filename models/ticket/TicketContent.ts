import type { Labels } from '@/models/labels';
import type { Customer, Job, JobRecords, Member, Vehicle, Workspace } from '@/models/records';

import type { PageLayout } from './pageLayout';

/** Everything that a printed ticket is built from. All of it is on the phone. */
export interface TicketContent {
  workspace: Workspace;
  job: Job;
  customer: Customer | undefined;
  statusName: string | undefined;
  records: Pick<JobRecords, 'task' | 'materialLine' | 'timeEntry' | 'trip'>;
  /** Removed members and archived vehicles included. */
  members: readonly Member[];
  vehicles: readonly Vehicle[];
  /** Null when there is no image or it is not on the phone. */
  logoDataUri: string | null;
  signatureDataUri: string | null;
  /** The print option. The block also requires `workspace.signatureEnabled`. */
  includesSignature: boolean;
  labels: Labels;
  locale: string;
  layout: PageLayout;
}
