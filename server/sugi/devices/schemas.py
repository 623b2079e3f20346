from sugi.schemas import DeviceLetter, Id, Schema, ShortText, Timestamp


class Device(Schema):
    id: Id
    letter: DeviceLetter
    name: ShortText
    member_id: Id
    last_sync_at: Timestamp | None
    is_active: bool


class KnownDevice(Schema):
    """A letter that the installation held in a shop, to reclaim from a restored database."""

    shop_id: Id
    device_letter: DeviceLetter
