import json
from dataclasses import replace

import pytest

from jobslip.enums import EntityName
from jobslip.sync.page import MAX_PAGE_BYTES, Page, join_pages


def build_page(version, entity=EntityName.TASK):
    """Build the page that holds only the row with `version`."""
    fragment = json.dumps({"version": version}).encode()
    return Page(
        since=version - 1,
        cursor=version,
        latest_version=3,
        restore_generation=0,
        fragments_by_entity={entity: [fragment]},
        byte_count=len(fragment),
    )


def test_consecutive_pages_of_one_state_are_joined():
    page = join_pages(build_page(1), [build_page(2, EntityName.JOB), build_page(3)])

    frame = json.loads(page.serialize_frame())

    assert (frame["since"], frame["cursor"], frame["hasMore"]) == (0, 3, False)
    assert frame["changes"] == {"job": [{"version": 2}], "task": [{"version": 1}, {"version": 3}]}


@pytest.mark.parametrize(
    "second_page",
    [
        pytest.param(replace(build_page(2), latest_version=4), id="read after a write"),
        pytest.param(replace(build_page(2), byte_count=MAX_PAGE_BYTES), id="over the byte limit"),
        pytest.param(build_page(3), id="after a gap"),
        pytest.param(None, id="workspace deleted"),
    ],
)
def test_join_ends_before_a_page_that_cannot_continue_it(second_page):
    assert join_pages(build_page(1), [second_page, build_page(3)]) == build_page(1)
