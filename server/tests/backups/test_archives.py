from datetime import datetime, timedelta
from zipfile import ZipFile

import pytest

from sugi.backups.archives import format_archive_name, list_archives, prune_archives
from sugi.backups.contents import RECORDS_ENTRY
from sugi.backups.create import write_archive
from sugi.backups.snapshot import open_snapshot
from sugi.cli import main
from sugi.clock import SHOP_TIME_ZONE
from sugi.database import generate_id
from sugi.storage import get_archive_directory
from tests.support.api import get_error, get_json


def test_a_push_during_a_backup_succeeds_and_is_not_archived(settings, owner, catalogue, tmp_path):
    bill = catalogue.build_bill(owner)

    with open_snapshot(settings.database_url, owner.shop_id) as snapshot:
        owner.push_records(bill)
        write_archive(tmp_path / "archive.zip", snapshot, [])

    with ZipFile(tmp_path / "archive.zip") as archive:
        archived_records = archive.read(RECORDS_ENTRY).decode()
    assert catalogue.customer["id"] in archived_records
    assert bill["id"] not in archived_records


def test_a_backup_removes_what_a_killed_backup_left(settings, owner, back_up):
    work_directory = get_archive_directory(settings, owner.shop_id) / "incomplete"
    work_directory.mkdir(parents=True)
    (work_directory / "archive.zip").write_bytes(b"PK")

    path = back_up()

    assert list(path.parent.iterdir()) == [path]


def test_an_unknown_shop_is_refused():
    with pytest.raises(SystemExit, match="does not exist"):
        main(["backup", generate_id()])


def test_retention_keeps_recent_archives_and_the_first_of_each_month(tmp_path):
    first_time = datetime(2026, 10, 20, 2, tzinfo=SHOP_TIME_ZONE)
    for day_index in range(80):
        (tmp_path / format_archive_name(first_time + timedelta(days=day_index))).touch()

    prune_archives(tmp_path, recent_count=2, monthly_count=3)

    dates = [f"{archive.created_at:%Y-%m-%d}" for archive in list_archives(tmp_path)]
    assert dates == ["2027-01-07", "2027-01-06", "2027-01-01", "2026-12-01", "2026-11-01"]


def test_a_new_shop_has_no_backup(owner):
    assert get_json(owner.send_request("GET", "/backups/status"))["lastBackup"] is None
    assert get_error(owner.send_request("GET", "/backups/latest")) == (404, "not_found")


def test_the_status_describes_the_latest_archive(owner, back_up):
    path = back_up()
    (path.parent / "sugi-backup-2020-01-01-020000.zip").touch()

    backup = get_json(owner.send_request("GET", "/backups/status"))["lastBackup"]

    assert (backup["fileName"], backup["sizeBytes"]) == (path.name, path.stat().st_size)


def test_the_owner_downloads_the_latest_archive(owner, back_up):
    path = back_up()

    assert owner.send_request("GET", "/backups/latest").content == path.read_bytes()


@pytest.mark.parametrize("path", ["/backups/status", "/backups/latest"])
def test_staff_are_refused(staff, path):
    assert get_error(staff.send_request("GET", path)) == (403, "forbidden")


def test_another_shop_does_not_get_the_archive(other_owner, back_up):
    back_up()

    assert get_error(other_owner.send_request("GET", "/backups/latest")) == (404, "not_found")
