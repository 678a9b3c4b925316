from enum import StrEnum

from jobslip.schemas import ApiModel


class PhotoVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class UploadPhotoResponse(ApiModel):
    remote_url: str
