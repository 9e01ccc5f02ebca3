"""GET /health."""

from fastapi import APIRouter, Request, Response

from skysill.health.schemas import Health
from skysill.services import get_services

router = APIRouter(tags=["health"])


@router.get("/health", operation_id="getHealth")
async def get_health(request: Request, response: Response) -> Health:
    """Report the process and its database. The status code is 200 in both states."""
    response.headers["Cache-Control"] = "no-store"
    if await get_services(request).repository.is_available():
        return Health(status="ok", database="ok")
    return Health(status="degraded", database="unavailable")
