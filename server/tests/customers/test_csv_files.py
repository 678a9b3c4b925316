import csv
import io

import pytest

from jobslip.customers.errors import FileTooLargeError, InvalidFileError
from tests.customers.helpers import parse_file, read_customers

HEADINGS = ("Name", "Phone", "Email", "Address", "Notes")
CUSTOMERS = [
    ("José Muñoz", "+34 600 123 456", "jose@munoz.example", "5 Calle Mayor, Madrid", None),
    ("Hélène Müller", "0171 2345678", None, None, 'tap, "cold"; side\nsecond line'),
]


def build_csv(headings=HEADINGS, **dialect):
    buffer = io.StringIO()
    csv.writer(buffer, **dialect).writerows([headings, *CUSTOMERS])
    return buffer.getvalue()


@pytest.mark.parametrize("delimiter", [",", ";", "\t", "|"])
def test_delimiter_does_not_change_the_result(delimiter):
    assert read_customers(build_csv(delimiter=delimiter)) == CUSTOMERS


@pytest.mark.parametrize("line_ending", ["\n", "\r\n", "\r"])
def test_line_ending_does_not_change_the_result(line_ending):
    content = build_csv(lineterminator=line_ending, quoting=csv.QUOTE_ALL)
    assert read_customers(content) == CUSTOMERS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "cp1252"])
def test_encoding_does_not_change_the_result(encoding):
    assert read_customers(build_csv().encode(encoding)) == CUSTOMERS


@pytest.mark.parametrize("is_utf8", [True, False])
@pytest.mark.parametrize(
    ("locale", "code_page", "name"),
    [
        ("en-GB", "cp1252", "Søren Peña"),
        ("pl-PL", "cp1250", "Paweł Żółć"),
        ("uk-UA", "cp1251", "Іван Петренко"),
        ("ja-JP", "cp932", "佐藤 一郎"),
    ],
)
def test_locale_selects_the_code_page_of_a_file_that_is_not_utf8(locale, code_page, name, is_utf8):
    content = f"Name;Phone\n{name};555-0100\n".encode("utf-8" if is_utf8 else code_page)
    assert read_customers(content, locale)[0][0] == name


def test_code_page_file_asks_the_user_to_check_a_decoded_word():
    [warning] = parse_file(build_csv().encode("cp1252")).warnings
    assert "“José” in row 2" in warning


@pytest.mark.parametrize(
    "headings",
    [
        ("NAME", "PHONE", "EMAIL", "ADDRESS", "NOTES"),
        (" Client name * ", "Tel.", "E-mail address", "Street address", "Comments"),
        ("customer_name", "phoneNumber", "e_mail", "address1", "Memo"),
        ("Kunde", "Telefon", "E-Mail-Adresse", "Straße", "Bemerkung"),
    ],
)
def test_heading_synonyms_do_not_change_the_result(headings):
    assert read_customers(build_csv(headings)) == CUSTOMERS


@pytest.mark.parametrize("title", ["Customers\n", 'Client list\n"January, 2027",,\n\n', "sep=,\n"])
def test_rows_above_the_header_are_ignored(title):
    assert read_customers(title + build_csv()) == CUSTOMERS


def test_blank_rows_and_a_repeated_header_are_ignored():
    assert read_customers(f"{build_csv()}\n,,,,\n  \n{build_csv()}") == CUSTOMERS * 2


def test_header_that_sorting_moved_down_gets_a_warning():
    [warning] = parse_file("Ada,555-0100\nName,Phone\nZoe,555-0101\n").warnings
    assert "row 1 above them won’t be imported" in warning


def test_delimiter_at_the_end_of_each_row_is_ignored():
    assert len(read_customers("Name,Phone\nAda,555-0100,\nBen,555-0101,\n")) == 2


def test_single_column_keeps_an_unquoted_comma():
    assert read_customers("Name\nLovelace, Ada\n")[0][0] == "Lovelace, Ada"


def test_row_with_an_unquoted_delimiter_is_skipped():
    parsed = parse_file("Name,Phone,Email\nAda,555-0100,\nSmith, John,555-0101,\nBen,,\n")
    [skipped] = parsed.skipped_rows
    assert (skipped.row_number, skipped.name) == (3, "Smith")
    assert "4 values for 3 headings" in skipped.reason


@pytest.mark.parametrize("later_row", ["Cy,555-0102", 'Cy,"555-0102"'])
def test_unclosed_quote_names_the_line_that_opens_it(later_row):
    with pytest.raises(InvalidFileError, match="Line 3 has a quotation mark"):
        parse_file(f'Name,Phone\nAda,555-0100\n"Ben,555-0101\n{later_row}\n')


def test_unclosed_quote_that_a_later_inch_mark_closes_gets_a_warning():
    [warning] = parse_file('Name,Phone,Notes\nAda,555-0100,"leak\nBen,555-0101,1/2"\n').warnings
    assert "row 2 runs over lines" in warning


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"", "The file is empty"),
        (b"Name,Phone\n", "nothing below the headings in row 1"),
        (b"Phone;Town\n555-0100;Leeds\n", "No column of names .* “Phone”, “Town”"),
        (b"Ada Lovelace,555-0100\nBen Okri,555-0101\n", "No column of names"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(512), r"old Excel file \(.xls\)"),
        (b"Name,Phone\nAda,555\nPhone,Name\n556,Ben\n", "Row 3 starts a second list"),
        (b"BEGIN:VCARD\nFN:Ada\nEND:VCARD\n", "contact card"),
        (b"%PDF-1.7\n", "This is a PDF"),
        (b"\x89PNG\r\n" + bytes(range(256)) * 4 + b"\x81", "can’t be read as a list"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(content, cause):
    with pytest.raises(InvalidFileError, match=cause):
        parse_file(content)


def test_row_limit_is_inclusive():
    assert len(parse_file("Name\n" + "Ada\n" * 50_000).customers) == 50_000


def test_row_over_the_limit_refuses_the_file():
    with pytest.raises(FileTooLargeError, match="more than 50,000 rows"):
        parse_file("Name\n" + "Ada\n" * 50_001)
