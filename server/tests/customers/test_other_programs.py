"""Files with the headings that other programs export. The people in them are invented."""

import csv
import io

import pytest

from tests.customers.helpers import build_workbook, parse_file, read_customers, save_workbook

NAME, PHONE, EMAIL = "Helen Brooks", "+1 503-555-0110", "helen@brooks.example"
ADDRESS = "12 Elm Street, Portland, OR 97205"

EXPORTS = {
    "Google Contacts": {
        "First Name": "Helen",
        "Middle Name": "",
        "Last Name": "Brooks",
        "Phonetic First Name": "HEL-en",
        "Organization Name": "",
        "Organization Title": "Manager",
        "Labels": "* myContacts",
        "E-mail 1 - Label": "* Home",
        "E-mail 1 - Value": EMAIL,
        "Phone 1 - Label": "Mobile",
        "Phone 1 - Value": PHONE,
        "Address 1 - Label": "Home",
        "Address 1 - Formatted": "12 Elm Street\nPortland, OR 97205",
        "Address 1 - Street": "12 Elm Street",
        "Address 1 - City": "Portland",
        "Address 1 - Region": "OR",
        "Address 1 - Postal Code": "97205",
    },
    "Google Contacts, earlier format": {
        "Name": NAME,
        "Given Name": "Helen",
        "Family Name": "Brooks",
        "E-mail 1 - Type": "* Home",
        "E-mail 1 - Value": f"{EMAIL} ::: {EMAIL}",
        "Phone 1 - Type": "Mobile",
        "Phone 1 - Value": PHONE,
        "Address 1 - Formatted": ADDRESS,
        "Organization 1 - Name": "",
    },
    "Outlook": {
        "Title": "Ms.",
        "First Name": "Helen",
        "Last Name": "Brooks",
        "Company": "",
        "Business Street": "",
        "Business Country/Region": "United States of America",
        "Home Street": "12 Elm Street",
        "Home City": "Portland",
        "Home State": "OR",
        "Home Postal Code": "97205",
        "Assistant's Phone": "503-555-0190",
        "Business Fax": "503-555-0191",
        "Business Phone": "",
        "Mobile Phone": PHONE,
        "Assistant's Name": "Sam",
        "E-mail Address": EMAIL,
        "E-mail Type": "SMTP",
        "E-mail Display Name": f"Helen ({EMAIL})",
        "Notes": "\r\n",
    },
    "Jobber": {
        "J-ID": "1001_2001",
        "Is Company?": "false",
        "Display Name": NAME,
        "Company Name": "",
        "First Name": "Helen",
        "Last Name": "Brooks",
        "Main Phone #s": PHONE,
        "E-mails": EMAIL,
        "Billing Street 1": "12 Elm Street",
        "Billing City": "Portland",
        "Billing State": "OR",
        "Billing Zip code": "97205",
        "Mobile Phone #s": PHONE,
        "Service Property Name": "Main house",
        "Service Street 1": "12 Elm Street",
        "Service City": "Portland",
        "Service State": "OR",
        "Service Zip code": "97205",
        "Text Message Enabled Phone #": PHONE,
    },
    "QuickBooks Desktop": {
        "Active Status": "Active",
        "Customer": NAME,
        "Balance": "120.00",
        "First Name": "Helen",
        "M.I.": "",
        "Last Name": "Brooks",
        "Main Phone": PHONE,
        "Alt. Phone": "",
        "Main Email": EMAIL,
        "Bill to 1": NAME,
        "Bill to 2": "12 Elm Street",
        "Bill to 3": "Portland, OR 97205",
        "Customer Type": "Residential",
    },
}


def build_csv(values_by_heading):
    buffer = io.StringIO()
    csv.writer(buffer).writerows([values_by_heading, values_by_heading.values()])
    return buffer.getvalue()


@pytest.mark.parametrize("program", EXPORTS)
def test_export_gives_the_same_customer_as_a_clean_file(program):
    assert read_customers(build_csv(EXPORTS[program])) == [(NAME, PHONE, EMAIL, ADDRESS, None)]


def test_service_address_is_preferred_and_the_billing_address_goes_to_the_notes():
    [customer] = read_customers(build_csv(EXPORTS["Jobber"] | {"Billing Street 1": "PO Box 4"}))
    assert customer[3:] == (ADDRESS, "Billing: PO Box 4, Portland, OR 97205")


def test_company_keeps_its_contact_person_in_the_notes():
    [customer] = read_customers(build_csv(EXPORTS["Jobber"] | {"Display Name": "Elm Dental"}))
    assert (customer[0], customer[4]) == ("Elm Dental", "Contact: Helen Brooks")


def test_quickbooks_online_report_is_read_between_its_title_and_footer():
    rows = [
        ["Northside Plumbing"],
        ["Customer Contact List"],
        [],
        ["Customer full name", "Phone numbers", "Email", "Full name", "Billing address"],
        [NAME, f"Phone: {PHONE} Fax: 503-555-0191", EMAIL, NAME, ADDRESS],
        [],
        ["Sunday, January 10, 2027 07:12 PM GMT-08:00"],
    ]
    parsed = parse_file(save_workbook(build_workbook(rows)))
    assert [(row.name, row.phone, row.address, row.notes) for row in parsed.customers] == [
        (NAME, PHONE, ADDRESS, "Fax: 503-555-0191")
    ]
