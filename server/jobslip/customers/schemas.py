from enum import StrEnum

from jobslip.schemas import ApiModel

MAX_IMPORT_BYTES = 10 * 1024 * 1024
MAX_IMPORT_REQUEST_BYTES = MAX_IMPORT_BYTES + 4096  # Allows for the multipart framing.
MAX_IMPORT_ROWS = 50_000
MAX_LISTED_ROWS = 200


class ImportMode(StrEnum):
    PREVIEW = "preview"
    SAVE = "save"


class CustomerField(StrEnum):
    NAME = "name"
    PHONE = "phone"
    EMAIL = "email"
    ADDRESS = "address"
    NOTES = "notes"


class ImportColumn(ApiModel):
    """A column that holds values. `field` is null if the import ignores it."""

    heading: str
    field: CustomerField | None


class ImportedCustomer(ApiModel):
    """`rowNumber` counts from 1, as a spreadsheet shows the file."""

    row_number: int
    name: str
    phone: str | None
    email: str | None
    address: str | None
    notes: str | None


class DuplicateRow(ApiModel):
    """`firstRowNumber` is the row that this one repeats, or null for a stored customer."""

    row_number: int
    name: str
    first_row_number: int | None


class SkippedRow(ApiModel):
    """`reason` is worded for the user."""

    row_number: int
    name: str | None
    reason: str


class ImportReport(ApiModel):
    """The counts cover the whole file. Each list of rows holds the first 200."""

    is_saved: bool
    header_row_number: int
    columns: list[ImportColumn]
    warnings: list[str]
    new_count: int
    duplicate_count: int
    skipped_count: int
    new_customers: list[ImportedCustomer]
    duplicate_rows: list[DuplicateRow]
    skipped_rows: list[SkippedRow]
