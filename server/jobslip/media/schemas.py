from enum import StrEnum

from jobslip.schemas import ApiModel

MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_UPLOAD_REQUEST_BYTES = MAX_UPLOAD_BYTES + 4096  # Allows for the multipart framing.


class PhotoVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class UploadPhotoResponse(ApiModel):
    remote_url: str
