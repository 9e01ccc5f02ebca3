"""Synthetic forecasts in Open-Meteo's wire format."""

import math
import random
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from skysill.provider.weather import FORECAST_DAY_COUNT, PAST_DAY_COUNT

Reply = dict[str, Any]

NOW = "2026-06-25T00:10:00Z"
DAY = 86_400
HOUR = 3600
QUARTER_HOUR = 900


def parse_instant(instant: str) -> int:
    return int(datetime.fromisoformat(instant).timestamp())


def build_forecast_reply(now: str = NOW, timezone: str = "Asia/Seoul") -> Reply:
    """Build the requested days, mild and dry. Like the provider, use one UTC offset for all."""
    offset = datetime.fromisoformat(now).astimezone(ZoneInfo(timezone)).utcoffset()
    assert offset is not None
    offset_seconds = int(offset.total_seconds())
    now_seconds = parse_instant(now)
    # The provider chooses the current day with the offset truncated to whole hours.
    truncated_offset_seconds = int(offset_seconds / HOUR) * HOUR
    midnight = (now_seconds + truncated_offset_seconds) // DAY * DAY - offset_seconds
    starts_at, ends_at = midnight - PAST_DAY_COUNT * DAY, midnight + FORECAST_DAY_COUNT * DAY
    quarter_hour = now_seconds // QUARTER_HOUR * QUARTER_HOUR
    days = list(range(starts_at, ends_at, DAY))
    hours = list(range(starts_at, ends_at, HOUR))
    steps = [quarter_hour + index * QUARTER_HOUR for index in range(-2, 36)]
    return {
        "utc_offset_seconds": offset_seconds,
        "timezone": timezone,
        "current": {
            "time": quarter_hour,
            "interval": QUARTER_HOUR,
            "temperature_2m": 21.5,
            "apparent_temperature": 22.5,
            "weather_code": 1,
            "wind_speed_10m": 7.2,
            "is_day": 1,
        },
        "hourly": build_series(
            hours,
            temperature_2m=20.0,
            apparent_temperature=19.0,
            precipitation_probability=0,
            precipitation=0.0,
            weather_code=1,
            wind_speed_10m=5.0,
            cloud_cover=25,
            snow_depth=0.0,
            is_day=1,
        ),
        "minutely_15": build_series(steps, precipitation=0.0),
        "daily": {
            **build_series(
                days,
                temperature_2m_min=15.0,
                temperature_2m_max=25.0,
                uv_index_max=6.55,
                wind_speed_10m_max=12.0,
            ),
            "sunrise": [day + 6 * HOUR for day in days],
            "sunset": [day + 18 * HOUR for day in days],
        },
    }


def build_series(times: list[int], **constants: float) -> Reply:
    return {"time": times, **{name: [value] * len(times) for name, value in constants.items()}}


def set_values(series: Reply, instant: str, **values: float | None) -> None:
    """Set the values that the provider stamps with `instant`."""
    index = series["time"].index(parse_instant(instant))
    for name, value in values.items():
        series[name][index] = value


def build_unsettled_forecast_reply(seed: int, now: str = NOW) -> Reply:
    """Build changeable weather in which every variable moves each hour, so it compresses badly."""
    generator = random.Random(seed)
    reply = build_forecast_reply(now)
    hourly = reply["hourly"]
    for index in range(len(hourly["time"])):
        temperature = 3 + 6 * math.sin(index * math.tau / 24) + generator.uniform(-2, 2)
        is_wet = generator.random() < 0.5
        values = {
            "temperature_2m": round(temperature, 1),
            "apparent_temperature": round(temperature - generator.uniform(1, 5), 1),
            "precipitation_probability": generator.randint(0, 100),
            "precipitation": round(generator.uniform(0.1, 4), 1) if is_wet else 0.0,
            "weather_code": generator.choice([51, 61, 63, 71, 80] if is_wet else [0, 1, 2, 3]),
            "wind_speed_10m": round(generator.uniform(2, 40), 1),
            "cloud_cover": generator.randint(0, 100),
            "snow_depth": round(0.2 + 0.15 * math.sin(index / 30), 2),
            "is_day": int(6 <= index % 24 < 18),
        }
        for name, value in values.items():
            hourly[name][index] = value
    nowcast = reply["minutely_15"]
    nowcast["precipitation"] = [round(generator.uniform(0, 1), 1) for _ in nowcast["time"]]
    return reply
