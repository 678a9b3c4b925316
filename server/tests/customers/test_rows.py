import pytest

from tests.customers.helpers import parse_file, read_customers


@pytest.mark.parametrize(
    ("content", "name", "notes"),
    [
        ("Last name,First name\nLovelace,Ada", "Ada Lovelace", None),
        ("Name,Vorname\nLovelace,Ada", "Ada Lovelace", None),
        ("Name,Surname\nAda,Lovelace", "Ada Lovelace", None),
        ("Name,First name,Last name\nAda Lovelace,Ada,Lovelace", "Ada Lovelace", None),
        ("Company,Name\nEngines Ltd,Ada", "Ada", "Company: Engines Ltd"),
        ("Company,Name\nEngines Ltd,", "Engines Ltd", None),
        ("Company,Contact\nEngines Ltd,Ada", "Engines Ltd", "Contact: Ada"),
        ("Name\nTotal Plumbing", "Total Plumbing", None),
        ("Name\nA\x00da", "Ada", None),
    ],
)
def test_name_is_chosen_among_the_name_columns(content, name, notes):
    assert read_customers(content) == [(name, None, None, None, notes)]


@pytest.mark.parametrize(
    ("cell", "phone"),
    [
        ("07700 900123", "07700 900123"),
        ("+44 7700 900123", "+44 7700 900123"),
        ("'+44 7700 900123", "+44 7700 900123"),
        ('="07700900123"', "07700900123"),
        ("\u202a+1 503-555-0100\u202c", "+1 503-555-0100"),
        ("5035550100.0", "5035550100"),
        ("030/1234567", "030/1234567"),
        ("n/a", None),
    ],
)
def test_phone_number_is_kept_as_written(cell, phone):
    assert read_customers(f"Name,Phone\nAda,{cell}") == [("Ada", phone, None, None, None)]


@pytest.mark.parametrize("cell", ["4.9E+11", "4,47701E+11", "-1157", "#NAME?"])
def test_phone_number_that_a_spreadsheet_damaged_skips_the_row(cell):
    [skipped] = parse_file(f"Name;Phone\nAda;555-0100\nBen;{cell}").skipped_rows
    assert (skipped.row_number, skipped.name) == (3, "Ben")
    assert "“Phone”" in skipped.reason
    assert cell in skipped.reason


def test_further_phone_numbers_go_to_the_notes():
    [customer] = read_customers("Name,Home phone,Mobile\nAda,555-0100,555-0101 / 555-0102")
    assert customer == ("Ada", "555-0101", None, None, "Mobile: 555-0102\nHome phone: 555-0100")


def test_invalid_email_goes_to_the_notes_with_a_warning():
    parsed = parse_file("Name,Email\nAda,ada(at)engines.example")
    [customer], [warning] = parsed.customers, parsed.warnings
    assert (customer.email, customer.notes) == (None, "Email: ada(at)engines.example")
    assert "“Email” isn’t valid in row 2" in warning


def test_email_loses_its_display_name():
    assert read_customers("Name,Email\nAda,Ada <ada@x.example>")[0][2] == "ada@x.example"


def test_address_columns_are_joined_in_postal_order():
    content = "Zip,City,Name,Address 2,Address 1,State\n02134,Boston,Ada,Flat 2,12 Elm St,MA"
    assert read_customers(content)[0][3] == "12 Elm St, Flat 2, Boston, MA 02134"


@pytest.mark.parametrize(
    ("row", "reason"),
    [
        (",555-0100,", "Its name is missing."),
        ("```", "Its name is missing."),
        ("x" * 201, "The name is longer than 200 characters. Shorten it."),
        ("Ada,," + "x" * 20_005, "“Notes” is longer than 20,000 characters. Shorten it."),
        ("Total,2,", "It looks like a total or a footer."),
        ("Exported on 2027-01-10", "It looks like a total or a footer."),
    ],
    ids=["no name", "no letters", "long name", "long notes", "total", "footer"],
)
def test_unusable_row_is_skipped_with_its_reason(row, reason):
    [skipped] = parse_file(f"Name,Phone,Notes\nBen,,\n{row}").skipped_rows
    assert (skipped.row_number, skipped.reason) == (3, reason)


def test_columns_report_what_is_matched_and_ignored_but_not_what_is_empty():
    columns = parse_file("Client,Balance,Email,\nAda,12.00,,VIP").columns
    assert [(column.heading, column.field) for column in columns] == [
        ("Client", "name"),
        ("Balance", None),
        ("Column D", None),
    ]
