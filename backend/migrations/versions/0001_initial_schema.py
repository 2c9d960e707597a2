"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "bar_series",
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column(
            "timeframe",
            sa.Enum("5m", "15m", "1h", "1d", name="timeframe", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("last_close_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_simulated", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("symbol", "timeframe", name=op.f("pk_bar_series")),
    )
    op.create_table(
        "bars",
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column(
            "timeframe",
            sa.Enum("5m", "15m", "1h", "1d", name="timeframe", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("close_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("open", sa.Double(), nullable=False),
        sa.Column("high", sa.Double(), nullable=False),
        sa.Column("low", sa.Double(), nullable=False),
        sa.Column("close", sa.Double(), nullable=False),
        sa.Column("volume", sa.Double(), nullable=False),
        sa.Column("is_rolled_up", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("symbol", "timeframe", "time", name=op.f("pk_bars")),
    )
    op.create_table(
        "earnings_dates",
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_simulated", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("symbol", "date", name=op.f("pk_earnings_dates")),
    )
    op.create_table(
        "headlines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("is_simulated", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_headlines")),
        sa.UniqueConstraint(
            "symbol",
            "published_at",
            "title",
            name=op.f("uq_headlines_symbol_published_at_title"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(op.f("ix_headlines_published_at_id"), "headlines", ["published_at", "id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("tier", sa.Enum("free", "pro", name="tier", native_enum=False, length=32), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("base_currency", sa.Text(), nullable=False),
        sa.Column("account_size", sa.Numeric(), nullable=True),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("disclaimer_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_users_invite_code")),
    )
    op.create_table(
        "verified_mailboxes",
        sa.Column("digest", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_verified_mailboxes")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "price",
                "earnings",
                "rule",
                "briefing",
                "weeklyReview",
                name="alerttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("symbol", sa.Text(), nullable=True),
        sa.Column("threshold", sa.Double(), nullable=True),
        sa.Column(
            "direction",
            sa.Enum("above", "below", name="pricedirection", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("local_time", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_fired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("armed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "watched_direction",
            sa.Enum("above", "below", name="pricedirection", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("crossing_price", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint(
            "user_id",
            "type",
            "symbol",
            "direction",
            "threshold",
            name=op.f("uq_alerts_user_id_type_symbol_direction_threshold"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_alerts_symbol_watched_direction_threshold"),
        "alerts",
        ["symbol", "watched_direction", "threshold"],
        unique=False,
        postgresql_where=sa.text("watched_direction IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_alerts_type_due_at"),
        "alerts",
        ["type", "due_at"],
        unique=False,
        postgresql_where=sa.text("due_at IS NOT NULL"),
    )
    op.create_table(
        "apple_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("grant", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_grants_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_grants")),
        sa.UniqueConstraint("subject", name=op.f("uq_apple_grants_subject")),
    )
    op.create_index(op.f("ix_apple_grants_user_id"), "apple_grants", ["user_id"], unique=False)
    op.create_table(
        "claimed_payments",
        sa.Column(
            "store",
            sa.Enum("appStore", "googlePlay", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payment_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_claimed_payments_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("store", "payment_id", name=op.f("pk_claimed_payments")),
    )
    op.create_index(op.f("ix_claimed_payments_user_id"), "claimed_payments", ["user_id"], unique=False)
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "venue",
            sa.Enum(
                "binance",
                "bybit",
                "okx",
                "kraken",
                "coinbase",
                "ibkr",
                "ctrader",
                "degiro",
                "etoro",
                "fidelity",
                "kucoin",
                "metatrader",
                "ninjatrader",
                "robinhood",
                "schwab",
                "tastytrade",
                "thinkorswim",
                "trading212",
                "tradingview",
                "tradovate",
                "webull",
                "other",
                name="venue",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "ok", "syncing", "error", "revoked", name="connectionstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("encrypted_credentials", sa.LargeBinary(), nullable=True),
        sa.Column("key_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("extra_symbols", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sync_cursor", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("sync_progress", sa.Double(), nullable=False),
        sa.Column(
            "problem",
            sa.Enum(
                "keyInvalid",
                "keyExpired",
                "keyNotReadOnly",
                "keyRejected",
                "keyIpRestricted",
                "keyCannotRead",
                "keyRightsUnknown",
                "flexQueryInvalid",
                "venueRateLimited",
                "venueUnavailable",
                name="brokerproblem",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("history_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("history_gaps", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_connections_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
        sa.UniqueConstraint("user_id", "venue", name=op.f("uq_connections_user_id_venue")),
    )
    op.create_index(op.f("ix_connections_next_sync_at"), "connections", ["next_sync_at"], unique=False)
    op.create_table(
        "credit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("weekly", "monthly", "pack", "referral", name="creditkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_seen", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_credit_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_entries")),
        sa.UniqueConstraint("user_id", "reference", name=op.f("uq_credit_entries_user_id_reference")),
    )
    op.create_table(
        "email_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("emailVerification", "passwordReset", name="codepurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "inbox_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "price",
                "earnings",
                "rule",
                "briefing",
                "weeklyReview",
                name="alerttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("deduplication_key", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=True),
        sa.Column("trade_id", sa.Uuid(), nullable=True),
        sa.Column("review_id", sa.Uuid(), nullable=True),
        sa.Column("briefing", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_inbox_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inbox_entries")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_inbox_entries_user_id_deduplication_key")
        ),
    )
    op.create_index(
        op.f("ix_inbox_entries_user_id"),
        "inbox_entries",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_inbox_entries_user_id_sequence_number"),
        "inbox_entries",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "inbox_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_email_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_inbox_preferences_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_inbox_preferences")),
    )
    op.create_table(
        "last_scans",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("result", sa.Text(), nullable=False),
        sa.Column("scan_count", sa.Integer(), nullable=False),
        sa.Column("count_resets_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_last_scans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_last_scans")),
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outgoing_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_index(
        op.f("ix_outgoing_emails_next_attempt_at"), "outgoing_emails", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_outgoing_emails_user_id"), "outgoing_emails", ["user_id"], unique=False)
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "template",
            sa.Enum(
                "trendFollowing",
                "breakout",
                "trendReversal",
                name="templatekey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "direction", sa.Enum("long", "short", name="side", native_enum=False, length=32), nullable=False
        ),
        sa.Column("is_scanner_plan", sa.Boolean(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_plans_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_user_id"), "plans", ["user_id"], unique=False)
    op.create_index(
        "uq_plans_default", "plans", ["user_id"], unique=True, postgresql_where=sa.text("is_default")
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("appStore", "googlePlay", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("subscription", "pack", name="productkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "unverified",
                "pending",
                "completed",
                "active",
                "grace",
                "onHold",
                "paused",
                "expired",
                "revoked",
                "replaced",
                name="purchasestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_test", sa.Boolean(), nullable=False),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("store", "purchase_id", name=op.f("uq_purchases_store_purchase_id")),
    )
    op.create_index(op.f("ix_purchases_next_check_at"), "purchases", ["next_check_at"], unique=False)
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "referrals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("is_rewarded", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["users.id"], name=op.f("fk_referrals_inviter_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_referrals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referrals")),
        sa.UniqueConstraint("user_id", name=op.f("uq_referrals_user_id")),
    )
    op.create_index(op.f("ix_referrals_inviter_id"), "referrals", ["inviter_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("requested_symbol", sa.Text(), nullable=False),
        sa.Column("has_image", sa.Boolean(), nullable=False),
        sa.Column("is_picture_only", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "done", "failed", name="reportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "queued",
                "readingImage",
                "measuring",
                "writing",
                name="reportstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("run_id", sa.Uuid(), nullable=True),
        sa.Column("progressed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recovery_count", sa.Integer(), nullable=False),
        sa.Column("is_charged", sa.Boolean(), nullable=False),
        sa.Column("is_credit_spent", sa.Boolean(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=True),
        sa.Column("is_symbol_from_image", sa.Boolean(), nullable=False),
        sa.Column(
            "failure",
            sa.Enum(
                "unknownAsset",
                "noMarketData",
                "notAChart",
                "unrecognizedChart",
                "analysisError",
                name="reportfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("suggested_symbols", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("intent", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        op.f("ix_reports_progressed_at"),
        "reports",
        ["progressed_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_reports_user_id_created_at_id"), "reports", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reviews_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
    )
    op.create_index(op.f("ix_reviews_user_id_created_at"), "reviews", ["user_id", "created_at"], unique=False)
    op.create_table(
        "watch_items",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_watch_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "symbol", name=op.f("pk_watch_items")),
    )
    op.create_table(
        "activity_records",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("fill", "roundTrip", "funding", "split", name="recordkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("book", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("batch_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_trade_deleted", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("last_fill_key", sa.Text(), nullable=True),
        sa.Column("is_orphan_close", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_activity_records_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_activity_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activity_records")),
    )
    op.create_index(
        op.f("ix_activity_records_connection_id_book_occurred_at"),
        "activity_records",
        ["connection_id", "book", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_activity_records_connection_id_key"),
        "activity_records",
        ["connection_id", "key"],
        unique=False,
    )
    op.create_index(
        "ix_activity_records_orphans",
        "activity_records",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("is_orphan_close"),
    )
    op.create_index(
        op.f("ix_activity_records_user_id_occurred_at"),
        "activity_records",
        ["user_id", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "file_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "venue",
            sa.Enum(
                "binance",
                "bybit",
                "okx",
                "kraken",
                "coinbase",
                "ibkr",
                "ctrader",
                "degiro",
                "etoro",
                "fidelity",
                "kucoin",
                "metatrader",
                "ninjatrader",
                "robinhood",
                "schwab",
                "tastytrade",
                "thinkorswim",
                "trading212",
                "tradingview",
                "tradovate",
                "webull",
                "other",
                name="venue",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("answers", sa.JSON(), nullable=False),
        sa.Column("preview", sa.JSON(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "preview", "pending", "done", "failed", name="importstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum("queued", "reading", "saving", name="importstage", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("added_trade_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["connection_id"],
            ["connections.id"],
            name=op.f("fk_file_imports_connection_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_file_imports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_file_imports")),
    )
    op.create_index(op.f("ix_file_imports_connection_id"), "file_imports", ["connection_id"], unique=False)
    op.create_index(
        "ix_file_imports_unfinished",
        "file_imports",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'done'"),
    )
    op.create_index(
        op.f("ix_file_imports_user_id_created_at"), "file_imports", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "plan_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("rules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_plan_versions_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_plan_versions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_versions")),
        sa.UniqueConstraint("plan_id", "number", name=op.f("uq_plan_versions_plan_id_number")),
    )
    op.create_index(op.f("ix_plan_versions_user_id"), "plan_versions", ["user_id"], unique=False)
    op.create_table(
        "report_images",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["report_id"], ["reports.id"], name=op.f("fk_report_images_report_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_report_images_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("report_id", name=op.f("pk_report_images")),
    )
    op.create_index(op.f("ix_report_images_user_id"), "report_images", ["user_id"], unique=False)
    op.create_table(
        "trades",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("book", sa.Text(), nullable=False),
        sa.Column("position_key", sa.Text(), nullable=False),
        sa.Column("restart_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("account", sa.Text(), nullable=False),
        sa.Column(
            "hedge_side", sa.Enum("long", "short", name="side", native_enum=False, length=32), nullable=True
        ),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("asset_symbol", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "equity",
                "option",
                "future",
                "forex",
                "cfd",
                "cryptoSpot",
                "perpetual",
                name="instrumentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("price_currency", sa.Text(), nullable=True),
        sa.Column("multiplier", sa.Numeric(), nullable=False),
        sa.Column("is_inverse", sa.Boolean(), nullable=False),
        sa.Column("is_qty_in_lots", sa.Boolean(), nullable=False),
        sa.Column(
            "side", sa.Enum("long", "short", name="side", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("planned", "open", "closed", name="tradestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("qty", sa.Numeric(), nullable=False),
        sa.Column("open_qty", sa.Numeric(), nullable=False),
        sa.Column("peak_qty", sa.Numeric(), nullable=False),
        sa.Column("peak_value", sa.Numeric(), nullable=False),
        sa.Column("entry", sa.Numeric(), nullable=False),
        sa.Column("exit", sa.Numeric(), nullable=True),
        sa.Column("fees", sa.Numeric(), nullable=False),
        sa.Column("funding", sa.Numeric(), nullable=False),
        sa.Column("unpriced_fees", sa.JSON(), nullable=False),
        sa.Column("pnl", sa.Numeric(), nullable=True),
        sa.Column("realized_pnl", sa.Numeric(), nullable=False),
        sa.Column("point_value", sa.Numeric(), nullable=True),
        sa.Column("split_ratio", sa.Numeric(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("listed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_time_of_day", sa.Boolean(), nullable=False),
        sa.Column("has_open_time", sa.Boolean(), nullable=False),
        sa.Column("has_averaged_down", sa.Boolean(), nullable=False),
        sa.Column("has_partial_exits", sa.Boolean(), nullable=False),
        sa.Column("legs", sa.JSON(), nullable=False),
        sa.Column("source_rate_currency", sa.Text(), nullable=True),
        sa.Column("source_rate", sa.Numeric(), nullable=True),
        sa.Column("base_rate", sa.Numeric(), nullable=True),
        sa.Column("base_pnl", sa.Numeric(), nullable=True),
        sa.Column("stop", sa.Numeric(), nullable=True),
        sa.Column("initial_stop", sa.Numeric(), nullable=True),
        sa.Column("initial_risk", sa.Numeric(), nullable=True),
        sa.Column("target", sa.Numeric(), nullable=True),
        sa.Column("reports_stops", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("reported_stop", sa.Numeric(), nullable=True),
        sa.Column("stop_changes", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("has_widened_stop", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "tag",
            sa.Enum(
                "asPlanned", "spontaneous", "fomo", "revenge", name="tradetag", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("setup_plan_id", sa.Uuid(), nullable=True),
        sa.Column("planned_trade_id", sa.Uuid(), nullable=True),
        sa.Column("planned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "link_state",
            sa.Enum("pending", "linked", "unlinked", name="linkstate", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("replaced_position", sa.JSON(none_as_null=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["connection_id"], ["connections.id"], name=op.f("fk_trades_connection_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trades_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trades")),
    )
    op.create_index(
        op.f("ix_trades_connection_id_book_opened_at"),
        "trades",
        ["connection_id", "book", "opened_at"],
        unique=False,
    )
    op.create_index(
        "ix_trades_converted",
        "trades",
        ["listed_at"],
        unique=False,
        postgresql_where=sa.text("base_rate IS DISTINCT FROM 1"),
    )
    op.create_index(
        "ix_trades_manual",
        "trades",
        ["user_id", "opened_at"],
        unique=False,
        postgresql_where=sa.text("connection_id IS NULL"),
    )
    op.create_index(
        "ix_trades_not_closed",
        "trades",
        ["user_id", "listed_at"],
        unique=False,
        postgresql_where=sa.text("status <> 'closed'"),
    )
    op.create_index(
        op.f("ix_trades_setup_plan_id_listed_at"),
        "trades",
        ["setup_plan_id", "listed_at"],
        unique=False,
        postgresql_where=sa.text("setup_plan_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_trades_user_id_closed_at"), "trades", ["user_id", "closed_at"], unique=False)
    op.create_index(
        op.f("ix_trades_user_id_external_id"),
        "trades",
        ["user_id", "external_id"],
        unique=True,
        postgresql_where=sa.text("external_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_trades_user_id_listed_at_id"), "trades", ["user_id", "listed_at", "id"], unique=False
    )
    op.create_index(op.f("ix_trades_user_id_opened_at"), "trades", ["user_id", "opened_at"], unique=False)
    op.create_index(op.f("ix_trades_user_id_symbol"), "trades", ["user_id", "symbol"], unique=False)
    op.create_index(
        op.f("ix_trades_user_id_tag_listed_at"), "trades", ["user_id", "tag", "listed_at"], unique=False
    )
    op.create_index(
        "ix_trades_with_note",
        "trades",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("note IS NOT NULL"),
    )
    op.create_table(
        "trade_judgements",
        sa.Column("trade_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("followed_count", sa.SmallInteger(), nullable=False),
        sa.Column("broken_count", sa.SmallInteger(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("plan_version_id", sa.Uuid(), nullable=True),
        sa.Column("is_by_setup", sa.Boolean(), nullable=False),
        sa.Column("broken_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("lacks_bars", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("lacks_earnings_date", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("account_size", sa.Numeric(), nullable=True),
        sa.Column("drawdown_checkpoint", sa.Numeric(), nullable=True),
        sa.Column("condition_verdicts", sa.JSON(), nullable=False),
        sa.Column("rule_verdicts", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trade_id"], ["trades.id"], name=op.f("fk_trade_judgements_trade_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_trade_judgements_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("trade_id", name=op.f("pk_trade_judgements")),
    )
    op.create_index(
        op.f("ix_trade_judgements_broken_keys"),
        "trade_judgements",
        ["broken_keys"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("broken_count > 0"),
    )
    op.create_index(
        "ix_trade_judgements_lacks_bars",
        "trade_judgements",
        ["opened_at"],
        unique=False,
        postgresql_where=sa.text("lacks_bars"),
    )
    op.create_index(
        "ix_trade_judgements_lacks_earnings",
        "trade_judgements",
        ["opened_at"],
        unique=False,
        postgresql_where=sa.text("lacks_earnings_date"),
    )
    op.create_index(
        op.f("ix_trade_judgements_user_id"),
        "trade_judgements",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("broken_count > 0"),
    )
    op.create_index(
        op.f("ix_trade_judgements_user_id_opened_at"),
        "trade_judgements",
        ["user_id", "opened_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_trade_judgements_user_id_opened_at"), table_name="trade_judgements")
    op.drop_index(
        op.f("ix_trade_judgements_user_id"),
        table_name="trade_judgements",
        postgresql_where=sa.text("broken_count > 0"),
    )
    op.drop_index(
        "ix_trade_judgements_lacks_earnings",
        table_name="trade_judgements",
        postgresql_where=sa.text("lacks_earnings_date"),
    )
    op.drop_index(
        "ix_trade_judgements_lacks_bars",
        table_name="trade_judgements",
        postgresql_where=sa.text("lacks_bars"),
    )
    op.drop_index(
        op.f("ix_trade_judgements_broken_keys"),
        table_name="trade_judgements",
        postgresql_using="gin",
        postgresql_where=sa.text("broken_count > 0"),
    )
    op.drop_table("trade_judgements")
    op.drop_index("ix_trades_with_note", table_name="trades", postgresql_where=sa.text("note IS NOT NULL"))
    op.drop_index(op.f("ix_trades_user_id_tag_listed_at"), table_name="trades")
    op.drop_index(op.f("ix_trades_user_id_symbol"), table_name="trades")
    op.drop_index(op.f("ix_trades_user_id_opened_at"), table_name="trades")
    op.drop_index(op.f("ix_trades_user_id_listed_at_id"), table_name="trades")
    op.drop_index(
        op.f("ix_trades_user_id_external_id"),
        table_name="trades",
        postgresql_where=sa.text("external_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_trades_user_id_closed_at"), table_name="trades")
    op.drop_index(
        op.f("ix_trades_setup_plan_id_listed_at"),
        table_name="trades",
        postgresql_where=sa.text("setup_plan_id IS NOT NULL"),
    )
    op.drop_index("ix_trades_not_closed", table_name="trades", postgresql_where=sa.text("status <> 'closed'"))
    op.drop_index("ix_trades_manual", table_name="trades", postgresql_where=sa.text("connection_id IS NULL"))
    op.drop_index(
        "ix_trades_converted", table_name="trades", postgresql_where=sa.text("base_rate IS DISTINCT FROM 1")
    )
    op.drop_index(op.f("ix_trades_connection_id_book_opened_at"), table_name="trades")
    op.drop_table("trades")
    op.drop_index(op.f("ix_report_images_user_id"), table_name="report_images")
    op.drop_table("report_images")
    op.drop_index(op.f("ix_plan_versions_user_id"), table_name="plan_versions")
    op.drop_table("plan_versions")
    op.drop_index(op.f("ix_file_imports_user_id_created_at"), table_name="file_imports")
    op.drop_index(
        "ix_file_imports_unfinished", table_name="file_imports", postgresql_where=sa.text("status <> 'done'")
    )
    op.drop_index(op.f("ix_file_imports_connection_id"), table_name="file_imports")
    op.drop_table("file_imports")
    op.drop_index(op.f("ix_activity_records_user_id_occurred_at"), table_name="activity_records")
    op.drop_index(
        "ix_activity_records_orphans",
        table_name="activity_records",
        postgresql_where=sa.text("is_orphan_close"),
    )
    op.drop_index(op.f("ix_activity_records_connection_id_key"), table_name="activity_records")
    op.drop_index(op.f("ix_activity_records_connection_id_book_occurred_at"), table_name="activity_records")
    op.drop_table("activity_records")
    op.drop_table("watch_items")
    op.drop_index(op.f("ix_reviews_user_id_created_at"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("ix_reports_user_id_created_at_id"), table_name="reports")
    op.drop_index(
        op.f("ix_reports_progressed_at"), table_name="reports", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_table("reports")
    op.drop_index(op.f("ix_referrals_inviter_id"), table_name="referrals")
    op.drop_table("referrals")
    op.drop_index(op.f("ix_purchases_user_id"), table_name="purchases")
    op.drop_index(op.f("ix_purchases_next_check_at"), table_name="purchases")
    op.drop_table("purchases")
    op.drop_index("uq_plans_default", table_name="plans", postgresql_where=sa.text("is_default"))
    op.drop_index(op.f("ix_plans_user_id"), table_name="plans")
    op.drop_table("plans")
    op.drop_index(op.f("ix_outgoing_emails_user_id"), table_name="outgoing_emails")
    op.drop_index(op.f("ix_outgoing_emails_next_attempt_at"), table_name="outgoing_emails")
    op.drop_table("outgoing_emails")
    op.drop_table("last_scans")
    op.drop_table("inbox_preferences")
    op.drop_index(op.f("ix_inbox_entries_user_id_sequence_number"), table_name="inbox_entries")
    op.drop_index(
        op.f("ix_inbox_entries_user_id"),
        table_name="inbox_entries",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_table("inbox_entries")
    op.drop_table("email_codes")
    op.drop_table("credit_entries")
    op.drop_index(op.f("ix_connections_next_sync_at"), table_name="connections")
    op.drop_table("connections")
    op.drop_index(op.f("ix_claimed_payments_user_id"), table_name="claimed_payments")
    op.drop_table("claimed_payments")
    op.drop_index(op.f("ix_apple_grants_user_id"), table_name="apple_grants")
    op.drop_table("apple_grants")
    op.drop_index(
        op.f("ix_alerts_type_due_at"), table_name="alerts", postgresql_where=sa.text("due_at IS NOT NULL")
    )
    op.drop_index(
        op.f("ix_alerts_symbol_watched_direction_threshold"),
        table_name="alerts",
        postgresql_where=sa.text("watched_direction IS NOT NULL"),
    )
    op.drop_table("alerts")
    op.drop_table("verified_mailboxes")
    op.drop_table("users")
    op.drop_index(op.f("ix_headlines_published_at_id"), table_name="headlines")
    op.drop_table("headlines")
    op.drop_table("earnings_dates")
    op.drop_table("bars")
    op.drop_table("bar_series")
