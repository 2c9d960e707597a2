"""A user's venue credentials, and their encryption at rest."""

from collections.abc import Sequence

from cryptography.fernet import Fernet, MultiFernet
from pydantic import BaseModel, ConfigDict, Field


class Credentials(BaseModel):
    model_config = ConfigDict(frozen=True, hide_input_in_errors=True)

    # For Interactive Brokers, the Flex token.
    api_key: str = Field(repr=False)
    api_secret: str = Field(default="", repr=False)
    passphrase: str = Field(default="", repr=False)
    # The regional host name of Bybit or OKX.
    region: str = ""
    query_id: str = ""
    confirmation_query_id: str = ""
    # The time zone of the Flex query's timestamps.
    timezone: str = "America/New_York"


class CredentialCipher:
    """Encrypts with the first of `encryption_keys` and decrypts with any of them."""

    def __init__(self, encryption_keys: Sequence[str]) -> None:
        self._fernet = MultiFernet([Fernet(key) for key in encryption_keys])

    def encrypt(self, credentials: Credentials) -> bytes:
        return self._fernet.encrypt(credentials.model_dump_json().encode())

    def decrypt(self, ciphertext: bytes) -> Credentials:
        return Credentials.model_validate_json(self._fernet.decrypt(ciphertext))

    def rotate(self, ciphertext: bytes) -> bytes:
        """Return `ciphertext` encrypted with the first key."""
        return self._fernet.rotate(ciphertext)
