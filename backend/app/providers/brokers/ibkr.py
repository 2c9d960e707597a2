"""Interactive Brokers' Flex Web Service. Its token can only fetch reports."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from functools import partial
from zoneinfo import ZoneInfo

from lxml import etree

from app.engines.importers.errors import ImportFileError
from app.engines.importers.parse import parse_file
from app.engines.importers.types import ParseOptions
from app.engines.positions.types import Activity
from app.providers.brokers.errors import BrokerError, BrokerProblem, UnknownVenueCodeError
from app.providers.brokers.history import IBKR_DEPTH
from app.providers.brokers.protocol import KeyDetails, RateBudget, SyncCursor, SyncPage, SyncWarning, Window
from app.providers.brokers.session import VenueSession, check_status
from app.providers.brokers.streams import Stream, WindowPage, read_streams

_BASE_URL = "https://ndcdyn.interactivebrokers.com/AccountManagement/FlexWebService"
_STATEMENT_ZONE = ZoneInfo("America/New_York")
_MAX_WINDOW = timedelta(days=360)
# A range must end on a day that has a statement. These offsets step back over a weekend and a holiday.
_END_DAY_OFFSETS = (1, 2, 4)
# Longer than the last offset, so that the next window covers the days that were stepped over.
_OVERLAP = timedelta(days=7)
_MAX_POLL_COUNT = 18
_NO_STATEMENT_CODE = "1003"
_IN_PROGRESS_CODE = "1019"
_PROBLEMS_BY_CODE = {
    "1012": BrokerProblem.KEY_EXPIRED,
    "1013": BrokerProblem.KEY_IP_RESTRICTED,
    "1018": BrokerProblem.VENUE_RATE_LIMITED,
    **dict.fromkeys(("1011", "1015", "1016"), BrokerProblem.KEY_INVALID),
    **dict.fromkeys(("1010", "1014", "1020"), BrokerProblem.FLEX_QUERY_INVALID),
}

_REQUEST_BUDGETS = (
    RateBudget("second", "1/second", is_per_key=True),
    RateBudget("minute", "9/minute", is_per_key=True),
)
_POLL_BUDGET = RateBudget("poll", "1/10 seconds", is_per_key=True)


class IbkrBroker:
    def __init__(self, session: VenueSession) -> None:
        self._session = session
        self._credentials = session.credentials

    def verify_key(self) -> KeyDetails:
        """Check the token and the query ids. There are no rights to check."""
        for query_id in filter(None, (self._credentials.query_id, self._credentials.confirmation_query_id)):
            try:
                self._call_service("SendRequest", q=query_id)
            except UnknownVenueCodeError as error:
                if error.code != _NO_STATEMENT_CODE:
                    raise
        return KeyDetails()

    def fetch_pages(self, cursor: SyncCursor, now: datetime) -> Iterator[SyncPage]:
        fetch_statement = partial(self._fetch_activity_statement, now)
        stream = Stream("activity", fetch_statement, IBKR_DEPTH, _MAX_WINDOW, _OVERLAP)
        yield from read_streams([stream], cursor, now)
        # An activity statement ends with the last close; confirmations add today's fills.
        if self._credentials.confirmation_query_id:
            activity = self._fetch_statement(cursor, q=self._credentials.confirmation_query_id)
            yield SyncPage(activity or Activity(), 1)

    def _fetch_activity_statement(self, now: datetime, window: Window, cursor: SyncCursor) -> WindowPage:
        first_day = window.start.astimezone(_STATEMENT_ZONE)
        for offset in _END_DAY_OFFSETS:
            last_day = window.end.astimezone(_STATEMENT_ZONE) - timedelta(days=offset)
            activity = self._fetch_statement(
                cursor, q=self._credentials.query_id, fd=f"{first_day:%Y%m%d}", td=f"{last_day:%Y%m%d}"
            )
            if activity is not None:
                return activity, None
        if window.end >= now:
            raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, "the latest statement is not available")
        # The account did not exist yet.
        return Activity(), None

    def _fetch_statement(self, cursor: SyncCursor, **query: str) -> Activity | None:
        """Return None if there is no statement for the range."""
        try:
            reference_code = _parse_xml(self._call_service("SendRequest", **query)).findtext("ReferenceCode")
            content = self._poll_statement(reference_code or "")
            statement = parse_file(content, ParseOptions(timezone=self._credentials.timezone))
        except UnknownVenueCodeError as error:
            if error.code != _NO_STATEMENT_CODE:
                raise
            return None
        except ImportFileError as error:
            raise BrokerError(BrokerProblem.FLEX_QUERY_INVALID, type(error).__name__) from None
        if statement.invalid_rows:
            cursor.warnings.add(SyncWarning.ROWS_UNREADABLE)
        return statement.activity

    def _poll_statement(self, reference_code: str) -> bytes:
        for _ in range(_MAX_POLL_COUNT):
            self._session.throttle.acquire(_POLL_BUDGET, 1)
            try:
                return self._call_service("GetStatement", q=reference_code)
            except UnknownVenueCodeError as error:
                if error.code != _IN_PROGRESS_CODE:
                    raise
        raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, f"no statement after {_MAX_POLL_COUNT} polls")

    def _call_service(self, operation: str, **query: str) -> bytes:
        """Return the response body. Errors come inside HTTP 200."""
        for budget in _REQUEST_BUDGETS:
            self._session.throttle.acquire(budget, 1)
        request = self._session.http_client.build_request(
            "GET", f"{_BASE_URL}/{operation}", params={"t": self._credentials.api_key, **query, "v": "3"}
        )
        response = self._session.send_request(request)
        check_status(response)
        if operation == "GetStatement" and not response.content.lstrip().startswith(b"<"):
            raise BrokerError(BrokerProblem.FLEX_QUERY_INVALID, "the query's format is not XML")
        root = _parse_xml(response.content)
        if root.tag not in ("FlexStatementResponse", "FlexQueryResponse"):
            raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, "the response is not a Flex document")
        code = root.findtext("ErrorCode")
        if code in _PROBLEMS_BY_CODE:
            raise BrokerError(_PROBLEMS_BY_CODE[code], f"venue error code {code!r}")
        if code is not None:
            raise UnknownVenueCodeError(code)
        return response.content


def _parse_xml(content: bytes) -> etree._Element:
    try:
        return etree.fromstring(content, etree.XMLParser(resolve_entities=False, no_network=True))
    except etree.XMLSyntaxError:
        raise BrokerError(BrokerProblem.VENUE_UNAVAILABLE, "the response body is not XML") from None
