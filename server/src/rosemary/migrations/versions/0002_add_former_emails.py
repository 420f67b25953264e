"""Add the former email addresses of users."""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.create_table(
        "former_emails",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_former_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "email", name=op.f("pk_former_emails")),
    )
    # An accepted invite is the only earlier record of an address that a user once verified.
    op.execute(
        "INSERT INTO former_emails (user_id, email) "
        "SELECT DISTINCT users.id, invites.email FROM invites "
        "JOIN users ON users.id = invites.user_id WHERE invites.email <> users.email"
    )
