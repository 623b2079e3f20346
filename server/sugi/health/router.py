from typing import Literal

from fastapi import APIRouter

from sugi.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse(status="ok")
