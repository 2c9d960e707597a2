from typing import Any

from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.core.rate_limit import enforce_rate_limit
from app.features.auth.dependencies import BearerHeader, CurrentUser
from app.features.billing import service
from app.features.billing.catalog import CATALOG
from app.features.billing.entitlements import describe_entitlement
from app.features.billing.schemas import Catalog, Entitlement, PurchaseResult, Receipt
from app.providers.receipts.protocol import Store

router = APIRouter(prefix="/billing")


@router.get("/catalog", tags=["billingCatalog"])
def get_billing_catalog(_user: CurrentUser) -> Catalog:
    return CATALOG


@router.get("/entitlement", tags=["account"])
def get_entitlement(context: RequestContext, user: CurrentUser) -> Entitlement:
    return describe_entitlement(context, user)


@router.post(
    "/purchases",
    tags=[
        "account",
        "alerts",
        "connections",
        "performance",
        "plans",
        "reviews",
        "scan",
        "trades",
        "watchlist",
    ],
)
def submit_receipt(context: RequestContext, user: CurrentUser, receipt: Receipt) -> PurchaseResult:
    enforce_rate_limit(context.runtime, "receipt", "30/minute", user.id)
    return service.submit_receipt(context, user, receipt)


@router.post("/notifications/{store}", include_in_schema=False)
def receive_store_notification(
    context: RequestContext, store: Store, body: dict[str, Any], header: BearerHeader
) -> None:
    service.receive_notification(context, store, body, header.credentials if header else None)
