"""The ASGI entry point: `uvicorn skysill.main:app`."""

from skysill.app import create_app
from skysill.database import check_database
from skysill.log_config import configure_logging
from skysill.settings import load_settings
from skysill.startup import exit_on_startup_error

configure_logging()
with exit_on_startup_error():
    settings = load_settings()
    check_database(settings.database_url.get_secret_value())

app = create_app(settings)
