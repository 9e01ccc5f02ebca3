"""HTTP access to one Open-Meteo service, within its concurrency and rate limits."""

import asyncio
import logging
from collections.abc import Mapping
from datetime import timedelta
from typing import TypeVar

import httpx
from pydantic import BaseModel, HttpUrl, ValidationError

from skysill.clock import Clock
from skysill.errors import ProviderBadRequestError, ProviderError, ProviderTimeoutError
from skysill.settings import Settings

logger = logging.getLogger(__name__)

# Includes the wait for a concurrency slot.
CALL_TIMEOUT_SECONDS = 5.5
# The free hosts refuse a sixth concurrent request from one address.
FREE_HOST_MAX_CONCURRENCY = 5
DEFAULT_MAX_CONCURRENCY = 16
DEFAULT_RETRY_AFTER_SECONDS = 1
MAX_RETRY_AFTER_SECONDS = 86_400

Reply = TypeVar("Reply", bound=BaseModel)


class ProviderClient:
    """Calls `configured_origin`, or else the provider's free or commercial host for `subdomain`."""

    def __init__(
        self,
        subdomain: str,
        configured_origin: HttpUrl | None,
        settings: Settings,
        clock: Clock,
        transport: httpx.AsyncBaseTransport | None,
    ) -> None:
        api_key = settings.open_meteo_api_key
        default_origin = f"https://{'customer-' if api_key else ''}{subdomain}.open-meteo.com"
        is_free_host = not (api_key or configured_origin)
        max_concurrency = settings.open_meteo_max_concurrency or (
            FREE_HOST_MAX_CONCURRENCY if is_free_host else DEFAULT_MAX_CONCURRENCY
        )
        self.origin = str(configured_origin or default_origin)
        self._subdomain = subdomain
        self._clock = clock
        self._retry_at = clock()
        self._semaphore = asyncio.Semaphore(max_concurrency)
        self._http = httpx.AsyncClient(
            base_url=self.origin,
            params={"apikey": api_key.get_secret_value()} if api_key else None,
            timeout=CALL_TIMEOUT_SECONDS,
            limits=httpx.Limits(max_connections=max_concurrency),
            transport=transport,
        )

    async def close(self) -> None:
        await self._http.aclose()

    async def fetch_reply(
        self, path: str, parameters: Mapping[str, str | int], reply_type: type[Reply]
    ) -> Reply:
        """GET `path` and parse it as `reply_type`, or raise ProviderError.

        Causes are not chained, because their messages contain the URL or the body.
        """
        try:
            response = await self._send_request(path, parameters)
        except (TimeoutError, httpx.TimeoutException):
            raise self._report_failure("timeout", ProviderTimeoutError) from None
        except httpx.HTTPError as error:
            raise self._report_failure(type(error).__name__) from None
        if response.status_code == httpx.codes.BAD_REQUEST:
            self._log_failure("status 400 (an invalid API key or an unknown place id)")
            raise ProviderBadRequestError(response.text)
        if response.status_code != httpx.codes.OK:
            raise self._report_failure(f"status {response.status_code}")
        try:
            return reply_type.model_validate_json(response.content)
        except ValidationError:
            raise self._report_failure("malformed body") from None

    async def _send_request(self, path: str, parameters: Mapping[str, str | int]) -> httpx.Response:
        async with asyncio.timeout(CALL_TIMEOUT_SECONDS), self._semaphore:
            if self._clock() < self._retry_at:
                raise ProviderError("The provider is rate limiting this server")
            response = await self._http.get(path, params=parameters)
            if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
                self._retry_at = max(self._retry_at, self._clock() + parse_retry_after(response))
            return response

    def _report_failure(
        self, reason: str, error_type: type[ProviderError] = ProviderError
    ) -> ProviderError:
        self._log_failure(reason)
        return error_type(f"The provider failed: {reason}")

    def _log_failure(self, reason: str) -> None:
        logger.warning("Open-Meteo %s failed: %s", self._subdomain, reason)


def parse_retry_after(response: httpx.Response) -> timedelta:
    """Read Retry-After, which the provider gives in seconds and omits for its concurrency limit."""
    try:
        seconds = float(response.headers.get("Retry-After", ""))
    except ValueError:
        seconds = DEFAULT_RETRY_AFTER_SECONDS
    return timedelta(seconds=min(MAX_RETRY_AFTER_SECONDS, max(0, seconds)))
