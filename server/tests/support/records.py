"""Factories of valid records in wire format. Keyword arguments override fields."""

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


def build_mutable(author: SignedInDevice, record_type: str) -> Json:
    return build_record(author, record_type) | {"mutationId": generate_id(), "isDeleted": False}


def build_immutable(author: SignedInDevice, record_type: str) -> Json:
    return build_record(author, record_type) | {"recordedAt": TIMESTAMP, "date": DATE}


def build_edit(record: Json, **fields: object) -> Json:
    return record | {"mutationId": generate_id(), "updatedAt": record["updatedAt"] + 1, **fields}


def build_shop(author: SignedInDevice, **fields: object) -> Json:
    return {
        **build_mutable(author, "shop"),
        **SELLER,
        "id": author.shop_id,
        "billPrefix": "KK",
        "isRoundOffEnabled": False,
        **fields,
    }


def build_category(author: SignedInDevice, **fields: object) -> Json:
    return {**build_mutable(author, "category"), "kind": None, "name": "अवजारे", **fields}


def build_product(author: SignedInDevice, category: Json, **fields: object) -> Json:
    return {
        **build_mutable(author, "product"),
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
        **build_mutable(author, "batch"),
        "productId": product["id"],
        "batchNumber": "B-1",
        "expiryDate": "2027-03-31",
        "costPaise": 8_000,
        "mrpPaise": None,
        **fields,
    }


def build_customer(author: SignedInDevice, **fields: object) -> Json:
    return {
        **build_mutable(author, "customer"),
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
        **build_mutable(author, "openingBalance"),
        "id": customer["id"],
        "amountPaise": 50_000,
        "date": DATE,
        **fields,
    }


def build_stock_movement(author: SignedInDevice, batch: Json, **fields: object) -> Json:
    return {
        **build_immutable(author, "stockMovement"),
        "productId": batch["productId"],
        "batchId": batch["id"],
        "reason": "receipt",
        "quantityMilli": 10_000,
        "costPaise": None,
        "supplier": None,
        "invoiceNumber": None,
        "note": None,
        **fields,
    }


def build_bill_line(batch: Json, **fields: object) -> Json:
    """6 units at 100 rupees with 18% GST: 708 rupees."""
    return {
        "productId": batch["productId"],
        "batchId": batch["id"],
        "categoryId": generate_id(),
        "name": "Coragen",
        "manufacturer": None,
        "hsn": "3808",
        "unit": "bottle",
        "batchNumber": "B-1",
        "expiryDate": None,
        "quantityMilli": 6_000,
        "ratePaise": 10_000,
        "gstRate": 18,
        "isTaxInclusive": False,
        "discountPaise": 0,
        "taxablePaise": 60_000,
        "cgstPaise": 5_400,
        "sgstPaise": 5_400,
        "igstPaise": 0,
        "amountPaise": 70_800,
        "costPaise": None,
        **fields,
    }


def build_bill(
    author: SignedInDevice, lines: list[Json], customer: Json | None, **fields: object
) -> Json:
    summed_fields = ("discountPaise", "taxablePaise", "cgstPaise", "sgstPaise", "igstPaise")
    return {
        **build_immutable(author, "bill"),
        "number": f"KK-{author.letter}-001",
        "sequence": 1,
        "billType": "GST",
        "customerId": customer and customer["id"],
        "seller": SELLER,
        "buyer": None,
        "isInterState": False,
        "lines": lines,
        **{field: sum(line[field] for line in lines) for field in summed_fields},
        "roundOffPaise": 0,
        "totalPaise": sum(line["amountPaise"] for line in lines),
        "previousBalancePaise": 0,
        **fields,
    }


def build_payment(author: SignedInDevice, customer: Json | None, **fields: object) -> Json:
    return {
        **build_immutable(author, "payment"),
        "customerId": customer and customer["id"],
        "billId": None,
        "amountPaise": 20_000,
        "mode": "cash",
        "upiReference": None,
        **fields,
    }


def build_refund(author: SignedInDevice, customer: Json | None, **fields: object) -> Json:
    return {
        **build_immutable(author, "refund"),
        "customerId": customer and customer["id"],
        "billId": None,
        "billDate": None,
        "amountPaise": 3_000,
        "mode": "cash",
        **fields,
    }


def build_bill_reference(bill: Json) -> Json:
    return {"billId": bill["id"], "billDate": bill["date"], "customerId": bill["customerId"]}


def build_cancellation(author: SignedInDevice, bill: Json, **fields: object) -> Json:
    return {
        **build_immutable(author, "billCancellation"),
        **build_bill_reference(bill),
        "reason": "चुकीचे बिल",
        **fields,
    }


def build_void(author: SignedInDevice, payment: Json, **fields: object) -> Json:
    return {
        **build_immutable(author, "paymentVoid"),
        "paymentId": payment["id"],
        "paymentDate": payment["date"],
        "customerId": payment["customerId"],
        "reason": "चुकीची रक्कम",
        **fields,
    }


def build_return(author: SignedInDevice, bill: Json, **fields: object) -> Json:
    """One unit of the bill's first line: 118 rupees."""
    line = {
        "lineIndex": 0,
        "productId": bill["lines"][0]["productId"],
        "batchId": bill["lines"][0]["batchId"],
        "quantityMilli": 1_000,
        "taxablePaise": 10_000,
        "cgstPaise": 900,
        "sgstPaise": 900,
        "igstPaise": 0,
        "amountPaise": 11_800,
    }
    return {
        **build_immutable(author, "salesReturn"),
        **build_bill_reference(bill),
        "billType": bill["billType"],
        "number": f"KK-{author.letter}-R001",
        "sequence": 1,
        "lines": [line],
        "roundOffPaise": 0,
        "totalPaise": 11_800,
        **fields,
    }
