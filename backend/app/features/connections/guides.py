"""What each directly connected venue needs from the user, and the steps to make a read-only key."""

from app.features.connections.schemas import FieldOption, KeyField, VenueGuide
from app.features.connections.venues import VENUE_NAMES, Venue
from app.providers.brokers import history

_API_KEY = KeyField(name="apiKey", label="API key", input_type="text")
_API_SECRET = KeyField(name="apiSecret", label="Secret key", input_type="secret")
_FULL_HISTORY_NOTE = "Your whole history is read."


def _build_options(labels_by_value: dict[str, str]) -> list[FieldOption]:
    return [FieldOption(value=value, label=label) for value, label in labels_by_value.items()]


def _build_region_field(labels_by_host: dict[str, str]) -> KeyField:
    options = _build_options(labels_by_host)
    return KeyField(name="region", label="Site you log in to", input_type="choice", options=options)


_GUIDES = (
    VenueGuide(
        id=Venue.BINANCE,
        name=VENUE_NAMES[Venue.BINANCE],
        markets="Spot, USDT and USDC futures",
        history_days=history.BINANCE_DEPTH.days,
        history_note="Binance shares all spot trades, and the last 3 months of futures.",
        key_page_url="https://www.binance.com/en/my/settings/api-management",
        steps=[
            "On Binance, open Account, then API Management.",
            "Choose Create API, then System generated. Name it Evenkeel.",
            "Keep Enable Reading ticked, and leave every other box empty.",
            "Copy both keys. Binance shows the secret key only once.",
        ],
        fields=[_API_KEY, _API_SECRET],
        needs_symbols=True,
    ),
    VenueGuide(
        id=Venue.BYBIT,
        name=VENUE_NAMES[Venue.BYBIT],
        markets="Spot and perpetuals",
        history_days=history.BYBIT_DEPTH.days,
        history_note="Bybit shares the last 2 years.",
        key_page_url="https://www.bybit.com/app/user/api-management",
        steps=[
            "On the Bybit website, open your profile, then API.",
            "Choose Create New Key, then System-generated API Keys.",
            "Select Read-Only, and tick Unified Trading.",
            "Copy both keys. Without an IP address, Bybit ends a key after 90 days.",
        ],
        fields=[
            _API_KEY,
            _API_SECRET,
            _build_region_field(
                {
                    "bybit.com": "Global (bybit.com)",
                    "bybit.tr": "Türkiye",
                    "bybit.kz": "Kazakhstan",
                    "bybit.ae": "United Arab Emirates",
                    "bybit.id": "Indonesia",
                }
            ),
        ],
    ),
    VenueGuide(
        id=Venue.OKX,
        name=VENUE_NAMES[Venue.OKX],
        markets="Spot and perpetuals",
        history_days=history.OKX_DEPTH.days,
        history_note="OKX shares the last 3 months.",
        key_page_url="https://www.okx.com/account/my-api",
        steps=[
            "On OKX, open your profile, then API.",
            "Choose Create API key, name it Evenkeel and make up a passphrase.",
            "Under Permissions, tick Read only. Leave Trade and Withdraw empty.",
            "Copy both keys, and enter the passphrase you made up.",
        ],
        fields=[
            _API_KEY,
            _API_SECRET,
            KeyField(
                name="passphrase", label="Passphrase", input_type="secret", hint="Not your OKX password."
            ),
            _build_region_field(
                {"www.okx.com": "Global (okx.com)", "eea.okx.com": "Europe", "us.okx.com": "United States"}
            ),
        ],
    ),
    VenueGuide(
        id=Venue.KRAKEN,
        name=VENUE_NAMES[Venue.KRAKEN],
        markets="Spot",
        history_days=None,
        history_note=_FULL_HISTORY_NOTE,
        key_page_url="https://pro.kraken.com/app/settings/api",
        steps=[
            "On Kraken Pro, open Settings, then Connections & API.",
            "Choose Create API key. Name it Evenkeel.",
            "Tick only Query closed orders & trades, and set no start or end date.",
            "Copy both keys. Use this key for Evenkeel alone.",
        ],
        fields=[_API_KEY, KeyField(name="apiSecret", label="Private key", input_type="secret")],
    ),
    VenueGuide(
        id=Venue.COINBASE,
        name=VENUE_NAMES[Venue.COINBASE],
        markets="Advanced spot",
        history_days=None,
        history_note=_FULL_HISTORY_NOTE,
        key_page_url="https://portal.cdp.coinbase.com/access/api",
        steps=[
            "On the Coinbase Developer Platform, open API Keys.",
            "Create a secret API key, and pick the portfolio you trade in.",
            "Tick only View. Under Advanced settings, choose ECDSA.",
            "Copy the key name and the whole private key.",
        ],
        fields=[
            KeyField(name="apiKey", label="Key name", input_type="text", hint="Starts with organizations/"),
            KeyField(
                name="apiSecret",
                label="Private key",
                input_type="multiline",
                hint="Include the BEGIN and END lines.",
            ),
        ],
    ),
    VenueGuide(
        id=Venue.IBKR,
        name=VENUE_NAMES[Venue.IBKR],
        markets="Stocks, options and futures",
        history_days=history.IBKR_DEPTH.days,
        history_note="Interactive Brokers shares about 4 years, updated after each day’s close.",
        key_page_url="https://www.interactivebrokers.com/portal",
        steps=[
            "In Client Portal, open Performance & Reports, then Flex Queries.",
            "Add an Activity Flex Query: the Trades section, Executions, all fields, XML. "
            "Keep the default date and time formats.",
            "To see today’s trades too, add a Trade Confirmation Flex Query in the same way.",
            "Switch on Flex Web Service and generate a token. Pick the longest validity: "
            "the default is 6 hours.",
        ],
        fields=[
            KeyField(name="apiKey", label="Flex token", input_type="secret"),
            KeyField(name="queryId", label="Activity query ID", input_type="digits"),
            KeyField(
                name="confirmationQueryId",
                label="Trade confirmation query ID",
                input_type="digits",
                is_required=False,
                hint="Optional. Without it, trades arrive the next day.",
            ),
            KeyField(
                name="timezone",
                label="Time zone of your statements",
                input_type="choice",
                options=_build_options(
                    {
                        "America/New_York": "New York (IBKR’s default)",
                        "America/Chicago": "Chicago",
                        "Europe/London": "London",
                        "Europe/Zurich": "Central Europe",
                        "Asia/Hong_Kong": "Hong Kong",
                        "Asia/Tokyo": "Tokyo",
                        "Australia/Sydney": "Sydney",
                    }
                ),
            ),
        ],
    ),
)

VENUE_GUIDES = {guide.id: guide for guide in _GUIDES}
