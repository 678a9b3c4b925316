"""Writes CSV that a spreadsheet opens without evaluating or converting text."""

import csv
import io
import re
from collections.abc import Iterable, Sequence

# Excel would read these as a number or a date, and drop a leading zero or plus sign.
_NUMBER_LIKE_TEXT = re.compile(r"[\d ()+.,/:-]*\d[\d ()+.,/:-]*|\d+[Ee]\d+")
# Text that already starts with apostrophes gets one more, so that the import can undo it.
_FORMULA_PREFIX = re.compile(r"'*\s*[=+@-]")
MAX_NUMBER_LIKE_LENGTH = 200


def escape_text(text: str) -> str:
    if len(text) <= MAX_NUMBER_LIKE_LENGTH and _NUMBER_LIKE_TEXT.fullmatch(text):
        return f"\t{text}"
    return f"'{text}" if _FORMULA_PREFIX.match(text) else text


def encode_rows(rows: Iterable[Sequence[object]]) -> bytes:
    """Quote every cell, because Excel splits at a semicolon in some regions."""
    buffer = io.StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerows(rows)
    return buffer.getvalue().encode()
