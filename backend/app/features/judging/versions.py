"""Decides which plan version judges a trade."""

from bisect import bisect_right
from collections.abc import Sequence
from operator import attrgetter

from app.features.judging.journal import JournalTrade
from app.features.judging.store import PreviousJudgement
from app.features.plans.models import Plan, PlanVersion


class VersionSelector:
    def __init__(self, plans: Sequence[Plan]) -> None:
        """`plans` must include the deleted ones."""
        self._versions_by_plan = {plan.id: list(plan.versions) for plan in plans}
        self._versions = {version.id: version for plan in plans for version in plan.versions}
        self._default_plan_id = next((plan.id for plan in plans if plan.is_default), None)

    def select_version(self, trade: JournalTrade, previous: PreviousJudgement | None) -> PlanVersion | None:
        previous_version = None
        if previous is not None and previous.plan_version_id is not None:
            previous_version = self._versions[previous.plan_version_id]

        plan_id = trade.setup_plan_id or self._default_plan_id
        if previous and previous_version and not previous.is_by_setup and trade.setup_plan_id is None:
            # Choosing another default plan does not rewrite the score.
            plan_id = previous_version.plan_id
        if plan_id is None:
            return None

        if previous_version is not None and previous_version.plan_id != plan_id:
            previous_version = None
        if previous and previous_version and previous.opened_at == trade.facts.opened_at:
            return previous_version
        versions = self._versions_by_plan[plan_id]
        count_in_force = bisect_right(versions, trade.facts.opened_at, key=attrgetter("created_at"))
        if count_in_force:
            return versions[count_in_force - 1]
        # The trade is older than the plan.
        return previous_version or versions[-1]
