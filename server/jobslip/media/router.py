from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from jobslip.auth.dependencies import CurrentMember
from jobslip.concurrency import UPLOAD_CONCURRENCY_LIMIT
from jobslip.database import DatabaseSession
from jobslip.errors import ApiError, ErrorCode
from jobslip.media.schemas import PhotoVariant, UploadPhotoResponse
from jobslip.media.service import store_upload
from jobslip.media.storage import MediaStorageDependency
from jobslip.models import MediaFile

router = APIRouter(prefix="/photos", tags=["media"])


@router.post("", dependencies=[UPLOAD_CONCURRENCY_LIMIT])
def upload_photo(
    id: Annotated[UUID, Form()],
    file: UploadFile,
    caller: CurrentMember,
    session: DatabaseSession,
    storage: MediaStorageDependency,
) -> UploadPhotoResponse:
    """Store a photo, logo or signature. A repeated `id` keeps the first file."""
    remote_url = store_upload(
        session, storage, workspace_id=caller.workspace_id, media_id=id, file=file.file
    )
    return UploadPhotoResponse(remote_url=remote_url)


@router.get(
    "/{id}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
def download_photo(
    id: UUID,
    caller: CurrentMember,
    session: DatabaseSession,
    storage: MediaStorageDependency,
    variant: PhotoVariant = PhotoVariant.FULL,
) -> FileResponse:
    """Return an image of the caller's workspace."""
    media_file = session.get(MediaFile, (caller.workspace_id, id))
    path = storage.get_path(caller.workspace_id, id, variant)
    if media_file is None or not path.exists():
        raise ApiError(ErrorCode.MEDIA_NOT_FOUND, f"photo {id} is not in this workspace", "id")
    return FileResponse(
        path,
        media_type=media_file.content_type,
        headers={
            "Cache-Control": "private, max-age=31536000, immutable",
            "X-Content-Type-Options": "nosniff",
        },
    )
