import asyncio
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from sugi.auth.dependencies import OwnerDependency
from sugi.backups.archives import Archive, find_latest_archive
from sugi.backups.schemas import Backup, BackupStatus
from sugi.clock import to_epoch_milliseconds
from sugi.dependencies import ResourcesDependency, SessionDependency
from sugi.errors import ApiError, ErrorCode
from sugi.mail.models import MailAddressRow
from sugi.storage import get_archive_directory

router = APIRouter(prefix="/backups", tags=["backups"])


async def get_latest_archive(
    owner: OwnerDependency, resources: ResourcesDependency
) -> Archive | None:
    directory = get_archive_directory(resources.settings, owner.shop_id)
    return await asyncio.to_thread(find_latest_archive, directory)


LatestArchiveDependency = Annotated[Archive | None, Depends(get_latest_archive)]


def describe_archive(archive: Archive) -> Backup:
    return Backup(
        file_name=archive.path.name,
        created_at=to_epoch_milliseconds(archive.created_at),
        size_bytes=archive.size_bytes,
    )


@router.get("/status")
async def get_backup_status(
    archive: LatestArchiveDependency, owner: OwnerDependency, session: SessionDependency
) -> BackupStatus:
    address_row = await session.get(MailAddressRow, owner.shop_id)
    return BackupStatus(
        last_backup=describe_archive(archive) if archive else None,
        mail_address=address_row.address if address_row else None,
    )


@router.get(
    "/latest", response_class=FileResponse, responses={200: {"content": {"application/zip": {}}}}
)
async def download_backup(archive: LatestArchiveDependency) -> FileResponse:
    if archive is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The shop has no archive yet.")
    return FileResponse(
        archive.path,
        media_type="application/zip",
        filename=archive.path.name,
        headers={"Cache-Control": "no-store"},
    )
