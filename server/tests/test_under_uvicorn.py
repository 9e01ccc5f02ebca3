"""Behaviour that depends on uvicorn: its logs and its handling of forwarded addresses."""

import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import httpx
import pytest

from tests.support.server_process import run_uvicorn
from tests.support.urls import FORECAST_URL


class MalformedReplyHandler(BaseHTTPRequestHandler):
    """A provider that answers with the request's URL, which is not JSON."""

    def do_GET(self):
        self.send_response(200)
        self.end_headers()
        self.wfile.write(self.path.encode())


@pytest.fixture
def provider_origin():
    with ThreadingHTTPServer(("127.0.0.1", 0), MalformedReplyHandler) as server:
        threading.Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@pytest.fixture
def run_server(database_url, provider_origin, log_path):
    @contextmanager
    def run(**variables):
        environment = {
            "DATABASE_URL": database_url,
            "OPEN_METEO_FORECAST_URL": provider_origin,
            "OPEN_METEO_AIR_QUALITY_URL": provider_origin,
            "OPEN_METEO_GEOCODING_URL": provider_origin,
            **variables,
        }
        arguments = ["skysill.main:app", "--log-level", "trace"]
        with (
            log_path.open("wb") as log_file,
            run_uvicorn(arguments, environment, log_file) as server,
            httpx.Client(base_url=server.origin) as client,
        ):
            yield client

    return run


def get_forwarded_statuses(client, addresses):
    return [
        client.get(FORECAST_URL, headers={"X-Forwarded-For": address}).status_code
        for address in addresses
    ]


def test_logs_and_errors_omit_the_key_and_every_parameter(run_server, log_path):
    urls = [
        "/v1/forecast?latitude=12.34&longitude=56.78",
        "/v1/forecast?latitude=912.34&longitude=56.78x",
        "/v1/places?name=springfield",
        "/v1/places?name=" + "springfield" * 10,
        "/v1/places/7654321",
    ]
    with run_server(OPEN_METEO_API_KEY="paid-key") as client:
        error_bodies = "".join(client.get(url).text for url in urls)

    output = log_path.read_text() + error_bodies
    assert '"GET /v1/forecast HTTP/1.1" 502' in output
    private_values = ["paid-key", "12.34", "56.78", "springfield", "7654321"]
    assert [value for value in private_values if value in output] == []


def test_ignores_forwarded_addresses_by_default(run_server):
    with run_server(CLIENT_MISS_LIMITS="1/hour") as client:
        assert get_forwarded_statuses(client, ["192.0.2.1", "192.0.2.2"]) == [502, 429]


def test_ignores_forwarded_addresses_from_an_unlisted_proxy(run_server):
    with run_server(CLIENT_MISS_LIMITS="1/hour", FORWARDED_ALLOW_IPS="198.51.100.1") as client:
        assert get_forwarded_statuses(client, ["192.0.2.1", "192.0.2.2"]) == [502, 429]


def test_limits_each_address_that_a_listed_proxy_forwards(run_server):
    with run_server(CLIENT_MISS_LIMITS="1/hour", FORWARDED_ALLOW_IPS="127.0.0.1") as client:
        statuses = get_forwarded_statuses(client, ["192.0.2.1", "192.0.2.2", "192.0.2.1"])

    assert statuses == [502, 502, 429]
