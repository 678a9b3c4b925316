from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from jobslip.errors import ApiError, ErrorCode
from jobslip.field_types import MEDIA_URL_PREFIX
from jobslip.media.images import encode_image
from jobslip.media.schemas import PhotoVariant
from jobslip.media.storage import MediaStorage
from jobslip.models import MediaFile, Workspace


def store_upload(
    session: Session, storage: MediaStorage, *, workspace_id: UUID, media_id: UUID, file: BinaryIO
) -> str:
    """Store `file` unless `media_id` is stored already, and return its URL."""
    image = encode_image(file)
    _prevent_workspace_deletion(session, workspace_id)
    # A concurrent upload of the same id waits here until this transaction ends.
    inserted_id = session.scalar(
        insert(MediaFile)
        .values(workspace_id=workspace_id, id=media_id, content_type=image.content_type)
        .on_conflict_do_nothing()
        .returning(MediaFile.id)
    )
    for variant in PhotoVariant:
        # A row lacks its files after the media directory is restored from an older backup.
        if inserted_id or not storage.get_path(workspace_id, media_id, variant).exists():
            storage.write_file(workspace_id, media_id, variant, image.variants[variant])
    session.commit()
    return f"{MEDIA_URL_PREFIX}{media_id}"


def _prevent_workspace_deletion(session: Session, workspace_id: UUID) -> None:
    """Take the lock that delays a deletion but no push, so that no file outlives its workspace."""
    query = select(Workspace.id).where(Workspace.id == workspace_id)
    if session.scalar(query.with_for_update(read=True, key_share=True)) is None:
        raise ApiError(ErrorCode.MEMBERSHIP_ENDED, f"workspace {workspace_id} does not exist")
