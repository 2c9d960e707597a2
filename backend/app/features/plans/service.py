from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, select, update

from app.core.errors import NotFoundError
from app.core.locks import acquire_lock
from app.core.runtime import Context
from app.features.accounts.models import User
from app.features.plans.errors import TooManyPlansError
from app.features.plans.events import FIRST_PLAN_SAVED
from app.features.plans.models import Plan, PlanVersion
from app.features.plans.rules import (
    build_template_drafts,
    convert_amount_limit,
    describe_drafts,
    parse_drafts,
    serialize_drafts,
)
from app.features.plans.schemas import PlanCreate, PlanUpdate, RuleDraft, TradingPlan

MAX_PLAN_COUNT = 50


def _select_plans(user: User) -> Select[Plan]:
    return (
        select(Plan)
        .where(Plan.user_id == user.id, Plan.deleted_at.is_(None))
        .order_by(Plan.created_at, Plan.direction, Plan.id)
    )


def list_plans(context: Context, user: User) -> list[Plan]:
    """Return the user's plans, oldest first."""
    return list(context.session.scalars(_select_plans(user)))


def list_plans_with_deleted(context: Context, user: User) -> list[Plan]:
    return list(context.session.scalars(select(Plan).where(Plan.user_id == user.id)))


def list_scanner_plans(context: Context, user: User) -> list[Plan]:
    """Return the plans that the scanner uses: at most one for each direction."""
    return list(context.session.scalars(_select_plans(user).where(Plan.is_scanner_plan)))


def find_default_plan(context: Context, user: User) -> Plan | None:
    return context.session.scalar(_select_plans(user).where(Plan.is_default))


def get_plan(context: Context, user: User, plan_id: UUID) -> Plan:
    plan = context.session.scalar(_select_plans(user).where(Plan.id == plan_id))
    if plan is None:
        raise NotFoundError(f"plan {plan_id} does not exist")
    return plan


def describe_plan(plan: Plan, user: User) -> TradingPlan:
    return TradingPlan(
        id=plan.id,
        name=plan.name,
        template=plan.template,
        direction=plan.direction,
        is_scanner_plan=plan.is_scanner_plan,
        is_default=plan.is_default,
        version=plan.current_version.number,
        updated_at=plan.updated_at,
        rules=describe_drafts(parse_drafts(plan.current_version), user.base_currency),
    )


def _lock_plans(context: Context, user: User) -> None:
    acquire_lock(context, "plans", user.id)


def _save_rules(context: Context, plan: Plan, drafts: Sequence[RuleDraft]) -> None:
    rules = serialize_drafts(drafts)
    if not plan.versions or rules != plan.current_version.rules:
        number = len(plan.versions) + 1
        plan.versions.append(
            PlanVersion(user_id=plan.user_id, number=number, rules=rules, created_at=context.now)
        )


def _set_scanner_use(context: Context, plan: Plan, is_scanner_plan: bool) -> None:
    if is_scanner_plan:
        context.session.execute(
            update(Plan)
            .where(Plan.user_id == plan.user_id, Plan.direction == plan.direction)
            .values(is_scanner_plan=False)
        )
    plan.is_scanner_plan = is_scanner_plan


def _make_default(context: Context, plan: Plan) -> None:
    context.session.execute(update(Plan).where(Plan.user_id == plan.user_id).values(is_default=False))
    plan.is_default = True


def create_plan(context: Context, user: User, request: PlanCreate) -> Plan:
    _lock_plans(context, user)
    plan_count = len(list_plans(context, user))
    if plan_count >= MAX_PLAN_COUNT:
        raise TooManyPlansError(f"the user already has {plan_count} plans; the limit is {MAX_PLAN_COUNT}")
    plan = Plan(
        user_id=user.id,
        name=request.name,
        template=request.template,
        direction=request.direction,
        is_default=plan_count == 0,
        created_at=context.now,
        updated_at=context.now,
    )
    drafts = build_template_drafts(plan.template, plan.direction) if request.rules is None else request.rules
    _save_rules(context, plan, drafts)
    _set_scanner_use(context, plan, request.is_scanner_plan)
    context.session.add(plan)
    context.session.flush()
    if plan.is_default:
        FIRST_PLAN_SAVED.emit(context, user)
    return plan


def update_plan(context: Context, user: User, plan_id: UUID, changes: PlanUpdate) -> Plan:
    _lock_plans(context, user)
    plan = get_plan(context, user, plan_id)
    if changes.name is not None:
        plan.name = changes.name
    if changes.rules is not None:
        _save_rules(context, plan, changes.rules)
    if changes.is_scanner_plan is not None:
        _set_scanner_use(context, plan, changes.is_scanner_plan)
    if changes.is_default:
        _make_default(context, plan)
    plan.updated_at = context.now
    context.session.flush()
    return plan


def convert_amount_limits(context: Context, user: User, rate: Decimal) -> None:
    """Multiply the amounts of every version by `rate`, because earlier versions still judge past trades."""
    _lock_plans(context, user)
    for plan in list_plans_with_deleted(context, user):
        for version in plan.versions:
            version.rules = serialize_drafts(
                [convert_amount_limit(draft, rate) for draft in parse_drafts(version)]
            )


def delete_plan(context: Context, user: User, plan_id: UUID) -> None:
    """Hide a plan. Past trades keep their results, and the oldest remaining plan succeeds a default one."""
    _lock_plans(context, user)
    plan = get_plan(context, user, plan_id)
    was_default = plan.is_default
    plan.deleted_at = context.now
    plan.is_default = plan.is_scanner_plan = False
    if was_default and (remaining_plans := list_plans(context, user)):
        _make_default(context, remaining_plans[0])
