"""Logging that omits the API key, coordinates, search text and place ids."""

import logging
import re

# Matches a query string, and whatever follows /v1/places/ or /v1/forecast/.
PRIVATE_URL_PART = re.compile(r"\?.*|(?<=^/v1/places/).+|(?<=^/v1/forecast/).+", re.DOTALL)
# These loggers print whole URLs at INFO and below.
URL_LOGGER_NAMES = ("httpx", "httpcore", "uvicorn.asgi")


def redact_access_record(record: logging.LogRecord) -> bool:
    """Shorten the URL in one of uvicorn's access log records to its route."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            PRIVATE_URL_PART.sub("", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(format="%(levelname)s:  %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(redact_access_record)
    for logger_name in URL_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
