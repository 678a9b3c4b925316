from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from jobslip.database import DatabaseSession
from jobslip.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database does, and 503 otherwise."""
    session.execute(select(1))
    return HealthResponse(status="ok")
