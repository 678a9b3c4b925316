"""Reads the worksheet of an Excel workbook that holds the customers."""

import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import closing
from datetime import datetime
from typing import Any

import openpyxl
from openpyxl.utils.escape import unescape

from jobslip.customers.errors import FileTooLargeError, InvalidFileError, quote_text
from jobslip.customers.table import (
    Row,
    Table,
    build_missing_header_error,
    find_header,
    number_rows,
    take_data_rows,
    take_leading_rows,
)
from jobslip.errors import ApiError

MAX_INFLATED_BYTES = 60 * 1024 * 1024
# openpyxl streams only the worksheets, and builds one object per element of the other parts.
MAX_ELEMENT_COUNT = 2_000_000
MAX_STYLES_BYTES = 5 * 1024 * 1024
MAX_SHEET_COUNT = 20
# Excel's own limits, which a file from another program can exceed.
MAX_CELL_LENGTH = 32_767
MAX_FORMAT_LENGTH = 255
MAX_EXACT_DIGITS = 15  # Excel replaces further digits with zeros.

# A number format that only pads and punctuates digits, such as 00000 or (###) ###-####.
_DIGIT_TEMPLATE = re.compile(r"[0#()+ -]+")


class NumberText(str):
    """The text of a cell that Excel stored as a plain number, without any leading 0 or +."""

    __slots__ = ()


def read_xlsx_table(content: bytes) -> Table:
    try:
        _check_inflated_size(content)
        workbook = openpyxl.load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
        with closing(workbook):
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            return _read_best_sheet(sheets)
    except ApiError:
        raise
    except Exception as error:
        # openpyxl has no exception class for malformed input: any built-in error can escape.
        raise InvalidFileError(
            "This file is damaged or isn’t an Excel workbook. Open it in your spreadsheet "
            "program, save it as .xlsx or CSV, and choose it again."
        ) from error


def _check_inflated_size(content: bytes) -> None:
    """`zipfile` never inflates a member past its declared size, so that size can be trusted."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        members = archive.infolist()
        if (
            sum(member.file_size for member in members) > MAX_INFLATED_BYTES
            or any(
                member.filename == "xl/styles.xml" and member.file_size > MAX_STYLES_BYTES
                for member in members
            )
            or sum(_count_elements(archive.read(member)) for member in members) > MAX_ELEMENT_COUNT
        ):
            raise FileTooLargeError("is too large once Excel’s compression is undone")


def _count_elements(xml: bytes) -> int:
    return xml.count(b"<") - xml.count(b"</")


def _read_best_sheet(sheets: list[Any]) -> Table:
    if len(sheets) > MAX_SHEET_COUNT:
        raise FileTooLargeError(f"has more than {MAX_SHEET_COUNT} sheets")
    leading_rows = {sheet: take_leading_rows(_read_rows(sheet)) for sheet in sheets}
    headers = {
        sheet: header for sheet, rows in leading_rows.items() if (header := find_header(rows))
    }
    if not headers:
        raise build_missing_header_error(max(leading_rows.values(), key=len, default=[]))

    best_sheet = max(headers, key=lambda sheet: headers[sheet].score)
    header = headers[best_sheet]
    other_titles = [
        quote_text(sheet.title)
        for sheet in sheets
        if sheet is not best_sheet and leading_rows[sheet]
    ]
    table = Table(header, take_data_rows(_read_rows(best_sheet), header))
    if other_titles:
        table.warnings.append(
            f"Only the sheet {quote_text(best_sheet.title)} was read. To import "
            f"{' or '.join(other_titles)}, save it as a file of its own."
        )
    return table


def _read_rows(sheet: Any) -> Iterator[Row]:
    # Some programs declare a smaller range than they write, which would drop rows.
    sheet.reset_dimensions()
    return number_rows([_format_cell(cell) for cell in row] for row in sheet.iter_rows())


def _format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, str):
        return _unescape_text(value[:MAX_CELL_LENGTH])
    if isinstance(value, datetime):
        return value.isoformat(sep=" ").removesuffix(" 00:00:00")
    if isinstance(value, bool) or not isinstance(value, int | float) or value % 1 or value < 0:
        return str(value)
    if value >= 10**MAX_EXACT_DIGITS:
        return f"{value:E}"
    return _apply_number_format(str(int(value)), cell.number_format[:MAX_FORMAT_LENGTH])


def _unescape_text(text: str) -> str:
    """Decode escapes such as `_x000D_`. Each is a UTF-16 code unit, possibly half of a pair."""
    if "_x" not in text:
        return text
    return unescape(text).encode("utf-16", "surrogatepass").decode("utf-16", "ignore")


def _apply_number_format(digits: str, number_format: str) -> str:
    """Restore the leading zeros and plus sign that the format of a cell displays."""
    template = re.sub(r'\[.*?\]|[\\"]', "", number_format.rpartition(";")[2])
    if not _DIGIT_TEMPLATE.fullmatch(template) or template == "0":
        return NumberText(digits)
    prefix = "+" if template.startswith("+") else ""
    if re.match(r'\\0|"0"', number_format):
        return f"0{digits}"
    if template.startswith("0#"):
        return digits.zfill(template.count("0") + template.count("#"))
    return prefix + digits.zfill(template.count("0"))
