"""Settings shared by all domains. Each domain declares its own in its package."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment variable of the same name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1, le=30)


class Settings(DatabaseSettings):
    media_directory: Path
