import pytest

from skysill.errors import ProviderError
from skysill.forecast.normalize import normalize_forecast
from skysill.provider.weather import ForecastReply
from tests.support.replies import DAY, build_forecast_reply, set_values


def normalize_reply(reply):
    forecast = normalize_forecast(ForecastReply.model_validate(reply), aqi=None, day_count=8)
    return forecast.model_dump(mode="json")


def find_row(rows, time):
    return next(row for row in rows if row["time"] == time)


def test_moves_precipitation_to_the_start_of_its_hour():
    reply = build_forecast_reply()
    set_values(
        reply["hourly"],
        "2026-06-25T03:00:00Z",
        precipitation_probability=80,
        precipitation=1.5,
        weather_code=61,
    )

    wet_rows = [
        (row["time"], row["precipitationProbability"], row["precipitationMm"], row["weatherCode"])
        for row in normalize_reply(reply)["hourly"]
        if row["precipitationProbability"]
    ]

    assert wet_rows == [("2026-06-25T02:00:00Z", 80, 1.5, 61)]


def test_keeps_instantaneous_values_at_their_time():
    reply = build_forecast_reply()
    set_values(reply["hourly"], "2026-06-25T03:00:00Z", temperature_2m=30.1, cloud_cover=99)

    row = find_row(normalize_reply(reply)["hourly"], "2026-06-25T03:00:00Z")

    assert (row["temperature"], row["cloudCoverPercent"]) == (30.1, 99)


def test_moves_nowcast_amounts_to_the_start_of_their_step():
    reply = build_forecast_reply()
    set_values(reply["minutely_15"], "2026-06-25T00:30:00Z", precipitation=0.2)

    wet_steps = [step for step in normalize_reply(reply)["minutely15"] if step["precipitationMm"]]

    assert wet_steps == [{"time": "2026-06-25T00:15:00Z", "precipitationMm": 0.2}]


def test_nowcast_covers_eight_hours_from_the_current_step():
    steps = normalize_reply(build_forecast_reply())["minutely15"]

    assert (steps[0]["time"], steps[-1]["time"]) == ("2026-06-25T00:00:00Z", "2026-06-25T07:45:00Z")


def test_hourly_rows_cover_eight_days_from_local_midnight():
    rows = normalize_reply(build_forecast_reply())["hourly"]

    assert (rows[0]["time"], rows[-1]["time"]) == ("2026-06-24T15:00:00Z", "2026-07-02T14:00:00Z")


def test_last_hourly_row_has_its_precipitation():
    reply = build_forecast_reply()
    set_values(reply["hourly"], "2026-07-02T15:00:00Z", precipitation_probability=70)

    assert normalize_reply(reply)["hourly"][-1]["precipitationProbability"] == 70


def test_last_hourly_row_has_its_precipitation_while_the_provider_is_a_day_behind():
    reply = build_forecast_reply("2026-05-13T18:20:00Z", "Asia/Kathmandu")

    row = normalize_reply(reply)["hourly"][-1]

    assert (row["time"], row["precipitationProbability"]) == ("2026-05-21T17:15:00Z", 0)


def test_starts_at_local_midnight_while_the_provider_is_a_day_ahead():
    reply = build_forecast_reply("2026-11-02T03:20:00Z", "America/St_Johns")

    assert normalize_reply(reply)["hourly"][0]["time"] == "2026-11-01T02:30:00Z"


def test_converts_snow_depth_to_centimetres():
    reply = build_forecast_reply()
    set_values(reply["hourly"], "2026-06-24T15:00:00Z", snow_depth=0.07)

    assert normalize_reply(reply)["hourly"][0]["snowDepthCm"] == 7


def test_keeps_missing_values_null():
    reply = build_forecast_reply()
    for name in reply["hourly"].keys() - {"time", "is_day"}:
        reply["hourly"][name] = [None] * len(reply["hourly"]["time"])

    row = normalize_reply(reply)["hourly"][0]

    assert [name for name, value in row.items() if value is not None] == ["time", "isDay"]


def test_daily_probability_is_null_when_no_hour_has_one():
    reply = build_forecast_reply()
    reply["hourly"]["precipitation_probability"] = [None] * len(reply["hourly"]["time"])

    assert normalize_reply(reply)["daily"][0]["maxPrecipitationProbability"] is None


def test_counts_rain_stamped_at_midnight_for_the_day_that_ends():
    reply = build_forecast_reply()
    set_values(reply["hourly"], "2026-06-25T15:00:00Z", precipitation_probability=90)

    days = normalize_reply(reply)["daily"]

    assert [day["maxPrecipitationProbability"] for day in days[:2]] == [90, 0]


def test_today_is_the_date_at_the_location():
    reply = build_forecast_reply("2026-06-26T02:00:00Z", "America/Toronto")

    assert normalize_reply(reply)["daily"][0]["date"] == "2026-06-25"


def test_lists_each_date_once_when_clocks_go_back():
    days = normalize_reply(build_forecast_reply("2025-10-24T10:00:00Z", "Europe/Vienna"))["daily"]

    assert [day["date"] for day in days[:4]] == [
        "2025-10-24",
        "2025-10-25",
        "2025-10-26",
        "2025-10-27",
    ]


def test_starts_at_local_midnight_on_the_day_clocks_went_back():
    forecast = normalize_reply(build_forecast_reply("2025-10-26T10:00:00Z", "Europe/Vienna"))

    assert forecast["hourly"][0]["time"] == "2025-10-25T22:00:00Z"


@pytest.mark.parametrize(
    ("now", "timezone", "expected"),
    [
        ("2026-06-25T00:10:00Z", "Asia/Seoul", [("2026-06-24T15:00:00Z", 32_400)]),
        ("2026-06-25T00:10:00Z", "Asia/Kathmandu", [("2026-06-24T18:15:00Z", 20_700)]),
        (
            "2025-10-24T10:00:00Z",
            "Europe/Vienna",
            [("2025-10-23T22:00:00Z", 7200), ("2025-10-26T01:00:00Z", 3600)],
        ),
        (
            "2026-03-06T12:00:00Z",
            "America/St_Johns",
            [("2026-03-06T03:30:00Z", -12_600), ("2026-03-08T05:30:00Z", -9000)],
        ),
    ],
)
def test_lists_the_utc_offsets_of_the_range(now, timezone, expected):
    offsets = normalize_reply(build_forecast_reply(now, timezone))["utcOffsets"]

    assert [(offset["startsAt"], offset["offsetSeconds"]) for offset in offsets] == expected


def test_keeps_rows_on_local_hours_in_a_zone_with_a_fractional_offset():
    forecast = normalize_reply(build_forecast_reply(timezone="Asia/Kolkata"))

    assert forecast["hourly"][0]["time"] == "2026-06-24T18:30:00Z"


@pytest.mark.parametrize("day_length", [0, DAY], ids=["polar night", "polar day"])
def test_has_no_sunrise_or_sunset_on_polar_days(day_length):
    reply = build_forecast_reply(timezone="Europe/Oslo")
    daily = reply["daily"]
    daily["sunrise"] = daily["time"]
    daily["sunset"] = [midnight + day_length for midnight in daily["time"]]

    today = normalize_reply(reply)["daily"][0]

    assert (today["sunrise"], today["sunset"]) == (None, None)


def test_keeps_a_sunset_that_falls_on_the_next_date():
    reply = build_forecast_reply("2026-06-21T20:00:00Z", "America/Anchorage")
    reply["daily"]["sunset"] = [midnight + DAY + 47 * 60 for midnight in reply["daily"]["time"]]

    assert normalize_reply(reply)["daily"][0]["sunset"] == "2026-06-22T08:47:00Z"


def test_rejects_a_reply_without_hourly_rows():
    reply = build_forecast_reply()
    reply["hourly"] = {name: [] for name in reply["hourly"]}

    with pytest.raises(ProviderError):
        normalize_reply(reply)
