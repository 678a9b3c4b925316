/** Returns "#42", or "#—" until the server has numbered the job. */
export function formatJobNumber(jobNumber: number | null): string {
  return `#${jobNumber ?? '—'}`;
}
