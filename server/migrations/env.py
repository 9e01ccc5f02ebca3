"""Runs the migrations on the database that DATABASE_URL names."""

from alembic import context

from skysill.database import connect_once, metadata
from skysill.settings import load_settings
from skysill.startup import exit_on_startup_error

with (
    exit_on_startup_error(),
    connect_once(load_settings().database_url.get_secret_value()) as connection,
):
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
