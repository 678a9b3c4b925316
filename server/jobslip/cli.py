"""The operator's commands: `python -m jobslip.cli --help`. Each reads `DATABASE_URL`."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlalchemy.orm import Session

from jobslip.billing.plans import set_operator_plan
from jobslip.database import close_connections, create_session_factory
from jobslip.enums import Plan
from jobslip.errors import ApiError
from jobslip.migrations import migrate_database
from jobslip.settings import DatabaseSettings
from jobslip.workspaces.restore import mark_workspaces_restored

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def _read_database_url() -> str:
    try:
        return DatabaseSettings().database_url
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"], param_hint="DATABASE_URL") from error


@contextmanager
def _open_session() -> Iterator[Session]:
    session_factory = create_session_factory(_read_database_url())
    try:
        with session_factory() as session:
            yield session
    finally:
        close_connections(session_factory)


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database to the current schema."""
    migrate_database(_read_database_url())
    typer.echo("The schema is current.")


@app.command()
def mark_restored() -> None:
    """Run once after restoring a backup, so that devices send their newer work again."""
    with _open_session() as session:
        typer.echo(f"Marked {mark_workspaces_restored(session)} workspaces as restored.")


@app.command()
def set_plan(
    workspace_id: UUID,
    plan: Plan,
    seat_limit: Annotated[int | None, typer.Option(help="Seats of a custom plan.")] = None,
) -> None:
    """Set a workspace's plan. It stays until this command changes it."""
    with _open_session() as session:
        try:
            workspace = set_operator_plan(
                session, workspace_id=workspace_id, plan=plan, seat_limit=seat_limit
            )
        except (ApiError, ValueError) as error:
            raise typer.BadParameter(str(error)) from error

    typer.echo(f"{workspace.name}: plan {workspace.plan}, seat limit {workspace.seat_limit}")
    if workspace.plan_expires_at is not None:
        typer.echo(f"A store subscription is paid until {workspace.plan_expires_at:%Y-%m-%d}.")


if __name__ == "__main__":
    app()
