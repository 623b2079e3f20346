from sugi.schemas import BillPrefix, Gstin, Name, Phone, Schema, StateCode


class ShopCreateRequest(Schema):
    name: Name
    phone: Phone
    gstin: Gstin | None
    state_code: StateCode
    bill_prefix: BillPrefix
