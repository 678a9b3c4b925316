"""Converts one row to a customer. Values that have no field of their own go to its notes."""

import re
from collections import defaultdict
from collections.abc import Callable

from pydantic import TypeAdapter, ValidationError

from jobslip.customers.addresses import list_addresses
from jobslip.customers.cells import (
    build_length_error,
    clean_cell,
    get_digits,
    split_emails,
    split_phones,
)
from jobslip.customers.errors import InvalidRowError
from jobslip.customers.headings import Column
from jobslip.customers.names import list_names
from jobslip.customers.schemas import CustomerField, ImportedCustomer
from jobslip.customers.table import Row
from jobslip.field_types import MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH, EmailAddress

# `(caption, value)`. The caption introduces the value in the notes.
Entry = tuple[str, str]

_EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)
_CAPTION_SUFFIX = re.compile(r" - (Value|Street|Formatted)$| #s?$| Street( 1)?$|(?<= to) 1$|:$")


def parse_row(row: Row, columns: list[Column]) -> ImportedCustomer:
    """Raise `InvalidRowError` if `row` cannot be imported. `columns` are sorted by rank."""
    values: defaultdict[CustomerField, dict[Column, str]] = defaultdict(dict)
    for column in columns:
        text = row.get_cell(column.index)
        if text and (value := clean_cell(text, column)):
            values[column.field][column] = value

    names = list_names(values[CustomerField.NAME])
    if not names:
        raise InvalidRowError("Its name is missing.")
    phones = [
        (column.heading, phone)
        for column, text in values[CustomerField.PHONE].items()
        for phone in split_phones(text, column)
    ]
    emails = [
        (column.heading, email)
        for column, text in values[CustomerField.EMAIL].items()
        for email in split_emails(text)
    ]
    addresses = list_addresses(values[CustomerField.ADDRESS], {name for _, name in names})

    phone, other_phones = _take_primary(phones, _is_phone)
    email, other_emails = _take_primary(emails, _is_email)
    address, other_addresses = _take_primary(addresses, bool)
    other_entries = [*names[1:], *other_phones, *other_emails, *other_addresses]
    notes = "\n".join([*values[CustomerField.NOTES].values(), *map(_format_entry, other_entries)])

    name = names[0][1]
    if len(name) > MAX_NAME_LENGTH:
        raise build_length_error("The name", MAX_NAME_LENGTH)
    if max(len(notes), len(address or "")) > MAX_LONG_TEXT_LENGTH:
        raise build_length_error("Its text", MAX_LONG_TEXT_LENGTH)
    return ImportedCustomer(
        row_number=row.number,
        name=name,
        phone=phone,
        email=email,
        address=address,
        notes=notes or None,
    )


def _take_primary(
    entries: list[Entry], is_valid: Callable[[str], bool]
) -> tuple[str | None, list[Entry]]:
    """Return the first valid value, and the entries with any other value."""
    if len(entries) == 1 and is_valid(entries[0][1]):
        return entries[0][1], []
    primary = next((value for _, value in entries if is_valid(value)), None)
    captions_by_value = {value: caption for caption, value in entries if value != primary}
    return primary, [(caption, value) for value, caption in captions_by_value.items()]


def _is_phone(text: str) -> bool:
    is_other_value = "@" in text or text.startswith("Fax:")
    return len(get_digits(text)) >= 3 and len(text) <= MAX_NAME_LENGTH and not is_other_value


def _is_email(text: str) -> bool:
    try:
        _EMAIL_ADAPTER.validate_python(text)
    except ValidationError:
        return False
    return True


def _format_entry(entry: Entry) -> str:
    caption, value = entry
    return value if value.startswith("Fax:") else f"{_CAPTION_SUFFIX.sub('', caption)}: {value}"
