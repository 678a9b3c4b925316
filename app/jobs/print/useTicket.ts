import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { useJobRecords } from '@/hooks/useJobRecords';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecord } from '@/hooks/useRecord';
import { useRecords } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Job } from '@/models/records';
import { buildTicketHtml } from '@/models/ticket/buildTicketHtml';
import { getPageLayout } from '@/models/ticket/pageLayout';
import type { PrintDocument } from '@/services/printing/Printer';

import { useMediaDataUri } from './useMediaDataUri';

interface Ticket {
  /** Null until the records and images are read. */
  document: PrintDocument | null;
  /** The file name without its extension. */
  baseName: string;
  /** What the printed ticket lacks, in the user's words. */
  warnings: string[];
}

export function useTicket(job: Job, includesSignature: boolean): Ticket {
  const labels = useLabels();
  const locale = useLocale();
  const layout = getPageLayout(useLocales()[0].regionCode);
  const workspace = useWorkspace();
  const customer = useRecord('customer', job.customerId);
  const statusName = useRecord('status', job.statusId)?.name;
  const members = useRecords('member');
  const vehicles = useRecords('vehicle');
  const { task, materialLine, timeEntry, trip, isLoading, error } = useJobRecords(job.id);
  const logo = useMediaDataUri(workspace.logoUrl);
  const signature = useMediaDataUri(workspace.signatureEnabled ? job.signatureUrl : null);
  const isReady = !isLoading && !error && !logo.isLoading && !signature.isLoading;

  const html = isReady
    ? buildTicketHtml({
        workspace,
        job,
        customer,
        statusName,
        records: { task, materialLine, timeEntry, trip },
        members,
        vehicles,
        logoDataUri: logo.dataUri,
        signatureDataUri: signature.dataUri,
        includesSignature,
        labels,
        locale,
        layout,
      })
    : null;
  const document = useMemo(() => (html === null ? null : { html, layout }), [html, layout]);

  const warnings = [
    job.number === null && `This ${labels.job.lower} gets its number once it has synced.`,
    timeEntry.some((entry) => entry.end === null) && 'A running timer isn’t included.',
    trip.some((entry) => entry.endOdometer === null) &&
      `Unfinished ${labels.trip.lowerPlural} aren’t included.`,
    logo.isMissing && 'Your logo isn’t on this phone yet.',
    includesSignature &&
      signature.isMissing &&
      `The ${labels.signature.lower} isn’t on this phone yet.`,
  ].filter((warning) => warning !== false);

  const baseName = [labels.job.singular, job.number, customer?.name].filter(Boolean).join(' ');
  return { document, baseName, warnings };
}
