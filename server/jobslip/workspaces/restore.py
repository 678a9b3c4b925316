from sqlalchemy import func, update
from sqlalchemy.orm import Session

from jobslip.clock import get_unix_ms
from jobslip.models import Workspace

# Numbers that were assigned after the backup may be printed on tickets, so they are skipped.
SKIPPED_JOB_NUMBER_COUNT = 1000


def mark_workspaces_restored(session: Session) -> int:
    """Make every device replay its recent changes and pull again. Return the workspace count."""
    # A counter would repeat its value when one backup is restored twice. The time does not.
    generation = func.greatest(Workspace.restore_generation + 1, get_unix_ms())
    workspace_ids = session.scalars(
        update(Workspace)
        .values(
            restore_generation=generation,
            last_job_number=Workspace.last_job_number + SKIPPED_JOB_NUMBER_COUNT,
        )
        .returning(Workspace.id)
    ).all()
    session.commit()
    return len(workspace_ids)
