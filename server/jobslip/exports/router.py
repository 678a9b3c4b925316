from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from jobslip.auth.dependencies import CurrentOwner
from jobslip.exports.archive import stream_archive
from jobslip.exports.snapshot import Snapshot
from jobslip.media.storage import MediaStorageDependency

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get(
    "/workspace",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
def export_workspace(
    caller: CurrentOwner, snapshot: Snapshot, storage: MediaStorageDependency
) -> StreamingResponse:
    """Return a ZIP archive with a CSV file per table, and the photos, logo and signatures."""
    return StreamingResponse(
        stream_archive(snapshot, storage, caller.workspace_id),
        media_type="application/zip",
        headers={
            "Content-Disposition": 'attachment; filename="jobslip-export.zip"',
            "Cache-Control": "no-store",
        },
    )
