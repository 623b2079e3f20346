from enum import StrEnum

from sugi.schemas import Id, MobilePhone, Name, Schema


class Role(StrEnum):
    OWNER = "owner"
    STAFF = "staff"


class Member(Schema):
    id: Id
    phone: MobilePhone
    name: Name | None
    role: Role
    is_active: bool


class MemberCreateRequest(Schema):
    phone: MobilePhone
    name: Name | None
