"""Checks that a document's figures add up. Tax and discount are computed only in the app."""

from sugi.records.immutable import BillLine, BillRecord, SalesReturnLine, SalesReturnRecord
from sugi.records.schemas import SyncRecord


def has_consistent_totals(record: SyncRecord) -> bool:
    if record.type == "bill":
        return is_consistent_document(record) and is_consistent_bill(record)
    if record.type == "salesReturn":
        return is_consistent_document(record)
    return True


def is_consistent_document(document: BillRecord | SalesReturnRecord) -> bool:
    total_paise = sum(line.amount_paise for line in document.lines) + document.round_off_paise
    return document.total_paise == total_paise and all(map(is_consistent_line, document.lines))


def is_consistent_line(line: BillLine | SalesReturnLine) -> bool:
    tax_paise = line.cgst_paise + line.sgst_paise + line.igst_paise
    return (
        line.cgst_paise == line.sgst_paise and line.amount_paise == line.taxable_paise + tax_paise
    )


def is_consistent_bill(bill: BillRecord) -> bool:
    discount_paise = taxable_paise = cgst_paise = igst_paise = 0
    for line in bill.lines:
        if not is_consistent_bill_line(line, bill):
            return False
        discount_paise += line.discount_paise
        taxable_paise += line.taxable_paise
        cgst_paise += line.cgst_paise
        igst_paise += line.igst_paise
    return (
        bill.discount_paise == discount_paise
        and bill.taxable_paise == taxable_paise
        and bill.cgst_paise == bill.sgst_paise == cgst_paise
        and bill.igst_paise == igst_paise
        and (cgst_paise if bill.is_inter_state else igst_paise) == 0
    )


def is_consistent_bill_line(line: BillLine, bill: BillRecord) -> bool:
    gross_paise = (line.quantity_milli * line.rate_paise + 500) // 1000
    net_paise = line.amount_paise if line.is_tax_inclusive else line.taxable_paise
    return (
        net_paise + line.discount_paise == gross_paise
        and (line.gst_rate == 0 or bill.bill_type == "GST")
        and (line.gst_rate > 0 or line.amount_paise == line.taxable_paise)
    )
