"""Calls every operation of the OpenAPI file as each kind of caller."""

from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest
from fastapi.routing import iter_route_contexts
from PIL import Image

from dev.app import create_app_with_fakes
from tests.isolation.routes import (
    EXPECTATIONS,
    OPERATIONS,
    Access,
    Target,
    list_operation_ids,
    send_request,
)
from tests.support.records import encode_test_image, read_state, upload_image

MARKER = "confidential"
PROTECTED_OPERATION_IDS = list_operation_ids(Access.USER, Access.MEMBER, Access.OWNER)


@pytest.fixture
def target(client, owner):
    owner.save_record("workspace", {"name": MARKER}, id=owner.workspace_id)
    media_id = str(uuid4())
    upload_image(owner, encode_test_image(Image.new("RGB", (9, 9), "blue")), id=media_id)
    invite = {"name": MARKER, "email": f"{MARKER}@example.com"}
    return Target(
        owner=owner,
        customer_id=owner.save_record("customer", {"name": MARKER}),
        media_id=media_id,
        invite=client.post("/invites", json=invite, headers=owner.headers).json(),
    )


def read_target_state(target):
    owner = target.owner
    image = owner.client.get(f"/photos/{target.media_id}", headers=owner.headers).content
    return read_state(owner), image, owner.client.get("/invites", headers=owner.headers).json()


def read_content(response):
    if response.headers.get("Content-Type") != "application/zip":
        return response.content
    with ZipFile(BytesIO(response.content)) as archive:
        return b"".join(archive.read(name) for name in archive.namelist())


def send_isolated_request(operation_id, target, headers):
    """Send a request that must neither change nor reveal the target's data."""
    state = read_target_state(target)
    response = send_request(operation_id, target, headers)
    assert read_target_state(target) == state
    assert MARKER.encode() not in read_content(response)
    return response


def test_every_operation_has_an_expectation():
    assert OPERATIONS.keys() == EXPECTATIONS.keys()


def test_only_the_stream_is_missing_from_the_openapi_file(settings):
    routes = iter_route_contexts(create_app_with_fakes(settings).routes)
    documented_paths = {path for _, path in OPERATIONS.values()}

    names = [route.original_route.name for route in routes if route.path not in documented_paths]

    assert names == ["stream_changes"]


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATION_IDS)
def test_request_is_well_formed_for_the_targets_owner(target, operation_id):
    response = send_request(operation_id, target, target.owner.headers)

    assert response.status_code == EXPECTATIONS[operation_id].own_status


def test_public_operations_reveal_nothing_to_an_anonymous_caller(target):
    for operation_id in list_operation_ids(Access.PUBLIC):
        assert send_isolated_request(operation_id, target, {}).status_code < 500, operation_id


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_anonymous_caller_is_refused(target, headers):
    for operation_id in PROTECTED_OPERATION_IDS:
        assert send_isolated_request(operation_id, target, headers).status_code == 401, operation_id


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATION_IDS)
def test_owner_of_another_workspace_cannot_reach_the_target(target, other_owner, operation_id):
    response = send_isolated_request(operation_id, target, other_owner.headers)

    assert response.status_code == EXPECTATIONS[operation_id].foreign_status


@pytest.mark.parametrize("operation_id", list_operation_ids(Access.USER))
def test_user_without_a_workspace_cannot_reach_the_target(factory, target, operation_id):
    response = send_isolated_request(operation_id, target, factory.create_user().headers)

    assert response.status_code in (200, 204, 404)


def test_removed_member_is_refused(target, member):
    target.owner.save_record("member", {"active": False}, id=member.member_id)

    for operation_id in list_operation_ids(Access.MEMBER, Access.OWNER):
        response = send_isolated_request(operation_id, target, member.headers)
        assert response.json()["errorCode"] == "membership_ended", operation_id


def test_member_is_refused_by_owner_operations(target, member):
    for operation_id in list_operation_ids(Access.OWNER):
        response = send_isolated_request(operation_id, target, member.headers)
        assert response.json()["errorCode"] == "owner_required", operation_id


def test_member_may_call_member_operations(target, member):
    for operation_id in list_operation_ids(Access.MEMBER):
        assert send_request(operation_id, target, member.headers).status_code == 200, operation_id
