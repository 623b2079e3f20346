from dataclasses import dataclass

from tests.support.api import Json, SignedInDevice


@dataclass(frozen=True)
class ShopState:
    """All that a phone pulls. Sums of zero are left out."""

    records: list[Json]
    outstanding_paise_by_id: dict[str, int]
    quantity_milli_by_id: dict[str, int]

    def list_ids(self, record_type: str) -> list[str]:
        return [record["id"] for record in self.records if record["type"] == record_type]


def pull_shop_state(device: SignedInDevice) -> ShopState:
    pages = [device.pull_page()]
    while pages[-1]["hasMore"]:
        pages.append(device.pull_page(pages[-1]["cursor"]))
    records = [record for page in pages for record in page["records"]]
    return ShopState(
        records=sorted(records, key=lambda record: (record["type"], record["id"])),
        outstanding_paise_by_id=merge_sums(
            pages, "outstandingSums", "customerId", "outstandingPaise"
        ),
        quantity_milli_by_id=merge_sums(pages, "stockSums", "batchId", "quantityMilli"),
    )


def merge_sums(pages: list[Json], list_key: str, id_key: str, value_key: str) -> dict[str, int]:
    sums = {item[id_key]: item[value_key] for page in pages for item in page[list_key]}
    return {subject_id: value for subject_id, value in sums.items() if value}
