"""The rows of a CSV file or worksheet, and the search for their header."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from itertools import islice
from typing import NamedTuple

from jobslip.customers.errors import FileTooLargeError, InvalidFileError, quote_text
from jobslip.customers.headings import Column, match_columns
from jobslip.customers.schemas import MAX_IMPORT_ROWS, CustomerField

HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 500
MAX_ROW_NUMBER = 1_048_576  # Excel's last row.
MAX_CHARACTER_COUNT = 20_000_000


class Row(NamedTuple):
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""

    def count_values(self) -> int:
        return sum(bool(cell.strip()) for cell in self.cells)


@dataclass(frozen=True)
class Header:
    row: Row
    columns: list[Column]
    preceding_rows: list[Row] = field(default_factory=list)

    @property
    def score(self) -> tuple[int, int]:
        """Ranks a real header above a title such as "Customers"."""
        return len(self.columns), self.row.count_values()


@dataclass
class Table:
    header: Header
    rows: list[Row]
    # None for a worksheet, whose cells cannot shift into a neighbouring column.
    delimiter: str | None = None
    warnings: list[str] = field(default_factory=list)


def number_rows(records: Iterable[list[str]]) -> Iterator[Row]:
    """Yield the records that are not blank, and enforce the size limits while reading."""
    character_count = 0
    for number, cells in enumerate(records, start=1):
        text = "".join(cells[:MAX_COLUMN_COUNT])
        character_count += len(text)
        if number > MAX_ROW_NUMBER:
            raise FileTooLargeError(f"has more than {MAX_IMPORT_ROWS:,} rows")
        if len(cells) > MAX_COLUMN_COUNT:
            raise InvalidFileError(
                f"Row {number} has more than {MAX_COLUMN_COUNT} columns. Delete the unused ones."
            )
        if character_count > MAX_CHARACTER_COUNT:
            raise FileTooLargeError("holds too much text")
        if text.strip():
            yield Row(number, cells)


def find_header(rows: list[Row]) -> Header | None:
    """Return the first of the best-scoring rows that has a name column."""
    headers = (
        Header(row, match_columns(row.cells), rows[:index]) for index, row in enumerate(rows)
    )
    best_header = max(headers, key=lambda header: header.score, default=None)
    if best_header and any(column.field is CustomerField.NAME for column in best_header.columns):
        return best_header
    return None


def take_leading_rows(rows: Iterable[Row]) -> list[Row]:
    return list(islice(rows, HEADER_SEARCH_ROW_COUNT))


def take_data_rows(rows: Iterable[Row], header: Header) -> list[Row]:
    rows_below_header = (row for row in rows if row.number > header.row.number)
    data_rows = list(islice(rows_below_header, MAX_IMPORT_ROWS + 1))
    if len(data_rows) > MAX_IMPORT_ROWS:
        raise FileTooLargeError(f"has more than {MAX_IMPORT_ROWS:,} rows")
    if not data_rows:
        raise InvalidFileError(f"There is nothing below the headings in row {header.row.number}.")
    return data_rows


def build_missing_header_error(leading_rows: list[Row]) -> InvalidFileError:
    if not leading_rows:
        return InvalidFileError("The file is empty.")
    row = max(leading_rows, key=lambda row: Header(row, match_columns(row.cells)).score)
    headings = [quote_text(cell) for cell in row.cells if cell.strip()]
    return InvalidFileError(
        f"No column of names was found. Row {row.number} starts with {', '.join(headings[:4])}. "
        "Put the heading “Name” above the names, or “First name” and “Last name”."
    )
