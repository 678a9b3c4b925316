import time
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import func, select, update

from jobslip.auth.tokens import create_access_token, decode_access_token, hash_secret
from jobslip.errors import ApiError
from jobslip.models import RefreshToken


@pytest.fixture
def refresh_token(build_claims, sign_in):
    return sign_in("google", build_claims("google")).json()["refreshToken"]


def send_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def rotate_token(client, refresh_token):
    return send_refresh(client, refresh_token).raise_for_status().json()["refreshToken"]


def test_refresh_gives_a_working_access_token(client, refresh_token, fetch_user):
    assert fetch_user(send_refresh(client, refresh_token))["name"] == "Sam Carter"


def test_refresh_token_is_stored_as_a_hash(refresh_token, session):
    assert session.scalar(select(RefreshToken.token_hash)) == hash_secret(refresh_token)


def test_refresh_can_be_repeated_after_a_lost_response(client, refresh_token):
    rotate_token(client, refresh_token)

    assert send_refresh(client, rotate_token(client, refresh_token)).status_code == 200


def test_first_of_two_successors_works(client, refresh_token):
    first_successor = rotate_token(client, refresh_token)
    rotate_token(client, refresh_token)

    assert send_refresh(client, first_successor).status_code == 200


def test_using_a_successor_ends_its_parent_and_siblings(client, refresh_token):
    sibling = rotate_token(client, refresh_token)

    rotate_token(client, rotate_token(client, refresh_token))

    assert send_refresh(client, refresh_token).status_code == 401
    assert send_refresh(client, sibling).status_code == 401


def test_expired_refresh_token_is_refused(client, refresh_token, session):
    session.execute(update(RefreshToken).values(expires_at=func.now()))
    session.commit()

    assert send_refresh(client, refresh_token).json()["errorCode"] == "invalid_token"


def test_sign_out_ends_every_token_of_the_device(client, refresh_token):
    successor = rotate_token(client, refresh_token)

    client.post("/auth/sign-out", json={"refreshToken": successor})

    assert send_refresh(client, refresh_token).status_code == 401
    assert send_refresh(client, successor).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client, refresh_token, build_claims, sign_in):
    other_token = sign_in("google", build_claims("google")).json()["refreshToken"]

    client.post("/auth/sign-out", json={"refreshToken": refresh_token})

    assert send_refresh(client, other_token).status_code == 200


def test_sign_out_with_unknown_token_succeeds(client):
    assert client.post("/auth/sign-out", json={"refreshToken": "unknown"}).status_code == 204


def test_expired_access_token_is_refused(app, client, owner):
    lifetime = timedelta(seconds=-1)
    owner.access_token = create_access_token(
        owner.user.id, app.state.auth.settings, lifetime=lifetime
    )

    assert client.get("/me", headers=owner.headers).json()["errorCode"] == "invalid_token"


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
def test_access_token_with_foreign_signature_is_refused(key, algorithm, client, owner):
    claims = jwt.decode(owner.access_token, options={"verify_signature": False})
    owner.access_token = jwt.encode(claims, key, algorithm)

    assert client.get("/me", headers=owner.headers).status_code == 401


def test_account_names_the_membership(client, member):
    assert client.get("/me", headers=member.headers).json()["membership"] == {
        "workspaceId": str(member.workspace_id),
        "workspaceName": "Test Plumbing",
        "memberId": str(member.member_id),
        "role": "member",
    }


def test_access_token_that_was_accepted_is_refused_once_it_expires(app):
    settings = app.state.auth.settings
    token = create_access_token(uuid4(), settings, lifetime=timedelta(seconds=2))
    expires_at = decode_access_token(token, settings).expires_at

    time.sleep(expires_at.timestamp() - time.time() + 0.01)

    with pytest.raises(ApiError, match="expired"):
        decode_access_token(token, settings)
