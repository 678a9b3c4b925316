import { formatInstant } from '@/models/dateFormat';
import { formatMoney, formatPrice } from '@/models/money';
import {
  formatDistance,
  formatDuration,
  formatHours,
  formatMileage,
  formatOdometer,
  formatQuantity,
} from '@/models/numberFormat';
import { sortByField } from '@/models/sorting';
import { calculateDistance, calculateLineTotal, type Totals } from '@/models/totals';

import { markup, type Markup, renderText } from './markup';
import type { TicketContent } from './TicketContent';

type Cell = Markup | string | null;

/**
 * iOS prints with WebKit, which neither repeats a `thead` nor keeps a row on one page. There the
 * styles show each group of rows as an unbreakable table with its own header.
 */
const ROWS_PER_GROUP = 10;

interface Column {
  title: string;
  isNumeric?: boolean;
  /** Columns without a width share the rest. */
  widthPercent?: number;
}

/** The total is a body row, because a `tfoot` would repeat on every page like the header. */
function renderTable(columns: Column[], rows: Cell[][], total: string): Markup | null {
  if (rows.length === 0) return null;
  const classNames = columns.map((column) => (column.isNumeric ? 'number' : ''));
  const headers = columns.map(({ title, widthPercent }, index) => {
    const width = widthPercent === undefined ? 'auto' : `${widthPercent}%`;
    return markup`<th class="${classNames[index]}" style="width: ${width}">${title}</th>`;
  });
  const renderCell = (cell: Cell, index: number) =>
    markup`<td class="${classNames[index]}">${cell}</td>`;
  const totalRow = markup`<tr class="total">
    <td>Total</td><td class="number" colspan="${columns.length - 1}">${total}</td>
  </tr>`;
  const groupCount = Math.ceil(rows.length / ROWS_PER_GROUP);
  const groups = Array.from({ length: groupCount }, (_, index) => {
    const groupRows = rows.slice(index * ROWS_PER_GROUP, (index + 1) * ROWS_PER_GROUP);
    return markup`<tbody>
      <tr class="group-header">${headers}</tr>
      ${groupRows.map((cells) => markup`<tr>${cells.map(renderCell)}</tr>`)}
      ${index === groupCount - 1 && totalRow}
    </tbody>`;
  });
  return markup`<table><thead><tr>${headers}</tr></thead>${groups}</table>`;
}

function renderName(records: readonly { id: string; name: string }[], id: string): Cell {
  return renderText(records.find((record) => record.id === id)?.name);
}

export function renderMaterials(content: TicketContent, totals: Totals): Markup | null {
  const { labels, locale } = content;
  const { currency } = content.workspace;
  const columns = [
    { title: labels.material.plural },
    { title: 'Quantity', isNumeric: true, widthPercent: 17 },
    { title: 'Unit price', isNumeric: true, widthPercent: 18 },
    { title: 'Amount', isNumeric: true, widthPercent: 19 },
  ];
  const rows = sortByField(content.records.materialLine, 'createdAt').map((line) => [
    renderText(line.name),
    formatQuantity(line.quantity, line.unit, locale),
    formatPrice(line.unitPrice, currency, locale),
    formatMoney(calculateLineTotal(line, currency), currency, locale),
  ]);
  return renderTable(columns, rows, formatMoney(totals.materialCost, currency, locale));
}

/** Hours only: the ticket goes to the customer, and a labour cost would reveal hourly rates. */
export function renderTime(content: TicketContent, totals: Totals): Markup | null {
  const { labels, locale, members } = content;
  const columns = [
    { title: labels.time.singular },
    { title: 'Duration', isNumeric: true, widthPercent: 18 },
    { title: 'Hours', isNumeric: true, widthPercent: 19 },
  ];
  const rows = totals.labourByMember.map(({ memberId, minutes }) => [
    renderName(members, memberId),
    formatDuration(minutes),
    formatHours(minutes, locale),
  ]);
  return renderTable(columns, rows, formatHours(totals.minutes, locale));
}

export function renderTrips(content: TicketContent, totals: Totals): Markup | null {
  const { labels, locale, members, vehicles } = content;
  const columns = [
    { title: labels.trip.plural, widthPercent: 26 },
    { title: labels.vehicle.singular },
    { title: labels.employee.singular },
    { title: 'Odometer', isNumeric: true, widthPercent: 21 },
    { title: 'Distance', isNumeric: true, widthPercent: 13 },
  ];
  const rows = sortByField(content.records.trip, 'startAt').flatMap((trip) => {
    const distance = calculateDistance(trip);
    if (distance === null || trip.endOdometer === null) return [];
    const readings = [trip.startOdometer, trip.endOdometer];
    const cells = [
      formatInstant(trip.startAt, 'dateAndTime', locale),
      renderName(vehicles, trip.vehicleId),
      renderName(members, trip.memberId),
      readings.map((reading) => formatOdometer(reading, locale)).join(' – '),
      formatDistance(distance, trip.unit, locale),
    ];
    return [cells];
  });
  return renderTable(columns, rows, formatMileage(totals.mileage, 'km', locale));
}
