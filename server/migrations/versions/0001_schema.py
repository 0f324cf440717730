"""Create the schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "deleted_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_deleted_events"),
    )
    op.create_table(
        "file_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("photo_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_file_deletions"),
    )
    op.create_table(
        "operator_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_operator_mails"),
    )
    op.create_table(
        "task_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(20), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("hint", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_task_templates"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_users"),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("join_code", sa.Text(), nullable=False),
        sa.Column("host_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finalized_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purged_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "starts_at < ends_at AND ends_at <= starts_at + interval '168 hours'", name=op.f("ck_events_duration")
        ),
        sa.CheckConstraint("ends_at < purge_at", name=op.f("ck_events_purge_after_end")),
        sa.ForeignKeyConstraint(["host_id"], ["users.id"], name="fk_events_host_id"),
        sa.PrimaryKeyConstraint("id", name="pk_events"),
        sa.UniqueConstraint("join_code", name="uq_events_join_code"),
    )
    op.create_index("ix_events_ends_at", "events", ["ends_at"], postgresql_where=sa.text("finalized_at IS NULL"))
    op.create_index("ix_events_host_id", "events", ["host_id"])
    op.create_index("ix_events_purge_at", "events", ["purge_at"], postgresql_where=sa.text("purged_at IS NULL"))
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.String(20), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("display_name_key", sa.Text(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name="fk_memberships_event_id", ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name="fk_memberships_user_id", ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name="pk_memberships"),
        sa.UniqueConstraint("user_id", "event_id", name="uq_memberships_user_id_event_id"),
    )
    op.create_index("ix_memberships_event_id", "memberships", ["event_id"])
    op.create_index(
        "ix_memberships_event_id_display_name_key",
        "memberships",
        ["event_id", "display_name_key"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("hint", sa.Text(), nullable=True),
        sa.Column("template_id", sa.Uuid(), nullable=True),
        sa.Column("custom_window", sa.Boolean(), nullable=False),
        sa.Column("opens_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("winner_photo_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("opens_at < closes_at", name=op.f("ck_tasks_window")),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name="fk_tasks_event_id", ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["template_id"], ["task_templates.id"], name="fk_tasks_template_id", ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_tasks"),
        sa.UniqueConstraint(
            "event_id", "position", deferrable=True, initially="DEFERRED", name="uq_tasks_event_id_position"
        ),
    )
    op.create_index("ix_tasks_winner_photo_id", "tasks", ["winner_photo_id"])
    op.create_table(
        "blocks",
        sa.Column("blocker_membership_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_membership_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_membership_id"], ["memberships.id"], name="fk_blocks_blocked_membership_id", ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_membership_id"], ["memberships.id"], name="fk_blocks_blocker_membership_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_membership_id", "blocked_membership_id", name="pk_blocks"),
    )
    op.create_index("ix_blocks_blocked_membership_id", "blocks", ["blocked_membership_id"])
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("author_membership_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("average_color", sa.Text(), nullable=False),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("star_sum", sa.Integer(), nullable=False),
        sa.Column("queue_priority", sa.Double(), nullable=False),
        sa.Column("final_rank", sa.Integer(), nullable=True),
        sa.CheckConstraint("star_sum BETWEEN rating_count AND 5 * rating_count", name=op.f("ck_photos_star_sum")),
        sa.ForeignKeyConstraint(
            ["author_membership_id"], ["memberships.id"], name="fk_photos_author_membership_id", ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name="fk_photos_event_id", ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name="fk_photos_task_id", ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name="pk_photos"),
        sa.UniqueConstraint("upload_id", name="uq_photos_upload_id"),
    )
    op.create_index("ix_photos_author_membership_id", "photos", ["author_membership_id"])
    op.create_index(
        "ix_photos_author_membership_id_task_id",
        "photos",
        ["author_membership_id", "task_id"],
        unique=True,
        postgresql_where=sa.text("status = 'ready'"),
    )
    op.create_index(
        "ix_photos_event_id_final_rank",
        "photos",
        ["event_id", "final_rank"],
        unique=False,
        postgresql_where=sa.text("final_rank IS NOT NULL"),
    )
    op.create_index(
        "ix_photos_event_id_queue_priority_id",
        "photos",
        ["event_id", "queue_priority", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'ready'"),
    )
    op.create_index("ix_photos_event_id_uploaded_at_id", "photos", ["event_id", "uploaded_at", "id"])
    op.create_index("ix_photos_task_id_uploaded_at_id", "photos", ["task_id", "uploaded_at", "id"])
    op.create_table(
        "ratings",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("rater_membership_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("rated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name="fk_ratings_photo_id", ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["rater_membership_id"], ["memberships.id"], name="fk_ratings_rater_membership_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("photo_id", "rater_membership_id", name="pk_ratings"),
    )
    op.create_index("ix_ratings_rater_membership_id", "ratings", ["rater_membership_id"])
    op.create_table(
        "reports",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_membership_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(20), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name="fk_reports_photo_id", ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["reporter_membership_id"], ["memberships.id"], name="fk_reports_reporter_membership_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("photo_id", "reporter_membership_id", name="pk_reports"),
    )
    op.create_index("ix_reports_reporter_membership_id", "reports", ["reporter_membership_id"])
    # Added last, because tasks and photos refer to each other.
    op.create_foreign_key(
        "fk_tasks_winner_photo_id", "tasks", "photos", ["winner_photo_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint("fk_tasks_winner_photo_id", "tasks")
    op.drop_table("reports")
    op.drop_table("ratings")
    op.drop_table("photos")
    op.drop_table("blocks")
    op.drop_table("tasks")
    op.drop_table("memberships")
    op.drop_table("events")
    op.drop_table("users")
    op.drop_table("task_templates")
    op.drop_table("operator_mails")
    op.drop_table("file_deletions")
    op.drop_table("deleted_events")
