"""Create the workspace tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "applied_changes",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("change_id", sa.Uuid(), nullable=False),
        sa.Column(
            "applied_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("workspace_id", "change_id", name=op.f("pk_applied_changes")),
    )
    op.create_index(
        op.f("ix_applied_changes_applied_at"),
        "applied_changes",
        ["applied_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "is_email_authoritative", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("apple_client_id", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("provider IN ('apple', 'google')", name=op.f("ck_users_provider")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("provider", "subject", name=op.f("uq_users_provider_subject")),
    )
    op.create_table(
        "workspaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "pro", "custom", name="plan", native_enum=False, length=30),
            nullable=False,
        ),
        sa.Column("seat_limit", sa.BigInteger(), nullable=False),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tracking_enabled", sa.Boolean(), nullable=False),
        sa.Column("signature_enabled", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("latest_version", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("last_job_number", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("restore_generation", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint("currency ~ '^[A-Z]{3}$'", name=op.f("ck_workspaces_currency")),
        sa.CheckConstraint("plan IN ('free', 'pro', 'custom')", name=op.f("ck_workspaces_plan")),
        sa.CheckConstraint("seat_limit >= 1", name=op.f("ck_workspaces_seat_limit")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
    )
    op.create_table(
        "customers",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_customers_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_customers")),
    )
    op.create_index(
        op.f("ix_customers_workspace_id_version"),
        "customers",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "labels",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "key",
            sa.Enum(
                "job",
                "customer",
                "item",
                "issue",
                "address",
                "deadline",
                "task",
                "material",
                "time",
                "trip",
                "vehicle",
                "employee",
                "photo",
                "note",
                "trackingNumber",
                "signature",
                name="labelkey",
                native_enum=False,
                length=30,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("plural_text", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_labels_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_labels")),
        sa.UniqueConstraint("workspace_id", "key", name=op.f("uq_labels_workspace_id_key")),
    )
    op.create_index(
        op.f("ix_labels_workspace_id_version"),
        "labels",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "media_files",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "content_type IN ('image/jpeg', 'image/png')", name=op.f("ck_media_files_content_type")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_media_files_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_media_files")),
    )
    op.create_table(
        "members",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("owner", "member", name="role", native_enum=False, length=30),
            nullable=False,
        ),
        sa.Column("hourly_rate", sa.Numeric(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "invite_state",
            sa.Enum(
                "pending", "accepted", "revoked", name="invitestate", native_enum=False, length=30
            ),
            nullable=True,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint(
            "invite_state IN ('pending', 'accepted', 'revoked')",
            name=op.f("ck_members_invite_state"),
        ),
        sa.CheckConstraint("role IN ('owner', 'member')", name=op.f("ck_members_role")),
        sa.CheckConstraint("hourly_rate >= 0", name=op.f("ck_members_hourly_rate")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_members_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_members_workspace_id_version"),
        "members",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_index(
        "uq_members_active_user_id",
        "members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "statuses",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_statuses_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_statuses")),
    )
    op.create_index(
        op.f("ix_statuses_workspace_id_version"),
        "statuses",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "vehicles",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=True),
        sa.Column("odometer_unit", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint("odometer_unit IN ('km', 'mi')", name=op.f("ck_vehicles_odometer_unit")),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_vehicles_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_vehicles")),
    )
    op.create_index(
        op.f("ix_vehicles_workspace_id_version"),
        "vehicles",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "jobs",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("status_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("item_details", sa.Text(), nullable=True),
        sa.Column("issue", sa.Text(), nullable=True),
        sa.Column("deadline", sa.Date(), nullable=True),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("signature_url", sa.Text(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint(
            "(signature_url IS NULL) = (signed_at IS NULL)", name=op.f("ck_jobs_signature")
        ),
        sa.CheckConstraint("number >= 1", name=op.f("ck_jobs_number")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "assignee_id"],
            ["members.workspace_id", "members.id"],
            name=op.f("fk_jobs_workspace_id_assignee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["members.workspace_id", "members.id"],
            name=op.f("fk_jobs_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "customer_id"],
            ["customers.workspace_id", "customers.id"],
            name=op.f("fk_jobs_workspace_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "status_id"],
            ["statuses.workspace_id", "statuses.id"],
            name=op.f("fk_jobs_workspace_id_status_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_jobs_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("number", "workspace_id", name=op.f("uq_jobs_number_workspace_id")),
    )
    op.create_index(
        op.f("ix_jobs_customer_id_workspace_id"),
        "jobs",
        ["customer_id", "workspace_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_workspace_id_version"),
        "jobs",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "material_lines",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("unit_price", sa.Numeric(), nullable=False),
        sa.Column("added_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_material_lines_quantity")),
        sa.CheckConstraint("unit_price >= 0", name=op.f("ck_material_lines_unit_price")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "added_by"],
            ["members.workspace_id", "members.id"],
            name=op.f("fk_material_lines_workspace_id_added_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "job_id"],
            ["jobs.workspace_id", "jobs.id"],
            name=op.f("fk_material_lines_workspace_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_material_lines_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_material_lines")),
    )
    op.create_index(
        op.f("ix_material_lines_job_id_workspace_id"),
        "material_lines",
        ["job_id", "workspace_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_material_lines_workspace_id_version"),
        "material_lines",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "notes",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["members.workspace_id", "members.id"],
            name=op.f("fk_notes_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "job_id"],
            ["jobs.workspace_id", "jobs.id"],
            name=op.f("fk_notes_workspace_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_notes_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_notes")),
    )
    op.create_index(
        op.f("ix_notes_job_id_workspace_id"), "notes", ["job_id", "workspace_id"], unique=False
    )
    op.create_index(
        op.f("ix_notes_workspace_id_version"),
        "notes",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "photos",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("remote_url", sa.Text(), nullable=False),
        sa.Column("taken_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "job_id"],
            ["jobs.workspace_id", "jobs.id"],
            name=op.f("fk_photos_workspace_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "taken_by"],
            ["members.workspace_id", "members.id"],
            name=op.f("fk_photos_workspace_id_taken_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_photos_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_job_id_workspace_id"), "photos", ["job_id", "workspace_id"], unique=False
    )
    op.create_index(
        op.f("ix_photos_workspace_id_version"),
        "photos",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "tasks",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "job_id"],
            ["jobs.workspace_id", "jobs.id"],
            name=op.f("fk_tasks_workspace_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_tasks_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_tasks")),
    )
    op.create_index(
        op.f("ix_tasks_job_id_workspace_id"), "tasks", ["job_id", "workspace_id"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_workspace_id_version"),
        "tasks",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "time_entries",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint('"end" > start', name=op.f("ck_time_entries_duration")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["members.workspace_id", "members.id"],
            name=op.f("fk_time_entries_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "job_id"],
            ["jobs.workspace_id", "jobs.id"],
            name=op.f("fk_time_entries_workspace_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "member_id"],
            ["members.workspace_id", "members.id"],
            name=op.f("fk_time_entries_workspace_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_time_entries_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_time_entries")),
    )
    op.create_index(
        op.f("ix_time_entries_job_id_workspace_id"),
        "time_entries",
        ["job_id", "workspace_id"],
        unique=False,
    )
    op.create_index(
        "ix_time_entries_running",
        "time_entries",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text('"end" IS NULL AND deleted_at IS NULL'),
    )
    op.create_index(
        op.f("ix_time_entries_workspace_id_version"),
        "time_entries",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )
    op.create_table(
        "trips",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("start_odometer", sa.Numeric(), nullable=False),
        sa.Column("end_odometer", sa.Numeric(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "field_timestamps",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.CheckConstraint("unit IN ('km', 'mi')", name=op.f("ck_trips_unit")),
        sa.CheckConstraint("end_at > start_at", name=op.f("ck_trips_duration")),
        sa.CheckConstraint(
            "start_odometer >= 0 AND end_odometer >= start_odometer", name=op.f("ck_trips_distance")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["members.workspace_id", "members.id"],
            name=op.f("fk_trips_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "job_id"],
            ["jobs.workspace_id", "jobs.id"],
            name=op.f("fk_trips_workspace_id_job_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "member_id"],
            ["members.workspace_id", "members.id"],
            name=op.f("fk_trips_workspace_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "vehicle_id"],
            ["vehicles.workspace_id", "vehicles.id"],
            name=op.f("fk_trips_workspace_id_vehicle_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_trips_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_trips")),
    )
    op.create_index(
        op.f("ix_trips_job_id_workspace_id"), "trips", ["job_id", "workspace_id"], unique=False
    )
    op.create_index(
        op.f("ix_trips_workspace_id_version"),
        "trips",
        ["workspace_id", "version"],
        unique=False,
        postgresql_where=sa.text("version > 0"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_trips_workspace_id_version"), table_name="trips")
    op.drop_index(op.f("ix_trips_job_id_workspace_id"), table_name="trips")
    op.drop_table("trips")
    op.drop_index(op.f("ix_time_entries_workspace_id_version"), table_name="time_entries")
    op.drop_index(
        "ix_time_entries_running",
        table_name="time_entries",
        postgresql_where=sa.text('"end" IS NULL AND deleted_at IS NULL'),
    )
    op.drop_index(op.f("ix_time_entries_job_id_workspace_id"), table_name="time_entries")
    op.drop_table("time_entries")
    op.drop_index(op.f("ix_tasks_workspace_id_version"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_job_id_workspace_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_photos_workspace_id_version"), table_name="photos")
    op.drop_index(op.f("ix_photos_job_id_workspace_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_notes_workspace_id_version"), table_name="notes")
    op.drop_index(op.f("ix_notes_job_id_workspace_id"), table_name="notes")
    op.drop_table("notes")
    op.drop_index(op.f("ix_material_lines_workspace_id_version"), table_name="material_lines")
    op.drop_index(op.f("ix_material_lines_job_id_workspace_id"), table_name="material_lines")
    op.drop_table("material_lines")
    op.drop_index(op.f("ix_jobs_workspace_id_version"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_customer_id_workspace_id"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(op.f("ix_vehicles_workspace_id_version"), table_name="vehicles")
    op.drop_table("vehicles")
    op.drop_index(op.f("ix_statuses_workspace_id_version"), table_name="statuses")
    op.drop_table("statuses")
    op.drop_index(
        "uq_members_active_user_id", table_name="members", postgresql_where=sa.text("active")
    )
    op.drop_index(op.f("ix_members_workspace_id_version"), table_name="members")
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_table("members")
    op.drop_table("media_files")
    op.drop_index(op.f("ix_labels_workspace_id_version"), table_name="labels")
    op.drop_table("labels")
    op.drop_index(op.f("ix_customers_workspace_id_version"), table_name="customers")
    op.drop_table("customers")
    op.drop_table("workspaces")
    op.drop_table("users")
    op.drop_index(
        op.f("ix_applied_changes_applied_at"), table_name="applied_changes", postgresql_using="brin"
    )
    op.drop_table("applied_changes")
