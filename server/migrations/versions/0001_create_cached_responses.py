"""Create the response cache."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cached_responses",
        sa.Column("key", sa.LargeBinary, primary_key=True),
        sa.Column("gzip_body", sa.LargeBinary, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    # Keep each body in its row: reading it back from the TOAST table costs a second index scan.
    op.execute("ALTER TABLE cached_responses ALTER COLUMN gzip_body SET STORAGE MAIN")


def downgrade() -> None:
    op.drop_table("cached_responses")
