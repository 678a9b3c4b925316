from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from sqlalchemy import func, update

from jobslip.invites.codes import hash_invite_code
from jobslip.models import Invite, RateCounter
from tests.invites.requests import (
    INVITEE_EMAIL,
    read_latest_code,
    send_acceptance,
    send_invite,
    send_revocation,
)
from tests.support.responses import get_response_error

INVALID_INVITE = (404, "invalid_invite")


@pytest.fixture
def invite(owner):
    return send_invite(owner).json()


@pytest.fixture
def code(invite, client):
    return read_latest_code(client)


@pytest.fixture
def user(factory):
    """A user whose address differs from the invite's."""
    return factory.create_user()


def list_pending_invites(actor):
    return actor.client.get("/me", headers=actor.headers).json()["pendingInvites"]


def send_wrong_codes(actor, count):
    return [send_acceptance(actor, inviteCode="WRONG").status_code for _ in range(count)]


def test_code_works_without_an_email_match(owner, invite, code, user):
    account = send_acceptance(user, inviteCode=code).json()

    assert account["membership"]["memberId"] == invite["memberId"]
    assert owner.pull_record("member", invite["memberId"])["inviteState"] == "accepted"


def test_code_ignores_case_separators_and_look_alikes():
    assert hash_invite_code(" abOl cdIe fghj ") == hash_invite_code("AB01-CD1E-FGHJ")


def test_authoritative_email_matches_in_any_case(invite, factory):
    invitee = factory.create_user(email=INVITEE_EMAIL.upper())

    assert list_pending_invites(invitee) == [
        {"id": invite["id"], "workspaceName": "Test Plumbing", "ownerName": "Test User"}
    ]
    assert send_acceptance(invitee, inviteId=invite["id"]).status_code == 200


@pytest.mark.parametrize(
    "columns",
    [
        {"email": INVITEE_EMAIL, "is_email_authoritative": False},
        {"email": "other@northside.example"},
        {"email": None},
    ],
)
def test_invite_id_needs_an_authoritative_match(columns, invite, factory):
    actor = factory.create_user(**columns)

    assert list_pending_invites(actor) == []
    assert get_response_error(send_acceptance(actor, inviteId=invite["id"])) == INVALID_INVITE


def test_code_admits_one_of_several_concurrent_users(code, factory):
    users = [factory.create_user() for _ in range(6)]

    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(lambda user: send_acceptance(user, inviteCode=code), users)

    assert sorted(response.status_code for response in responses) == [200] + [404] * 5


def test_concurrent_acceptances_give_one_membership(factory, client, user):
    codes = []
    for _ in range(4):
        send_invite(factory.create_owner())
        codes.append(read_latest_code(client))

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda code: send_acceptance(user, inviteCode=code), codes)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 3


def test_expired_code_is_refused(code, user, session):
    session.execute(update(Invite).values(expires_at=func.now()))
    session.commit()

    assert get_response_error(send_acceptance(user, inviteCode=code)) == INVALID_INVITE


def test_revoked_code_is_refused(owner, invite, code, user):
    send_revocation(owner, invite["memberId"])

    assert get_response_error(send_acceptance(user, inviteCode=code)) == INVALID_INVITE


def test_resending_replaces_the_code(owner, invite, code, user, client):
    send_invite(owner, memberId=invite["memberId"])

    assert get_response_error(send_acceptance(user, inviteCode=code)) == INVALID_INVITE
    assert send_acceptance(user, inviteCode=read_latest_code(client)).status_code == 200


def test_code_stays_void_after_removal_and_reactivation(owner, invite, code, user):
    owner.save_record("member", {"active": False}, id=invite["memberId"])
    owner.save_record("member", {"active": True}, id=invite["memberId"])

    assert get_response_error(send_acceptance(user, inviteCode=code)) == INVALID_INVITE


def test_correcting_the_address_voids_the_code(owner, invite, code, user):
    owner.save_record("member", {"email": "right@northside.example"}, id=invite["memberId"])

    assert get_response_error(send_acceptance(user, inviteCode=code)) == INVALID_INVITE


def test_lapsed_pro_admits_nobody(owner, code, user, factory):
    factory.update_workspace(owner, plan_expires_at=datetime.now(UTC))

    assert get_response_error(send_acceptance(user, inviteCode=code)) == (403, "pro_required")


def test_user_with_a_workspace_cannot_accept(code, other_owner):
    assert get_response_error(send_acceptance(other_owner, inviteCode=code)) == (
        409,
        "already_member",
    )


def test_removed_member_can_join_another_workspace(code, other_owner, factory):
    member = factory.create_member(other_owner)
    other_owner.save_record("member", {"active": False}, id=member.member_id)

    assert send_acceptance(member, inviteCode=code).status_code == 200


def test_request_needs_a_code_or_an_id(user):
    assert send_acceptance(user).status_code == 422


def test_ten_wrong_codes_block_even_the_right_one(code, user):
    assert send_wrong_codes(user, 10) == [404] * 10

    assert get_response_error(send_acceptance(user, inviteCode=code)) == (429, "rate_limited")


def test_concurrent_wrong_codes_stop_at_the_limit(user):
    with ThreadPoolExecutor(8) as executor:
        batches = executor.map(lambda _: send_wrong_codes(user, 2), range(8))

    assert sorted(status for batch in batches for status in batch) == [404] * 10 + [429] * 6


def test_wrong_code_limit_ends_with_its_window(code, user, session):
    send_wrong_codes(user, 10)
    session.execute(update(RateCounter).values(expires_at=func.now()))
    session.commit()

    assert send_acceptance(user, inviteCode=code).status_code == 200
