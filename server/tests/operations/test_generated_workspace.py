"""The benchmarks write their workspace past the API, so it must follow the schema by itself."""

import pytest

from benchmarks.workspace import generate_workspace
from jobslip.media.storage import MediaStorage
from jobslip.sync.pull import read_page
from jobslip.sync.schemas import PullResponse

CHILD_ENTITIES = ("task", "material_line", "time_entry", "trip", "note", "photo")


@pytest.fixture
def changes(session, tmp_path):
    workspace = generate_workspace(session, MediaStorage(tmp_path), job_count=3, seed=1)
    page = read_page(session.connection(), workspace_id=workspace.id, since=0)
    return PullResponse.model_validate_json(page.serialize_response(), strict=True).changes


def test_each_job_has_20_child_records(changes):
    job_ids = [row.job_id for entity in CHILD_ENTITIES for row in getattr(changes, entity)]

    assert [job_ids.count(job.id) for job in changes.job] == [20, 20, 20]
