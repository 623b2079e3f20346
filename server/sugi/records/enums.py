"""Enumerations of record fields. TypeAliasType gives each one a named OpenAPI schema."""

from typing import Literal

from typing_extensions import TypeAliasType

BillType = TypeAliasType("BillType", Literal["GST", "NON_GST"])
PaymentMode = TypeAliasType("PaymentMode", Literal["cash", "upi"])
GstRate = TypeAliasType("GstRate", Literal[0, 5, 12, 18, 28])
CategoryKind = TypeAliasType(
    "CategoryKind", Literal["pesticide", "fertilizer", "seed", "fungicide"]
)
Unit = TypeAliasType(
    "Unit",
    Literal[
        "bag",
        "bottle",
        "packet",
        "kg",
        "gram",
        "litre",
        "ml",
        "piece",
        "box",
        "can",
        "drum",
        "quintal",
        "metre",
        "other",
    ],
)
StockMovementReason = TypeAliasType(
    "StockMovementReason",
    Literal["receipt", "expired", "damaged", "returnedToSupplier", "countDifference"],
)
