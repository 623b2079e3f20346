"""The records that a new shop starts with."""

from sugi.clock import get_epoch_milliseconds
from sugi.database import generate_id
from sugi.devices.models import DeviceRow
from sugi.records.schemas import SyncRecord, record_adapter
from sugi.shops.schemas import ShopCreateRequest

CATEGORY_KINDS = ("pesticide", "fertilizer", "seed", "fungicide")


def build_initial_records(request: ShopCreateRequest, device: DeviceRow) -> list[SyncRecord]:
    shop = request.model_dump() | {
        "type": "shop",
        "id": device.shop_id,
        "address": None,
        "seedLicence": None,
        "fertilizerLicence": None,
        "pesticideLicence": None,
        "upiId": None,
        "isComposition": False,
        "isRoundOffEnabled": False,
        "billTerms": None,
        "logoFileId": None,
        "signatureFileId": None,
    }
    categories: list[dict[str, object]] = [
        {"type": "category", "id": generate_id(), "kind": kind, "name": None}
        for kind in CATEGORY_KINDS
    ]
    common_fields = {
        "updatedAt": get_epoch_milliseconds(),
        "deviceLetter": device.letter,
        "authorId": device.member_id,
        "isDeleted": False,
    }
    return [
        record_adapter.validate_python({**fields, **common_fields, "mutationId": generate_id()})
        for fields in (shop, *categories)
    ]
