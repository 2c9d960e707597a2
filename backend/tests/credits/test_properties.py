"""Compares the ledger with a model of two counters, under any order of operations."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from app.features.credits import service
from app.features.credits.errors import NoCreditsError
from app.features.credits.models import CreditKind

# A small pool of grants, so that duplicates and refunds of spent credits are frequent.
GRANTS = [(CreditKind.MONTHLY, 4), (CreditKind.PACK, 2), (CreditKind.PACK, 2), (CreditKind.REFERRAL, 2)]
GRANT_INDEXES = st.integers(0, len(GRANTS) - 1)
OPERATIONS = st.one_of(
    st.tuples(st.just("grant_credits"), GRANT_INDEXES),
    st.tuples(st.just("refund_grant"), GRANT_INDEXES, st.sampled_from([0, 0.5, 1])),
    st.tuples(st.just("send_reports"), st.integers(1, 4)),
    st.tuples(st.just("fail_report"), st.integers(0, 5)),
    st.tuples(st.just("advance_week")),
)


class LedgerModel:
    """Applies each operation to the ledger and to the expected counters."""

    def __init__(self, context, user):
        self.context = context
        self.user = user
        self.week_index = 0
        self.kept_amounts = {}
        # Maps each report to the week whose credit it spent, or to None for a permanent credit.
        self.report_weeks = {}

    @property
    def weekly_count(self):
        return int(self.week_index not in self.report_weeks.values())

    @property
    def total_count(self):
        spent_count = list(self.report_weeks.values()).count(None)
        return self.weekly_count + max(0, sum(self.kept_amounts.values()) - spent_count)

    def grant_credits(self, index):
        kind, amount = GRANTS[index]
        service.add_credits(self.context, self.user.id, kind, amount, str(index))
        self.kept_amounts.setdefault(index, amount)

    def refund_grant(self, index, fraction):
        if index in self.kept_amounts:
            service.set_refund(self.context, self.user.id, str(index), fraction)
            self.kept_amounts[index] = GRANTS[index][1] * (1 - fraction)

    def send_reports(self, report_count):
        for report_id in (uuid4() for _ in range(report_count)):
            if self.total_count == 0:
                with pytest.raises(NoCreditsError):
                    service.hold_credit(self.context, self.user, report_id)
            else:
                service.hold_credit(self.context, self.user, report_id)
                self.report_weeks[report_id] = self.week_index if self.weekly_count else None

    def fail_report(self, index):
        if index < len(self.report_weeks):
            report_id = list(self.report_weeks)[index]
            service.release_credit(self.context, self.user.id, report_id)
            del self.report_weeks[report_id]

    def advance_week(self):
        self.context = replace(self.context, now=self.context.now + timedelta(days=7))
        self.week_index += 1


@given(operations=st.lists(OPERATIONS, min_size=5, max_size=20))
@example(
    operations=[
        ("grant_credits", 1),
        ("send_reports", 3),
        ("refund_grant", 1, 1),
        ("advance_week",),
        ("grant_credits", 0),
        ("send_reports", 4),
    ]
)
def test_balance_matches_the_model(runtime, create_user, operations):
    user = create_user()
    with runtime.open_context() as context:
        model = LedgerModel(context, user)
        for name, *arguments in operations:
            getattr(model, name)(*arguments)

            balance = service.get_credit_balance(model.context, user)
            counts = [balance.weekly, balance.monthly, balance.pack, balance.referral]
            assert (balance.total, balance.weekly) == (model.total_count, model.weekly_count)
            assert (sum(counts), min(counts) >= 0) == (balance.total, True)
