from sugi.schemas import Schema, Timestamp


class Backup(Schema):
    file_name: str
    created_at: Timestamp
    size_bytes: int


class BackupStatus(Schema):
    last_backup: Backup | None
    mail_address: str | None
