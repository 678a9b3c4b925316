"""Previews or saves an import. Both modes run the same steps, so they report the same result."""

from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from jobslip.customers.duplicates import Identity, build_identity, separate_duplicates
from jobslip.customers.files import read_table
from jobslip.customers.parsing import parse_table
from jobslip.customers.schemas import MAX_LISTED_ROWS, ImportedCustomer, ImportMode, ImportReport
from jobslip.models import Customer
from jobslip.sync.row_store import RowStore
from jobslip.workspaces.lock import WorkspaceLock, lock_workspace

WRITE_BATCH_SIZE = 5_000


def run_import(
    session: Session, *, workspace_id: UUID, file: BinaryIO, mode: ImportMode, locale: str
) -> ImportReport:
    table = read_table(file, locale)
    parsed = parse_table(table)

    # Holding the lock from the duplicate check to the commit serializes concurrent imports.
    lock = lock_workspace(session, workspace_id) if mode is ImportMode.SAVE else None
    stored_identities = _load_identities(session, workspace_id)
    new_customers, duplicates = separate_duplicates(parsed.customers, stored_identities)
    if lock:
        _insert_customers(lock, new_customers)
        lock.commit()

    return ImportReport(
        is_saved=lock is not None,
        header_row_number=table.header.row.number,
        columns=parsed.columns,
        warnings=parsed.warnings,
        new_count=len(new_customers),
        duplicate_count=len(duplicates),
        skipped_count=len(parsed.skipped_rows),
        new_customers=new_customers[:MAX_LISTED_ROWS],
        duplicate_rows=duplicates[:MAX_LISTED_ROWS],
        skipped_rows=parsed.skipped_rows[:MAX_LISTED_ROWS],
    )


def _load_identities(session: Session, workspace_id: UUID) -> list[Identity]:
    query = select(Customer.name, Customer.phone, Customer.email, Customer.address).where(
        Customer.workspace_id == workspace_id, Customer.deleted_at.is_(None)
    )
    return [build_identity(*row) for row in session.execute(query)]


def _insert_customers(lock: WorkspaceLock, customers: list[ImportedCustomer]) -> None:
    store = RowStore(lock)
    for start_index in range(0, len(customers), WRITE_BATCH_SIZE):
        for customer in customers[start_index : start_index + WRITE_BATCH_SIZE]:
            keys = {"workspace_id": lock.workspace.id, "id": uuid4(), "field_timestamps": {}}
            store.save_row(Customer, customer.model_dump(exclude={"row_number"}) | keys)
        store.flush()
