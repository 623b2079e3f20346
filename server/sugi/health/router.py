from typing import Literal

from fastapi import APIRouter
from sqlalchemy import func, select

from sugi.dependencies import SessionDependency
from sugi.errors import ApiError, ErrorCode
from sugi.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse(status="ok")


@router.get("/ready")
async def get_readiness(session: SessionDependency) -> HealthResponse:
    """Succeeds when the database answers and has been migrated."""
    if await session.scalar(select(func.to_regclass("alembic_version"))) is None:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database has not been migrated.")
    return HealthResponse(status="ok")
