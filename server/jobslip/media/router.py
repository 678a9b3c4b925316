from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from jobslip.media.schemas import PhotoVariant, UploadPhotoResponse

router = APIRouter(prefix="/photos", tags=["media"])


@router.post("")
def upload_photo(id: Annotated[UUID, Form()], file: UploadFile) -> UploadPhotoResponse:
    raise NotImplementedError


@router.get("/{id}", response_class=FileResponse)
def download_photo(id: UUID, variant: PhotoVariant = PhotoVariant.FULL) -> FileResponse:
    raise NotImplementedError
