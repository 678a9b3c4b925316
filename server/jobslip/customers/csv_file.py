"""Reads delimited text."""

import csv
import io
from collections.abc import Iterator
from contextlib import suppress
from itertools import islice

from jobslip.customers.decoding import decode_text
from jobslip.customers.errors import InvalidFileError, quote_text
from jobslip.customers.table import (
    HEADER_SEARCH_ROW_COUNT,
    Row,
    Table,
    build_missing_header_error,
    find_header,
    number_rows,
    take_data_rows,
    take_leading_rows,
)

# The tab wins a tie, so that a single column of "Smith, John" stays whole.
DELIMITERS = "\t,;|"


def read_csv_table(content: bytes, locale: str) -> Table:
    text, is_encoding_guessed = decode_text(content, locale)

    leading_rows = {delimiter: _read_leading_rows(text, delimiter) for delimiter in DELIMITERS}
    headers = {
        delimiter: header
        for delimiter, rows in leading_rows.items()
        if (header := find_header(rows))
    }
    if not headers:
        delimiter = max(DELIMITERS, key=text.count)
        rows = number_rows(_read_records(text, delimiter))
        raise build_missing_header_error(take_leading_rows(rows))

    delimiter = max(headers, key=lambda delimiter: headers[delimiter].score)
    data_rows = take_data_rows(number_rows(_read_records(text, delimiter)), headers[delimiter])
    table = Table(headers[delimiter], data_rows, delimiter)
    if is_encoding_guessed:
        table.warnings += _describe_guessed_encoding(data_rows)
    return table


def _read_records(text: str, delimiter: str) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    start_line_number = 1
    try:
        for record in reader:
            yield record
            start_line_number = reader.line_num + 1
    except csv.Error as error:
        raise InvalidFileError(
            f'Line {start_line_number} has a quotation mark (") that isn’t closed at the end of '
            "its value. Close it or remove it, then choose the file again."
        ) from error


def _read_leading_rows(text: str, delimiter: str) -> list[Row]:
    """Read up to the first syntax error, which a wrong `delimiter` also causes."""
    rows: list[Row] = []
    with suppress(InvalidFileError):
        rows.extend(islice(number_rows(_read_records(text, delimiter)), HEADER_SEARCH_ROW_COUNT))
    return rows


def _describe_guessed_encoding(rows: list[Row]) -> list[str]:
    """Legacy encodings share their byte values, so the user confirms the decoded letters."""
    for row in rows:
        for word in " ".join(row.cells).split():
            if not word.isascii():
                return [
                    f"Check the letters of {quote_text(word)} in row {row.number}. If they are "
                    "wrong, save the file as “CSV UTF-8” and choose it again."
                ]
    return []
