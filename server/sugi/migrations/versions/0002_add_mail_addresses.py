"""Add mail addresses"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.alter_column("otp_codes", "phone", new_column_name="recipient")
    op.create_table(
        "mail_addresses",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("last_sent_month", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.shop_id"], name=op.f("mail_addresses_shop_id_fkey")
        ),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("mail_addresses_pkey")),
    )


def downgrade() -> None:
    op.drop_table("mail_addresses")
    op.alter_column("otp_codes", "recipient", new_column_name="phone")
