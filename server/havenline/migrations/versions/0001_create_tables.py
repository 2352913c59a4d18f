"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "advice_sources",
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("country_code", name=op.f("pk_advice_sources")),
    )
    op.create_table(
        "auth_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column(
            "type", sa.Enum("code_sent", "guess_failed", name="autheventtype"), nullable=False
        ),
        sa.Column(
            "occurred_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_events")),
    )
    op.create_index(
        op.f("ix_auth_events_occurred_at"), "auth_events", ["occurred_at"], unique=False
    )
    op.create_index(op.f("ix_auth_events_subject"), "auth_events", ["subject"], unique=False)
    op.create_table(
        "client_companies",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email_domains", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("hotline_number", sa.Text(), nullable=False),
        sa.Column("sms_number", sa.Text(), nullable=True),
        sa.Column(
            "feature_flags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("webhook_url", sa.Text(), nullable=True),
        sa.Column("webhook_secret", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_client_companies")),
    )
    op.create_table(
        "country_risks",
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column(
            "sections", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column(
            "emergency_numbers",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("level BETWEEN 1 AND 5", name=op.f("ck_country_risks_level_range")),
        sa.PrimaryKeyConstraint("country_code", name=op.f("pk_country_risks")),
    )
    op.create_table(
        "official_advices",
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column(
            "parts", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("publisher", sa.Text(), nullable=True),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.Column("map_url", sa.Text(), nullable=True),
        sa.Column("attribution", sa.Text(), nullable=True),
        sa.Column("warnings", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("latest_change", sa.Text(), nullable=True),
        sa.Column("is_withdrawn", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("public_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "fetched_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("country_code", name=op.f("pk_official_advices")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("requester_key", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
        sa.UniqueConstraint(
            "email", "requester_key", name=op.f("uq_one_time_codes_email_requester_key")
        ),
    )
    op.create_index(
        op.f("ix_one_time_codes_expires_at"), "one_time_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "outbox_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "queue",
            sa.Enum("alert", "warning", "webhook", "interactive", "bulk", name="outboxqueue"),
            nullable=False,
        ),
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_entries")),
    )
    op.create_index(
        op.f("ix_outbox_entries_queue_next_attempt_at"),
        "outbox_entries",
        ["queue", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "security_areas",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("polygon", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "holes", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
        sa.Column("valid_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("level BETWEEN 1 AND 5", name=op.f("ck_security_areas_level_range")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_security_areas")),
    )
    op.create_index(
        op.f("ix_security_areas_country_code"), "security_areas", ["country_code"], unique=False
    )
    op.create_index(
        op.f("ix_security_areas_created_at_id"),
        "security_areas",
        ["created_at", "id"],
        unique=False,
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_invitations_client_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitations_code_hash")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_index(op.f("ix_invitations_expires_at"), "invitations", ["expires_at"], unique=False)
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("hospital", "office", "hotel", "embassy", "other", name="placetype"),
            nullable=False,
        ),
        sa.Column("source", sa.Enum("provider", "company", name="placesource"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("address_text", sa.Text(), server_default="", nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "source = 'provider' OR client_id IS NOT NULL",
            name=op.f("ck_places_company_has_client"),
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_places_client_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(
        op.f("ix_places_client_id_created_at_id"),
        "places",
        ["client_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_places_country_code"), "places", ["country_code"], unique=False)
    op.create_index(op.f("ix_places_created_at_id"), "places", ["created_at", "id"], unique=False)
    op.create_table(
        "service_items",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "action_type", sa.Enum("call", "link", "info", name="serviceactiontype"), nullable=False
        ),
        sa.Column("action_value", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "medical",
                "counselling",
                "transport",
                "travel",
                "insurance",
                "legal",
                "security",
                "other",
                name="servicecategory",
            ),
            server_default="other",
            nullable=False,
        ),
        sa.Column("sort_order", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_service_items_client_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_items")),
    )
    op.create_index(
        op.f("ix_service_items_client_id"), "service_items", ["client_id"], unique=False
    )
    op.create_table(
        "staff_members",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("role", sa.Enum("officer", "operator", name="staffrole"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(role = 'officer') = (client_id IS NOT NULL)",
            name=op.f("ck_staff_members_officer_has_client"),
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_staff_members_client_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_members")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_staff_members_token_hash")),
    )
    op.create_index(
        op.f("ix_staff_members_client_id"), "staff_members", ["client_id"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("mobile", sa.Text(), nullable=True),
        sa.Column("home_country", sa.Text(), nullable=True),
        sa.Column("emergency_contact_name", sa.Text(), nullable=True),
        sa.Column("emergency_contact_phone", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("unregistered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "tracking_enabled", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_users_client_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_client_id_created_at"), "users", ["client_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_users_created_at"), "users", ["created_at"], unique=False)
    op.create_index(
        "ix_users_email_domain",
        "users",
        [sa.literal_column("split_part(email, '@', 2)"), "client_id"],
        unique=False,
    )
    op.create_index(op.f("ix_users_unregistered_at"), "users", ["unregistered_at"], unique=False)
    op.create_table(
        "history_deletions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_history_deletions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_history_deletions")),
    )
    op.create_table(
        "location_accesses",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "context",
            sa.Enum(
                "alert", "webhook", "traveller_list", "history", "warning", name="accesscontext"
            ),
            nullable=False,
        ),
        sa.Column("hour_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("first_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_count", sa.Integer(), server_default="1", nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_members.id"], name=op.f("fk_location_accesses_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_accesses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_accesses")),
        sa.UniqueConstraint(
            "user_id",
            "hour_start",
            "staff_id",
            "context",
            name=op.f("uq_location_accesses_user_id_hour_start_staff_id_context"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_location_accesses_hour_start"), "location_accesses", ["hour_start"], unique=False
    )
    op.create_table(
        "location_points",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "reason", sa.Enum("tracking", "emergency", name="locationreason"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_location_points_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_location_points")),
    )
    op.create_index(
        op.f("ix_location_points_recorded_at"), "location_points", ["recorded_at"], unique=False
    )
    op.create_index(
        op.f("ix_location_points_user_id_recorded_at"),
        "location_points",
        ["user_id", "recorded_at"],
        unique=False,
    )
    op.create_table(
        "message_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_message_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_message_counters")),
    )
    op.create_table(
        "stays",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("accommodation", sa.Text(), server_default="", nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_stays_date_order")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_stays_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stays")),
    )
    op.create_index(
        op.f("ix_stays_country_code_end_date"), "stays", ["country_code", "end_date"], unique=False
    )
    op.create_index(op.f("ix_stays_user_id"), "stays", ["user_id"], unique=False)
    op.create_table(
        "tracking_changes",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_device_time", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tracking_changes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracking_changes")),
    )
    op.create_index(
        op.f("ix_tracking_changes_changed_at"), "tracking_changes", ["changed_at"], unique=False
    )
    op.create_index(
        op.f("ix_tracking_changes_user_id"), "tracking_changes", ["user_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_superseded_at"), "user_sessions", ["superseded_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "warnings",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "severity", sa.Enum("info", "warning", "critical", name="severity"), nullable=False
        ),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("area_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_user_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.ForeignKeyConstraint(
            ["area_id"],
            ["security_areas.id"],
            name=op.f("fk_warnings_area_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_warnings_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["staff_members.id"], name=op.f("fk_warnings_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warnings")),
    )
    op.create_index(op.f("ix_warnings_area_id"), "warnings", ["area_id"], unique=False)
    op.create_index(
        op.f("ix_warnings_created_at_id"), "warnings", ["created_at", "id"], unique=False
    )
    op.create_table(
        "latest_positions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "reason", sa.Enum("tracking", "emergency", name="locationreason"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["location_points.id"], name=op.f("fk_latest_positions_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_latest_positions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_latest_positions")),
    )
    op.create_index(
        op.f("ix_latest_positions_country_code"), "latest_positions", ["country_code"], unique=False
    )
    op.create_index(op.f("ix_latest_positions_id"), "latest_positions", ["id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("alert", "warning", "conversation", name="threadkind"), nullable=False
        ),
        sa.Column("warning_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "last_message_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "reply_kind",
            sa.Enum(
                "text", "warning", "reminder", "all_clear", "safe", "needs_help", name="messagekind"
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_threads_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_threads_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["warning_id"], ["warnings.id"], name=op.f("fk_threads_warning_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("user_id", "warning_id", name=op.f("uq_threads_user_id_warning_id")),
    )
    op.create_index(
        op.f("ix_threads_client_id_last_message_at_id"),
        "threads",
        ["client_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_threads_last_message_at_id"), "threads", ["last_message_at", "id"], unique=False
    )
    op.create_index(
        "ix_threads_with_warning",
        "threads",
        ["warning_id", "last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("warning_id IS NOT NULL"),
    )
    op.create_index(
        "ix_threads_without_warning",
        "threads",
        ["last_message_at", "id"],
        unique=False,
        postgresql_where=sa.text("warning_id IS NULL"),
    )
    op.create_table(
        "warning_clients",
        sa.Column("warning_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_warning_clients_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["warning_id"],
            ["warnings.id"],
            name=op.f("fk_warning_clients_warning_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("warning_id", "client_id", name=op.f("pk_warning_clients")),
    )
    op.create_index(
        op.f("ix_warning_clients_client_id"), "warning_clients", ["client_id"], unique=False
    )
    op.create_table(
        "emergency_alerts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("emergency", "missed_check_in", name="alertkind"),
            server_default="emergency",
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("sent", "acknowledged", "cancelled", "resolved", name="alertstate"),
            server_default="sent",
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("position_recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stay_city", sa.Text(), nullable=True),
        sa.Column("stay_country_code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_by_name", sa.Text(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("safe_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("escalation_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_escalation_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_emergency_alerts_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_emergency_alerts_thread_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_emergency_alerts_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency_alerts")),
        sa.UniqueConstraint("thread_id", name=op.f("uq_emergency_alerts_thread_id")),
    )
    op.create_index(
        op.f("ix_emergency_alerts_client_id_received_at"),
        "emergency_alerts",
        ["client_id", "received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_emergency_alerts_next_escalation_at"),
        "emergency_alerts",
        ["next_escalation_at"],
        unique=False,
    )
    op.create_index(
        "ix_emergency_alerts_open",
        "emergency_alerts",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('sent', 'acknowledged')"),
    )
    op.create_index(
        "ix_emergency_alerts_open_by_client",
        "emergency_alerts",
        ["client_id", "received_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('sent', 'acknowledged')"),
    )
    op.create_index(
        op.f("ix_emergency_alerts_received_at"), "emergency_alerts", ["received_at"], unique=False
    )
    op.create_index(
        op.f("ix_emergency_alerts_user_id_received_at"),
        "emergency_alerts",
        ["user_id", "received_at"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column(
            "id",
            sa.Text(collation="C"),
            server_default=sa.text("gen_random_uuid()"),
            nullable=False,
        ),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text", "warning", "reminder", "all_clear", "safe", "needs_help", name="messagekind"
            ),
            server_default="text",
            nullable=False,
        ),
        sa.Column(
            "sender_role",
            sa.Enum("traveller", "officer", "system", name="senderrole"),
            nullable=False,
        ),
        sa.Column("sender_name", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum("info", "warning", "critical", name="severity"),
            server_default="info",
            nullable=False,
        ),
        sa.Column(
            "sent_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("answered_sequence", sa.BigInteger(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mail_queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "id ~ '^[A-Za-z0-9_.:-]+$' AND length(id) <= 100", name=op.f("ck_messages_id_format")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("user_id", "sequence", name=op.f("uq_messages_user_id_sequence")),
    )
    op.create_index(
        "ix_messages_awaiting_receipt",
        "messages",
        ["thread_id", "sent_at"],
        unique=False,
        postgresql_where=sa.text("severity != 'info' AND received_at IS NULL"),
    )
    op.create_index(
        "ix_messages_fallback_mail",
        "messages",
        ["sent_at"],
        unique=False,
        postgresql_where=sa.text(
            "severity = 'critical' AND received_at IS NULL AND mail_queued_at IS NULL"
        ),
    )
    op.create_index(
        op.f("ix_messages_thread_id_sequence"), "messages", ["thread_id", "sequence"], unique=False
    )
    op.create_table(
        "alert_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "raised",
                "notified",
                "notification_failed",
                "reminded",
                "escalated",
                "acknowledged",
                "cancel_requested",
                "safe_reported",
                "signed_in_elsewhere",
                "unregistered",
                "checked_in_late",
                "cancelled",
                "resolved",
                name="alerteventtype",
            ),
            nullable=False,
        ),
        sa.Column("staff_name", sa.Text(), nullable=True),
        sa.Column(
            "occurred_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["emergency_alerts.id"],
            name=op.f("fk_alert_events_alert_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_events")),
    )
    op.create_index(op.f("ix_alert_events_alert_id"), "alert_events", ["alert_id"], unique=False)
    op.create_table(
        "check_in_timers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("running", "checked_in", "missed", name="checkintimerstate"),
            server_default="running",
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("alert_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["alert_id"],
            ["emergency_alerts.id"],
            name=op.f("fk_check_in_timers_alert_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["client_companies.id"], name=op.f("fk_check_in_timers_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_in_timers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_in_timers")),
        sa.UniqueConstraint("alert_id", name=op.f("uq_check_in_timers_alert_id")),
    )
    op.create_index(
        "ix_check_in_timers_running_due_at",
        "check_in_timers",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("state = 'running'"),
    )
    op.create_index(
        op.f("ix_check_in_timers_user_id"), "check_in_timers", ["user_id"], unique=False
    )
    op.create_index(
        "uq_check_in_timers_running_user_id",
        "check_in_timers",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'running'"),
    )
