from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class LanguageModelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="LANGUAGE_MODEL_")

    # The server's address, with or without the trailing "/v1". Empty disables the model.
    url: str = Field(default="", pattern=r"^(https?://.+)?$")
    name: str = "default"
    api_key: SecretStr = SecretStr("unused")
    # Two requests must fit into the time limit of a report job.
    timeout_seconds: float = Field(default=15, gt=0, le=20)
