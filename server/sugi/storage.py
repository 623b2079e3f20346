"""Layout of STORAGE_DIRECTORY, which all API and worker processes share."""

import os
from pathlib import Path

from sugi.settings import StorageSettings


def get_file_directory(settings: StorageSettings, shop_id: str) -> Path:
    return settings.storage_directory / "files" / shop_id


def get_archive_directory(settings: StorageSettings, shop_id: str) -> Path:
    return settings.storage_directory / "backups" / shop_id


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def publish_file(source_path: Path, destination_path: Path) -> None:
    """Rename atomically. After a crash, `destination_path` is complete or absent."""
    flush_to_disk(source_path)
    source_path.replace(destination_path)
    flush_to_disk(destination_path.parent)
