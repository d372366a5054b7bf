"""Configuration from `config.toml` in the data directory and from `MOGGY_*` variables."""

import tomllib
from pathlib import Path
from typing import Literal

from platformdirs import user_data_path
from pydantic import BaseModel, ConfigDict, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from moggy.errors import InvalidInputError
from moggy.schemas import describe_validation_errors

DEFAULT_PORT = 6649


class AgentSettings(BaseModel):
    model_config = ConfigDict(extra="forbid")

    command: list[str] | None = Field(default=None, min_length=1)
    arguments: list[str] = []


class StewardSettings(BaseModel):
    model_config = ConfigDict(extra="forbid")

    # None selects the first installed built-in agent.
    agent: str | None = None
    timeout_seconds: float = Field(default=180, gt=0)


class EmailSettings(BaseModel):
    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)

    host: str
    port: int | None = Field(default=None, ge=1, le=65535)
    security: Literal["starttls", "tls"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    # A PEM file of certificate authorities, for a server with a private certificate.
    ca_file: Path | None = None
    sender: str
    recipient: str


class Settings(BaseModel):
    model_config = ConfigDict(extra="forbid", hide_input_in_errors=True)

    data_directory: Path
    database_url: str | None = Field(default=None, repr=False)
    port: int = Field(default=DEFAULT_PORT, ge=0, le=65535)
    max_running_cards: int = Field(default=1, ge=1)
    prevent_sleep: bool = True
    agents: dict[str, AgentSettings] = {}
    steward: StewardSettings = StewardSettings()
    email: EmailSettings | None = None

    @property
    def config_path(self) -> Path:
        return self.data_directory / "config.toml"

    @property
    def spool_directory(self) -> Path:
        return self.data_directory / "spool"

    @property
    def runs_directory(self) -> Path:
        return self.data_directory / "runs"

    def create_directories(self) -> None:
        self.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self.data_directory.chmod(0o700)
        self.spool_directory.mkdir(exist_ok=True)
        self.runs_directory.mkdir(exist_ok=True)


class EnvironmentOverrides(BaseSettings):
    """The `MOGGY_*` variables, which take precedence over `config.toml`."""

    model_config = SettingsConfigDict(
        env_prefix="MOGGY_", env_ignore_empty=True, hide_input_in_errors=True
    )

    data_directory: Path = Field(default_factory=lambda: user_data_path("moggy"))
    database_url: str | None = None


def load_settings() -> Settings:
    overrides = EnvironmentOverrides()
    overrides.data_directory = overrides.data_directory.expanduser().resolve()
    config_path = overrides.data_directory / "config.toml"
    try:
        config_text = config_path.read_text("utf-8-sig") if config_path.exists() else ""
        values = tomllib.loads(config_text) | overrides.model_dump(exclude_none=True)
        return Settings.model_validate(values)
    except (tomllib.TOMLDecodeError, UnicodeDecodeError) as error:
        raise InvalidInputError(
            "invalid_config", f"{config_path} is not valid UTF-8 TOML: {error}"
        ) from error
    except ValidationError as error:
        raise InvalidInputError(
            "invalid_config", f"{config_path}: {describe_validation_errors(error.errors())}"
        ) from error
