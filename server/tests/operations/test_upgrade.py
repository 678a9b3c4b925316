"""Opens the database and the media of each release under `tests/fixtures` with today's code.

A release directory is never edited. `database.sql` is `pg_dump --inserts --no-owner`, and
`expected.json` holds the owner's ids and what a pull returned at the time.
"""

import json
import shutil
from io import BytesIO
from pathlib import Path

import psycopg
import pytest
from fastapi.testclient import TestClient
from PIL import Image

from dev.app import create_app_with_fakes
from jobslip.auth.tokens import create_access_token
from jobslip.migrations import migrate_database
from jobslip.settings import Settings
from tests.factories import Actor

RELEASE_DIRECTORIES = sorted((Path(__file__).parents[1] / "fixtures").glob("release_*"))


@pytest.fixture(scope="module", params=RELEASE_DIRECTORIES, ids=lambda path: path.name)
def release_directory(request):
    return request.param


@pytest.fixture(scope="module")
def expected(release_directory):
    return json.loads((release_directory / "expected.json").read_bytes())


@pytest.fixture
def upgraded_owner(release_directory, expected, empty_database_url, tmp_path):
    with psycopg.connect(empty_database_url) as connection:
        connection.execute((release_directory / "database.sql").read_text(encoding="utf-8"))
    migrate_database(empty_database_url)
    media_directory = shutil.copytree(release_directory / "media", tmp_path / "media")
    settings = Settings(database_url=empty_database_url, media_directory=media_directory)
    with TestClient(create_app_with_fakes(settings)) as client:
        token = create_access_token(expected["userId"], client.app.state.auth.settings)
        yield Actor(client, None, token, expected["workspaceId"])


def test_every_record_keeps_its_values(upgraded_owner, expected):
    changes = upgraded_owner.send_pull().json()["changes"]

    for entity, expected_rows in expected["changes"].items():
        rows_by_id = {row["id"]: row for row in changes[entity]}
        for expected_row in expected_rows:
            assert rows_by_id[expected_row["id"]].items() >= expected_row.items()


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
def test_photo_is_still_served(upgraded_owner, expected, variant):
    url = f"{expected['changes']['photo'][0]['remoteUrl']}?variant={variant}"

    response = upgraded_owner.client.get(url, headers=upgraded_owner.headers)

    assert Image.open(BytesIO(response.content)).size == (40, 30)


def test_job_numbers_continue(upgraded_owner, expected):
    job = upgraded_owner.pull_record("job", upgraded_owner.create_job())

    assert job["number"] == len(expected["changes"]["job"]) + 1


def test_stale_edit_still_loses(upgraded_owner, expected):
    customer = expected["changes"]["customer"][0]

    upgraded_owner.save_record("customer", {"name": "Stale"}, id=customer["id"], updated_at=1)

    assert upgraded_owner.pull_record("customer", customer["id"])["name"] == customer["name"]
