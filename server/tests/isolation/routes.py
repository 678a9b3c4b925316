"""Who may call each operation of the OpenAPI file, and a request that targets one workspace."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from uuid import uuid4

from dev.write_openapi import OPENAPI_PATH
from tests.factories import Actor, build_change
from tests.support.records import encode_test_image


class Access(Enum):
    # Has no bearer token of this API: the body carries the proof, or nothing private is returned.
    PUBLIC = auto()
    USER = auto()
    MEMBER = auto()
    OWNER = auto()


@dataclass(frozen=True)
class Target:
    """The workspace whose ids the requests name."""

    owner: Actor
    customer_id: str
    media_id: str
    invite: dict


@dataclass(frozen=True)
class Expectation:
    access: Access
    # Returns the keyword arguments of `TestClient.request`. `path_values` fills in the path.
    build_request: Callable[[Target], dict] = lambda _: {}
    # The status for the target's owner, and for the owner of another workspace.
    own_status: int = 200
    foreign_status: int = 200


EXPECTATIONS = {
    **dict.fromkeys(
        [
            "checkHealth",
            "signInWithGoogle",
            "signInWithApple",
            "createAppleNonce",
            "startAppleAuthorization",
            "completeAppleAuthorization",
            "exchangeAppleCode",
            "refreshTokens",
            "signOut",
            "receiveAppStoreNotification",
            "receiveGooglePlayNotification",
        ],
        Expectation(Access.PUBLIC),
    ),
    "getAccount": Expectation(Access.USER),
    "deleteAccount": Expectation(Access.USER, own_status=204, foreign_status=204),
    "createWorkspace": Expectation(
        Access.USER,
        lambda _: {"json": {"name": "Second", "currency": "USD"}},
        own_status=409,
        foreign_status=409,
    ),
    "acceptInvite": Expectation(
        Access.USER,
        lambda target: {"json": {"inviteId": target.invite["id"]}},
        own_status=409,
        foreign_status=409,
    ),
    "pushChanges": Expectation(
        Access.MEMBER,
        lambda target: {
            "json": {
                "workspaceId": str(target.owner.workspace_id),
                "changes": [build_change("customer", {"name": "Edited"}, id=target.customer_id)],
            }
        },
        foreign_status=403,
    ),
    "pullChanges": Expectation(
        Access.MEMBER,
        lambda target: {"params": {"workspaceId": str(target.owner.workspace_id)}},
        foreign_status=403,
    ),
    "uploadPhoto": Expectation(
        Access.MEMBER,
        lambda target: {"data": {"id": target.media_id}, "files": {"file": encode_test_image()}},
    ),
    "downloadPhoto": Expectation(
        Access.MEMBER, lambda target: {"path_values": {"id": target.media_id}}, foreign_status=404
    ),
    "listInvites": Expectation(Access.OWNER),
    "createInvite": Expectation(
        Access.OWNER,
        lambda target: {
            "json": {
                "name": "Jo",
                "email": f"{uuid4().hex}@example.com",
                "memberId": target.invite["memberId"],
            }
        },
        foreign_status=404,
    ),
    "revokeInvite": Expectation(
        Access.OWNER,
        lambda target: {"json": {"memberId": target.invite["memberId"]}},
        own_status=204,
        foreign_status=404,
    ),
    "getPlan": Expectation(Access.OWNER),
    "restorePurchases": Expectation(Access.OWNER),
    "submitPurchase": Expectation(
        Access.OWNER,
        lambda target: {
            "json": {"store": "appStore", "receipt": f"fake-receipt:{target.owner.workspace_id}"}
        },
        foreign_status=409,
    ),
    "importCustomers": Expectation(
        Access.OWNER,
        lambda _: {"data": {"mode": "save"}, "files": {"file": ("a.csv", b"Name\nAda")}},
    ),
    "exportWorkspace": Expectation(Access.OWNER),
}

# The method and the path of each operation.
OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in operations.items()
}


def list_operation_ids(*accesses):
    return [id for id, expectation in EXPECTATIONS.items() if expectation.access in accesses]


def send_request(operation_id, target, headers):
    method, path = OPERATIONS[operation_id]
    arguments = EXPECTATIONS[operation_id].build_request(target)
    url = path.format(**arguments.pop("path_values", {}))
    return target.owner.client.request(
        method, url, headers=headers, follow_redirects=False, **arguments
    )
