import pytest

from tests.support.catalogue import RECORD_TYPES, build_records_by_type
from tests.support.records import build_edit
from tests.support.transactions import build_cancellation

TYPES_WITHOUT_REFERENCES = ("shop", "category", "customer")


@pytest.fixture
def by_type(owner):
    records = build_records_by_type(owner)
    owner.push_records(*records.values())
    return records


def pull_state(device):
    return device.pull_page() | {"serverTime": 0}


def test_a_pull_is_unaffected_by_another_shops_push(owner, other_owner):
    expected_state = pull_state(other_owner)

    owner.push_records(*build_records_by_type(owner).values())

    assert pull_state(other_owner) == expected_state


def test_a_pull_holds_only_the_shops_members(owner, other_owner):
    assert [member["id"] for member in other_owner.pull_page()["members"]] == [
        other_owner.member_id
    ]


def test_records_with_the_same_ids_do_not_overwrite_another_shops(owner, other_owner, by_type):
    expected_state = pull_state(owner)
    copies = [
        record | {"deviceLetter": "Z"} for record in by_type.values() if record["type"] != "shop"
    ]

    other_owner.push_records(*copies)

    assert pull_state(owner) == expected_state
    assert other_owner.pull_page()["records"][5:] == copies


def test_another_shops_shop_record_is_rejected(other_owner, by_type):
    assert other_owner.push_for_rejections(build_edit(by_type["shop"])) == {
        0: "mismatched_reference"
    }


@pytest.mark.parametrize(
    "record_type", [name for name in RECORD_TYPES if name not in TYPES_WITHOUT_REFERENCES]
)
def test_a_reference_to_another_shops_record_is_missing(other_owner, by_type, record_type):
    assert other_owner.push_for_rejections(by_type[record_type]) == {0: "missing_reference"}


def test_another_shops_cancellation_does_not_affect_the_sums(other_owner, by_type):
    record_types = ("category", "product", "batch", "customer", "bill")
    other_owner.push_records(*(by_type[record_type] for record_type in record_types))

    other_owner.push_records(build_cancellation(other_owner, by_type["bill"]))

    assert other_owner.pull_page()["outstandingSums"][0]["outstandingPaise"] == 0
