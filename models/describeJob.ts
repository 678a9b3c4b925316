import { formatJobNumber } from './jobNumber';
import type { LabelForms } from './labels';
import type { Customer, Job } from './records';

/** Returns "#42 Alder Street Bakery". */
export function describeJob(
  job: Pick<Job, 'number'>,
  customer: Pick<Customer, 'name'> | undefined,
): string {
  return `${formatJobNumber(job.number)} ${customer?.name ?? ''}`.trim();
}

export function getFirstLine(text: string | null): string {
  return text?.trim().split('\n', 1)[0]?.trim() ?? '';
}

/** Returns one line about the work: "Water heater: No hot water". */
export function describeWork(job: Pick<Job, 'itemDetails' | 'issue'>): string {
  return [job.itemDetails, job.issue].map(getFirstLine).filter(Boolean).join(': ');
}

/** Returns "3 of 5 tasks done". */
export function describeTaskProgress(
  { doneTaskCount, taskCount }: { doneTaskCount: number; taskCount: number },
  taskLabel: LabelForms,
): string {
  const noun = taskCount === 1 ? taskLabel.lower : taskLabel.lowerPlural;
  return `${doneTaskCount} of ${taskCount} ${noun} done`;
}
