"""Errors that become HTTP responses. No message contains a parameter's value or the API key."""

from typing import Any

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from skysill.schemas import ErrorResponse


class ApiError(Exception):
    status_code: int

    def get_headers(self) -> dict[str, str]:
        return {}


class PlaceNotFoundError(ApiError):
    status_code = 404


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("Too many uncached requests from this address")
        self.retry_after_seconds = retry_after_seconds

    def get_headers(self) -> dict[str, str]:
        return {"Retry-After": str(self.retry_after_seconds)}


class ProviderError(ApiError):
    status_code = 502


class ProviderBadRequestError(ProviderError):
    """The provider answered 400. `body` may repeat a parameter, so it is never logged or sent."""

    def __init__(self, body: str) -> None:
        super().__init__("The provider failed: status 400")
        self.body = body


class ProviderTimeoutError(ProviderError):
    status_code = 504


PROXY_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: {"model": ErrorResponse, "description": "A parameter is missing or invalid"},
    429: {
        "model": ErrorResponse,
        "description": "The client is over its limit of cache misses",
        "headers": {
            "Retry-After": {"description": "Seconds to wait", "schema": {"type": "integer"}}
        },
    },
    502: {"model": ErrorResponse, "description": "The provider failed and nothing is cached"},
    504: {"model": ErrorResponse, "description": "The provider timed out and nothing is cached"},
}


def build_error_response(status_code: int, detail: str, headers: dict[str, str]) -> JSONResponse:
    body = ErrorResponse(detail=detail).model_dump()
    return JSONResponse(body, status_code, {"Cache-Control": "no-store", **headers})


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.status_code, str(error), error.get_headers())


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Name each invalid parameter. FastAPI's own handler would also repeat its value."""
    detail = "; ".join(f"{problem['loc'][-1]}: {problem['msg']}" for problem in error.errors())
    return build_error_response(422, detail, {})
