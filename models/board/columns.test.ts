import { buildJob, buildStatus } from '@/test/factories';

import { groupJobsByStatus, sortColumnJobs } from './columns';

const statuses = [buildStatus({ name: 'Pending' }), buildStatus({ name: 'Done' })];

test('each job goes to the column of its status', () => {
  const job = buildJob({ statusId: statuses[1].id });
  expect(groupJobsByStatus([job], statuses).map((column) => column.jobs)).toEqual([[], [job]]);
});

test('a job whose status was deleted goes to the first column', () => {
  const job = buildJob({ statusId: 'deleted-status' });
  expect(groupJobsByStatus([job], statuses).map((column) => column.jobs)).toEqual([[job], []]);
});

const jobs = [
  buildJob({ number: 1, deadline: null }),
  buildJob({ number: 2, deadline: '2027-01-08' }),
  buildJob({ number: null, deadline: null }),
  buildJob({ number: 3, deadline: '2027-02-01' }),
  buildJob({ number: 4, deadline: null }),
];

test('open jobs are listed by deadline, then newest first', () => {
  expect(sortColumnJobs(jobs, false).map((job) => job.number)).toEqual([2, 3, null, 4, 1]);
});

test('closed jobs are listed newest first', () => {
  expect(sortColumnJobs(jobs, true).map((job) => job.number)).toEqual([null, 4, 3, 2, 1]);
});
