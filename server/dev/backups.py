"""Backup and restore of the caller's shop as routes, for tests and the simulation."""

import asyncio

from fastapi import APIRouter

from sugi.auth.dependencies import OwnerDependency
from sugi.backups.create import create_archive
from sugi.backups.restore import delete_records, restore_archive
from sugi.backups.router import LatestArchiveDependency
from sugi.dependencies import ResourcesDependency, SessionDependency
from sugi.errors import ApiError, ErrorCode

router = APIRouter(prefix="/dev")


@router.post("/backup", status_code=204)
async def back_up_shop(owner: OwnerDependency, resources: ResourcesDependency) -> None:
    await asyncio.to_thread(create_archive, resources.settings, owner.shop_id)


@router.post("/destroy", status_code=204)
async def destroy_records(owner: OwnerDependency, session: SessionDependency) -> None:
    await delete_records(session, owner.shop_id)
    await session.commit()


@router.post("/restore", status_code=204)
async def restore_latest_archive(
    archive: LatestArchiveDependency, session: SessionDependency, resources: ResourcesDependency
) -> None:
    if archive is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The shop has no archive.")
    await restore_archive(session, resources.settings, archive.path)
