"""Factories of valid immutable records in wire format. Keyword arguments override fields."""

from sugi.database import generate_id
from tests.support.api import Json, SignedInDevice
from tests.support.records import DATE, SELLER, TIMESTAMP, build_record


def build_immutable_record(author: SignedInDevice, record_type: str) -> Json:
    return build_record(author, record_type) | {"recordedAt": TIMESTAMP, "date": DATE}


def build_stock_movement(author: SignedInDevice, batch: Json, **fields: object) -> Json:
    return {
        **build_immutable_record(author, "stockMovement"),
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
        **build_immutable_record(author, "bill"),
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
        **build_immutable_record(author, "payment"),
        "customerId": customer and customer["id"],
        "billId": None,
        "amountPaise": 20_000,
        "mode": "cash",
        "upiReference": None,
        **fields,
    }


def build_refund(author: SignedInDevice, customer: Json | None, **fields: object) -> Json:
    return {
        **build_immutable_record(author, "refund"),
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
        **build_immutable_record(author, "billCancellation"),
        **build_bill_reference(bill),
        "reason": "चुकीचे बिल",
        **fields,
    }


def build_void(author: SignedInDevice, payment: Json, **fields: object) -> Json:
    return {
        **build_immutable_record(author, "paymentVoid"),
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
        **build_immutable_record(author, "salesReturn"),
        **build_bill_reference(bill),
        "billType": bill["billType"],
        "number": f"KK-{author.letter}-R001",
        "sequence": 1,
        "lines": [line],
        "roundOffPaise": 0,
        "totalPaise": 11_800,
        **fields,
    }
