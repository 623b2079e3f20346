import shutil
from zipfile import ZipFile

import pytest

from sugi.backups.contents import MANIFEST_ENTRY, RECORDS_ENTRY
from sugi.backups.restore import BATCH_SIZE
from sugi.cli import main
from sugi.storage import get_file_directory
from tests.support.api import get_error, get_json
from tests.support.catalogue import build_records_by_type
from tests.support.records import build_customer, build_edit
from tests.support.shop_state import pull_shop_state
from tests.support.transactions import build_cancellation
from tests.support.uploads import encode_image, upload_file


def restore_archive(path):
    main(["restore", str(path)])


def delete_shop(database, shop_id):
    for table in ("records", "mutations", "sums", "devices", "members", "shops"):
        database.execute(f"DELETE FROM {table} WHERE shop_id = %s", [shop_id])


def rewrite_entry(path, entry_name, transform):
    with ZipFile(path) as source:
        entries = {name: source.read(name) for name in source.namelist()}
    with ZipFile(path, "w") as output:
        for name, content in entries.items():
            output.writestr(name, transform(content) if name == entry_name else content)


def test_a_deleted_shop_returns_with_equal_records_and_sums(
    api, owner, catalogue, database, back_up
):
    owner.push_records(*build_records_by_type(owner).values(), catalogue.build_bill(owner))
    expected_state = pull_shop_state(owner)
    path = back_up()
    delete_shop(database, owner.shop_id)

    restore_archive(path)

    assert pull_shop_state(api.sign_in(owner.phone)) == expected_state


def test_the_staff_of_a_deleted_shop_return_inactive(api, owner, staff, database, back_up):
    path = back_up()
    delete_shop(database, owner.shop_id)

    restore_archive(path)

    members = api.sign_in(owner.phone).pull_page()["members"]
    assert {member["id"]: member["isActive"] for member in members} == {
        owner.member_id: True,
        staff.member_id: False,
    }


def test_a_deleted_shop_whose_owner_has_a_new_shop_is_refused(api, owner, database, back_up):
    path = back_up()
    delete_shop(database, owner.shop_id)
    get_json(api.send_shop_request(api.verify_phone(owner.phone)["accessToken"]))

    with pytest.raises(SystemExit, match="active in another shop"):
        restore_archive(path)


def test_a_correction_pushed_a_batch_before_its_bill_still_applies(owner, catalogue, back_up):
    bill = catalogue.build_bill(owner)
    # With the 10 stored records, these put the cancellation and the bill in different batches.
    owner.push_records(*(build_customer(owner) for _ in range(BATCH_SIZE - 11)))
    owner.push_records(build_cancellation(owner, bill), bill)
    expected_state = pull_shop_state(owner)

    restore_archive(back_up())

    assert pull_shop_state(owner) == expected_state


def test_newer_records_are_rolled_back(owner, catalogue, back_up):
    expected_state = pull_shop_state(owner)
    path = back_up()
    owner.push_records(catalogue.build_bill(owner))

    restore_archive(path)

    assert pull_shop_state(owner) == expected_state


def test_the_epoch_changes(owner, back_up):
    epoch = owner.pull_page()["syncEpoch"]

    restore_archive(back_up())

    assert owner.pull_page()["syncEpoch"] != epoch


def test_an_edit_newer_than_the_archive_can_be_pushed_again(owner, catalogue, back_up):
    path = back_up()
    edit = build_edit(catalogue.customer, village="पाबळ")
    owner.push_records(edit)
    restore_archive(path)

    owner.push_records(edit)

    assert owner.pull_record(edit) == edit


def test_an_edit_older_than_the_archive_is_still_a_replay(owner, back_up):
    future_edit = build_customer(owner, updatedAt=2**50)
    owner.push_records(future_edit)
    later_edit = build_edit(owner.pull_record(future_edit), village="पाबळ")
    owner.push_records(later_edit)
    restore_archive(back_up())

    owner.push_records(future_edit)

    assert owner.pull_record(later_edit) == later_edit


def test_a_device_newer_than_the_archive_stays_signed_in(api, owner, back_up):
    path = back_up()
    staff = api.add_staff(owner)

    restore_archive(path)

    devices = get_json(owner.send_request("GET", "/devices"))
    assert [device["letter"] for device in devices] == [staff.letter, owner.letter]
    assert staff.send_push().status_code == 200


def test_staff_removed_after_the_archive_stay_removed(owner, staff, back_up):
    path = back_up()
    owner.send_request("DELETE", f"/members/{staff.member_id}")

    restore_archive(path)

    assert get_error(staff.send_push()) == (401, "access_revoked")


def test_other_shops_are_unchanged(other_owner, back_up):
    expected_page = other_owner.pull_page() | {"serverTime": None}

    restore_archive(back_up())

    assert other_owner.pull_page() | {"serverTime": None} == expected_page


def test_files_are_restored(settings, owner, back_up):
    file_id = upload_file(owner, encode_image())
    path = back_up()
    shutil.rmtree(get_file_directory(settings, owner.shop_id))

    restore_archive(path)

    assert owner.send_request("GET", f"/files/{file_id}").content == encode_image()


DAMAGE_BY_MESSAGE = {
    "is damaged": lambda path: path.write_bytes(path.read_bytes()[:-100]),
    "has no entry": lambda path: ZipFile(path, "w").close(),
    "has 9 of 10 records": lambda path: rewrite_entry(
        path, RECORDS_ENTRY, lambda content: content.partition(b"\n")[2]
    ),
    "Invalid JSON": lambda path: rewrite_entry(path, RECORDS_ENTRY, lambda content: content[:-9]),
    "formatVersion": lambda path: rewrite_entry(
        path, MANIFEST_ENTRY, lambda content: content.replace(b": 1,", b": 2,", 1)
    ),
    "No such file": lambda path: path.unlink(),
}


@pytest.mark.parametrize("message", DAMAGE_BY_MESSAGE)
def test_a_damaged_archive_changes_nothing(owner, catalogue, back_up, message):
    path = back_up()
    DAMAGE_BY_MESSAGE[message](path)
    owner.push_records(catalogue.build_bill(owner))
    expected_state = pull_shop_state(owner)

    with pytest.raises(SystemExit, match=message):
        restore_archive(path)

    assert pull_shop_state(owner) == expected_state


def test_change_epochs_changes_every_shop(owner, other_owner):
    old_epochs = {device.pull_page()["syncEpoch"] for device in (owner, other_owner)}

    main(["change-epochs"])

    new_epochs = {device.pull_page()["syncEpoch"] for device in (owner, other_owner)}
    assert len(old_epochs | new_epochs) == 4
