import time
from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update
from structlog.testing import capture_logs

from jobslip.enums import EntityName
from jobslip.models import AppliedChange
from jobslip.sync.applied_changes import prune_applied_changes
from tests.factories import build_change
from tests.support.records import (
    DELETE,
    build_creation_fields,
    build_time_entry_fields,
    create_all_records,
    format_instant,
    get_error,
    read_state,
)

DAY_MS = 86_400_000


def test_every_entity_reads_back_as_it_was_pushed(owner):
    records = create_all_records(owner)

    assert set(records) == set(EntityName)
    for entity, (id, fields) in records.items():
        record = owner.pull_record(entity, id)
        assert {name: record[name] for name in fields} == fields


def test_edits_of_different_fields_both_survive(owner, member):
    id = owner.save_record("customer", {"name": "Ada"}, updated_at=1000)
    owner.save_record("customer", {"phone": "1"}, id=id, updated_at=3000)
    member.save_record("customer", {"notes": "Gate"}, id=id, updated_at=2000)

    customer = owner.pull_record("customer", id)
    assert (customer["phone"], customer["notes"]) == ("1", "Gate")


@pytest.mark.parametrize(
    ("second_timestamp", "expected_name"), [(999, "First"), (1000, "Second"), (1001, "Second")]
)
def test_later_timestamp_wins_and_later_arrival_wins_a_tie(owner, second_timestamp, expected_name):
    id = owner.save_record("customer", {"name": "First"}, updated_at=1000)
    owner.save_record("customer", {"name": "Second"}, id=id, updated_at=second_timestamp)

    assert owner.pull_record("customer", id)["name"] == expected_name


def test_future_timestamp_is_clamped_to_server_time(owner):
    tomorrow = int(time.time() * 1000) + DAY_MS
    id = owner.save_record("customer", {"name": "Fast clock"}, updated_at=tomorrow)
    owner.save_record("customer", {"name": "Correct clock"}, id=id)

    assert owner.pull_record("customer", id)["name"] == "Correct clock"


def test_grouped_fields_share_one_timestamp(owner):
    fields = build_time_entry_fields(owner, owner.create_job())
    id = owner.save_record("timeEntry", fields, updated_at=1000)
    owner.save_record("timeEntry", {"end": format_instant("10:00")}, id=id, updated_at=3000)
    owner.save_record("timeEntry", {"start": format_instant("11:00")}, id=id, updated_at=2000)

    entry = owner.pull_record("timeEntry", id)
    assert (entry["start"], entry["end"]) == (format_instant("09:00"), format_instant("10:00"))


def test_edit_does_not_restore_a_deleted_record(owner):
    job_id = owner.create_job()
    owner.save_record("job", DELETE, id=job_id)
    owner.save_record("job", {"issue": "Edited later"}, id=job_id)

    assert owner.pull_record("job", job_id)["deletedAt"] == DELETE["deletedAt"]


def test_created_at_is_the_time_of_the_change_on_the_device(owner):
    fields = {"jobId": owner.create_job(), "text": "Offline"}
    created_at = "2025-06-01T08:00:00.250Z"
    timestamp = round(datetime.fromisoformat(created_at).timestamp() * 1000)

    id = owner.save_record("note", fields, updated_at=timestamp)

    assert owner.pull_record("note", id)["createdAt"] == created_at


def test_instant_with_offset_reads_back_in_utc(owner):
    fields = build_time_entry_fields(owner, owner.create_job())
    id = owner.save_record("timeEntry", fields | {"start": "2027-01-15T01:00:00-08:00"})

    assert owner.pull_record("timeEntry", id)["start"] == format_instant("09:00")


def test_jobs_are_numbered_in_push_order(owner):
    fields = owner.build_job_fields()
    changes = [build_change("job", fields) for _ in range(3)]

    job_numbers = owner.send_push(*changes).json()["jobNumbers"]

    assert [job_numbers[change["id"]] for change in changes] == [1, 2, 3]


def test_replay_writes_nothing_and_returns_the_same_job_number(owner):
    change = build_change("job", owner.build_job_fields())
    first = owner.send_push(change).json()

    second = owner.send_push(change).json()

    assert second | {"serverTime": 0} == first | {"serverTime": 0}


def test_change_repeated_within_one_push_is_applied_once(owner):
    creation = build_change("customer", {"name": "Old"}, updated_at=1000)
    edit = build_change("customer", {"name": "New"}, id=creation["id"], updated_at=1000)

    owner.push_changes(creation, edit, creation)

    assert [customer["name"] for customer in owner.pull_records("customer")] == ["New"]


def test_row_written_twice_by_one_push_violates_no_constraint(owner):
    # The rule for a running timer writes the pending rows before it queries.
    fields = build_time_entry_fields(owner, owner.create_job()) | {"end": None}
    creation = build_change("timeEntry", fields)
    edit = build_change("timeEntry", {"note": "Edited"}, id=creation["id"])

    with capture_logs() as logs:
        owner.push_changes(creation, edit)

    assert "push_refused_by_database" not in [entry["event"] for entry in logs]
    assert owner.pull_record("timeEntry", creation["id"])["note"] == "Edited"


def test_push_that_edits_the_workspace_saves_its_counters_too(owner):
    job = build_change("job", owner.build_job_fields())
    edit = build_change("workspace", {"name": "Renamed"}, id=owner.workspace_id)

    version = owner.send_push(edit, job).json()["version"]

    page = owner.send_pull().json()
    assert (page["latestVersion"], page["changes"]["workspace"][0]["name"]) == (version, "Renamed")
    assert owner.pull_record("job", owner.create_job())["number"] == 2


def test_rejected_change_can_be_retried_with_its_change_id(owner):
    job = build_change("job", owner.build_job_fields())
    note = build_change("note", {"jobId": job["id"], "text": "Early"})

    results = owner.push_changes(note, job, note)

    assert [result["statusCode"] for result in results] == [404, 200, 200]


def test_bad_changes_do_not_block_the_others(owner):
    results = owner.push_changes(
        build_change("customer", {"name": "Before"}),
        build_change("customer", {"name": "NUL\x00"}),
        build_change("task", {"jobId": str(uuid4()), "title": "Orphan", "order": 1}),
        build_change("invoice", {}),
        build_change("customer", {"name": "After"}),
    )

    assert [get_error(result) for result in results] == [
        (None, None),
        ("validation_failed", "name"),
        ("reference_not_found", "jobId"),
        ("validation_failed", "entity"),
        (None, None),
    ]
    assert {customer["name"] for customer in owner.pull_records("customer")} == {"Before", "After"}


@pytest.mark.usefixtures("refusing_constraint")
def test_change_that_the_database_refuses_is_rejected_alone_and_takes_no_number(owner):
    fields = owner.build_job_fields()
    changes = [build_change("job", fields | {"issue": issue}) for issue in ("a", "refused", "b")]

    body = owner.send_push(*changes).json()

    assert [result["statusCode"] for result in body["results"]] == [200, 422, 200]
    assert body["jobNumbers"] == {changes[0]["id"]: 1, changes[2]["id"]: 2}


def test_update_of_unknown_record_is_not_found(owner):
    assert get_error(owner.push_change("task", {"done": True})) == ("record_not_found", "jobId")


def test_job_id_is_writable_only_at_creation(owner):
    id = owner.save_record("note", {"jobId": owner.create_job(), "text": "Here"})

    result = owner.push_change("note", {"jobId": owner.create_job()}, id=id)

    assert get_error(result) == ("field_not_writable", "jobId")


@pytest.mark.parametrize(
    ("entity", "field", "value"),
    [
        ("customer", "name", " "),
        ("customer", "name", None),
        ("customer", "name", "x" * 201),
        ("customer", "notes", "x" * 20_001),
        ("customer", "email", "not an address"),
        ("status", "name", "x" * 31),
        ("status", "order", 1.5),
        ("job", "deadline", "2027-02-30"),
        ("job", "deadline", 0),
        ("job", "signedAt", None),
        ("job", "signatureUrl", "https://example.com/signature.png"),
        ("materialLine", "quantity", "0.000"),
        ("materialLine", "quantity", "1.0001"),
        ("materialLine", "unitPrice", "-1"),
        ("materialLine", "unitPrice", "1000000000"),
        ("materialLine", "unitPrice", "NaN"),
        ("materialLine", "unitPrice", 12.5),
        ("timeEntry", "end", format_instant("09:00")),
        ("timeEntry", "start", "2027-01-15T09:00:00"),
        ("trip", "endOdometer", "1150"),
        ("trip", "startOdometer", "1.25"),
        ("trip", "endAt", format_instant("08:00")),
    ],
    ids=lambda value: str(value)[:24],
)
def test_invalid_value_is_rejected_with_its_field_name(owner, entity, field, value):
    fields = build_creation_fields(owner)[entity] | {field: value}

    assert get_error(owner.push_change(entity, fields)) == ("validation_failed", field)


def test_push_with_old_restore_generation_applies_nothing(factory, owner):
    factory.update_workspace(owner, restore_generation=7)
    state = read_state(owner)

    response = owner.send_push(build_change("customer", {"name": "Ada"}), restoreGeneration=0)

    assert response.json()["errorCode"] == "restore_generation_changed"
    assert read_state(owner) == state


def test_pruning_keeps_change_ids_younger_than_60_days(owner, session):
    change_ids = {}
    for age_days in (59, 61):
        change_ids[age_days] = owner.push_change("customer", {"name": "Ada"})["changeId"]
        applied_at = func.now() - func.make_interval(0, 0, 0, age_days)
        statement = update(AppliedChange).filter_by(change_id=change_ids[age_days])
        session.execute(statement.values(applied_at=applied_at))

    prune_applied_changes(session)

    assert [str(id) for id in session.scalars(select(AppliedChange.change_id))] == [change_ids[59]]
