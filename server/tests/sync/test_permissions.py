import pytest
from sqlalchemy import update

from jobslip.enums import InviteState
from jobslip.models import Member
from tests.support.records import DELETE, build_time_entry_fields, create_all_records, get_error


def test_member_edits_only_shared_entities_among_the_owners_records(owner, member):
    error_codes = {
        entity: member.push_change(entity, fields, id=id).get("errorCode")
        for entity, (id, fields) in create_all_records(owner).items()
    }

    assert error_codes == {
        **dict.fromkeys(["workspace", "member", "label", "status", "vehicle"], "owner_required"),
        **dict.fromkeys(["timeEntry", "trip", "note"], "permission_denied"),
        **dict.fromkeys(["customer", "job", "task", "materialLine", "photo"], None),
    }


def test_member_deletes_only_jobs_that_they_created(owner, member):
    results = [
        member.push_change("job", DELETE, id=creator.create_job()) for creator in (member, owner)
    ]

    assert [result["statusCode"] for result in results] == [200, 403]


def test_time_entry_is_edited_by_its_author_its_employee_and_the_owner(factory, owner):
    author, employee, colleague = (factory.create_member(owner) for _ in range(3))
    id = author.save_record("timeEntry", build_time_entry_fields(employee, owner.create_job()))

    results = [
        actor.push_change("timeEntry", {"note": "Edited"}, id=id)
        for actor in (author, employee, owner, colleague)
    ]

    assert [result["statusCode"] for result in results] == [200, 200, 200, 403]


def test_rights_come_from_the_stored_row(owner, member):
    id = owner.save_record("timeEntry", build_time_entry_fields(owner, owner.create_job()))

    result = member.push_change("timeEntry", {"memberId": str(member.member_id)}, id=id)

    assert result["errorCode"] == "permission_denied"


def test_author_is_the_caller(owner, member):
    id = member.save_record("timeEntry", build_time_entry_fields(owner, owner.create_job()))

    assert owner.pull_record("timeEntry", id)["createdBy"] == str(member.member_id)


def test_server_controlled_fields_are_not_writable(owner):
    records = create_all_records(owner)
    protected_fields = {
        "workspace": ["plan", "seatLimit", "deletedAt", "version", "latest_version"],
        "member": ["role", "userId", "inviteState", "workspaceId", "deletedAt"],
        "label": ["key", "deletedAt"],
        "job": ["number", "createdBy", "createdAt", "id", "deleted_at"],
        "materialLine": ["addedBy"],
        "timeEntry": ["createdBy"],
        "trip": ["createdBy"],
        "photo": ["takenBy"],
        "note": ["createdBy"],
    }

    for entity, fields in protected_fields.items():
        for field in fields:
            result = owner.push_change(entity, {field: "pro"}, id=records[entity][0])
            assert get_error(result) == ("field_not_writable", field)


@pytest.mark.parametrize(
    ("entity", "fields"),
    [("label", {"text": "A", "pluralText": "As"}), ("workspace", {"name": "A", "currency": "USD"})],
)
def test_sync_cannot_create(owner, entity, fields):
    assert owner.push_change(entity, fields)["errorCode"] == "record_not_found"


def test_owner_cannot_be_deactivated(owner):
    result = owner.push_change("member", {"active": False}, id=owner.member_id)

    assert get_error(result) == ("permission_denied", "active")


def test_email_of_a_member_with_a_login_is_not_writable(owner, member):
    result = owner.push_change("member", {"email": "new@example.com"}, id=member.member_id)

    assert get_error(result) == ("field_not_writable", "email")


def test_removing_a_pending_member_revokes_the_invite(owner, session):
    id = owner.save_record("member", {"name": "Jo"})
    session.execute(update(Member).filter_by(id=id).values(invite_state=InviteState.PENDING))
    session.commit()

    owner.save_record("member", {"active": False}, id=id)

    assert owner.pull_record("member", id)["inviteState"] == "revoked"


def test_reactivated_member_regains_access(owner, member):
    for active in (False, True):
        owner.save_record("member", {"active": active}, id=member.member_id)

    assert member.send_pull().status_code == 200


def test_reactivated_member_who_joined_another_workspace_loses_the_login(client, owner, member):
    owner.save_record("member", {"active": False}, id=member.member_id)
    client.post("/workspaces", json={"name": "Own", "currency": "USD"}, headers=member.headers)

    owner.save_record("member", {"active": True}, id=member.member_id)

    record = owner.pull_record("member", member.member_id)
    assert (record["active"], record["userId"], record["inviteState"]) == (True, None, None)
