from concurrent.futures import ThreadPoolExecutor

import pytest

from jobslip.sync import pull
from jobslip.sync.page import MAX_PAGE_BYTES
from jobslip.sync.pull import read_page
from jobslip.sync.schemas import PullResponse
from tests.factories import build_change
from tests.support.records import DELETE, create_all_records


def pull_pages(actor, since=0):
    pages = [actor.send_pull(since).json()]
    while pages[-1]["hasMore"]:
        pages.append(actor.send_pull(pages[-1]["cursor"]).json())
    return pages


def list_rows(*pages):
    return [row for page in pages for rows in page["changes"].values() for row in rows]


def get_latest_version(actor):
    return actor.send_pull().json()["latestVersion"]


def test_response_has_exactly_the_fields_of_the_schema(owner):
    create_all_records(owner)
    response = owner.send_pull()

    parsed = PullResponse.model_validate_json(response.text, strict=True)

    for entity, rows in parsed.changes.model_dump(by_alias=True).items():
        assert rows[0].keys() == response.json()["changes"][entity][0].keys()


def test_pull_returns_only_rows_after_since(owner):
    since = get_latest_version(owner)
    id = owner.save_record("customer", {"name": "Ada"})

    page = owner.send_pull(since).json()

    assert ([row["id"] for row in list_rows(page)], page["cursor"]) == ([id], since + 1)


def test_pull_includes_deleted_rows(owner):
    id = owner.save_record("customer", {"name": "Ada"})
    since = get_latest_version(owner)
    owner.save_record("customer", DELETE, id=id)

    [row] = list_rows(owner.send_pull(since).json())

    assert row["deletedAt"] == DELETE["deletedAt"]


def test_since_beyond_the_latest_version_gives_an_empty_last_page(owner):
    latest_version = get_latest_version(owner)

    page = owner.send_pull(latest_version + 100).json()

    assert (page["changes"], page["cursor"], page["hasMore"]) == ({}, latest_version, False)


def test_pages_are_full_despite_gaps_between_versions(owner, monkeypatch):
    since = get_latest_version(owner)
    ids = [owner.save_record("customer", {"name": "Ada"}) for _ in range(7)]
    for id in ids:
        owner.save_record("customer", {"name": "Edited"}, id=id)
    monkeypatch.setattr(pull, "PAGE_ROW_COUNT", 3)

    pages = pull_pages(owner, since)

    assert [{row["id"] for row in list_rows(page)} for page in pages] == [
        set(ids[:3]),
        set(ids[3:6]),
        set(ids[6:]),
    ]


def test_long_rows_are_split_into_pages_below_the_byte_limit(owner):
    since = get_latest_version(owner)
    for _ in range(3):
        fields = {"name": "Ada", "notes": "x" * 20_000}
        owner.push_changes(*(build_change("customer", fields) for _ in range(80)))

    pages = pull_pages(owner, since)

    assert len(owner.send_pull(since).content) < MAX_PAGE_BYTES
    assert len({row["id"] for row in list_rows(*pages)}) == 240


def test_page_of_several_ranges_has_the_rows_of_a_single_read(owner, monkeypatch):
    create_all_records(owner)
    expected_page = owner.send_pull().json()
    monkeypatch.setattr(pull, "MIN_RANGE_LENGTH", 1)

    page = owner.send_pull().json()

    assert page | {"serverTime": 0} == expected_page | {"serverTime": 0}


def test_large_page_is_not_compressed_for_a_client_without_gzip(owner):
    owner.push_changes(*(build_change("customer", {"name": "Ada"}) for _ in range(200)))
    owner.client.headers["Accept-Encoding"] = "identity"

    response = owner.send_pull()

    assert response.num_bytes_downloaded == len(response.content)


def test_large_page_is_compressed(owner):
    owner.push_changes(*(build_change("customer", {"name": "Ada"}) for _ in range(200)))

    response = owner.send_pull()

    assert response.num_bytes_downloaded < len(response.content) / 3


@pytest.mark.parametrize("min_range_length", [1, pull.MIN_RANGE_LENGTH])
def test_cursor_skips_no_row_of_concurrent_writers(owner, monkeypatch, min_range_length):
    monkeypatch.setattr(pull, "MIN_RANGE_LENGTH", min_range_length)
    cursor = get_latest_version(owner)
    pulled_ids = []
    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(owner.save_record, "customer", {"name": "A"}) for _ in range(120)]
        is_finished = False
        while not is_finished:
            is_finished = all(write.done() for write in writes)
            page = owner.send_pull(cursor).json()
            pulled_ids += [row["id"] for row in list_rows(page)]
            cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(write.result() for write in writes)


def test_short_page_includes_a_write_that_follows_its_bounds(owner, monkeypatch):
    since = get_latest_version(owner)
    owner.save_record("customer", {"name": "Ada"})

    def write_and_read_page(connection, **options):
        owner.save_record("customer", {"name": "Grace"})
        return read_page(connection, **options)

    monkeypatch.setattr(pull, "read_page", write_and_read_page)

    page = owner.send_pull(since).json()

    assert (len(list_rows(page)), page["hasMore"]) == (2, False)
