from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from app.core.schemas import ApiModel, TimezoneName
from app.features.connections.models import ConnectionStatus
from app.features.connections.venues import Venue
from app.providers.brokers.errors import BrokerProblem
from app.providers.brokers.protocol import SyncWarning

MAX_EXTRA_SYMBOL_COUNT = 50

# Printable ASCII, because it is sent in a header or a query string.
KeyText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=256, pattern=r"^[ -~]*$")]
# Coinbase shows its private key with "\n" in place of each line break.
SecretText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=4096),
    AfterValidator(lambda text: text.replace("\\n", "\n")),
]
QueryId = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{0,12}$")]
SpotSymbol = Annotated[str, Field(pattern=r"^[A-Z0-9]{4,24}$")]


class ConnectionKind(StrEnum):
    API = "api"
    FILE = "file"


class FieldOption(ApiModel):
    value: str
    label: str


class KeyField(ApiModel):
    """One input of a venue's form. `name` is a field of `KeySubmission`."""

    name: Literal["apiKey", "apiSecret", "passphrase", "region", "queryId", "confirmationQueryId", "timezone"]
    label: str
    input_type: Literal["text", "secret", "multiline", "digits", "choice"]
    is_required: bool = True
    hint: str | None = None
    # The values of a choice. The first is its default.
    options: list[FieldOption] = Field(default_factory=list)


class VenueGuide(ApiModel):
    id: Venue
    name: str
    markets: str
    history_days: int | None = Field(
        description="How far back the venue keeps fills. Null means all of them."
    )
    history_note: str
    key_page_url: str
    steps: list[str]
    fields: list[KeyField]
    needs_symbols: bool = Field(default=False, description="Whether some symbols are read only when named.")


class VenueList(ApiModel):
    items: list[VenueGuide]
    file_broker_names: list[str]
    server_addresses: list[str]


class KeySubmission(ApiModel):
    """`GET /connections/venues` lists the fields that each venue requires."""

    venue: Venue
    api_key: KeyText = Field(default="", repr=False)
    api_secret: SecretText = Field(default="", repr=False)
    passphrase: KeyText = Field(default="", repr=False)
    region: KeyText = ""
    query_id: QueryId = ""
    confirmation_query_id: QueryId = ""
    timezone: TimezoneName = "America/New_York"


class ConnectionUpdate(ApiModel):
    extra_symbols: list[SpotSymbol] = Field(max_length=MAX_EXTRA_SYMBOL_COUNT)


class HistoryGap(ApiModel):
    start_at: datetime
    end_at: datetime


class ConnectionSummary(ApiModel):
    id: UUID
    venue: Venue
    name: str
    kind: ConnectionKind
    status: ConnectionStatus
    is_paused: bool
    has_key: bool
    key_expires_at: datetime | None
    problem: BrokerProblem | None
    sync_progress: float = Field(description="From 0 to 1, while the status is syncing.")
    last_sync_at: datetime | None
    next_sync_at: datetime | None
    history_start_at: datetime | None
    history_gaps: list[HistoryGap]
    warnings: list[SyncWarning]
    extra_symbols: list[str]
    unread_symbols: list[str] = Field(description="Symbols with rows that could not be read.")
    trade_count: int
    orphan_close_count: int = Field(description="Closing fills whose opening fill is missing.")
