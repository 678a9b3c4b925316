import { buildJob, buildStatus, MEMBER_ID, STATUS_ID } from '@/test/factories';

import { findUnloggedJobs } from './closeOut';

const closedStatus = buildStatus({ isClosed: true });
const statuses = [buildStatus({ id: STATUS_ID }), closedStatus];

function findJobs(jobs, entries = []) {
  return findUnloggedJobs({ jobs, statuses, memberId: MEMBER_ID, entries });
}

test('lists assigned open jobs by deadline, those without one last', () => {
  const [undated, later, sooner] = [null, '2027-02-01', '2027-01-05'].map((deadline) =>
    buildJob({ assigneeId: MEMBER_ID, deadline }),
  );
  expect(findJobs([undated, later, sooner])).toEqual([sooner, later, undated]);
});

test('omits jobs that are not assigned to the member', () => {
  expect(findJobs([buildJob({ assigneeId: null }), buildJob({ assigneeId: 'other' })])).toEqual([]);
});

test('omits closed jobs', () => {
  expect(findJobs([buildJob({ assigneeId: MEMBER_ID, statusId: closedStatus.id })])).toEqual([]);
});

test('omits jobs that have an entry', () => {
  const job = buildJob({ assigneeId: MEMBER_ID });
  expect(findJobs([job], [{ jobId: job.id }])).toEqual([]);
});
