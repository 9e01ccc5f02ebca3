"""Sends a cached body as it is stored, with headers that keep `Age` true."""

import re
from typing import Any

from fastapi import Request, Response

from skysill.cache.service import CachedResponse
from skysill.errors import PROXY_ERROR_RESPONSES

# Matches gzip in Accept-Encoding, unless its weight is zero.
ACCEPTS_GZIP = re.compile(r"\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))", re.IGNORECASE)

CACHED_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {
        "headers": {
            "Age": {
                "description": "Seconds since the provider was called",
                "schema": {"type": "integer"},
            }
        }
    },
    **PROXY_ERROR_RESPONSES,
}


def build_http_response(request: Request, cached: CachedResponse) -> Response:
    headers = {
        "Age": str(int(cached.age.total_seconds())),
        # A phone's HTTP cache would replay this Age unchanged and keep the URL on disk.
        "Cache-Control": "no-store",
        "CDN-Cache-Control": f"max-age={int(cached.policy.fresh_for.total_seconds())}",
        "Vary": "Accept-Encoding",
    }
    if ACCEPTS_GZIP.search(request.headers.get("accept-encoding", "")):
        body = cached.gzip_body
        headers["Content-Encoding"] = "gzip"
    else:
        body = cached.decompress_body()
    return Response(body, headers=headers, media_type="application/json")
