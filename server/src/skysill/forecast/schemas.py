"""The forecast as the app receives it. A value that the provider lacks is null."""

import datetime as dt

from pydantic import Field

from skysill.schemas import ApiModel


class UtcOffset(ApiModel):
    """The location's UTC offset from `startsAt` until the next entry."""

    starts_at: dt.datetime
    offset_seconds: int


class CurrentConditions(ApiModel):
    """Conditions at `time`, the quarter hour in which the provider was called."""

    time: dt.datetime
    temperature: float | None = Field(description="°C")
    apparent_temperature: float | None = Field(description="°C")
    weather_code: int | None = Field(description="WMO code")
    wind_speed_kmh: float | None
    is_day: bool


class HourlyRow(ApiModel):
    """The hour that starts at `time`."""

    time: dt.datetime
    temperature: float | None = Field(description="°C")
    apparent_temperature: float | None = Field(description="°C")
    precipitation_probability: int | None = Field(description="Percent")
    precipitation_mm: float | None
    weather_code: int | None = Field(description="WMO code")
    wind_speed_kmh: float | None
    cloud_cover_percent: int | None
    snow_depth_cm: float | None
    is_day: bool


class NowcastStep(ApiModel):
    """The 15 minutes that start at `time`."""

    time: dt.datetime
    precipitation_mm: float | None


class DailyRow(ApiModel):
    """One local calendar day."""

    date: dt.date
    min_temperature: float | None = Field(description="°C")
    max_temperature: float | None = Field(description="°C")
    max_precipitation_probability: int | None = Field(description="Percent")
    sunrise: dt.datetime | None = Field(description="Null in polar day and polar night")
    sunset: dt.datetime | None = Field(description="Null in polar day and polar night")
    max_uv_index: float | None
    max_wind_speed_kmh: float | None


class Forecast(ApiModel):
    """Weather and air quality for one location. Every list is in ascending time order."""

    timezone: str = Field(description="IANA name")
    utc_offsets: list[UtcOffset]
    current: CurrentConditions
    hourly: list[HourlyRow]
    minutely15: list[NowcastStep]
    daily: list[DailyRow]
    aqi: int | None = Field(description="US AQI, which can exceed 500")
