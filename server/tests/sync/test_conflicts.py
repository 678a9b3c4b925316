"""How changes that were made offline meet what happened on the server meanwhile."""

import pytest

from tests.factories import build_change
from tests.support.records import (
    DELETE,
    RESTORE,
    build_creation_fields,
    build_time_entry_fields,
    format_instant,
    get_error,
)


def start_timer(actor, job_id, start, **options):
    fields = build_time_entry_fields(actor, job_id, start, end=None)
    return actor.save_record("timeEntry", fields, **options)


def test_work_logged_on_a_deleted_job_is_stored_and_the_job_stays_deleted(owner, member):
    job_id = owner.create_job()
    owner.save_record("job", DELETE, id=job_id)

    entry_id = member.save_record("timeEntry", build_time_entry_fields(member, job_id))

    assert owner.pull_record("timeEntry", entry_id)["deletedAt"] is None
    assert owner.pull_record("job", job_id)["deletedAt"] is not None


def test_restored_job_keeps_its_number_and_its_work(owner):
    job_id = owner.create_job()
    entry_id = owner.save_record("timeEntry", build_time_entry_fields(owner, job_id))
    owner.save_record("job", DELETE, id=job_id)

    owner.save_record("job", RESTORE, id=job_id)

    job = owner.pull_record("job", job_id)
    assert (job["number"], job["deletedAt"]) == (1, None)
    assert owner.pull_record("timeEntry", entry_id)["deletedAt"] is None


@pytest.mark.parametrize("arrival_order", [("09:00", "09:30"), ("09:30", "09:00")])
def test_earlier_timer_ends_where_the_later_one_starts(owner, arrival_order):
    job_id = owner.create_job()
    for start in arrival_order:
        start_timer(owner, job_id, start)

    assert {entry["start"]: entry["end"] for entry in owner.pull_records("timeEntry")} == {
        format_instant("09:00"): format_instant("09:30"),
        format_instant("09:30"): None,
    }


def test_timers_in_one_push_leave_one_running(owner):
    job_id = owner.create_job()
    timers = [build_time_entry_fields(owner, job_id, f"0{hour}:00", None) for hour in (7, 8, 9)]

    owner.push_changes(*(build_change("timeEntry", fields) for fields in timers))

    ends = {entry["end"] for entry in owner.pull_records("timeEntry")}
    assert ends == {format_instant("08:00"), format_instant("09:00"), None}


def test_one_of_two_timers_with_equal_starts_is_deleted(owner):
    job_id = owner.create_job()
    first_id = start_timer(owner, job_id, "09:00")
    start_timer(owner, job_id, "09:00")

    entries = owner.pull_records("timeEntry")
    assert [entry["id"] for entry in entries if not entry["deletedAt"]] == [first_id]


def test_timers_of_different_members_both_run(owner, member):
    job_id = owner.create_job()
    start_timer(owner, job_id, "09:00")
    start_timer(member, job_id, "09:30")

    assert [entry["end"] for entry in owner.pull_records("timeEntry")] == [None, None]


def test_real_stop_overrides_the_end_that_the_server_set(owner):
    job_id = owner.create_job()
    id = start_timer(owner, job_id, "09:00", updated_at=1000)
    start_timer(owner, job_id, "09:30", updated_at=3000)

    stopped = build_time_entry_fields(owner, job_id, "09:00", "09:10")
    owner.save_record("timeEntry", stopped, id=id, updated_at=2000)

    assert owner.pull_record("timeEntry", id)["end"] == format_instant("09:10")


def test_job_saved_into_a_deleted_status_moves_to_the_first_status(owner):
    first_id, second_id, *_ = owner.get_status_ids()
    owner.save_record("status", DELETE, id=first_id)

    job_id = owner.create_job(statusId=first_id)

    assert owner.pull_record("job", job_id)["statusId"] == second_id


def test_job_restored_into_a_deleted_status_moves_to_the_first_status(owner):
    first_id, *_, last_id = owner.get_status_ids()
    job_id = owner.create_job(statusId=last_id)
    owner.save_record("job", DELETE, id=job_id)
    owner.save_record("status", DELETE, id=last_id)

    owner.save_record("job", RESTORE, id=job_id)

    assert owner.pull_record("job", job_id)["statusId"] == first_id


def test_saved_job_restores_its_deleted_customer(owner):
    fields = owner.build_job_fields()
    owner.save_record("customer", DELETE, id=fields["customerId"])

    owner.save_record("job", fields)

    assert owner.pull_record("customer", fields["customerId"])["deletedAt"] is None


def test_restored_job_restores_its_deleted_customer(owner):
    fields = owner.build_job_fields()
    job_id = owner.save_record("job", fields)
    owner.save_record("job", DELETE, id=job_id)
    owner.save_record("customer", DELETE, id=fields["customerId"])

    owner.save_record("job", RESTORE, id=job_id)

    assert owner.pull_record("customer", fields["customerId"])["deletedAt"] is None


def test_last_status_cannot_be_deleted(owner):
    changes = [build_change("status", DELETE, id=id) for id in owner.get_status_ids()]

    results = owner.push_changes(*changes)

    assert [result.get("errorCode") for result in results] == [None, None, None, "last_status"]


@pytest.mark.parametrize("entity", ["status", "customer"])
def test_record_that_has_jobs_cannot_be_deleted(owner, entity):
    fields = owner.build_job_fields()

    _, result = owner.push_changes(
        build_change("job", fields), build_change(entity, DELETE, id=fields[f"{entity}Id"])
    )

    assert (result["statusCode"], result["errorCode"]) == (409, f"{entity}_in_use")


def test_eleventh_free_job_and_its_work_wait_while_other_changes_apply(free_owner):
    fields = free_owner.build_job_fields()
    jobs = [build_change("job", fields) for _ in range(11)]
    note = build_change("note", {"jobId": jobs[10]["id"], "text": "Waiting"})
    edit = build_change("job", {"issue": "Still editable"}, id=jobs[0]["id"])

    results = free_owner.push_changes(*jobs, note, edit)

    assert [get_error(result)[0] for result in results[9:]] == [
        None,
        "job_limit_reached",
        "reference_not_found",
        None,
    ]


def test_waiting_job_applies_with_a_new_number_once_there_is_room(free_owner):
    fields = free_owner.build_job_fields()
    jobs = [build_change("job", fields) for _ in range(11)]
    free_owner.push_changes(*jobs)
    free_owner.save_record("job", DELETE, id=jobs[9]["id"])

    assert free_owner.send_push(jobs[10]).json()["jobNumbers"] == {jobs[10]["id"]: 11}


def test_trip_in_an_archived_vehicle_is_accepted(owner):
    fields = build_creation_fields(owner)["trip"]
    owner.save_record("vehicle", {"archived": True}, id=fields["vehicleId"])

    trip_id = owner.save_record("trip", fields)

    assert owner.pull_record("trip", trip_id)["vehicleId"] == fields["vehicleId"]


def test_time_for_a_removed_member_is_attributed_to_them(owner, member):
    owner.save_record("member", {"active": False}, id=member.member_id)

    entry_id = owner.save_record("timeEntry", build_time_entry_fields(member, owner.create_job()))

    assert owner.pull_record("timeEntry", entry_id)["memberId"] == str(member.member_id)


def test_removed_member_learns_it_at_the_next_sync(owner, member):
    owner.save_record("member", {"active": False}, id=member.member_id)

    response = member.send_push(build_change("customer", {"name": "Unsent"}))

    assert (response.status_code, response.json()["errorCode"]) == (403, "membership_ended")
