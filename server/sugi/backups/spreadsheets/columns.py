"""Columns of the spreadsheets, titled in Marathi and English, and their cell values."""

from collections.abc import Mapping
from datetime import date
from enum import Enum
from typing import NamedTuple, TypeAlias

EARLIEST_EXCEL_DATE = "1900-03-01"


class Style(NamedTuple):
    width: int
    number_format: str


TEXT = Style(18, "@")
LONG_TEXT = Style(32, "@")
SHORT_DATE = Style(14, "dd-mm-yyyy")
MONEY = Style(16, "#,##0.00")
NUMBER = Style(14, "General")


class Column(Enum):
    ADDRESS = ("पत्ता / Address", LONG_TEXT)
    AMOUNT = ("रक्कम / Amount", MONEY)
    BATCH = ("बॅच / Batch", TEXT)
    BILL_NUMBER = ("बिल क्र. / Bill no.", TEXT)
    BILL_TYPE = ("प्रकार / Type", TEXT)
    CGST = ("CGST", MONEY)
    COST = ("खरेदी दर / Cost", MONEY)
    CREDIT_NOTE = ("क्रेडिट नोट / Credit note", TEXT)
    CUSTOMER = ("ग्राहक / Customer", LONG_TEXT)
    DATE = ("तारीख / Date", SHORT_DATE)
    DISCOUNT = ("सूट / Discount", MONEY)
    EXPIRY = ("मुदत / Expiry", SHORT_DATE)
    GST_RATE = ("GST %", NUMBER)
    GSTIN = ("GSTIN", TEXT)
    HSN = ("HSN", TEXT)
    IGST = ("IGST", MONEY)
    MODE = ("पद्धत / Mode", TEXT)
    MRP = ("MRP", MONEY)
    OUTSTANDING = ("बाकी / Dues", MONEY)
    PHONE = ("मोबाईल / Phone", TEXT)
    PRODUCT = ("माल / Product", LONG_TEXT)
    QUANTITY = ("नग / Quantity", NUMBER)
    RATE = ("दर / Rate", MONEY)
    ROUND_OFF = ("राउंड ऑफ / Round-off", MONEY)
    SGST = ("SGST", MONEY)
    STATUS = ("स्थिती / Status", TEXT)
    STOCK = ("साठा / Stock", NUMBER)
    TAXABLE = ("करपात्र / Taxable", MONEY)
    TOTAL = ("एकूण / Total", MONEY)
    UNIT = ("एकक / Unit", TEXT)
    UPI_REFERENCE = ("UPI क्र. / UPI ref.", TEXT)
    VILLAGE = ("गाव / Village", TEXT)

    def __init__(self, title: str, style: Style) -> None:
        self.title = title
        self.style = style


Row: TypeAlias = Mapping[Column, str | float | date | None]


def convert_to_rupees(paise: int | None) -> float | None:
    return None if paise is None else paise / 100


def convert_to_units(quantity_milli: int) -> float:
    return quantity_milli / 1000


def convert_to_date(value: str | None) -> date | str | None:
    """A date that Excel cannot represent stays text."""
    return date.fromisoformat(value) if value and value >= EARLIEST_EXCEL_DATE else value
