"""Sync does not depend on the time zone or the date style that the database defaults to."""

import pytest

from tests.support.records import build_time_entry_fields, create_all_records


@pytest.fixture
def app(app, monkeypatch):
    """An app whose new connections start with these defaults."""
    monkeypatch.setenv("PGTZ", "America/New_York")
    monkeypatch.setenv("PGDATESTYLE", "German, DMY")
    return app


def test_time_entry_across_the_end_of_daylight_saving_time_can_be_edited(owner):
    # In New York, these are 01:45 and the 01:15 that follows it.
    times = {"start": "2026-11-01T05:45:00.000Z", "end": "2026-11-01T06:15:00.000Z"}
    id = owner.save_record("timeEntry", build_time_entry_fields(owner, owner.create_job()) | times)

    assert owner.push_change("timeEntry", {"note": "Edited"}, id=id)["statusCode"] == 200


def test_pull_returns_the_values_that_were_pushed(owner):
    for entity, (id, fields) in create_all_records(owner).items():
        assert fields.items() <= owner.pull_record(entity, id).items()
