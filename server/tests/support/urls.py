"""Request URLs shared by the endpoint tests."""

FORECAST_URL = "/v1/forecast?latitude=37.57&longitude=126.98"
OTHER_FORECAST_URL = "/v1/forecast?latitude=35.69&longitude=139.69"
SEARCH_URL = "/v1/places?name=Seoul&language=en"
