from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from jobslip.customers.schemas import MAX_IMPORT_BYTES
from jobslip.errors import ApiError
from jobslip.sync.fields import CustomerFields
from tests.customers.helpers import parse_file, send_import

CONTENT = b"Name,Phone\nAda,555-0100\nBen,555-0101\nAda,555-0100\n,555-0102\n"


def build_large_file(row_count):
    return "Name,Phone\n" + "".join(f"Person {i},555-{i:06}\n" for i in range(row_count))


def pull_names(actor):
    return sorted(customer["name"] for customer in actor.pull_records("customer"))


def test_preview_reports_new_duplicate_and_skipped_rows(owner):
    owner.save_record("customer", {"name": "Ben", "phone": "555 0101"})
    report = send_import(owner, CONTENT, "preview").json()
    assert [row["name"] for row in report["newCustomers"]] == ["Ada"]
    assert report["duplicateRows"] == [
        {"rowNumber": 3, "name": "Ben", "firstRowNumber": None},
        {"rowNumber": 4, "name": "Ada", "firstRowNumber": 2},
    ]
    assert report["skippedRows"] == [
        {"rowNumber": 5, "name": None, "reason": "Its name is missing."}
    ]


def test_request_without_a_mode_saves_nothing(owner):
    assert send_import(owner, CONTENT, mode=None).json()["isSaved"] is False
    assert pull_names(owner) == []


def test_saved_customers_reach_a_member_through_sync(owner, member):
    cursor = member.send_pull().json()["cursor"]
    send_import(owner, CONTENT)
    customers = member.send_pull(cursor).json()["changes"]["customer"]
    assert sorted((row["name"], row["phone"]) for row in customers) == [
        ("Ada", "555-0100"),
        ("Ben", "555-0101"),
    ]


def test_imported_customer_can_be_edited(owner):
    send_import(owner, b"Name\nAda")
    [customer] = owner.pull_records("customer")
    owner.save_record("customer", {"name": "Ada King"}, id=customer["id"])
    assert pull_names(owner) == ["Ada King"]


def test_second_import_adds_nothing(owner):
    send_import(owner, CONTENT)
    assert send_import(owner, CONTENT).json()["newCount"] == 0
    assert pull_names(owner) == ["Ada", "Ben"]


def test_concurrent_imports_add_each_customer_once(owner):
    content = build_large_file(1_000)
    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: send_import(owner, content), range(4)))
    assert sorted(response.json()["newCount"] for response in responses) == [0, 0, 0, 1_000]


def test_file_of_several_batches_is_saved_whole_and_listed_in_part(owner):
    content = build_large_file(5_001)
    report = send_import(owner, content).json()
    assert (report["newCount"], len(report["newCustomers"])) == (5_001, 200)
    assert send_import(owner, content, "preview").json()["duplicateCount"] == 5_001


def test_deleted_customer_is_not_a_duplicate(owner):
    id = owner.save_record("customer", {"name": "Ada"})
    owner.save_record("customer", {"deletedAt": "2027-01-10T10:00:00.000Z"}, id=id)
    assert send_import(owner, b"Name\nAda").json()["newCount"] == 1


def test_other_workspace_is_neither_compared_nor_written(owner, other_owner):
    other_owner.save_record("customer", {"name": "Ada", "phone": "555-0100"})
    send_import(owner, CONTENT)
    assert (pull_names(owner), pull_names(other_owner)) == (["Ada", "Ben"], ["Ada"])


def test_member_cannot_import(member):
    assert send_import(member, CONTENT).json()["errorCode"] == "owner_required"


def test_error_late_in_the_file_saves_nothing(owner):
    response = send_import(owner, build_large_file(100) + '"Ada,555-0100\n')
    assert (response.status_code, response.json()["errorCode"]) == (422, "invalid_import_file")
    assert pull_names(owner) == []


@pytest.mark.parametrize(
    ("excess_bytes", "error_code"), [(1, "import_too_large"), (10_000, "request_too_large")]
)
def test_file_over_the_size_limit_is_refused(owner, excess_bytes, error_code):
    response = send_import(owner, b"x" * (MAX_IMPORT_BYTES + excess_bytes))
    assert (response.status_code, response.json()["errorCode"]) == (413, error_code)


cells = st.text(max_size=8) | st.sampled_from(
    ["", "Ada", "a@b.c", "555-0100", ":::", "'", '=""', "Fax:", "\x00", "x" * 250, '"', "_x0000_"]
)


@settings(derandomize=True, deadline=None, max_examples=200)
@given(rows=st.lists(st.lists(cells, max_size=9), max_size=4))
def test_any_text_gives_a_refusal_or_customers_that_sync_would_accept(rows):
    header = "Name,First name,Phone,Email,Street,Country,Billing address,Notes"
    try:
        parsed = parse_file("\n".join([header, *map(",".join, rows)]))
    except ApiError:
        return
    for customer in parsed.customers:
        fields = customer.model_dump(exclude={"row_number"})
        assert CustomerFields.model_validate(fields).name == customer.name
