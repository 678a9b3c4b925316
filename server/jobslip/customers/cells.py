"""Cleans the text of single cells."""

import re
import unicodedata

from jobslip.customers.errors import InvalidRowError, quote_text
from jobslip.customers.headings import Column
from jobslip.customers.schemas import CustomerField
from jobslip.field_types import MAX_LONG_TEXT_LENGTH

# Google Contacts joins the values of one cell with this.
VALUE_SEPARATOR = ":::"
MIN_PHONE_DIGITS = 6

_PLACEHOLDERS = frozenset(["-", "--", "–", "—", "?", "n/a", "#n/a", "none", "null", "\\n"])
_SPREADSHEET_ERRORS = frozenset(["#NAME?", "#REF!", "#VALUE!", "#ERROR!", "#DIV/0!", "#NUM!"])
# Control characters, and the zero-width and direction marks that copying a number picks up.
_INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0b-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)
# The ways in which programs stop a spreadsheet from evaluating a cell: '=x, '0123 and ="0123".
_TEXT_MARKER = re.compile(r"""^'(?='*\s*[=+@-]|[\d ()-]+$)|^="([^"]*)"$""")
_MANGLED_NUMBER = re.compile(r"[+-]?\d+([.,]\d+)?E[+-]?\d+|-\d+|\d{4}-\d\d-\d\d", re.IGNORECASE)
_PLAIN_PHONE = re.compile(r"[\d ()+-]+")
_NON_DIGITS = re.compile(r"\D+")
_PHONE_SEPARATOR = re.compile(rf"{VALUE_SEPARATOR}|[;,|/\n]| or ")
# QuickBooks Online writes "Phone: 555-0100 Fax: 555-0101 Mobile: 555-0102" in one cell.
_PHONE_LABEL = re.compile(r"(?=\b(?:Phone|Mobile|Fax):)")
_EMAIL_SEPARATOR = re.compile(rf"{VALUE_SEPARATOR}|[;,|\n]| / ")
_EMAIL_WRAPPER = re.compile(r"^(?:mailto:|[^<>]*<)([^<>]*)>?$")


def clean_cell(text: str, column: Column) -> str:
    """Return the value of a cell, or an empty string for a placeholder such as "n/a"."""
    if len(text) > MAX_LONG_TEXT_LENGTH + 1:
        raise build_length_error(quote_text(column.heading), MAX_LONG_TEXT_LENGTH)
    text = _INVISIBLE_CHARACTERS.sub("", text).strip()
    if not text.isascii():
        text = unicodedata.normalize("NFC", text).replace("\xa0", " ")
    if text.startswith(("'", "=")):
        text = _TEXT_MARKER.sub(r"\1", text).strip()
    if text in _SPREADSHEET_ERRORS:
        raise InvalidRowError(
            f"{quote_text(column.heading)} holds the spreadsheet error {text}. Type it in again."
        )
    if column.field is CustomerField.NAME:
        return text if text != "#N/A" and any(map(str.isalnum, text)) else ""
    is_placeholder = column.field is not CustomerField.NOTES and text.lower() in _PLACEHOLDERS
    return "" if is_placeholder else text


def build_length_error(subject: str, max_length: int) -> InvalidRowError:
    return InvalidRowError(f"{subject} is longer than {max_length:,} characters. Shorten it.")


def get_digits(text: str) -> str:
    return _NON_DIGITS.sub("", text)


def split_phones(text: str, column: Column) -> list[str]:
    if _MANGLED_NUMBER.fullmatch(text):
        raise InvalidRowError(
            f"The spreadsheet turned {quote_text(column.heading)} into {quote_text(text)}, and "
            "digits were lost. Format the column as Text and type the number in again."
        )
    if _PLAIN_PHONE.fullmatch(text):
        return [text]
    if re.fullmatch(r"\d+\.0", text):
        return [text.removesuffix(".0")]
    phones: list[str] = []
    for labelled_text in _PHONE_LABEL.split(text):
        value = re.sub("^(Phone|Mobile):", "", labelled_text).strip()
        parts = [part.strip() for part in _PHONE_SEPARATOR.split(value) if part.strip()]
        # "030/123456" and "555-0100, ext. 2" are one number each.
        is_list = all(len(get_digits(part)) >= MIN_PHONE_DIGITS for part in parts)
        phones += parts if is_list else [value]
    return phones


def split_emails(text: str) -> list[str]:
    parts = (_EMAIL_WRAPPER.sub(r"\1", part.strip()) for part in _EMAIL_SEPARATOR.split(text))
    return [part for part in parts if part]
