import os
import socket
import subprocess
import sys

import pytest

from skysill.settings import load_settings
from skysill.startup import StartupError
from tests.support.database import create_empty_database, run_alembic


def get_startup_error_lines(database_url):
    result = subprocess.run(
        [sys.executable, "-m", "uvicorn", "skysill.main:app", "--port", "0"],
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        text=True,
        timeout=60,
    )
    assert result.returncode == 3
    return result.stderr.splitlines()


def test_stops_with_one_line_without_a_database_url():
    assert get_startup_error_lines("") == ["Cannot start: DATABASE_URL is not set"]


def test_stops_with_one_line_and_no_password_when_the_database_is_unreachable():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        [line] = get_startup_error_lines(f"postgresql://user:hunter2@127.0.0.1:{port}/skysill")

    assert line.startswith("Cannot start: the database at DATABASE_URL is unreachable")
    assert "hunter2" not in line


def test_stops_with_one_line_when_the_database_is_not_migrated():
    with create_empty_database() as database_url:
        [line] = get_startup_error_lines(database_url)

    assert "alembic upgrade head" in line


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///skysill.db"),
        ("OPEN_METEO_FORECAST_URL", "https://provider.test/v1/forecast"),
        ("OPEN_METEO_MAX_CONCURRENCY", "0"),
        ("CLIENT_MISS_LIMITS", "many"),
    ],
)
def test_names_an_invalid_setting(monkeypatch, name, value):
    monkeypatch.setenv("DATABASE_URL", "postgresql://database.test/skysill")
    monkeypatch.setenv(name, value)

    with pytest.raises(StartupError, match=f"^{name} is invalid"):
        load_settings()


def test_migrations_match_the_tables(database_url):
    assert "No new upgrade operations" in run_alembic(database_url, "check")
