from datetime import UTC, datetime, timedelta, timezone

SHOP_TIME_ZONE = timezone(timedelta(hours=5, minutes=30))


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_epoch_milliseconds(time: datetime) -> int:
    return int(time.timestamp() * 1000)


def get_epoch_milliseconds() -> int:
    return to_epoch_milliseconds(get_current_time())
