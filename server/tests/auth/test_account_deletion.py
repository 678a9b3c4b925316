from unittest.mock import patch
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from jobslip.media import service as media_service
from jobslip.media.storage import MediaStorage
from jobslip.models import Base
from tests.invites.requests import send_invite
from tests.support.records import create_all_records, send_upload, upload_image
from tests.support.responses import get_response_error


def delete_account(actor):
    return actor.client.delete("/me", headers=actor.headers)


@pytest.fixture
def apple_headers(build_claims, sign_in):
    response = sign_in("apple", build_claims("apple"), authorizationCode="code-1")
    return {"Authorization": f"Bearer {response.json()['accessToken']}"}


def test_deleted_member_keeps_only_the_name(owner, member):
    delete_account(member)

    record = owner.pull_record("member", member.member_id)
    assert record["name"] == member.user.name
    assert (record["userId"], record["email"], record["active"]) == (None, None, False)


def test_work_of_deleted_member_stays(owner, member):
    job_id = member.create_job()

    delete_account(member)

    assert owner.pull_record("job", job_id)["createdBy"] == str(member.member_id)


def test_removed_member_can_erase_the_address(owner, member):
    owner.save_record("member", {"active": False}, id=member.member_id)

    delete_account(member)

    assert owner.pull_record("member", member.member_id)["email"] is None


def test_tokens_of_deleted_user_are_refused(client, build_claims, sign_in):
    tokens = sign_in("google", build_claims("google")).json()
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}

    assert client.delete("/me", headers=headers).status_code == 204

    assert client.get("/me", headers=headers).status_code == 401
    assert client.post("/auth/refresh", json=tokens).status_code == 401


def test_owner_deletion_leaves_no_data_of_the_workspace(owner, member, session):
    create_all_records(owner)
    send_invite(owner).raise_for_status()

    assert delete_account(owner).status_code == 204

    remaining_table_names = [
        table.name
        for table in Base.metadata.sorted_tables
        if session.scalar(select(func.count()).select_from(table))
    ]
    # Both hold only ids and counts. The remaining user is the member.
    assert set(remaining_table_names) - {"applied_changes", "rate_counters"} == {"users"}


def test_owner_deletion_ends_the_access_of_members(owner, member):
    delete_account(owner)

    assert member.send_pull().json()["errorCode"] == "membership_ended"


def test_owner_deletion_removes_only_its_own_files(owner, other_owner, settings):
    storage = MediaStorage(settings.media_directory)
    for actor in (owner, other_owner):
        storage.write_file(actor.workspace_id, uuid4(), "full", b"image")

    delete_account(owner)

    directory_names = [path.name for path in settings.media_directory.iterdir()]
    assert directory_names == [str(other_owner.workspace_id)]


def test_repeated_deletion_removes_the_files_that_a_failure_left(owner, settings):
    upload_image(owner)
    with patch.object(MediaStorage, "delete_workspace_files", side_effect=OSError):
        delete_account(owner)

    delete_account(owner)

    assert list(settings.media_directory.iterdir()) == []


def test_upload_that_overlaps_the_owners_deletion_is_refused(owner, member, monkeypatch):
    encode_image = media_service.encode_image

    def delete_owner_and_encode(file):
        delete_account(owner)
        return encode_image(file)

    monkeypatch.setattr(media_service, "encode_image", delete_owner_and_encode)

    assert get_response_error(send_upload(member)) == (403, "membership_ended")


def test_deletion_revokes_the_apple_token(client, apple_headers, identity_provider):
    client.delete("/me", headers=apple_headers)

    [form] = identity_provider.apple_server.accepted_forms["/auth/revoke"]
    assert (form["token"], form["token_type_hint"]) == ("refresh-code-1", "refresh_token")


def test_apple_outage_postpones_the_deletion(client, apple_headers, identity_provider):
    identity_provider.apple_server.failure_status_code = 503

    assert client.delete("/me", headers=apple_headers).status_code == 503
    assert client.get("/me", headers=apple_headers).status_code == 200


def test_refused_revocation_does_not_block_the_deletion(client, apple_headers, identity_provider):
    identity_provider.apple_server.failure_status_code = 400

    assert client.delete("/me", headers=apple_headers).status_code == 204


@pytest.mark.parametrize("status_code", [503, 200], ids=["outage", "empty body"])
def test_failed_code_exchange_does_not_block_the_sign_in(
    build_claims, sign_in, identity_provider, status_code
):
    identity_provider.apple_server.failure_status_code = status_code

    assert sign_in("apple", build_claims("apple"), authorizationCode="code-1").status_code == 200
