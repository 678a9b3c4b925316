from uuid import UUID

import pytest
from sqlalchemy import NullPool, create_engine, inspect
from typer.testing import CliRunner

from jobslip import cli
from jobslip.models import Base


def run_command(name, database_url):
    result = CliRunner().invoke(cli.app, [name], env={"DATABASE_URL": database_url})
    assert result.exit_code == 0, result.output


def get_restore_generation(actor):
    return actor.send_pull().json()["restoreGeneration"]


def test_migrate_creates_every_table(empty_database_url):
    run_command("migrate", empty_database_url)

    table_names = inspect(create_engine(empty_database_url, poolclass=NullPool)).get_table_names()
    assert set(table_names) == {*Base.metadata.tables, "alembic_version"}


def test_mark_restored_skips_1000_job_numbers(database_url, owner):
    owner.create_job()

    run_command("mark-restored", database_url)

    assert owner.pull_record("job", owner.create_job())["number"] == 1002


def test_restoring_one_backup_twice_gives_two_new_generations(database_url, factory, owner):
    generations = {get_restore_generation(owner)}
    for _ in range(2):
        factory.update_workspace(owner, restore_generation=0)
        run_command("mark-restored", database_url)
        generations.add(get_restore_generation(owner))

    assert len(generations) == 3


@pytest.mark.parametrize("command", ["migrate", "mark-restored", f"set-plan {UUID(int=1)} pro"])
def test_command_names_a_missing_database_url(command):
    result = CliRunner().invoke(cli.app, command, env={"DATABASE_URL": None})

    assert result.exit_code == 2
    assert "DATABASE_URL" in result.output
