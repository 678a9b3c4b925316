"""The operator's commands: `python -m jobslip.cli --help`. Each reads `DATABASE_URL`."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from pydantic import ValidationError
from sqlalchemy.orm import Session

from jobslip.billing.commands import set_plan
from jobslip.database import close_connections, create_session_factory
from jobslip.migrations import migrate_database
from jobslip.settings import DatabaseSettings
from jobslip.workspaces.restore import mark_workspaces_restored

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.command()(set_plan)


def _read_database_url() -> str:
    try:
        return DatabaseSettings().database_url
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"], param_hint="DATABASE_URL") from error


@contextmanager
def _open_session() -> Iterator[Session]:
    session_factory = create_session_factory(_read_database_url())
    with session_factory() as session:
        yield session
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


if __name__ == "__main__":
    app()
