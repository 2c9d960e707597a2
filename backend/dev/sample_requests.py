"""A valid request for each signed-in operation in openapi.json."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any

import httpx

from dev.sample_account import (
    SAMPLE_ALERT,
    SAMPLE_CSV,
    SAMPLE_KEY,
    SAMPLE_PLAN,
    SAMPLE_SYMBOL,
    SAMPLE_TRADE,
    SampleAccount,
)

_RULE = {"key": "stopRequired"}
_SYMBOL = {"symbol": SAMPLE_SYMBOL}


@dataclass(frozen=True)
class SampleRequest:
    method: str
    path: str
    # Keyword arguments of `httpx.Client.request`.
    options: dict[str, Any] = field(default_factory=dict)

    def send(self, client: httpx.Client) -> httpx.Response:
        return client.request(self.method, self.path, **self.options)


def build_read_requests(account: SampleAccount) -> dict[str, SampleRequest]:
    """Return, by operation id, the requests that can be repeated without changing the account's data."""
    paths = {
        "getAccount": "/account",
        "getSettingOptions": "/account/options",
        "getAccountExport": "/account/export",
        "getReferrals": "/referrals",
        "getBillingCatalog": "/billing/catalog",
        "getEntitlement": "/billing/entitlement",
        "getAlerts": "/alerts",
        "listInboxItems": "/inbox",
        "getInboxStatus": "/inbox/status",
        "getBriefing": f"/inbox/{account.briefing_id}/briefing",
        "getHome": "/home",
        "listHomeNews": "/home/news",
        "searchAssets": "/assets?query=co",
        "getAsset": f"/assets/{SAMPLE_SYMBOL}",
        "listQuotes": f"/quotes?symbols={SAMPLE_SYMBOL}",
        "listBars": f"/bars?symbol={SAMPLE_SYMBOL}",
        "listLevels": f"/levels?symbol={SAMPLE_SYMBOL}",
        "listNews": "/news",
        "getWatchlist": "/watchlist",
        "listConnections": "/connections",
        "listVenues": "/connections/venues",
        "getConnection": f"/connections/{account.connection_id}",
        "listImports": f"/imports?connectionId={account.connection_id}",
        "getImport": f"/imports/{account.import_id}",
        "exportTrades": "/exports/trades",
        "listTrades": "/trades",
        "getInstrument": f"/trades/instrument?symbol={SAMPLE_SYMBOL}",
        "getTrade": f"/trades/{account.trade_id}",
        "getRuleCatalog": "/rules/catalog",
        "getPlanUsage": "/rules/usage",
        "listPlans": "/plans",
        "getPlan": f"/plans/{account.plan_id}",
        "getPlannerInstrument": f"/planner/instrument?symbol={SAMPLE_SYMBOL}",
        "getScannerStatus": "/scan",
        "getPerformance": "/performance?range=month",
        "listReviews": "/reviews",
        "getReview": f"/reviews/{account.review_id}",
        "listReports": "/reports",
        "getReport": f"/reports/{account.report_id}",
        "getReportImage": f"/reports/{account.report_id}/image",
    }
    return {name: SampleRequest("GET", path) for name, path in paths.items()} | {
        "getRuleSentence": SampleRequest("POST", "/rules/sentence", {"json": {"rule": _RULE}}),
        "runRuleTest": SampleRequest("POST", "/rules/test", {"json": {"rule": _RULE}}),
        "checkPlannedTrade": SampleRequest(
            "POST", "/planner/check", {"json": SAMPLE_TRADE | {"target": "63"}}
        ),
        "runScan": SampleRequest("POST", "/scan"),
    }


def build_write_requests(account: SampleAccount) -> dict[str, SampleRequest]:
    """Return, by operation id, the requests that change the account, in an order in which each is valid."""
    connection_path = f"/connections/{account.connection_id}"
    import_path = f"/imports/{account.import_id}"
    plan_path = f"/plans/{account.plan_id}"
    report_path = f"/reports/{account.report_id}"
    trade_path = f"/trades/{account.trade_id}"
    fill_time = account.created_at + timedelta(minutes=2)
    fill = {
        "externalId": "1",
        "isEntry": False,
        "qty": "5",
        "price": "61",
        "executedAt": fill_time.isoformat(),
    }
    json_requests: dict[str, tuple[str, str, object]] = {
        "acceptDisclaimer": ("POST", "/account/disclaimer", None),
        "markCreditGrantsSeen": ("POST", "/account/seen-grants", {"ids": [account.credit_grant_id]}),
        "requestVerification": ("POST", "/auth/verification-request", None),
        "submitReceipt": ("POST", "/billing/purchases", account.receipt),
        "createAlert": ("POST", "/alerts", SAMPLE_ALERT | {"threshold": 600}),
        "updateAlert": ("PATCH", f"/alerts/{account.alert_id}", {"active": False}),
        "deleteAlert": ("DELETE", f"/alerts/{account.alert_id}", None),
        "markInboxRead": ("POST", "/inbox/read", {"itemId": account.briefing_id}),
        "updateInboxSettings": ("PUT", "/inbox/settings", {"isEmailEnabled": True}),
        "watchAsset": ("POST", "/watchlist", _SYMBOL),
        "reorderWatchlist": ("PATCH", "/watchlist", {"symbols": [SAMPLE_SYMBOL]}),
        "unwatchAsset": ("DELETE", f"/watchlist/{SAMPLE_SYMBOL}", None),
        "createTrade": ("POST", "/trades", SAMPLE_TRADE),
        "updateTrade": ("PATCH", trade_path, {"tag": "fomo"}),
        "addFill": ("POST", f"{trade_path}/fills", fill),
        "unlinkTrade": ("POST", f"{trade_path}/unlink", None),
        "deleteTrade": ("DELETE", trade_path, None),
        "createReview": ("POST", "/reviews", {"range": "all"}),
        "createPlan": ("POST", "/plans", SAMPLE_PLAN),
        "updatePlan": ("PATCH", plan_path, {"rules": [_RULE]}),
        "saveScannerSetup": ("PUT", "/scan/setup", {"template": "trendFollowing"}),
        "deletePlan": ("DELETE", plan_path, None),
        "updateAccount": ("PATCH", "/account", {"timezone": "Europe/London"}),
        "answerImport": ("PUT", f"{import_path}/answers", {"timezone": "UTC", "currency": "USD"}),
        "commitImport": ("POST", f"{import_path}/commit", None),
        "undoImport": ("DELETE", import_path, None),
        "updateConnection": ("PATCH", connection_path, {"extraSymbols": []}),
        "syncConnection": ("POST", f"{connection_path}/sync", None),
        "dismissHistoryGaps": ("DELETE", f"{connection_path}/gaps", None),
        "connectVenue": ("POST", "/connections", SAMPLE_KEY),
        "removeConnection": ("DELETE", connection_path, None),
        "retryReport": ("POST", f"{report_path}/retry", {}),
        "correctReport": ("POST", f"{report_path}/correction", _SYMBOL),
        "deleteReport": ("DELETE", report_path, None),
        "verifyEmail": ("POST", "/auth/verification", {"code": "00000000"}),
        "changePassword": ("POST", "/auth/password", {"currentPassword": "wrong", "newPassword": "x" * 12}),
        "deleteAccount": ("DELETE", "/account", None),
    }
    return {
        "createReport": SampleRequest("POST", "/reports", {"data": _SYMBOL}),
        "uploadImport": SampleRequest("POST", "/imports", {"files": {"file": ("trades.csv", SAMPLE_CSV)}}),
    } | {
        name: SampleRequest(method, path, {"json": body})
        for name, (method, path, body) in json_requests.items()
    }


def build_sample_requests(account: SampleAccount) -> dict[str, SampleRequest]:
    return build_read_requests(account) | build_write_requests(account)
