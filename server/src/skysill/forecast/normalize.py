"""Turns the provider's parallel arrays into rows that start at their `time`."""

from datetime import UTC, date, datetime, time, timedelta
from typing import TypeVar
from zoneinfo import ZoneInfo

from skysill.errors import ProviderError
from skysill.forecast.schemas import (
    CurrentConditions,
    DailyRow,
    Forecast,
    HourlyRow,
    NowcastStep,
    UtcOffset,
)
from skysill.provider.weather import SECONDS_PER_DAY, ForecastReply, HourlySeries

HOUR = timedelta(hours=1)
QUARTER_HOUR = timedelta(minutes=15)
NOWCAST_DURATION = timedelta(hours=8)
CENTIMETRES_PER_METRE = 100

Value = TypeVar("Value")


def normalize_forecast(reply: ForecastReply, aqi: int | None, day_count: int) -> Forecast:
    """Build a forecast of up to `day_count` local days, from the day of `reply.current.time`."""
    zone = reply.timezone
    current = build_current_conditions(reply)
    today = current.time.astimezone(zone).date()
    dates = [today + timedelta(days=index) for index in range(day_count)]
    starts_at = get_local_midnight(today, zone)
    ends_at = get_local_midnight(today + timedelta(days=day_count), zone)
    hourly = [
        row for row in build_hourly_rows(reply.hourly) if starts_at - HOUR < row.time < ends_at
    ]
    daily = [row for row in build_daily_rows(reply, hourly) if row.date in dates]
    if not hourly or not daily:
        raise ProviderError("The provider failed: no rows for the coming days")
    return Forecast(
        timezone=zone.key,
        utc_offsets=build_utc_offsets(zone, min(starts_at, hourly[0].time), ends_at),
        current=current,
        hourly=hourly,
        minutely15=build_nowcast_steps(reply, current.time),
        daily=daily,
        aqi=aqi,
    )


def parse_epoch(epoch_seconds: int) -> datetime:
    return datetime.fromtimestamp(epoch_seconds, UTC)


def get_local_midnight(local_date: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(local_date, time(), zone).astimezone(UTC)


def shift_to_interval_start(values: list[Value]) -> list[Value | None]:
    """Move values that the provider stamps at the end of their interval back one step."""
    return [*values[1:], None]


def convert_to_centimetres(metres: float | None) -> float | None:
    return None if metres is None else round(metres * CENTIMETRES_PER_METRE, 1)


def build_current_conditions(reply: ForecastReply) -> CurrentConditions:
    current = reply.current
    return CurrentConditions(
        time=parse_epoch(current.time),
        temperature=current.temperature_2m,
        apparent_temperature=current.apparent_temperature,
        weather_code=current.weather_code,
        wind_speed_kmh=current.wind_speed_10m,
        is_day=current.is_day,
    )


def build_hourly_rows(series: HourlySeries) -> list[HourlyRow]:
    probabilities = shift_to_interval_start(series.precipitation_probability)
    amounts = shift_to_interval_start(series.precipitation)
    weather_codes = shift_to_interval_start(series.weather_code)
    return [
        HourlyRow(
            time=parse_epoch(epoch_seconds),
            temperature=series.temperature_2m[index],
            apparent_temperature=series.apparent_temperature[index],
            precipitation_probability=probabilities[index],
            precipitation_mm=amounts[index],
            weather_code=weather_codes[index],
            wind_speed_kmh=series.wind_speed_10m[index],
            cloud_cover_percent=series.cloud_cover[index],
            snow_depth_cm=convert_to_centimetres(series.snow_depth[index]),
            is_day=series.is_day[index],
        )
        for index, epoch_seconds in enumerate(series.time)
    ]


def build_nowcast_steps(reply: ForecastReply, now: datetime) -> list[NowcastStep]:
    series = reply.minutely_15
    steps = [
        NowcastStep(time=parse_epoch(ends_at) - QUARTER_HOUR, precipitation_mm=amount)
        for ends_at, amount in zip(series.time, series.precipitation, strict=True)
    ]
    return [step for step in steps if now - QUARTER_HOUR < step.time < now + NOWCAST_DURATION]


def build_daily_rows(reply: ForecastReply, hourly: list[HourlyRow]) -> list[DailyRow]:
    series = reply.daily
    max_probabilities = get_max_probability_by_date(hourly, reply.timezone)
    rows = []
    for index, midnight in enumerate(series.time):
        # The provider applies today's offset to every day, so the zone would give a wrong date
        # after a clock change.
        local_date = parse_epoch(midnight + reply.utc_offset_seconds).date()
        sunrise, sunset = parse_sun_times(series.sunrise[index], series.sunset[index])
        rows.append(
            DailyRow(
                date=local_date,
                min_temperature=series.temperature_2m_min[index],
                max_temperature=series.temperature_2m_max[index],
                max_precipitation_probability=max_probabilities.get(local_date),
                sunrise=sunrise,
                sunset=sunset,
                max_uv_index=series.uv_index_max[index],
                max_wind_speed_kmh=series.wind_speed_10m_max[index],
            )
        )
    return rows


def get_max_probability_by_date(hourly: list[HourlyRow], zone: ZoneInfo) -> dict[date, int]:
    """Derive each day's maximum from its rows; the provider's own covers 23:00 to 23:00."""
    maxima: dict[date, int] = {}
    for row in hourly:
        if row.precipitation_probability is not None:
            local_date = row.time.astimezone(zone).date()
            maxima[local_date] = max(maxima.get(local_date, 0), row.precipitation_probability)
    return maxima


def parse_sun_times(
    sunrise: int | None, sunset: int | None
) -> tuple[datetime, datetime] | tuple[None, None]:
    """Return nulls for the provider's polar night (a day of 0 h) and polar day (24 h)."""
    if sunrise is None or sunset is None or not 0 < sunset - sunrise < SECONDS_PER_DAY:
        return None, None
    return parse_epoch(sunrise), parse_epoch(sunset)


def build_utc_offsets(zone: ZoneInfo, starts_at: datetime, ends_at: datetime) -> list[UtcOffset]:
    """List the offset at `starts_at` and each later change. Clocks change on a quarter hour."""
    offsets: list[UtcOffset] = []
    instant = starts_at
    while instant <= ends_at:
        offset_seconds = int((instant.astimezone(zone).utcoffset() or timedelta()).total_seconds())
        if not offsets or offsets[-1].offset_seconds != offset_seconds:
            offsets.append(UtcOffset(starts_at=instant, offset_seconds=offset_seconds))
        instant += QUARTER_HOUR
    return offsets
