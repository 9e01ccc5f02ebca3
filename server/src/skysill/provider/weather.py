"""Open-Meteo's forecast and air quality requests, and their wire format."""

from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field, FiniteFloat, model_validator

from skysill.provider.client import ProviderClient

SECONDS_PER_DAY = 86_400
YEAR_2200_EPOCH_SECONDS = 7_258_118_400

Epoch = Annotated[int, Field(ge=0, lt=YEAR_2200_EPOCH_SECONDS)]
Measurement = Annotated[FiniteFloat, Field(gt=-1e6, lt=1e6)] | None


class Series(BaseModel):
    """Parallel arrays: one per variable, each as long as `time`."""

    time: list[Epoch]

    @model_validator(mode="after")
    def validate_lengths(self) -> Self:
        if any(len(values) != len(self.time) for _, values in self):
            raise ValueError("every array must be as long as time")
        return self


class HourlySeries(Series):
    temperature_2m: list[Measurement]
    apparent_temperature: list[Measurement]
    precipitation_probability: list[int | None]
    precipitation: list[Measurement]
    weather_code: list[int | None]
    wind_speed_10m: list[Measurement]
    cloud_cover: list[int | None]
    snow_depth: list[Measurement]
    is_day: list[bool]


class NowcastSeries(Series):
    precipitation: list[Measurement]


class DailySeries(Series):
    temperature_2m_min: list[Measurement]
    temperature_2m_max: list[Measurement]
    sunrise: list[Epoch | None]
    sunset: list[Epoch | None]
    uv_index_max: list[Measurement]
    wind_speed_10m_max: list[Measurement]


class CurrentValues(BaseModel):
    time: Epoch
    temperature_2m: Measurement
    apparent_temperature: Measurement
    weather_code: int | None
    wind_speed_10m: Measurement
    is_day: bool


class ForecastReply(BaseModel):
    timezone: ZoneInfo
    utc_offset_seconds: int = Field(gt=-SECONDS_PER_DAY, lt=SECONDS_PER_DAY)
    current: CurrentValues
    hourly: HourlySeries
    minutely_15: NowcastSeries
    daily: DailySeries


class AirQualityValues(BaseModel):
    us_aqi: int | None


class AirQualityReply(BaseModel):
    current: AirQualityValues


def join_variable_names(section: type[BaseModel]) -> str:
    return ",".join(name for name in section.model_fields if name != "time")


# Up to 14 days, spare days and steps cost nothing. They cover the shift to interval starts, a
# clock change, and zones with a fractional offset, where the provider's windows start early or
# late, and its day can be yesterday or tomorrow around midnight.
PAST_DAY_COUNT = 2
FORECAST_DAY_COUNT = 10
FORECAST_PARAMETERS: dict[str, str | int] = {
    "timezone": "auto",
    "timeformat": "unixtime",
    "past_days": PAST_DAY_COUNT,
    "forecast_days": FORECAST_DAY_COUNT,
    "past_minutely_15": 2,
    "forecast_minutely_15": 36,
    "current": join_variable_names(CurrentValues),
    "hourly": join_variable_names(HourlySeries),
    "minutely_15": join_variable_names(NowcastSeries),
    "daily": join_variable_names(DailySeries),
}
AIR_QUALITY_PARAMETERS = {
    "timeformat": "unixtime",
    "current": join_variable_names(AirQualityValues),
}


def format_coordinates(latitude: float, longitude: float) -> dict[str, str]:
    """Round to two decimals (about 1 km), so that neighbours share a cache entry."""
    return {"latitude": f"{latitude:z.2f}", "longitude": f"{longitude:z.2f}"}


async def fetch_forecast(client: ProviderClient, coordinates: dict[str, str]) -> ForecastReply:
    parameters = {**coordinates, **FORECAST_PARAMETERS}
    return await client.fetch_reply("/v1/forecast", parameters, ForecastReply)


async def fetch_air_quality(client: ProviderClient, coordinates: dict[str, str]) -> AirQualityReply:
    parameters = {**coordinates, **AIR_QUALITY_PARAMETERS}
    return await client.fetch_reply("/v1/air-quality", parameters, AirQualityReply)
