from datetime import datetime
from typing import ClassVar
from zoneinfo import ZoneInfo

from tests.connections.venues.base import SimulatedVenue
from tests.support.loopback import Reply

NEW_YORK = ZoneInfo("America/New_York")
CONFIRMATION_QUERY_ID = "800002"


def build_status(status, content):
    return f"<FlexStatementResponse><Status>{status}</Status>{content}</FlexStatementResponse>"


def build_error(code):
    return Reply(build_status("Warn", f"<ErrorCode>{code}</ErrorCode><ErrorMessage>Failed</ErrorMessage>"))


def format_row(execution, tag, price_name, commission_name):
    return (
        f'<{tag} accountId="U100" currency="USD" assetCategory="STK" symbol="AAPL" multiplier="1" '
        f'tradeID="{execution.id}" dateTime="{execution.time.astimezone(NEW_YORK):%Y%m%d;%H%M%S}" '
        f'buySell="{"BUY" if execution.is_buy else "SELL"}" '
        f'quantity="{execution.qty if execution.is_buy else -execution.qty}" '
        f'{price_name}="{execution.price}" '
        f'{commission_name}="{-execution.fee}" levelOfDetail="EXECUTION"/>'
    )


def build_statement(section, rows):
    return (
        '<FlexQueryResponse queryName="Evenkeel"><FlexStatements count="1"><FlexStatement accountId="U100">'
        f"<{section}>{''.join(rows)}</{section}></FlexStatement></FlexStatements></FlexQueryResponse>"
    )


class Ibkr(SimulatedVenue):
    id = "ibkr"
    symbol = "AAPL"
    # A statement is not paged.
    page_size = 20
    key: ClassVar = {
        "apiKey": "418837209916453320771",
        "queryId": "800001",
        "confirmationQueryId": CONFIRMATION_QUERY_ID,
    }
    permission_path = "/AccountManagement/FlexWebService/SendRequest"
    fills_path = "/AccountManagement/FlexWebService/GetStatement"
    invalid_key_reply = build_error(1015)
    rate_limit_reply = build_error(1018)
    embedded_error_reply = build_error(1009)
    public_bodies: ClassVar = {}

    def __init__(self):
        super().__init__()
        self.statements = []
        self.polled_references = set()
        # Days on which a range cannot end, as "yyyymmdd".
        self.days_without_statement = set()

    def is_signed(self, request):
        return request.parameters["t"] == self.key["apiKey"] and "User-Agent" in request.headers

    def build_routes(self):
        return {self.permission_path: self.prepare_statement, self.fills_path: self.get_statement}

    def prepare_statement(self, parameters):
        if parameters["q"] == CONFIRMATION_QUERY_ID:
            rows = [format_row(each, "TradeConfirm", "price", "commission") for each in self.executions[-4:]]
            self.statements.append(build_statement("TradeConfirms", rows))
        elif parameters["q"] != self.key["queryId"]:
            return build_error(1014)
        elif parameters.get("td") in self.days_without_statement:
            return build_error(1003)
        else:
            first_day, last_day = (
                datetime.fromisoformat(parameters.get(name, "20260303")).date() for name in ("fd", "td")
            )
            if (last_day - first_day).days > 365:
                return build_error(1020)
            executions = [
                each
                for each in self.executions
                if first_day <= each.time.astimezone(NEW_YORK).date() <= last_day
            ]
            rows = [format_row(each, "Trade", "tradePrice", "ibCommission") for each in executions]
            self.statements.append(build_statement("Trades", rows))
        return build_status("Success", f"<ReferenceCode>{len(self.statements) - 1}</ReferenceCode>")

    def get_statement(self, parameters):
        """The first poll of each reference finds the statement still in progress."""
        if parameters["q"] not in self.polled_references:
            self.polled_references.add(parameters["q"])
            return build_error(1019)
        return self.statements[int(parameters["q"])]
