"""Places as the app receives them."""

from typing import Literal

from pydantic import Field

from skysill.schemas import ApiModel

Language = Literal["en", "ko", "ja", "zh-Hans", "es", "pt-BR", "de", "fr", "id", "ar"]


class PlaceResult(ApiModel):
    """A populated place. `localName`, `admin1` and `country` are in the requested language."""

    id: int = Field(description="GeoNames id")
    name: str = Field(description="International spelling")
    local_name: str
    admin1: str | None = Field(description="First-level region")
    country: str | None
    country_code: str | None = Field(description="ISO 3166-1 alpha-2")
    latitude: float
    longitude: float
    timezone: str | None = Field(description="IANA name")


class PlaceSearchResponse(ApiModel):
    """Matching places, best first."""

    results: list[PlaceResult]
