"""Restore of one shop from an archive, in one transaction."""

import zlib
from collections.abc import Iterator
from itertools import islice
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from pydantic import ValidationError
from sqlalchemy import delete, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sugi.backups import contents
from sugi.backups.errors import BackupError
from sugi.database import generate_id
from sugi.files.store import write_file
from sugi.members.models import MemberRow
from sugi.members.schemas import Role
from sugi.members.service import lock_active_member
from sugi.records.models import MutationRow, RecordRow, SumRow
from sugi.records.queries import load_bodies
from sugi.records.schemas import record_adapter
from sugi.records.store import store_records
from sugi.settings import StorageSettings
from sugi.shops.changes import announce_change, lock_shop
from sugi.shops.models import ShopRow
from sugi.storage import get_file_directory

BATCH_SIZE = 500


async def restore_archive(
    session: AsyncSession, settings: StorageSettings, path: Path
) -> contents.Manifest:
    """Replace the shop's records with the archive's and change its sync epoch. Commits."""
    try:
        with ZipFile(path) as zip_file:
            check_entries(zip_file)
            manifest = contents.Manifest.model_validate_json(zip_file.read(contents.MANIFEST_ENTRY))
            await restore_shop(session, zip_file, manifest)
            await restore_files(zip_file, get_file_directory(settings, manifest.shop_id))
    except (BadZipFile, zlib.error, EOFError) as error:
        raise BackupError(f"{path} is damaged or is not a ZIP file: {error}") from error
    except ValidationError as error:
        cause = error.errors()[0]
        raise BackupError(f"{path} has invalid data at {cause['loc']}: {cause['msg']}") from None
    await session.commit()
    return manifest


def check_entries(zip_file: ZipFile) -> None:
    for entry_name in (contents.MANIFEST_ENTRY, contents.RECORDS_ENTRY, contents.MUTATIONS_ENTRY):
        if entry_name not in zip_file.namelist():
            raise BackupError(f"{zip_file.filename} has no entry {entry_name}.")


async def restore_shop(
    session: AsyncSession, zip_file: ZipFile, manifest: contents.Manifest
) -> None:
    shop_id = manifest.shop_id
    await session.execute(text("SET LOCAL statement_timeout = 0"))
    if await session.get(ShopRow, shop_id) is None:
        await recreate_shop(session, manifest)
    await lock_shop(session, shop_id)
    await delete_records(session, shop_id)

    record_count = 0
    for lines in read_batches(zip_file, contents.RECORDS_ENTRY):
        records = [record_adapter.validate_json(line) for line in lines]
        stored_bodies = await load_bodies(session, shop_id, records)
        await store_records(session, shop_id=shop_id, records=records, stored_bodies=stored_bodies)
        record_count += len(records)
    if record_count != manifest.record_count:
        raise BackupError(f"The archive has {record_count} of {manifest.record_count} records.")

    for lines in read_batches(zip_file, contents.MUTATIONS_ENTRY):
        rows = [
            {"shop_id": shop_id, **dict(contents.Mutation.model_validate_json(line))}
            for line in lines
        ]
        await session.execute(insert(MutationRow).on_conflict_do_nothing(), rows)

    await session.execute(
        update(ShopRow).where(ShopRow.shop_id == shop_id).values(sync_epoch=generate_id())
    )
    await announce_change(session, shop_id)


async def recreate_shop(session: AsyncSession, manifest: contents.Manifest) -> None:
    """Staff are restored as inactive: the owner may have removed them after the backup."""
    session.add(ShopRow(shop_id=manifest.shop_id))
    await session.flush()
    for member in manifest.members:
        is_owner = member.role is Role.OWNER
        if is_owner and await lock_active_member(session, member.phone):
            raise BackupError(f"The owner's phone {member.phone} is active in another shop.")
        session.add(
            MemberRow(**dict(member) | {"shop_id": manifest.shop_id, "is_active": is_owner})
        )


async def delete_records(session: AsyncSession, shop_id: str) -> None:
    """Delete the mutation ids too, or newer edits that phones resend would count as replays."""
    for model in (RecordRow, MutationRow, SumRow):
        await session.execute(delete(model).where(model.shop_id == shop_id))


async def restore_files(zip_file: ZipFile, directory: Path) -> None:
    """A file's name is computed from its content, so an entry's name never becomes a path."""
    for entry in zip_file.infolist():
        if entry.filename.startswith(contents.FILES_PREFIX) and not entry.is_dir():
            await write_file(directory, zip_file.read(entry))


def read_batches(zip_file: ZipFile, entry_name: str) -> Iterator[list[bytes]]:
    with zip_file.open(entry_name) as entry:
        while lines := list(islice(entry, BATCH_SIZE)):
            yield lines
