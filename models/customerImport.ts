import type { ImportReport } from '@/services/api/generated/types.gen';

import { formatCount, type Labels } from './labels';
import { joinDetails } from './text';

type ImportOutcome = 'new' | 'duplicate' | 'skipped';

export interface ImportRow {
  rowNumber: number;
  title: string;
  lines: string[];
}

interface ImportRowGroup {
  /** The count in the whole file. `rows` holds only the first ones. */
  totalCount: number;
  rows: ImportRow[];
}

/** Returns the rows of `report` by outcome, in the user's words. */
export function groupImportRows(
  report: ImportReport,
  labels: Labels,
): Record<ImportOutcome, ImportRowGroup> {
  return {
    new: {
      totalCount: report.newCount,
      rows: report.newCustomers.map(({ rowNumber, name, phone, email, address, notes }) => ({
        rowNumber,
        title: name,
        lines: [joinDetails(phone, email), address ?? '', notes ?? ''].filter(Boolean),
      })),
    },
    duplicate: {
      totalCount: report.duplicateCount,
      rows: report.duplicateRows.map(({ rowNumber, name, firstRowNumber }) => ({
        rowNumber,
        title: name,
        lines: [
          firstRowNumber === null
            ? `Already one of your ${labels.customer.lowerPlural}.`
            : `Same as row ${firstRowNumber}.`,
        ],
      })),
    },
    skipped: {
      totalCount: report.skippedCount,
      rows: report.skippedRows.map(({ rowNumber, name, reason }) => ({
        rowNumber,
        title: name ?? 'Unnamed',
        lines: [reason],
      })),
    },
  };
}

/** Returns "3 new · 1 duplicate · 2 skipped", without the counts of problems that are zero. */
export function describeImportCounts(report: ImportReport): string {
  const { newCount, duplicateCount, skippedCount } = report;
  return joinDetails(
    `${newCount} new`,
    duplicateCount > 0 &&
      formatCount(duplicateCount, { lower: 'duplicate', lowerPlural: 'duplicates' }),
    skippedCount > 0 && `${skippedCount} skipped`,
  );
}

/** Returns the outcome to list first: the skipped rows when they are what is left to act on. */
export function chooseInitialOutcome(report: ImportReport): ImportOutcome {
  if (report.skippedCount > 0 && (report.isSaved || report.newCount === 0)) return 'skipped';
  return report.newCount > 0 ? 'new' : 'duplicate';
}
