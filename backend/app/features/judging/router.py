from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.auth.dependencies import CurrentUser
from app.features.judging import checks, rule_test
from app.features.judging.schemas import PlanUsage, RuleTest, RuleTestRequest

router = APIRouter(prefix="/rules")


@router.post("/test", tags=["trades"])
def run_rule_test(context: RequestContext, user: CurrentUser, request: RuleTestRequest) -> RuleTest:
    return rule_test.run_rule_test(context, user, request)


@router.get("/usage", tags=["plans", "trades"])
def get_plan_usage(context: RequestContext, user: CurrentUser) -> PlanUsage:
    return checks.get_plan_usage(context, user)
