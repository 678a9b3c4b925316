import io
import zipfile

import pytest

from jobslip.customers.errors import FileTooLargeError, InvalidFileError
from tests.customers.helpers import build_workbook, parse_file, read_customers, save_workbook

ROWS = [["Name", "Phone"], ["Ada", "07700 900123"], ["Ben", None]]
SHEET_PATH = "xl/worksheets/sheet1.xml"


def replace_in_sheet(old, new):
    buffer = io.BytesIO()
    with (
        zipfile.ZipFile(io.BytesIO(save_workbook(build_workbook(ROWS)))) as source,
        zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        assert old in source.read(SHEET_PATH)
        for path in source.namelist():
            content = source.read(path)
            target.writestr(path, content.replace(old, new) if path == SHEET_PATH else content)
    return buffer.getvalue()


def build_numeric_phone_file(number, number_format="General"):
    workbook = build_workbook([["Name", "Phone"], ["Ada", number]])
    workbook.active["B2"].number_format = number_format
    return save_workbook(workbook)


def test_workbook_gives_the_same_result_as_csv():
    expected = read_customers("Name,Phone\nAda,07700 900123\nBen,")
    assert read_customers(save_workbook(build_workbook(ROWS))) == expected


@pytest.mark.parametrize(
    ("number", "number_format", "phone"),
    [
        (7700900123, "00000000000", "07700900123"),
        (612345678, r'0#" "##" "##" "##" "##', "0612345678"),
        (447700900123, r"\+0", "+447700900123"),
        (5035550100, r"[<=9999999]###\-####;\(###\)\ ###\-####", "5035550100"),
        (491712345678, "0.00E+00", "491712345678"),
    ],
)
def test_numeric_phone_keeps_the_digits_that_its_format_displays(number, number_format, phone):
    assert read_customers(build_numeric_phone_file(number, number_format))[0][1] == phone


def test_unformatted_numeric_phone_gets_a_warning():
    [warning] = parse_file(build_numeric_phone_file(7700900123)).warnings
    assert "Excel stored “Phone” as a number in row 2" in warning


def test_sheet_with_the_customers_is_found_and_other_sheets_are_named():
    workbook = build_workbook([["Export tips"]])
    sheet = workbook.create_sheet("Clients")
    for row in ROWS:
        sheet.append(row)
    parsed = parse_file(save_workbook(workbook))
    assert [customer.name for customer in parsed.customers] == ["Ada", "Ben"]
    assert "Only the sheet “Clients” was read" in parsed.warnings[0]


def test_escaped_characters_are_decoded_and_half_a_surrogate_pair_is_dropped():
    rows = [["Name", "Notes"], ["Ada_xD800_", "gate_x000D_\ndog _xD83D__xDC15_"]]
    [customer] = read_customers(save_workbook(build_workbook(rows)))
    assert (customer[0], customer[4]) == ("Ada", "gate\ndog 🐕")


def test_rows_outside_the_declared_range_are_read():
    assert len(read_customers(replace_in_sheet(b'ref="A1:B3"', b'ref="A1:A2"'))) == 2


@pytest.mark.parametrize(
    ("padding", "repeat_count"),
    [(b" ", 61 * 1024 * 1024), (b"<row/>", 2_000_001), (b'<row r="2000000000"/>', 1)],
    ids=["bytes", "elements", "row number"],
)
def test_small_workbook_that_inflates_is_refused(padding, repeat_count):
    content = replace_in_sheet(b"</sheetData>", padding * repeat_count + b"</sheetData>")
    assert len(content) < 100_000
    with pytest.raises(FileTooLargeError):
        parse_file(content)


def test_truncated_workbook_is_refused():
    with pytest.raises(InvalidFileError, match="damaged"):
        parse_file(save_workbook(build_workbook(ROWS))[:-200])


def test_malformed_sheet_is_refused():
    with pytest.raises(InvalidFileError, match="damaged"):
        parse_file(replace_in_sheet(b"</sheetData>", b"<row>"))
