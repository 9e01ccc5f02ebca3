"""The per-client limit on cache misses, which protects the provider quota."""

import math
import time
from ipaddress import IPv6Address, IPv6Network, ip_address

from fastapi import Request
from limits import parse_many
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter

from skysill.errors import RateLimitError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
UNIDENTIFIED_CLIENT = "unidentified"


class MissLimiter:
    """Counts cache misses per client address, in this process's memory."""

    def __init__(self, limits: str, *, has_trusted_proxies: bool) -> None:
        self._limits = parse_many(limits)
        self._has_trusted_proxies = has_trusted_proxies
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def count_miss(self, request: Request) -> None:
        """Count one miss, or raise RateLimitError if the client has none left."""
        client_key = self._get_client_key(request)
        for limit in self._limits:
            if not await self._limiter.hit(limit, client_key):
                window = await self._limiter.get_window_stats(limit, client_key)
                raise RateLimitError(max(1, math.ceil(window.reset_time - time.time())))

    def _get_client_key(self, request: Request) -> str:
        # Without FORWARDED_ALLOW_IPS, uvicorn still accepts X-Forwarded-For from loopback, so
        # request.client may be forged. All such requests share one count.
        is_forged = "x-forwarded-for" in request.headers and not self._has_trusted_proxies
        if request.client is None or is_forged:
            return UNIDENTIFIED_CLIENT
        return get_subscriber_key(request.client.host)


def get_subscriber_key(host: str) -> str:
    """Return an IPv4 address, or the prefix within which one subscriber picks IPv6 addresses."""
    try:
        address = ip_address(host)
    except ValueError:
        return UNIDENTIFIED_CLIENT
    if not isinstance(address, IPv6Address):
        return str(address)
    prefix = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or prefix)
