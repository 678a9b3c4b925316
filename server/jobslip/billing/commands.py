"""The operator's billing command."""

from typing import Annotated
from uuid import UUID

import typer

from jobslip.billing.plans import set_operator_plan
from jobslip.database import close_connections, create_session_factory
from jobslip.enums import Plan
from jobslip.errors import ApiError
from jobslip.settings import DatabaseSettings


def set_plan(
    workspace_id: UUID,
    plan: Plan,
    seat_limit: Annotated[int | None, typer.Option(help="Seats of a custom plan.")] = None,
) -> None:
    """Set a workspace's plan. It stays until this command changes it."""
    session_factory = create_session_factory(DatabaseSettings().database_url)
    try:
        with session_factory() as session:
            workspace = set_operator_plan(
                session, workspace_id=workspace_id, plan=plan, seat_limit=seat_limit
            )
    except (ApiError, ValueError) as error:
        raise typer.BadParameter(str(error)) from error
    finally:
        close_connections(session_factory)

    typer.echo(f"{workspace.name}: plan {workspace.plan}, seat limit {workspace.seat_limit}")
    if workspace.plan_expires_at is not None:
        typer.echo(f"A store subscription is paid until {workspace.plan_expires_at:%Y-%m-%d}.")
