"""A settable clock and an in-memory Open-Meteo."""

import asyncio
from collections import Counter
from collections.abc import Callable
from datetime import datetime, timedelta

import httpx

from tests.support.gazetteer import RECORDS
from tests.support.replies import NOW, build_forecast_reply

FORECAST_PATH = "/v1/forecast"
AIR_QUALITY_PATH = "/v1/air-quality"
SEARCH_PATH = "/v1/search"
GET_PATH = "/v1/get"

Handler = Callable[[httpx.Request], httpx.Response]


class FakeClock:
    def __init__(self) -> None:
        self.now = datetime.fromisoformat(NOW)

    def __call__(self) -> datetime:
        return self.now

    def advance(self, **duration: float) -> None:
        self.now += timedelta(**duration)


class FakeProvider:
    def __init__(self) -> None:
        self.forecast = build_forecast_reply()
        self.requests: list[httpx.Request] = []
        self.delay_seconds: dict[str, float] = {}
        self.has_forecast_request = asyncio.Event()
        self.active_counts: Counter[str] = Counter()
        self.max_active_counts: Counter[str] = Counter()
        self.handlers: dict[str, Handler] = {
            FORECAST_PATH: lambda _: httpx.Response(200, json=self.forecast),
            AIR_QUALITY_PATH: lambda _: httpx.Response(200, json={"current": {"us_aqi": 42}}),
            SEARCH_PATH: search_records,
            GET_PATH: get_record,
        }

    def set_response(self, path: str, response: httpx.Response) -> None:
        self.handlers[path] = lambda _: response

    def set_error(self, path: str, error_type: type[httpx.RequestError]) -> None:
        def raise_error(request: httpx.Request) -> httpx.Response:
            raise error_type(f"Request to {request.url} failed", request=request)

        self.handlers[path] = raise_error

    def get_requests(self, path: str) -> list[httpx.Request]:
        return [request for request in self.requests if request.url.path == path]

    def count_requests(self, path: str) -> int:
        return len(self.get_requests(path))

    async def handle_request(self, request: httpx.Request) -> httpx.Response:
        path = request.url.path
        self.requests.append(request)
        if path == FORECAST_PATH:
            self.has_forecast_request.set()
        self.active_counts[path] += 1
        self.max_active_counts |= self.active_counts
        await asyncio.sleep(self.delay_seconds.get(path, 0))
        self.active_counts[path] -= 1
        return self.handlers[path](request)


def search_records(request: httpx.Request) -> httpx.Response:
    name, language = request.url.params["name"], request.url.params["language"]
    results = [record.serialize(language) for record in RECORDS if record.is_match(name, language)]
    return httpx.Response(200, json={"results": results} if results else {"generationtime_ms": 1})


def get_record(request: httpx.Request) -> httpx.Response:
    for record in RECORDS:
        if str(record.id) == request.url.params["id"]:
            return httpx.Response(200, json=record.serialize(request.url.params["language"]))
    return httpx.Response(400, json={"error": True, "reason": "Location ID not found."})
