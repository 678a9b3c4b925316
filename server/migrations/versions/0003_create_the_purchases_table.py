"""Create the purchases table"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "purchases",
        sa.Column(
            "store",
            sa.Enum("appStore", "googlePlay", name="store", native_enum=False, length=30),
            nullable=False,
        ),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("store IN ('appStore', 'googlePlay')", name=op.f("ck_purchases_store")),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_purchases_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("store", "id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_workspace_id"), "purchases", ["workspace_id"], unique=False)


def downgrade() -> None:
    op.drop_table("purchases")
