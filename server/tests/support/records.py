"""Factories of valid mutable records in wire format. Keyword arguments override fields."""

from sugi.database import generate_id
from tests.support.api import Json, SignedInDevice

TIMESTAMP = 1_750_000_000_000
DATE = "2025-06-15"

SELLER = {
    "name": "किसान कृषी केंद्र",
    "phone": "+919000000001",
    "gstin": "27AAPFU0939F1ZV",
    "stateCode": "27",
    "address": None,
    "seedLicence": None,
    "fertilizerLicence": None,
    "pesticideLicence": None,
    "upiId": None,
    "isComposition": False,
    "billTerms": None,
    "logoFileId": None,
    "signatureFileId": None,
}


def build_record(author: SignedInDevice, record_type: str) -> Json:
    return {
        "type": record_type,
        "id": generate_id(),
        "updatedAt": TIMESTAMP,
        "deviceLetter": author.letter,
        "authorId": author.member_id,
    }


def build_mutable_record(author: SignedInDevice, record_type: str) -> Json:
    return build_record(author, record_type) | {"mutationId": generate_id(), "isDeleted": False}


def build_edit(record: Json, **fields: object) -> Json:
    return record | {"mutationId": generate_id(), "updatedAt": record["updatedAt"] + 1, **fields}


def build_shop(author: SignedInDevice, **fields: object) -> Json:
    return {
        **build_mutable_record(author, "shop"),
        **SELLER,
        "id": author.shop_id,
        "billPrefix": "KK",
        "isRoundOffEnabled": False,
        **fields,
    }


def build_category(author: SignedInDevice, **fields: object) -> Json:
    return {**build_mutable_record(author, "category"), "kind": None, "name": "अवजारे", **fields}


def build_product(author: SignedInDevice, category: Json, **fields: object) -> Json:
    return {
        **build_mutable_record(author, "product"),
        "name": "Coragen",
        "categoryId": category["id"],
        "unit": "bottle",
        "hsn": "3808",
        "gstRate": 18,
        "salePricePaise": 10_000,
        "isTaxInclusive": False,
        "lowStockLevelMilli": 5_000,
        "manufacturer": None,
        "isArchived": False,
        **fields,
    }


def build_batch(author: SignedInDevice, product: Json, **fields: object) -> Json:
    return {
        **build_mutable_record(author, "batch"),
        "productId": product["id"],
        "batchNumber": "B-1",
        "expiryDate": "2027-03-31",
        "costPaise": 8_000,
        "mrpPaise": None,
        **fields,
    }


def build_customer(author: SignedInDevice, **fields: object) -> Json:
    return {
        **build_mutable_record(author, "customer"),
        "name": "रमेश पाटील",
        "phone": None,
        "village": "शिरूर",
        "stateCode": None,
        "gstin": None,
        "address": None,
        "isArchived": False,
        **fields,
    }


def build_opening_balance(author: SignedInDevice, customer: Json, **fields: object) -> Json:
    return {
        **build_mutable_record(author, "openingBalance"),
        "id": customer["id"],
        "amountPaise": 50_000,
        "date": DATE,
        **fields,
    }
