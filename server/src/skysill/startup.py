"""Reporting of errors that prevent start-up."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from uvicorn.config import STARTUP_FAILURE


class StartupError(Exception):
    """The server cannot start. The message is one line and contains no secret."""


@contextmanager
def exit_on_startup_error() -> Iterator[None]:
    """Print a StartupError without a traceback, and exit with the code uvicorn does not retry."""
    try:
        yield
    except StartupError as error:
        print(f"Cannot start: {error}", file=sys.stderr)
        sys.exit(STARTUP_FAILURE)
