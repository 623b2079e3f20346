"""Contents of an archive, which is a ZIP file."""

from typing import Literal

from sugi.members.schemas import Member
from sugi.schemas import Id, Schema

MANIFEST_ENTRY = "manifest.json"
# One record a line. Corrections come last, so that a restore stores their targets first.
RECORDS_ENTRY = "data/records.jsonl"
# One Mutation a line.
MUTATIONS_ENTRY = "data/mutations.jsonl"
FILES_PREFIX = "files/"


class Manifest(Schema):
    format_version: Literal[1]
    shop_id: Id
    record_count: int
    members: list[Member]


class Mutation(Schema):
    mutation_id: Id
    record_id: Id
    record_type: str
