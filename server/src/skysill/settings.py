"""Settings, read from environment variables of the same names in upper case."""

from typing import Annotated

from limits import parse_many
from pydantic import (
    AfterValidator,
    HttpUrl,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from skysill.startup import StartupError


def validate_origin(url: HttpUrl) -> HttpUrl:
    if url.path != "/" or url.query:
        raise ValueError("expected an origin without a path or query")
    return url


Origin = Annotated[HttpUrl, AfterValidator(validate_origin)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: SecretStr
    open_meteo_api_key: SecretStr | None = None
    open_meteo_forecast_url: Origin | None = None
    open_meteo_air_quality_url: Origin | None = None
    open_meteo_geocoding_url: Origin | None = None
    open_meteo_max_concurrency: PositiveInt | None = None
    cors_allowed_origins: Annotated[list[str], NoDecode] = []
    client_miss_limits: str = "1200/10 minutes;20000/day"
    # uvicorn reads the same variable and does the forwarding.
    forwarded_allow_ips: str | None = None

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: SecretStr) -> SecretStr:
        if not url.get_secret_value().startswith(("postgresql://", "postgres://")):
            raise ValueError("expected postgresql://user:password@host:port/database")
        return url

    @field_validator("cors_allowed_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if not isinstance(value, str):
            return value
        return [origin.rstrip("/") for origin in value.replace(",", " ").split()]

    @field_validator("client_miss_limits")
    @classmethod
    def validate_limits(cls, limits: str) -> str:
        parse_many(limits)
        return limits


def load_settings() -> Settings:
    """Read the environment. Raise StartupError naming each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{str(problem['loc'][0]).upper()} "
            + ("is not set" if problem["type"] == "missing" else f"is invalid ({problem['msg']})")
            for problem in error.errors()
        ]
        raise StartupError("; ".join(problems)) from None
