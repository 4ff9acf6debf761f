"""Add reminders"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "reminder",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_email_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["booking.id"], name=op.f("fk_reminder_booking_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_reminder_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_reminder_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminder")),
    )
    op.create_index(op.f("ix_reminder_booking_id"), "reminder", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_reminder_next_email_at"),
        "reminder",
        ["next_email_at"],
        unique=False,
        postgresql_where=sa.text("next_email_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_reminder_user_id_completed_at"),
        "reminder",
        ["user_id", "completed_at"],
        unique=False,
    )
    op.create_index(op.f("ix_reminder_workspace_id"), "reminder", ["workspace_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reminder_workspace_id"), table_name="reminder")
    op.drop_index(op.f("ix_reminder_user_id_completed_at"), table_name="reminder")
    op.drop_index(
        op.f("ix_reminder_next_email_at"),
        table_name="reminder",
        postgresql_where=sa.text("next_email_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_reminder_booking_id"), table_name="reminder")
    op.drop_table("reminder")
