from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, update

from jobslip.invites.codes import hash_invite_code
from jobslip.models import Invite, OutboxMail, RateCounter
from tests.invites.requests import (
    INVITEE_EMAIL,
    list_invites,
    read_latest_code,
    send_invite,
    send_revocation,
)
from tests.support.responses import get_response_error


def test_invite_adds_a_pending_member(owner):
    record = owner.pull_record("member", send_invite(owner).json()["memberId"])

    assert (record["name"], record["email"]) == ("Lee Park", INVITEE_EMAIL)
    assert (record["active"], record["inviteState"]) == (True, "pending")


def test_resending_keeps_the_hourly_rate(owner):
    member_id = send_invite(owner, hourlyRate="42.5").json()["memberId"]

    send_invite(owner, memberId=member_id)

    assert owner.pull_record("member", member_id)["hourlyRate"] == "42.5"


@pytest.mark.parametrize(
    "fields",
    [{"active": False}, {"email": "old@northside.example"}, {"name": "Old"}, {"hourlyRate": "1"}],
)
def test_older_offline_edit_loses_to_the_invite(owner, fields):
    member_id = owner.save_record("member", {"name": "Lee"}, updated_at=1000)
    send_invite(owner, memberId=member_id, hourlyRate="42.5")
    expected = owner.pull_record("member", member_id)

    owner.save_record("member", fields, id=member_id, updated_at=2000)

    assert owner.pull_record("member", member_id) == expected


def test_invite_expires_after_14_days(owner):
    expires_at = datetime.fromisoformat(send_invite(owner).json()["expiresAt"])

    assert round((expires_at - datetime.now(UTC)) / timedelta(hours=1)) == 14 * 24


def test_only_the_hash_of_a_sent_code_is_stored(owner, client, session):
    send_invite(owner)

    assert session.scalar(select(Invite.code_hash)) == hash_invite_code(read_latest_code(client))
    assert session.scalar(select(OutboxMail.body)) is None


def test_member_cannot_invite(member):
    assert get_response_error(send_invite(member)) == (403, "owner_required")


def test_free_plan_cannot_invite(free_owner):
    assert get_response_error(send_invite(free_owner)) == (403, "pro_required")


def test_lapsed_pro_cannot_invite(owner, factory):
    factory.update_workspace(owner, plan_expires_at=datetime.now(UTC))

    assert get_response_error(send_invite(owner)) == (403, "pro_required")


def test_26th_seat_is_refused(owner):
    for index in range(24):
        send_invite(owner, email=f"{index}@northside.example").raise_for_status()

    assert get_response_error(send_invite(owner)) == (403, "seat_limit_reached")


def test_concurrent_invites_stop_at_the_seat_limit(owner, factory):
    factory.update_workspace(owner, seat_limit=4)

    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(
            lambda index: send_invite(owner, email=f"{index}@northside.example"), range(10)
        )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [403] * 7


def test_existing_employee_needs_no_second_seat(owner, factory):
    member_id = owner.save_record("member", {"name": "Lee Park"})
    factory.update_workspace(owner, seat_limit=2)

    assert send_invite(owner, memberId=member_id).json()["memberId"] == member_id


def test_removed_member_needs_a_free_seat(owner, member, factory):
    owner.save_record("member", {"active": False}, id=member.member_id)
    factory.update_workspace(owner, seat_limit=1)

    response = send_invite(owner, memberId=str(member.member_id))

    assert get_response_error(response) == (403, "seat_limit_reached")


def test_address_of_removed_member_reuses_the_member(owner, member):
    owner.save_record("member", {"active": False}, id=member.member_id)

    response = send_invite(owner, email=member.user.email)

    assert response.json()["memberId"] == str(member.member_id)
    assert member.send_pull().status_code == 403


def test_address_is_invited_once_in_any_case(owner):
    send_invite(owner)

    assert get_response_error(send_invite(owner, email=INVITEE_EMAIL.upper())) == (
        409,
        "already_invited",
    )


def test_login_cannot_be_replaced_by_an_invite(owner):
    assert get_response_error(send_invite(owner, memberId=str(owner.member_id))) == (
        409,
        "already_invited",
    )


def test_member_of_another_workspace_is_not_found(owner, other_owner):
    member_id = other_owner.save_record("member", {"name": "Lee Park"})

    assert get_response_error(send_invite(owner, memberId=member_id)) == (404, "not_found")


@pytest.mark.parametrize(
    "email",
    ["lee", "a@b.example,c.example", "a@b.example\r\nBcc:c", "=?utf-8?q?a?=@b.example"],
)
def test_unusable_address_is_refused(email, owner):
    response = send_invite(owner, email=email)

    assert (response.status_code, response.json()["field"]) == (422, "email")


def test_101st_invite_of_a_day_is_refused(owner, session):
    member_id = send_invite(owner).json()["memberId"]
    session.execute(update(RateCounter).values(event_count=99))
    session.commit()

    assert send_invite(owner, memberId=member_id).status_code == 200
    assert get_response_error(send_invite(owner, memberId=member_id)) == (429, "rate_limited")


def test_revoking_a_resent_invite_frees_its_seat(owner):
    member_id = send_invite(owner).json()["memberId"]
    send_invite(owner, memberId=member_id)

    send_revocation(owner, member_id)

    record = owner.pull_record("member", member_id)
    assert (record["active"], record["inviteState"]) == (False, "revoked")


def test_revoking_keeps_an_existing_employee_on_the_team(owner):
    member_id = owner.save_record("member", {"name": "Lee Park"})
    send_invite(owner, memberId=member_id)

    send_revocation(owner, member_id)

    assert owner.pull_record("member", member_id)["active"] is True


def test_invite_of_another_workspace_cannot_be_revoked(owner, other_owner):
    member_id = send_invite(other_owner).json()["memberId"]

    assert get_response_error(send_revocation(owner, member_id)) == (404, "invalid_invite")


def test_list_holds_only_the_invites_of_the_workspace(owner, other_owner):
    send_invite(other_owner)
    invite = send_invite(owner).json()

    assert [(row["id"], row["mailState"]) for row in list_invites(owner)] == [
        (invite["id"], "sent")
    ]
