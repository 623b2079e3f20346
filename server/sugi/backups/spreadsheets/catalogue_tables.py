"""Spreadsheets of the catalogue: customers with their dues, batches with their stock, products."""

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
from sugi.records.sums import OUTSTANDING, STOCK


def generate_customer_rows(snapshot: Snapshot, lookups: Lookups) -> Iterator[Row]:
    outstanding_paise_by_id = snapshot.load_sums(OUTSTANDING)
    for customer in sorted(lookups.customers.values(), key=lambda customer: customer.name):
        outstanding_paise = outstanding_paise_by_id.get(customer.id, 0)
        if outstanding_paise or not customer.is_deleted:
            yield {
                Column.CUSTOMER: customer.name,
                Column.OUTSTANDING: convert_to_rupees(outstanding_paise),
                Column.VILLAGE: customer.village,
                Column.PHONE: customer.phone,
                Column.GSTIN: customer.gstin,
                Column.ADDRESS: customer.address,
            }


def generate_stock_rows(snapshot: Snapshot, lookups: Lookups) -> Iterator[Row]:
    quantity_milli_by_id = snapshot.load_sums(STOCK)
    products = lookups.products
    for batch in sorted(lookups.batches.values(), key=lambda row: products[row.product_id].name):
        product = products[batch.product_id]
        quantity_milli = quantity_milli_by_id.get(batch.id, 0)
        if quantity_milli or not (batch.is_deleted or product.is_deleted):
            yield {
                Column.PRODUCT: product.name,
                Column.BATCH: batch.batch_number,
                Column.EXPIRY: convert_to_date(batch.expiry_date),
                Column.STOCK: convert_to_units(quantity_milli),
                Column.UNIT: product.unit,
                Column.COST: convert_to_rupees(batch.cost_paise),
                Column.MRP: convert_to_rupees(batch.mrp_paise),
            }


def generate_product_rows(snapshot: Snapshot, lookups: Lookups) -> Iterator[Row]:
    for product in sorted(lookups.products.values(), key=lambda product: product.name):
        if not product.is_deleted:
            yield {
                Column.PRODUCT: product.name,
                Column.RATE: convert_to_rupees(product.sale_price_paise),
                Column.UNIT: product.unit,
                Column.HSN: product.hsn,
                Column.GST_RATE: product.gst_rate,
            }
