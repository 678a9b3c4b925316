"""Chooses the reader for an upload from its content: file names and media types are unreliable."""

from typing import BinaryIO

from jobslip.customers.csv_file import read_csv_table
from jobslip.customers.errors import FileTooLargeError, InvalidFileError
from jobslip.customers.schemas import MAX_IMPORT_BYTES
from jobslip.customers.table import Table
from jobslip.customers.xlsx_file import read_xlsx_table

ZIP_SIGNATURE = b"PK\x03\x04"
MESSAGES_BY_SIGNATURE = {
    b"\xd0\xcf\x11\xe0": "This is an old Excel file (.xls) or one with a password. Save it as "
    ".xlsx or CSV, without a password, and choose it again.",
    b"BEGIN:VCARD": "This is a contact card file (.vcf). Export your contacts as CSV instead.",
    b"%PDF": "This is a PDF. Export the list as CSV or as an Excel workbook (.xlsx) instead.",
}


def read_table(file: BinaryIO, locale: str) -> Table:
    content = file.read(MAX_IMPORT_BYTES + 1)
    if len(content) > MAX_IMPORT_BYTES:
        raise FileTooLargeError(f"is larger than {MAX_IMPORT_BYTES // 1024**2} MB")
    for signature, message in MESSAGES_BY_SIGNATURE.items():
        if content.startswith(signature):
            raise InvalidFileError(message)
    return (
        read_xlsx_table(content)
        if content.startswith(ZIP_SIGNATURE)
        else read_csv_table(content, locale)
    )
