from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

from tests.factories import build_change
from tests.support.records import DELETE, RESTORE


def create_jobs(actor, job_count):
    fields = actor.build_job_fields()
    changes = [build_change("job", fields) for _ in range(job_count)]
    actor.push_changes(*changes)
    return [change["id"] for change in changes]


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
    return [future.result() for future in futures]


def test_concurrent_pushes_cannot_pass_the_job_limit(free_owner):
    fields = free_owner.build_job_fields()

    results = run_concurrently(*[lambda: free_owner.push_change("job", fields)] * 24)

    assert sorted(result["statusCode"] for result in results) == [200] * 10 + [403] * 14
    assert sorted(job["number"] for job in free_owner.pull_records("job")) == list(range(1, 11))


def test_concurrent_pushes_and_invites_cannot_pass_the_seat_limit(client, factory, owner):
    factory.update_workspace(owner, seat_limit=5)

    def add_employee():
        return owner.push_change("member", {"name": "Jo"}).get("errorCode")

    def send_invite():
        body = {"name": "Jo", "email": f"{uuid4().hex}@example.com"}
        return client.post("/invites", json=body, headers=owner.headers).json().get("errorCode")

    error_codes = run_concurrently(*[add_employee, send_invite] * 10)

    assert Counter(error_codes) == {None: 4, "seat_limit_reached": 16}
    assert len(owner.pull_records("member")) == 5


def test_more_concurrent_requests_than_threads_all_complete(owner):
    responses = run_concurrently(*[owner.send_pull, owner.send_push] * 50)

    assert {response.status_code for response in responses} == {200}


def test_restore_counts_as_a_creation(free_owner):
    [deleted_id] = create_jobs(free_owner, 1)
    free_owner.save_record("job", DELETE, id=deleted_id)
    create_jobs(free_owner, 10)

    assert free_owner.push_change("job", RESTORE, id=deleted_id)["errorCode"] == "job_limit_reached"


def test_free_plan_has_no_seat_for_an_employee(free_owner):
    assert free_owner.push_change("member", {"name": "Jo"})["errorCode"] == "seat_limit_reached"


def test_reactivation_needs_a_free_seat(factory, owner, member):
    owner.save_record("member", {"active": False}, id=member.member_id)
    factory.update_workspace(owner, seat_limit=1)

    result = owner.push_change("member", {"active": True}, id=member.member_id)

    assert result["errorCode"] == "seat_limit_reached"


def test_lapsed_plan_refuses_only_new_jobs_and_members(factory, owner, member):
    job_ids = create_jobs(owner, 12)
    factory.update_workspace(owner, plan_expires_at=datetime(2020, 1, 1, tzinfo=UTC))

    results = [
        owner.push_change("job", owner.build_job_fields()),
        owner.push_change("member", {"name": "Jo"}),
        member.push_change("job", {"issue": "Edited"}, id=job_ids[11]),
    ]

    error_codes = [result.get("errorCode") for result in results]
    assert error_codes == ["job_limit_reached", "seat_limit_reached", None]
