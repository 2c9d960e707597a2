from uuid import UUID

from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.core.schemas import Page
from app.features.auth.dependencies import CurrentUser
from app.features.plans import service
from app.features.plans.catalog import build_catalog
from app.features.plans.rules import build_sentence
from app.features.plans.schemas import (
    PlanCreate,
    PlanUpdate,
    RuleCatalog,
    RuleSentence,
    RuleSentenceRequest,
    TradingPlan,
)

router = APIRouter()


@router.get("/rules/catalog", tags=["ruleCatalog"])
def get_rule_catalog(user: CurrentUser) -> RuleCatalog:
    return build_catalog(user.base_currency)


@router.post("/rules/sentence", tags=["plans"])
def get_rule_sentence(user: CurrentUser, request: RuleSentenceRequest) -> RuleSentence:
    """Validate a rule that is being edited, and word it."""
    return RuleSentence(sentence=build_sentence(request.rule, user.base_currency))


@router.get("/plans", tags=["plans"])
def list_plans(context: RequestContext, user: CurrentUser) -> Page[TradingPlan]:
    return Page(items=[service.describe_plan(plan, user) for plan in service.list_plans(context, user)])


@router.post("/plans", status_code=201, tags=["plans", "performance", "scan", "trades"])
def create_plan(context: RequestContext, user: CurrentUser, request: PlanCreate) -> TradingPlan:
    return service.describe_plan(service.create_plan(context, user, request), user)


@router.get("/plans/{plan_id}", tags=["plans"])
def get_plan(context: RequestContext, user: CurrentUser, plan_id: UUID) -> TradingPlan:
    return service.describe_plan(service.get_plan(context, user, plan_id), user)


@router.patch("/plans/{plan_id}", tags=["plans", "performance", "scan", "trades"])
def update_plan(
    context: RequestContext, user: CurrentUser, plan_id: UUID, changes: PlanUpdate
) -> TradingPlan:
    return service.describe_plan(service.update_plan(context, user, plan_id, changes), user)


@router.delete("/plans/{plan_id}", status_code=204, tags=["plans", "scan"])
def delete_plan(context: RequestContext, user: CurrentUser, plan_id: UUID) -> None:
    service.delete_plan(context, user, plan_id)
