"""Input types. Their limits appear in the OpenAPI file, from which the app validates too."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    StringConstraints,
)

MAX_NAME_LENGTH = 200
MAX_LABEL_LENGTH = 30
MAX_LONG_TEXT_LENGTH = 20_000
MAX_SAFE_INTEGER = 2**53 - 1
MIN_YEAR = 1900
MAX_YEAR = 2999
MEDIA_URL_PREFIX = "/photos/"

_ISO_DATE_PREFIX = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
_UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text contains a NUL character")
    return text


def _require_iso_string(value: object) -> object:
    """Refuse the numbers that Pydantic would read as Unix timestamps."""
    if not (isinstance(value, str) and _ISO_DATE_PREFIX.match(value)):
        raise ValueError("expected an ISO 8601 string")
    if not MIN_YEAR <= int(value[:4]) <= MAX_YEAR:
        raise ValueError(f"year {value[:4]} is outside {MIN_YEAR} to {MAX_YEAR}")
    return value


def _normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC with millisecond precision, which is what devices read back."""
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


_WithoutNul = AfterValidator(_reject_nul)
_ToDecimal = AfterValidator(Decimal)

Name = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH, pattern=r"\S"), _WithoutNul
]
LabelText = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_LABEL_LENGTH, pattern=r"\S"), _WithoutNul
]
NoteText = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_LONG_TEXT_LENGTH, pattern=r"\S"),
    _WithoutNul,
]
UnitText = Annotated[str, StringConstraints(max_length=MAX_LABEL_LENGTH), _WithoutNul]
ShortText = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH), _WithoutNul]
LongText = Annotated[str, StringConstraints(max_length=MAX_LONG_TEXT_LENGTH), _WithoutNul]
EmailAddress = Annotated[
    str,
    StringConstraints(max_length=MAX_NAME_LENGTH, pattern=r"^[^\s@]+@[^\s@]+\.[^\s@]+$"),
    _WithoutNul,
]
CurrencyCode = Annotated[str, StringConstraints(pattern="^[A-Z]{3}$")]
MediaUrl = Annotated[str, StringConstraints(pattern=f"^{MEDIA_URL_PREFIX}{_UUID_PATTERN}$")]

# Decimals are strings on the wire and `Decimal` values after validation.
Price = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,9}(\.[0-9]{1,4})?$"), _ToDecimal]
Odometer = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,9}(\.[0-9])?$"), _ToDecimal]
# A compiled pattern selects Python's engine, which supports the lookahead that excludes zero.
Quantity = Annotated[
    str,
    StringConstraints(pattern=re.compile(r"^(?=[0-9.]*[1-9])[0-9]{1,9}(\.[0-9]{1,3})?$")),
    _ToDecimal,
]

SortOrder = Annotated[int, Field(strict=True, ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
CalendarDate = Annotated[date, BeforeValidator(_require_iso_string)]
Instant = Annotated[
    AwareDatetime, BeforeValidator(_require_iso_string), AfterValidator(_normalize_instant)
]
DistanceUnit = Literal["km", "mi"]
