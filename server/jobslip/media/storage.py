"""Image files on disk, in one directory per workspace."""

import os
import shutil
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from jobslip.media.schemas import PhotoVariant


class MediaStorage:
    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory

    def get_path(self, workspace_id: UUID, media_id: UUID, variant: PhotoVariant) -> Path:
        return self._media_directory / str(workspace_id) / f"{media_id}.{variant}"

    def write_file(
        self, workspace_id: UUID, media_id: UUID, variant: PhotoVariant, content: bytes
    ) -> None:
        """Write atomically and durably: the device may drop its copy after the response."""
        path = self.get_path(workspace_id, media_id, variant)
        path.parent.mkdir(parents=True, exist_ok=True)
        with NamedTemporaryFile(dir=path.parent, suffix=".partial", delete=False) as file:
            try:
                file.write(content)
                file.flush()
                os.fsync(file.fileno())
                os.replace(file.name, path)
            finally:
                Path(file.name).unlink(missing_ok=True)
        _sync_directory(path.parent)

    def delete_workspace_files(self, workspace_id: UUID) -> None:
        directory = self._media_directory / str(workspace_id)
        if directory.exists():
            shutil.rmtree(directory)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def get_media_storage(request: Request) -> MediaStorage:
    return MediaStorage(request.app.state.settings.media_directory)


MediaStorageDependency = Annotated[MediaStorage, Depends(get_media_storage)]
