"""Another user's id in a filter or a body behaves exactly as an id that does not exist."""

from uuid import uuid4

from dev.sample_account import SAMPLE_CSV, SAMPLE_TRADE
from dev.sample_requests import SampleRequest
from tests.api.support import OPENAPI, OPERATIONS


def build_cases(foreign, own):
    """Return, by operation id and field, an id of the account `foreign` and a request for any such id."""

    def in_query(path, field):
        return lambda value: SampleRequest("GET", path, {"params": {field: value}})

    def in_body(method, path, field, **body):
        return lambda value: SampleRequest(method, path, {"json": body | {field: value}})

    def in_upload(value):
        options = {"files": {"file": ("trades.csv", SAMPLE_CSV)}, "data": {"connectionId": value}}
        return SampleRequest("POST", "/imports", options)

    def in_grant_list(value):
        return SampleRequest("POST", "/account/seen-grants", {"json": {"ids": [value]}})

    connection_id, plan_id = foreign.connection_id, foreign.plan_id
    return {
        ("checkPlannedTrade", "setupPlanId"): (
            plan_id,
            in_body("POST", "/planner/check", "setupPlanId", target="63", **SAMPLE_TRADE),
        ),
        ("createReview", "connectionId"): (
            connection_id,
            in_body("POST", "/reviews", "connectionId", range="all"),
        ),
        ("createTrade", "setupPlanId"): (plan_id, in_body("POST", "/trades", "setupPlanId", **SAMPLE_TRADE)),
        ("getPerformance", "connectionId"): (connection_id, in_query("/performance", "connectionId")),
        ("listImports", "connectionId"): (connection_id, in_query("/imports", "connectionId")),
        ("listInboxItems", "cursor"): (foreign.briefing_id, in_query("/inbox", "cursor")),
        ("markInboxRead", "itemId"): (foreign.briefing_id, in_body("POST", "/inbox/read", "itemId")),
        ("listReports", "cursor"): (foreign.report_id, in_query("/reports", "cursor")),
        ("listTrades", "connectionId"): (connection_id, in_query("/trades", "connectionId")),
        ("listTrades", "ids"): (foreign.trade_id, in_query("/trades", "ids")),
        ("listTrades", "setupPlanId"): (plan_id, in_query("/trades", "setupPlanId")),
        ("markCreditGrantsSeen", "ids"): (foreign.credit_grant_id, in_grant_list),
        ("updateTrade", "setupPlanId"): (plan_id, in_body("PATCH", f"/trades/{own.trade_id}", "setupPlanId")),
        ("uploadImport", "connectionId"): (connection_id, in_upload),
    }


def list_uuid_fields(operation):
    """Return the names of the operation's query parameters and body fields that take UUIDs."""
    fields = {
        item["name"]: item["schema"] for item in operation.get("parameters", []) if item["in"] == "query"
    }
    for content in operation.get("requestBody", {}).get("content", {}).values():
        schema_name = content["schema"].get("$ref", "").rpartition("/")[2]
        fields |= OPENAPI["components"]["schemas"].get(schema_name, {}).get("properties", {})
    return [name for name, schema in fields.items() if "'format': 'uuid'" in str(schema)]


def test_cases_cover_every_uuid_field(owner):
    uuid_fields = {
        (name, field)
        for name, (_, _, operation) in OPERATIONS.items()
        for field in list_uuid_fields(operation)
    }

    # Headlines belong to no user.
    assert uuid_fields - build_cases(owner.account, owner.account).keys() == {("listNews", "cursor")}


def test_another_users_id_gives_the_response_of_an_unknown_id(owner, stranger):
    def read_response(build_request, value):
        response = build_request(value).send(stranger.client)
        return response.status_code, response.text.replace(value, "ID")

    cases = build_cases(owner.account, stranger.account)

    responses = {case: read_response(build, foreign_id) for case, (foreign_id, build) in cases.items()}

    assert responses == {case: read_response(build, str(uuid4())) for case, (_, build) in cases.items()}
