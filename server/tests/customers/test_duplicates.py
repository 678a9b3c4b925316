import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from jobslip.customers.duplicates import build_identity, separate_duplicates
from jobslip.customers.schemas import ImportedCustomer

JOHN = ("John Smith", "07700 900123", "john@smith.example", "1 High St.")


def find_new_rows(rows, stored_rows=()):
    customers = [
        ImportedCustomer(
            row_number=index, name=name, phone=phone, email=email, address=address, notes=None
        )
        for index, (name, phone, email, address) in enumerate(rows)
    ]
    new_customers, _ = separate_duplicates(customers, [build_identity(*r) for r in stored_rows])
    return [rows[customer.row_number] for customer in new_customers]


@pytest.mark.parametrize(
    "row",
    [
        ("JOHN  SMITH", "+44 7700-900123", None, None),
        ("John Smith", None, "John@Smith.example", None),
        ("John Smith", "07700 900999", None, "1 high st"),
        ("John Smith", None, None, None),
    ],
    ids=["phone", "email", "address", "no details"],
)
def test_same_name_is_a_duplicate_when_a_detail_is_shared_or_none_is_given(row):
    assert find_new_rows([row], [JOHN]) == []
    assert find_new_rows([JOHN, row]) == [JOHN]


@pytest.mark.parametrize(
    "row",
    [("John Smith", "07700 900999", None, None), ("Jane Smith", *JOHN[1:])],
    ids=["namesake", "same household"],
)
def test_different_person_is_new(row):
    assert find_new_rows([row], [JOHN]) == [row]
    assert find_new_rows([JOHN, row]) == [JOHN, row]


def test_sites_of_one_business_in_a_file_stay_apart():
    rows = [JOHN, (*JOHN[:3], "9 Mill Road")]
    assert find_new_rows(rows) == rows


def test_stored_customer_with_only_a_name_matches_one_namesake():
    namesake = ("John Smith", "07700 900999", None, None)
    assert find_new_rows([JOHN, namesake], [("John Smith", None, None, None)]) == [namesake]


row_lists = st.lists(
    st.tuples(
        st.sampled_from(["Ada", "Ben"]),
        st.sampled_from([None, "555-0100", "555-0101"]),
        st.sampled_from([None, "a@x.example", "b@x.example"]),
        st.sampled_from([None, "1 Elm St", "2 Elm St"]),
    ),
    max_size=8,
)


@settings(derandomize=True, deadline=None, max_examples=300)
@given(rows=row_lists, stored_rows=row_lists)
def test_second_import_of_any_file_adds_nothing(rows, stored_rows):
    assert find_new_rows(rows, stored_rows + find_new_rows(rows, stored_rows)) == []
