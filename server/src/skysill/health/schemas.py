"""The health report."""

from typing import Literal

from skysill.schemas import ApiModel


class Health(ApiModel):
    """A `degraded` process still answers every request, from the provider and without a cache."""

    status: Literal["ok", "degraded"]
    database: Literal["ok", "unavailable"]
