from typing import Annotated

from fastapi import APIRouter, Form, UploadFile

from jobslip.auth.dependencies import CurrentOwner
from jobslip.concurrency import IMPORT_CONCURRENCY_LIMIT
from jobslip.customers.schemas import ImportMode, ImportReport
from jobslip.customers.service import run_import
from jobslip.database import DatabaseSession

router = APIRouter(prefix="/customers", tags=["customers"])


@router.post("/import", dependencies=[IMPORT_CONCURRENCY_LIMIT])
def import_customers(
    file: UploadFile,
    caller: CurrentOwner,
    session: DatabaseSession,
    mode: Annotated[ImportMode, Form()] = ImportMode.PREVIEW,
    locale: Annotated[str, Form(max_length=100)] = "en",
) -> ImportReport:
    """Report what a CSV or XLSX file would add. With `mode` `save`, also add it.

    `locale` is a BCP 47 tag. It selects the Windows code page of a file that is not Unicode.
    The `message` of `invalid_import_file` and `import_too_large` is worded for the user.
    """
    return run_import(
        session, workspace_id=caller.workspace_id, file=file.file, mode=mode, locale=locale
    )
