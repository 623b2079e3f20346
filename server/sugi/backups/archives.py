"""A shop's stored archives. The directory is the only index, so a database loss keeps them."""

from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from sugi.clock import SHOP_TIME_ZONE

NAME_FORMAT = "sugi-backup-%Y-%m-%d-%H%M%S.zip"
NAME_GLOB = f"sugi-backup-????-??-??-{'[0-9]' * 6}.zip"


@dataclass(frozen=True)
class Archive:
    path: Path

    @property
    def created_at(self) -> datetime:
        return datetime.strptime(self.path.name, NAME_FORMAT).replace(tzinfo=SHOP_TIME_ZONE)

    @property
    def month(self) -> str:
        return f"{self.created_at:%Y-%m}"

    @property
    def size_bytes(self) -> int:
        return self.path.stat().st_size


def format_archive_name(created_at: datetime) -> str:
    return created_at.astimezone(SHOP_TIME_ZONE).strftime(NAME_FORMAT)


def list_archives(directory: Path) -> list[Archive]:
    """Return the archives in `directory`, newest first."""
    return [Archive(path) for path in sorted(directory.glob(NAME_GLOB), reverse=True)]


def find_latest_archive(directory: Path) -> Archive | None:
    return next(iter(list_archives(directory)), None)


def prune_archives(directory: Path, *, recent_count: int, monthly_count: int) -> None:
    """Keep the newest `recent_count`, and the first of each of the last `monthly_count` months.

    The rule counts archives, not their age, so that an outage of the worker expires none.
    """
    archives = list_archives(directory)
    first_by_month = {archive.month: archive for archive in archives}
    retained_archives = {*archives[:recent_count], *list(first_by_month.values())[:monthly_count]}
    for archive in archives:
        if archive not in retained_archives:
            archive.path.unlink(missing_ok=True)
