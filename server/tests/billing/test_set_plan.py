from uuid import uuid4

import pytest
from typer.testing import CliRunner

from jobslip.cli import app as cli
from tests.billing.actions import pull_plan


@pytest.fixture
def run_set_plan(database_url):
    def run_command(workspace_id, arguments):
        return CliRunner().invoke(
            cli,
            ["set-plan", str(workspace_id), *arguments.split()],
            env={"DATABASE_URL": database_url},
        )

    return run_command


@pytest.mark.parametrize(
    ("arguments", "expected"), [("pro", ("pro", 25)), ("custom --seat-limit 60", ("custom", 60))]
)
def test_sets_paid_plan(free_owner, run_set_plan, arguments, expected):
    run_set_plan(free_owner.workspace_id, arguments)

    assert pull_plan(free_owner) == expected


def test_ends_paid_plan(owner, run_set_plan):
    run_set_plan(owner.workspace_id, "free")

    assert pull_plan(owner) == ("free", 1)


@pytest.mark.parametrize(
    "arguments", ["custom", "custom --seat-limit 0", "pro --seat-limit 60", "platinum"]
)
def test_invalid_arguments_change_nothing(free_owner, run_set_plan, arguments):
    assert run_set_plan(free_owner.workspace_id, arguments).exit_code == 2
    assert pull_plan(free_owner) == ("free", 1)


def test_unknown_workspace_is_reported(run_set_plan):
    result = run_set_plan(uuid4(), "pro")

    assert result.exit_code == 2
    assert "exist" in result.output
