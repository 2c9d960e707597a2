"""Plans that were saved before the first seeded trade."""

from dataclasses import replace
from datetime import timedelta

from app.core.runtime import Context
from app.engines.positions.types import Side
from app.engines.rules.templates import TEMPLATES, TemplateKey
from app.features.accounts.models import User
from app.features.plans.rules import build_template_drafts
from app.features.plans.schemas import OptionalRuleDraft, PlanCreate
from app.features.plans.service import create_plan
from dev.seeds.users import SeedUsers

_PLAN_AGE = timedelta(days=400)
# The rules that the Pro user has switched on beyond those of a template.
_PRO_RULE_KEYS = {"weeklyLossLimit", "maxOpenPositions", "cooldownAfterLoss", "sessionBoundaryBuffer"}


def _create_pro_plan(context: Context, user: User, template: TemplateKey, direction: Side) -> None:
    rules = [
        OptionalRuleDraft(key=draft.key) if draft.key in _PRO_RULE_KEYS else draft
        for draft in build_template_drafts(template, direction)
    ]
    request = PlanCreate(
        name=f"{TEMPLATES[template].name} {direction}",
        template=template,
        direction=direction,
        is_scanner_plan=template is TemplateKey.BREAKOUT,
        rules=rules,
    )
    create_plan(context, user, request)


def seed_plans(context: Context, users: SeedUsers) -> None:
    pro_plans = [
        (TemplateKey.BREAKOUT, Side.LONG),
        (TemplateKey.BREAKOUT, Side.SHORT),
        (TemplateKey.TREND_FOLLOWING, Side.LONG),
        (TemplateKey.TREND_REVERSAL, Side.LONG),
    ]
    for index, (template, direction) in enumerate(pro_plans):
        saved_at = context.now - _PLAN_AGE + timedelta(days=index)
        _create_pro_plan(replace(context, now=saved_at), users.pro, template, direction)

    request = PlanCreate(
        name="Trend following long", template=TemplateKey.TREND_FOLLOWING, direction=Side.LONG
    )
    create_plan(replace(context, now=context.now - _PLAN_AGE), users.free, request)
