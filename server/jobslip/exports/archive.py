"""Streams the ZIP archive. Memory holds one batch of rows or one image at a time."""

import codecs
import io
import time
from collections.abc import Iterator
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from sqlalchemy.orm import Session

from jobslip.exports.csv_text import encode_rows, escape_text
from jobslip.exports.queries import CsvQuery, build_csv_query, build_image_query
from jobslip.exports.tables import TABLES, Image
from jobslip.media.schemas import PhotoVariant
from jobslip.media.storage import MediaStorage

ROW_BATCH_SIZE = 1_000
MIN_CHUNK_BYTES = 256 * 1024
DELETED_DIRECTORY = "deleted"
MISSING_FILES_NAME = "missing-files.csv"


class _OutputBuffer(io.RawIOBase):
    """A stream that cannot seek, which makes `ZipFile` write each byte once and in order."""

    def __init__(self) -> None:
        self.content = bytearray()

    def write(self, data: Any) -> int:
        self.content += data
        return len(data)

    def take_bytes(self) -> bytes:
        content, self.content = bytes(self.content), bytearray()
        return content


def stream_archive(snapshot: Session, storage: MediaStorage, workspace_id: UUID) -> Iterator[bytes]:
    output = _OutputBuffer()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for _ in _write_members(archive, snapshot, storage, workspace_id):
            if len(output.content) >= MIN_CHUNK_BYTES:
                yield output.take_bytes()
    yield output.take_bytes()


def _write_members(
    archive: ZipFile, snapshot: Session, storage: MediaStorage, workspace_id: UUID
) -> Iterator[None]:
    """Yield whenever there may be output to send."""
    images: list[tuple[UUID, str]] = []
    for table in TABLES:
        live_query = build_csv_query(table, workspace_id, is_deleted=False)
        yield from _write_csv(archive, table.file_name, snapshot, live_query)
        if table.is_deletable:
            deleted_query = build_csv_query(table, workspace_id, is_deleted=True)
            path = f"{DELETED_DIRECTORY}/{table.file_name}"
            yield from _write_csv(archive, path, snapshot, deleted_query)
        for source in table.columns.values():
            if isinstance(source, Image):
                rows = snapshot.execute(build_image_query(table, source, workspace_id))
                images += map(tuple, rows)
    # Image files never change, so the long part of the download needs no transaction.
    snapshot.close()
    yield from _write_images(archive, images, storage, workspace_id)


def _write_csv(archive: ZipFile, path: str, snapshot: Session, query: CsvQuery) -> Iterator[None]:
    member = ZipInfo(path, time.gmtime()[:6])
    member.compress_type = ZIP_DEFLATED
    result = snapshot.connection().execute(
        query.statement, execution_options={"yield_per": ROW_BATCH_SIZE}
    )
    with archive.open(member, "w") as file:
        file.write(codecs.BOM_UTF8 + encode_rows([query.headings]))
        for batch in result.partitions():
            rows = [list(row) for row in batch]
            for row in rows:
                for index in query.text_indexes:
                    row[index] = row[index] and escape_text(row[index])
            file.write(encode_rows(rows))
            yield


def _write_images(
    archive: ZipFile, images: list[tuple[UUID, str]], storage: MediaStorage, workspace_id: UUID
) -> Iterator[None]:
    missing_paths = []
    for media_id, path in images:
        try:
            # Some readers refuse a stored member of a streamed archive, so deflate at level 0.
            source_path = storage.get_path(workspace_id, media_id, PhotoVariant.FULL)
            archive.write(source_path, path, compresslevel=0)
        except FileNotFoundError:
            missing_paths.append([path])
        yield
    if missing_paths:
        content = codecs.BOM_UTF8 + encode_rows([["File"], *missing_paths])
        archive.writestr(MISSING_FILES_NAME, content)
