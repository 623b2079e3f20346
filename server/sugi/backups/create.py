"""Creation of a shop's archive."""

import shutil
from collections.abc import Iterable
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from sugi.backups import contents
from sugi.backups.archives import Archive, format_archive_name
from sugi.backups.snapshot import Snapshot, open_snapshot
from sugi.backups.spreadsheets.export import write_spreadsheets
from sugi.clock import get_current_time
from sugi.files.store import list_files
from sugi.settings import StorageSettings
from sugi.storage import get_archive_directory, get_file_directory, publish_file


def create_archive(settings: StorageSettings, shop_id: str) -> Archive:
    """Write an archive from one snapshot. It gets its name only when it is complete."""
    directory = get_archive_directory(settings, shop_id)
    with open_snapshot(settings.database_url, shop_id) as snapshot:
        archive = Archive(directory / format_archive_name(get_current_time()))
        # The snapshot's lock makes this directory exclusive. A killed backup may have left it.
        work_directory = directory / "incomplete"
        work_directory.mkdir(parents=True, exist_ok=True)
        try:
            temporary_path = work_directory / "archive.zip"
            file_paths = list_files(get_file_directory(settings, shop_id))
            write_archive(temporary_path, snapshot, file_paths)
            publish_file(temporary_path, archive.path)
        finally:
            shutil.rmtree(work_directory)
    return archive


def write_archive(path: Path, snapshot: Snapshot, file_paths: Iterable[Path]) -> None:
    with ZipFile(path, "w", ZIP_DEFLATED) as zip_file:
        for spreadsheet_path in write_spreadsheets(snapshot, path.parent):
            zip_file.write(spreadsheet_path, spreadsheet_path.name)
        for file_path in file_paths:
            zip_file.write(file_path, contents.FILES_PREFIX + file_path.name)
        mutations = (mutation.model_dump_json() for mutation in snapshot.stream_mutations())
        write_lines(zip_file, contents.MUTATIONS_ENTRY, mutations)
        record_count = write_lines(zip_file, contents.RECORDS_ENTRY, snapshot.stream_bodies())
        manifest = contents.Manifest(
            format_version=1,
            shop_id=snapshot.shop_id,
            record_count=record_count,
            members=snapshot.list_members(),
        )
        zip_file.writestr(contents.MANIFEST_ENTRY, manifest.model_dump_json(indent=2))


def write_lines(zip_file: ZipFile, entry_name: str, lines: Iterable[str]) -> int:
    """Stream `lines` into an entry, and return their count."""
    line_count = 0
    with zip_file.open(entry_name, "w", force_zip64=True) as entry:
        for line in lines:
            entry.write(f"{line}\n".encode())
            line_count += 1
    return line_count
