"""Joins the address columns of a row."""

from itertools import groupby, zip_longest

from jobslip.customers.cells import VALUE_SEPARATOR
from jobslip.customers.headings import Column, Part

MAX_SPLIT_COUNT = 5

# Each pair is joined by a space: "12 High Street", "Hauptstraße 5", "OR 97201".
_PAIRS_ON_ONE_LINE = {
    (Part.HOUSE_NUMBER, Part.STREET),
    (Part.STREET, Part.STREET_SUFFIX),
    (Part.REGION, Part.POSTAL_CODE),
}


def list_addresses(values: dict[Column, str], names: set[str]) -> list[tuple[str, str]]:
    """Return `(heading, address)` for each address of a row, the preferred one first."""
    if len(values) == 1:
        [(column, text)] = values.items()
        if column.part is Part.STREET and VALUE_SEPARATOR not in text:
            return [(column.heading, text)]
    columns = sorted(values, key=lambda column: (column.rank, column.group, column.part.value))
    addresses = []
    for _, group in groupby(columns, key=lambda column: (column.rank, column.group)):
        group_columns = list(group)
        split_values = (
            values[column].split(VALUE_SEPARATOR, MAX_SPLIT_COUNT) for column in group_columns
        )
        for texts in zip_longest(*split_values, fillvalue=""):
            parts = [
                (column.part, text.strip())
                for column, text in zip(group_columns, texts, strict=True)
                # QuickBooks repeats the name as the first line of an address.
                if text.strip() and (len(texts) == 1 or text.strip() not in names)
            ]
            # Outlook fills in the country of an address that is otherwise empty.
            if any(part is not Part.COUNTRY for part, _ in parts):
                addresses.append((group_columns[0].heading, _join_parts(parts)))
    return addresses


def _join_parts(parts: list[tuple[Part, str]]) -> str:
    texts_by_part = dict(parts)
    if Part.FORMATTED_ADDRESS in texts_by_part and Part.STREET not in texts_by_part:
        return texts_by_part[Part.FORMATTED_ADDRESS]
    address, previous_part = "", None
    for part, text in parts:
        if part is not Part.FORMATTED_ADDRESS:
            separator = " " if (previous_part, part) in _PAIRS_ON_ONE_LINE else ", "
            address = f"{address}{separator}{text}" if address else text
            previous_part = part
    return address
