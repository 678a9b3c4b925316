"""Converts a table to customers, skipped rows and warnings."""

import re
from collections import Counter
from dataclasses import dataclass
from itertools import zip_longest

from openpyxl.utils import get_column_letter

from jobslip.customers.errors import InvalidFileError, InvalidRowError, shorten_text
from jobslip.customers.rows import parse_row
from jobslip.customers.schemas import CustomerField, ImportColumn, ImportedCustomer, SkippedRow
from jobslip.customers.table import Header, Row, Table
from jobslip.customers.warnings import list_warnings
from jobslip.field_types import MAX_NAME_LENGTH

_DELIMITER_NAMES = {",": "comma", ";": "semicolon", "\t": "tab", "|": "bar"}
_TOTAL_CAPTION = re.compile(r"(grand |sub)?totals?\b[\s:]*(\d.*)?", re.IGNORECASE)
_AMOUNT = re.compile(r"\W{0,3}\d[\d.,\s]{0,20}\w{0,12}\W{0,3}")
# What report writers put below a list: a time stamp, a page number or a count.
_FOOTER_TEXT = re.compile(
    r"(exported|generated|printed|created) (on|at|by|from|\d).*|source: .*|page \d+( of \d+)?"
    r"|.*\b\d{4},? \d{1,2}:\d\d.*|\(?\d+ (rows|records|customers|clients|contacts)\b.*",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class ParsedTable:
    columns: list[ImportColumn]
    customers: list[ImportedCustomer]
    skipped_rows: list[SkippedRow]
    warnings: list[str]


def parse_table(table: Table) -> ParsedTable:
    header = table.header
    columns = sorted(header.columns, key=lambda column: column.rank)
    usual_cell_count = Counter(len(row.cells) for row in table.rows).most_common(1)[0][0]
    headings = {column.heading.casefold() for column in columns}
    customers, skipped_rows = [], []
    for row in table.rows:
        if _is_repeated_header(row, header, headings):
            continue
        try:
            _reject_footer(row)
            _reject_shifted_cells(row, table, usual_cell_count)
            customers.append(parse_row(row, columns))
        except InvalidRowError as error:
            name = _find_raw_name(row, table)
            skipped_rows.append(SkippedRow(row_number=row.number, name=name, reason=str(error)))
    warnings = [*table.warnings, *list_warnings(table, customers)]
    return ParsedTable(_list_used_columns(table), customers, skipped_rows, warnings)


def _is_repeated_header(row: Row, header: Header, headings: set[str]) -> bool:
    """A report repeats its header on each page. Any other header starts a different list."""
    cells = [cell.strip().casefold() for cell in row.cells]
    if len(headings.intersection(cells)) < min(2, len(headings)):
        return False
    header_cells = [cell.strip().casefold() for cell in header.row.cells]
    if any(cell != heading for cell, heading in zip_longest(cells, header_cells, fillvalue="")):
        raise InvalidFileError(
            f"Row {row.number} starts a second list with other headings than row "
            f"{header.row.number}. Save each list as a file of its own."
        )
    return True


def _reject_footer(row: Row) -> None:
    first_text, *other_texts = (cell.strip() for cell in row.cells if cell.strip())
    if len(first_text) > MAX_NAME_LENGTH:
        return
    is_total = _TOTAL_CAPTION.fullmatch(first_text) and all(map(_AMOUNT.fullmatch, other_texts))
    if is_total or (not other_texts and _FOOTER_TEXT.fullmatch(first_text)):
        raise InvalidRowError("It looks like a total or a footer.")


def _reject_shifted_cells(row: Row, table: Table, usual_cell_count: int) -> None:
    """An unquoted delimiter inside a value moves every later value to the wrong column."""
    heading_count = len(table.header.row.cells)
    if table.delimiter is None or len(row.cells) <= heading_count:
        return
    if len(row.cells) > usual_cell_count or "".join(row.cells[heading_count:]).strip():
        raise InvalidRowError(
            f"It has {len(row.cells)} values for {heading_count} headings. Put quotation marks "
            f"around any value that has a {_DELIMITER_NAMES[table.delimiter]} in it."
        )


def _find_raw_name(row: Row, table: Table) -> str | None:
    words = (
        word
        for column in table.header.columns
        if column.field is CustomerField.NAME
        for word in shorten_text(row.get_cell(column.index)).split()
    )
    return shorten_text(" ".join(dict.fromkeys(words))) or None


def _list_used_columns(table: Table) -> list[ImportColumn]:
    fields_by_index = {column.index: column.field for column in table.header.columns}
    used_indexes = {index for row in table.rows for index, cell in enumerate(row.cells) if cell}
    return [
        ImportColumn(
            heading=shorten_text(table.header.row.get_cell(index))
            or f"Column {get_column_letter(index + 1)}",
            field=fields_by_index.get(index),
        )
        for index in sorted(used_indexes)
    ]
