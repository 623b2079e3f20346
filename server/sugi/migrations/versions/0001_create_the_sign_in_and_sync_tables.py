"""Create the sign-in and sync tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "mutations",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint(
            "shop_id", "mutation_id", "record_id", "record_type", name=op.f("mutations_pkey")
        ),
    )
    op.create_table(
        "otp_codes",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("phone", "created_at", name=op.f("otp_codes_pkey")),
    )
    op.create_index(
        op.f("otp_codes_client_address_created_at_index"),
        "otp_codes",
        ["client_address", "created_at"],
        unique=False,
    )
    op.create_table(
        "records",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.Column("device_letter", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("shop_id", "id", "type", name=op.f("records_pkey")),
    )
    # Keep bodies of up to one page inline and uncompressed. By default PostgreSQL compresses rows
    # above 2 KB, which is most bills with several lines.
    op.execute("ALTER TABLE records SET (toast_tuple_target = 8160)")
    op.create_index(
        op.f("records_shop_id_change_number_index"),
        "records",
        ["shop_id", "change_number"],
        unique=True,
        postgresql_where=sa.text("change_number > 0"),
    )
    op.create_index(
        op.f("records_shop_id_target_id_index"),
        "records",
        ["shop_id", "target_id"],
        unique=False,
        postgresql_where=sa.text("target_id IS NOT NULL"),
    )
    op.create_table(
        "shops",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("change_counter", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("shops_pkey")),
    )
    op.create_table(
        "sums",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("shop_id", "subject_id", "kind", name=op.f("sums_pkey")),
    )
    op.create_index(
        op.f("sums_shop_id_change_number_index"), "sums", ["shop_id", "change_number"], unique=False
    )
    op.create_table(
        "members",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.shop_id"], name=op.f("members_shop_id_fkey")),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("members_pkey")),
        sa.UniqueConstraint("shop_id", "phone", name=op.f("members_shop_id_phone_key")),
    )
    op.create_index(
        op.f("members_phone_index"),
        "members",
        ["phone"],
        unique=True,
        postgresql_where=sa.text("is_active"),
    )
    op.create_table(
        "devices",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("letter", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("token_version", sa.BigInteger(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["shop_id", "member_id"],
            ["members.shop_id", "members.id"],
            name=op.f("devices_shop_id_member_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("shop_id", "id", name=op.f("devices_pkey")),
        sa.UniqueConstraint(
            "shop_id", "installation_id", name=op.f("devices_shop_id_installation_id_key")
        ),
        sa.UniqueConstraint("shop_id", "letter", name=op.f("devices_shop_id_letter_key")),
    )


def downgrade() -> None:
    for table_name in ("devices", "members", "shops", "sums", "records", "mutations", "otp_codes"):
        op.drop_table(table_name)
