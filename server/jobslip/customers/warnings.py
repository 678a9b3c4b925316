"""Finds what imports without an error but may not be what the user means."""

from collections.abc import Iterator

from jobslip.customers.cells import clean_cell
from jobslip.customers.errors import quote_text
from jobslip.customers.headings import Column, Part
from jobslip.customers.schemas import CustomerField, ImportedCustomer
from jobslip.customers.table import Row, Table
from jobslip.customers.xlsx_file import NumberText

MAX_NAMED_ROWS = 5
MIN_POSTAL_CODE_DIGITS = 5


def list_warnings(table: Table, customers: list[ImportedCustomer]) -> Iterator[str]:
    header = table.header
    min_value_count = max(2, (header.row.count_values() + 1) // 2)
    if rows_above := [
        row for row in header.preceding_rows if row.count_values() >= min_value_count
    ]:
        yield (
            f"The headings are in row {header.row.number}, so {_describe_rows(rows_above)} above "
            "them won’t be imported."
        )
    customers_by_row = {customer.row_number: customer for customer in customers}
    rows = [row for row in table.rows if row.number in customers_by_row]
    for column in header.columns:
        is_contact_column = column.field in (CustomerField.PHONE, CustomerField.EMAIL)
        if not is_contact_column and column.part is not Part.POSTAL_CODE:
            continue
        heading = quote_text(column.heading)
        if numeric_rows := [row for row in rows if _may_lack_leading_zero(row, column)]:
            example = quote_text(numeric_rows[0].get_cell(column.index))
            yield (
                f"Excel stored {heading} as a number in {_describe_rows(numeric_rows)}, which "
                f"drops a leading 0 or +. If {example} lacks one, format the column as Text and "
                "correct it first."
            )
        if invalid_rows := [
            row for row in rows if _is_value_rejected(row, column, customers_by_row[row.number])
        ]:
            example = quote_text(invalid_rows[0].get_cell(column.index))
            yield (
                f"{heading} isn’t valid in {_describe_rows(invalid_rows)}, such as {example}. "
                "It is kept as plain text."
            )
    if merged_rows := [row for row in rows if _may_hold_other_rows(row, table)]:
        yield (
            f"A value in {_describe_rows(merged_rows)} runs over lines that look like rows of "
            "their own. Check the file for a quotation mark that isn’t closed."
        )


def _may_lack_leading_zero(row: Row, column: Column) -> bool:
    text = row.get_cell(column.index)
    return isinstance(text, NumberText) and (
        column.field is CustomerField.PHONE
        or (column.part is Part.POSTAL_CODE and len(text) < MIN_POSTAL_CODE_DIGITS)
    )


def _is_value_rejected(row: Row, column: Column, customer: ImportedCustomer) -> bool:
    is_field_empty = (column.field is CustomerField.PHONE and customer.phone is None) or (
        column.field is CustomerField.EMAIL and customer.email is None
    )
    return is_field_empty and bool(clean_cell(row.get_cell(column.index), column))


def _may_hold_other_rows(row: Row, table: Table) -> bool:
    """An unclosed quote is valid CSV when a later value ends in a quote, as in 1/2"."""
    delimiter_count = len(table.header.row.cells) - 1
    if table.delimiter is None or delimiter_count == 0:
        return False
    lines = table.delimiter.join(row.cells).split("\n")
    return len(lines) > 1 and all(line.count(table.delimiter) >= delimiter_count for line in lines)


def _describe_rows(rows: list[Row]) -> str:
    numbers = ", ".join(str(row.number) for row in rows[:MAX_NAMED_ROWS])
    if len(rows) > MAX_NAMED_ROWS:
        return f"rows {numbers} and {len(rows) - MAX_NAMED_ROWS:,} more"
    return f"row {numbers}" if len(rows) == 1 else f"rows {numbers}"
