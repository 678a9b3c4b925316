from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, select

from jobslip.enums import LabelKey
from jobslip.models import Workspace
from tests.support.records import get_error

PROFILE = {"name": "Carter Electric", "currency": "EUR"}


def send_creation(actor, **overrides):
    return actor.client.post("/workspaces", json=PROFILE | overrides, headers=actor.headers)


@pytest.fixture
def creator(factory):
    actor = factory.create_user(name="Sam Carter")
    actor.workspace_id = send_creation(actor).json()["id"]
    return actor


def test_new_workspace_is_on_the_free_plan(creator):
    [workspace] = creator.pull_records("workspace")

    assert (workspace["name"], workspace["plan"], workspace["seatLimit"]) == (
        "Carter Electric",
        "free",
        1,
    )


def test_creator_becomes_the_owner(creator):
    [member] = creator.pull_records("member")

    assert (member["name"], member["role"]) == ("Sam Carter", "owner")


def test_new_workspace_has_the_default_statuses(creator):
    statuses = sorted(creator.pull_records("status"), key=lambda status: status["order"])

    assert [(status["name"], status["isClosed"]) for status in statuses] == [
        ("Pending", False),
        ("In Progress", False),
        ("Done", True),
        ("Invoiced", True),
    ]


def test_new_workspace_has_a_label_for_every_key(creator):
    assert {label["key"] for label in creator.pull_records("label")} == set(LabelKey)


@pytest.mark.parametrize(("field", "value"), [("name", ""), ("currency", "eur"), ("email", "x")])
def test_invalid_profile_is_refused_with_its_field_name(factory, field, value):
    response = send_creation(factory.create_user(), **{field: value})

    assert get_error(response.json()) == ("validation_failed", field)


def test_concurrent_requests_of_one_user_create_one_workspace(factory, session):
    actor = factory.create_user()

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(send_creation, [actor] * 6))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert session.scalar(select(func.count(Workspace.id))) == 1
