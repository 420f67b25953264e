"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_attempt_counters")),
    )
    op.create_index(
        op.f("ix_attempt_counters_expires_at"), "attempt_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "issued_slugs",
        sa.Column("slug", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("slug", name=op.f("pk_issued_slugs")),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_run_at"), "jobs", ["run_at"], unique=False)
    op.create_table(
        "name_words",
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("variants", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_name_words")),
    )
    op.create_index(
        op.f("ix_name_words_variants"),
        "name_words",
        ["variants"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "plaque_products",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("mounting", sa.Text(), nullable=False),
        sa.Column("delivery_estimate", sa.Text(), nullable=False),
        sa.Column(
            "material",
            sa.Enum("brass", "steel", "slate", "porcelain", name="plaquematerial"),
            nullable=False,
        ),
        sa.Column("width_mm", sa.Integer(), nullable=False),
        sa.Column("height_mm", sa.Integer(), nullable=False),
        sa.Column("has_holes", sa.Boolean(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("fonts", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("artwork_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("max_engraving_chars", sa.Integer(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("price_cents > 0", name=op.f("ck_plaque_products_positive_price")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plaque_products")),
    )
    op.create_table(
        "shipping_zones",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("countries", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("shipping_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint("shipping_cents >= 0", name=op.f("ck_shipping_zones_non_negative_rate")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shipping_zones")),
    )
    op.create_table(
        "staff_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_staff_accounts_email")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("pending_email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "plus_status",
            sa.Enum("none", "active", "canceling", "expired", name="plusstatus"),
            nullable=False,
        ),
        sa.Column("plus_period_end", sa.DateTime(timezone=True), nullable=True),
        sa.Column("billing_customer_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purge_warning_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("billing_customer_id", name=op.f("uq_users_billing_customer_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_deleted_at"), "users", ["deleted_at"], unique=False)
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("line1", sa.Text(), nullable=False),
        sa.Column("line2", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_addresses_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
    )
    op.create_index(op.f("ix_addresses_user_id"), "addresses", ["user_id"], unique=False)
    op.create_index(
        "uq_addresses_default",
        "addresses",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
    )
    op.create_index(op.f("ix_auth_tokens_expires_at"), "auth_tokens", ["expires_at"], unique=False)
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "email_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose", sa.Enum("verify_email", "reset_password", name="codepurpose"), nullable=False
        ),
        sa.Column("signature", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "memorials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("qr_slug", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column(
            "birth_date_precision",
            sa.Enum("day", "month", "year", name="dateprecision"),
            nullable=False,
        ),
        sa.Column("birth_date_approximate", sa.Boolean(), nullable=False),
        sa.Column("passing_date", sa.Date(), nullable=False),
        sa.Column(
            "passing_date_precision",
            sa.Enum("day", "month", "year", name="dateprecision"),
            nullable=False,
        ),
        sa.Column("passing_date_approximate", sa.Boolean(), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("obituary", sa.Text(), nullable=False),
        sa.Column("visibility", sa.Enum("private", "public", name="visibility"), nullable=False),
        sa.Column("photo_media_id", sa.Uuid(), nullable=True),
        sa.Column("photo_placeholder", sa.Text(), nullable=True),
        sa.Column("rating_avg", sa.Double(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("content_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "deleted_with_account", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("purge_warning_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("taken_down_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("length(bio) <= 500", name=op.f("ck_memorials_bio_length")),
        sa.CheckConstraint(
            "length(full_name) BETWEEN 1 AND 120", name=op.f("ck_memorials_name_length")
        ),
        sa.CheckConstraint("length(obituary) <= 20000", name=op.f("ck_memorials_obituary_length")),
        sa.CheckConstraint(
            "passing_date >= date_trunc(passing_date_precision::text, birth_date::timestamp)",
            name=op.f("ck_memorials_date_order"),
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_memorials_owner_id")),
        sa.ForeignKeyConstraint(
            ["qr_slug"], ["issued_slugs.slug"], name=op.f("fk_memorials_qr_slug")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memorials")),
        sa.UniqueConstraint("qr_slug", name=op.f("uq_memorials_qr_slug")),
    )
    op.create_index(
        op.f("ix_memorials_deleted_at"),
        "memorials",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_memorials_owner_id"), "memorials", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_memorials_photo_media_id"), "memorials", ["photo_media_id"], unique=False
    )
    op.create_table(
        "moderation_mail_schedules",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("is_scheduled", sa.Boolean(), nullable=False),
        sa.Column("last_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_moderation_mail_schedules_owner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("owner_id", name=op.f("pk_moderation_mail_schedules")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), sa.Identity(always=False, start=10001), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "in_production",
                "shipped",
                "delivered",
                "cancelled",
                "payment_failed",
                name="orderstatus",
            ),
            nullable=False,
        ),
        sa.Column(
            "address_snapshot",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("subtotal_cents", sa.Integer(), nullable=False),
        sa.Column("shipping_cents", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("payment_id", sa.Text(), nullable=True),
        sa.Column("payment_url", sa.Text(), nullable=True),
        sa.Column("card_last_digits", sa.Text(), nullable=True),
        sa.Column(
            "payment_failure_reason",
            sa.Enum(
                "declined",
                "abandoned",
                "amount_mismatch",
                "memorial_unavailable",
                name="paymentfailurereason",
            ),
            nullable=True,
        ),
        sa.Column(
            "cancellation_reason",
            sa.Enum("buyer", "staff", "memorial_unavailable", name="cancellationreason"),
            nullable=True,
        ),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column(
            "refund_status",
            sa.Enum("pending", "succeeded", "failed", name="refundstatus"),
            nullable=True,
        ),
        sa.Column("refund_id", sa.Text(), nullable=True),
        sa.Column("refund_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "payment_id IS NOT NULL OR status = 'pending_payment'",
            name=op.f("ck_orders_payment_is_recorded"),
        ),
        sa.CheckConstraint(
            "refund_status IS NOT NULL OR status <> 'cancelled'",
            name=op.f("ck_orders_refund_is_recorded"),
        ),
        sa.CheckConstraint(
            "total_cents = subtotal_cents + shipping_cents", name=op.f("ck_orders_total")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_orders_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_orders_payment_id")),
    )
    op.create_index(op.f("ix_orders_refund_status"), "orders", ["refund_status"], unique=False)
    op.create_index(op.f("ix_orders_status_number"), "orders", ["status", "number"], unique=False)
    op.create_index(op.f("ix_orders_user_id_number"), "orders", ["user_id", "number"], unique=False)
    op.create_index(
        "uq_orders_pending_payment",
        "orders",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending_payment'"),
    )
    op.create_table(
        "purchases",
        sa.Column("store", sa.Enum("app_store", "play_store", name="store"), nullable=False),
        sa.Column("original_transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("none", "active", "canceling", "expired", name="plusstatus"),
            nullable=False,
        ),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "original_transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(
        op.f("ix_purchases_next_refresh_at"), "purchases", ["next_refresh_at"], unique=False
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "staff_log_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "create_account",
                "reset_account",
                "disable_account",
                "sign_in",
                "sign_out",
                "view",
                "start_production",
                "mark_shipped",
                "correct_tracking_number",
                "mark_delivered",
                "cancel_order",
                "retry_refund",
                "download_production_file",
                "take_down",
                "reinstate",
                "dismiss_reports",
                name="staffaction",
            ),
            nullable=False,
        ),
        sa.Column("target_table", sa.Text(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_accounts.id"], name=op.f("fk_staff_log_entries_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_log_entries")),
    )
    op.create_index(
        op.f("ix_staff_log_entries_staff_id"), "staff_log_entries", ["staff_id"], unique=False
    )
    op.create_table(
        "staff_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_accounts.id"], name=op.f("fk_staff_tokens_staff_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_staff_tokens")),
    )
    op.create_index(op.f("ix_staff_tokens_staff_id"), "staff_tokens", ["staff_id"], unique=False)
    op.create_table(
        "blocked_authors",
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_blocked_authors_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_blocked_authors_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("memorial_id", "author_id", name=op.f("pk_blocked_authors")),
    )
    op.create_index(
        op.f("ix_blocked_authors_author_id"), "blocked_authors", ["author_id"], unique=False
    )
    op.create_table(
        "cart_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column(
            "font",
            sa.Enum("roman", "classic", "script", "modern", name="plaquefont"),
            nullable=False,
        ),
        sa.Column("artwork_id", sa.Text(), nullable=True),
        sa.Column("engraving_text", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("quantity BETWEEN 1 AND 10", name=op.f("ck_cart_items_quantity_range")),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_cart_items_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["plaque_products.id"], name=op.f("fk_cart_items_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cart_items_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cart_items")),
    )
    op.create_index(op.f("ix_cart_items_memorial_id"), "cart_items", ["memorial_id"], unique=False)
    op.create_index(op.f("ix_cart_items_user_id"), "cart_items", ["user_id"], unique=False)
    op.create_table(
        "comment_counters",
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("approved_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_comment_counters_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("memorial_id", name=op.f("pk_comment_counters")),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "rejected", name="commentstatus"),
            nullable=False,
        ),
        sa.Column(
            "status_before_takedown",
            sa.Enum("pending", "approved", "rejected", name="commentstatus"),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("moderated_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "status_before_takedown IS NULL OR status = 'rejected'",
            name=op.f("ck_comments_takedown"),
        ),
        sa.CheckConstraint("length(text) BETWEEN 1 AND 2000", name=op.f("ck_comments_text_length")),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_comments_rating_range")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_comments_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_memorial_id_status_created_at_id"),
        "comments",
        ["memorial_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("role", sa.Enum("owner", "editor", "viewer", name="memberrole"), nullable=False),
        sa.Column(
            "status", sa.Enum("pending", "accepted", "revoked", name="invitestatus"), nullable=False
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'accepted') = (user_id IS NOT NULL)", name=op.f("ck_invites_accepted_user")
        ),
        sa.CheckConstraint("role <> 'owner'", name=op.f("ck_invites_role")),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_invites_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_invites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("token", name=op.f("uq_invites_token")),
        sa.UniqueConstraint("user_id", "memorial_id", name=op.f("uq_invites_user_id_memorial_id")),
    )
    op.create_index(op.f("ix_invites_email"), "invites", ["email"], unique=False)
    op.create_index(op.f("ix_invites_memorial_id"), "invites", ["memorial_id"], unique=False)
    op.create_index(
        "uq_invites_pending",
        "invites",
        ["memorial_id", "email"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "media_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("photo", "video", "audio", name="mediakind"), nullable=False),
        sa.Column(
            "status", sa.Enum("uploading", "ready", "failed", name="mediastatus"), nullable=False
        ),
        sa.Column("is_profile_photo", sa.Boolean(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("storage_id", sa.Uuid(), nullable=False),
        sa.Column("original_name", sa.Text(), nullable=False),
        sa.Column("original_extension", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("checksum", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("placeholder", sa.Text(), nullable=True),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column(
            "failure_details",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'failed') = (failure_code IS NOT NULL)",
            name=op.f("ck_media_items_failure_code"),
        ),
        sa.CheckConstraint(
            "kind = 'photo' OR NOT is_profile_photo", name=op.f("ck_media_items_profile_photo_kind")
        ),
        sa.CheckConstraint("length(caption) <= 500", name=op.f("ck_media_items_caption_length")),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_media_items_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_items")),
        sa.UniqueConstraint("storage_id", name=op.f("uq_media_items_storage_id")),
    )
    op.create_index(
        op.f("ix_media_items_memorial_id_sort_order"),
        "media_items",
        ["memorial_id", "sort_order"],
        unique=False,
    )
    op.create_table(
        "memorial_members",
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("owner", "editor", "viewer", name="memberrole"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_memorial_members_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memorial_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("memorial_id", "user_id", name=op.f("pk_memorial_members")),
    )
    op.create_index(
        op.f("ix_memorial_members_user_id"), "memorial_members", ["user_id"], unique=False
    )
    op.create_index(
        "uq_memorial_members_owner",
        "memorial_members",
        ["memorial_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )
    op.create_table(
        "name_tokens",
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(collation="C"), nullable=False),
        sa.Column("previous_token", sa.Text(collation="C"), nullable=False),
        sa.Column("name_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("name_length", sa.SmallInteger(), nullable=False),
        sa.Column("birth_year", sa.SmallInteger(), nullable=False),
        sa.Column("death_year", sa.SmallInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_name_tokens_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("memorial_id", "token", name=op.f("pk_name_tokens")),
    )
    op.create_index(
        "ix_name_tokens_birth_year",
        "name_tokens",
        ["birth_year", "token", "name_length", "memorial_id", "death_year"],
        unique=False,
        postgresql_include=["previous_token", "name_vector"],
    )
    op.create_index(
        "ix_name_tokens_death_year",
        "name_tokens",
        ["death_year", "token", "name_length", "memorial_id"],
        unique=False,
        postgresql_include=["previous_token", "name_vector"],
    )
    op.create_index(
        "ix_name_tokens_token",
        "name_tokens",
        ["token", "name_length", "memorial_id"],
        unique=False,
        postgresql_include=["previous_token", "name_vector"],
    )
    op.create_table(
        "order_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("cart_item_id", sa.Uuid(), nullable=False),
        sa.Column("memorial_id", sa.Uuid(), nullable=True),
        sa.Column("memorial_name", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column(
            "material",
            sa.Enum("brass", "steel", "slate", "porcelain", name="plaquematerial"),
            nullable=False,
        ),
        sa.Column("width_mm", sa.Integer(), nullable=False),
        sa.Column("height_mm", sa.Integer(), nullable=False),
        sa.Column(
            "font",
            sa.Enum("roman", "classic", "script", "modern", name="plaquefont"),
            nullable=False,
        ),
        sa.Column("font_name", sa.Text(), nullable=False),
        sa.Column("artwork_id", sa.Text(), nullable=True),
        sa.Column("artwork_name", sa.Text(), nullable=True),
        sa.Column("engraving_text", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("unit_price_cents", sa.Integer(), nullable=False),
        sa.Column("proof_svg", sa.Text(), nullable=False),
        sa.Column("production_svg", sa.Text(), nullable=False),
        sa.Column("production_sha256", sa.Text(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_order_items_positive_quantity")),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_order_items_memorial_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_items")),
    )
    op.create_index(
        op.f("ix_order_items_memorial_id"), "order_items", ["memorial_id"], unique=False
    )
    op.create_index(op.f("ix_order_items_order_id"), "order_items", ["order_id"], unique=False)
    op.create_table(
        "order_status_changes",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "in_production",
                "shipped",
                "delivered",
                "cancelled",
                "payment_failed",
                name="orderstatus",
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"],
            ["orders.id"],
            name=op.f("fk_order_status_changes_order_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_status_changes")),
    )
    op.create_index(
        op.f("ix_order_status_changes_order_id"), "order_status_changes", ["order_id"], unique=False
    )
    op.create_table(
        "reminders",
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("birthday", sa.Boolean(), nullable=False),
        sa.Column("anniversary", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("last_processed_on", sa.Date(), nullable=True),
        sa.Column("unsubscribe_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_reminders_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reminders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("memorial_id", "user_id", name=op.f("pk_reminders")),
        sa.UniqueConstraint("unsubscribe_token", name=op.f("uq_reminders_unsubscribe_token")),
    )
    op.create_index(op.f("ix_reminders_user_id"), "reminders", ["user_id"], unique=False)
    op.create_table(
        "timeline_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "date_precision", sa.Enum("day", "month", "year", name="dateprecision"), nullable=False
        ),
        sa.Column("approximate", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "length(description) <= 2000", name=op.f("ck_timeline_events_description_length")
        ),
        sa.CheckConstraint(
            "length(title) BETWEEN 1 AND 120", name=op.f("ck_timeline_events_title_length")
        ),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_timeline_events_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timeline_events")),
        sa.UniqueConstraint(
            "memorial_id",
            "sort_order",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_timeline_events_memorial_id_sort_order"),
        ),
    )
    op.create_table(
        "export_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["memorial_id", "owner_id"],
            ["memorial_members.memorial_id", "memorial_members.user_id"],
            name=op.f("fk_export_links_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_export_links")),
    )
    op.create_index(
        op.f("ix_export_links_memorial_id"), "export_links", ["memorial_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "abusive",
                "spam",
                "privacy",
                "false_information",
                "copyright",
                "other",
                name="reportreason",
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status", sa.Enum("open", "upheld", "dismissed", name="reportstatus"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("length(note) <= 1000", name=op.f("ck_reports_note_length")),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_reports_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["memorial_id"],
            ["memorials.id"],
            name=op.f("fk_reports_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_comment_id"), "reports", ["comment_id"], unique=False)
    op.create_index(op.f("ix_reports_memorial_id"), "reports", ["memorial_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        "uq_reports_open",
        "reports",
        ["memorial_id", "comment_id", "reporter_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "successions",
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("successor_id", sa.Uuid(), nullable=False),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["memorial_id", "successor_id"],
            ["memorial_members.memorial_id", "memorial_members.user_id"],
            name=op.f("fk_successions_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("memorial_id", name=op.f("pk_successions")),
    )
    op.create_index(op.f("ix_successions_claimed_at"), "successions", ["claimed_at"], unique=False)
    op.create_index(
        op.f("ix_successions_successor_id"), "successions", ["successor_id"], unique=False
    )
    op.create_table(
        "transfer_offers",
        sa.Column("memorial_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["memorial_id", "recipient_id"],
            ["memorial_members.memorial_id", "memorial_members.user_id"],
            name=op.f("fk_transfer_offers_memorial_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("memorial_id", name=op.f("pk_transfer_offers")),
    )
    op.create_index(
        op.f("ix_transfer_offers_recipient_id"), "transfer_offers", ["recipient_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_memorials_photo_media_id"),
        "memorials",
        "media_items",
        ["photo_media_id"],
        ["id"],
        ondelete="SET NULL",
    )
