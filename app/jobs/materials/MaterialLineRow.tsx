import { memo, type ReactElement } from 'react';

import { EntryValue } from '@/app/jobs/EntryValue';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useJobTitle } from '@/hooks/useJobTitle';
import { useLocale } from '@/hooks/useLocale';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatMoney, formatPrice } from '@/models/money';
import { formatQuantity } from '@/models/numberFormat';
import type { MaterialLine } from '@/models/records';
import { joinDetails } from '@/models/text';
import { calculateLineTotal } from '@/models/totals';

import { MaterialSheet } from './MaterialSheet';

interface MaterialLineRowProps {
  line: MaterialLine;
  /** For a list that spans jobs. */
  showsJob?: boolean;
}

export const MaterialLineRow = memo(function MaterialLineRow({
  line,
  showsJob,
}: MaterialLineRowProps): ReactElement {
  const locale = useLocale();
  const { currency } = useWorkspace();
  const jobTitle = useJobTitle(showsJob ? line.jobId : null);
  const openOverlay = useOpenOverlay();
  const quantity = formatQuantity(line.quantity, line.unit, locale);
  const total = formatMoney(calculateLineTotal(line, currency), currency, locale);
  return (
    <ListRow
      icon={showsJob ? 'cube-outline' : undefined}
      title={line.name}
      description={joinDetails(
        `${quantity} × ${formatPrice(line.unitPrice, currency, locale)}`,
        jobTitle,
      )}
      trailing={<EntryValue recordId={line.id} text={total} />}
      onPress={() => openOverlay(<MaterialSheet jobId={line.jobId} line={line} />)}
    />
  );
});
