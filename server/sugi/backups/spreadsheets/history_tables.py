"""Spreadsheets of transactions, in date order."""

from collections.abc import Iterator

from sugi.backups.snapshot import Snapshot
from sugi.backups.spreadsheets.columns import (
    Column,
    Row,
    convert_to_date,
    convert_to_rupees,
    convert_to_units,
)
from sugi.backups.spreadsheets.lookups import Lookups
from sugi.records.immutable import BillRecord, PaymentRecord, RefundRecord, SalesReturnRecord

BILL_TYPE_LABELS = {"GST": "GST", "NON_GST": "साधे / Non-GST"}
MODE_LABELS = {"cash": "रोख / Cash", "upi": "UPI"}


def generate_bill_rows(snapshot: Snapshot, lookups: Lookups) -> Iterator[Row]:
    for bill in snapshot.stream_records("bill", BillRecord):
        yield {
            Column.DATE: convert_to_date(bill.date),
            Column.BILL_NUMBER: bill.number,
            Column.CUSTOMER: bill.buyer.name if bill.buyer else None,
            Column.TOTAL: convert_to_rupees(bill.total_paise),
            Column.STATUS: lookups.get_status_label(bill.id),
            Column.BILL_TYPE: BILL_TYPE_LABELS[bill.bill_type],
            Column.GSTIN: bill.buyer.gstin if bill.buyer else None,
            Column.DISCOUNT: convert_to_rupees(bill.discount_paise),
            Column.TAXABLE: convert_to_rupees(bill.taxable_paise),
            Column.CGST: convert_to_rupees(bill.cgst_paise),
            Column.SGST: convert_to_rupees(bill.sgst_paise),
            Column.IGST: convert_to_rupees(bill.igst_paise),
            Column.ROUND_OFF: convert_to_rupees(bill.round_off_paise),
        }


def generate_bill_line_rows(snapshot: Snapshot, lookups: Lookups) -> Iterator[Row]:
    for bill in snapshot.stream_records("bill", BillRecord):
        for line in bill.lines:
            yield {
                Column.DATE: convert_to_date(bill.date),
                Column.BILL_NUMBER: bill.number,
                Column.PRODUCT: line.name,
                Column.BATCH: line.batch_number,
                Column.QUANTITY: convert_to_units(line.quantity_milli),
                Column.RATE: convert_to_rupees(line.rate_paise),
                Column.GST_RATE: line.gst_rate,
                Column.AMOUNT: convert_to_rupees(line.amount_paise),
                Column.STATUS: lookups.get_status_label(bill.id),
            }


def generate_payment_rows(snapshot: Snapshot, lookups: Lookups) -> Iterator[Row]:
    for payment in snapshot.stream_records("payment", PaymentRecord):
        yield {
            **build_money_row(payment, lookups),
            Column.UPI_REFERENCE: payment.upi_reference,
            Column.STATUS: lookups.get_status_label(payment.id),
        }


def generate_refund_rows(snapshot: Snapshot, lookups: Lookups) -> Iterator[Row]:
    for refund in snapshot.stream_records("refund", RefundRecord):
        yield build_money_row(refund, lookups)


def build_money_row(record: PaymentRecord | RefundRecord, lookups: Lookups) -> Row:
    return {
        Column.DATE: convert_to_date(record.date),
        Column.CUSTOMER: lookups.get_customer_name(record.customer_id),
        Column.AMOUNT: convert_to_rupees(record.amount_paise),
        Column.MODE: MODE_LABELS[record.mode],
    }


def generate_return_rows(snapshot: Snapshot, lookups: Lookups) -> Iterator[Row]:
    for sales_return in snapshot.stream_records("salesReturn", SalesReturnRecord):
        for line in sales_return.lines:
            yield {
                Column.DATE: convert_to_date(sales_return.date),
                Column.CREDIT_NOTE: sales_return.number,
                Column.CUSTOMER: lookups.get_customer_name(sales_return.customer_id),
                Column.PRODUCT: lookups.products[line.product_id].name,
                Column.QUANTITY: convert_to_units(line.quantity_milli),
                Column.AMOUNT: convert_to_rupees(line.amount_paise),
                Column.STATUS: lookups.get_status_label(sales_return.bill_id),
            }
