from datetime import UTC, datetime
from uuid import uuid4

import pytest

from app.features.credits import service
from app.features.credits.errors import NoCreditsError
from app.features.credits.models import CreditKind

NEXT_MONDAY_IN_NEW_YORK = datetime(2026, 3, 9, 4, 0, tzinfo=UTC)


def get_balance(runtime, user):
    with runtime.open_context() as context:
        return service.get_credit_balance(context, user)


def hold_credit(runtime, user):
    report_id = uuid4()
    with runtime.open_context() as context:
        service.hold_credit(context, user, report_id)
    return report_id


def add_credits(runtime, user, kind, amount):
    with runtime.open_context() as context:
        return service.add_credits(context, user.id, kind, amount, reference=kind.value)


def test_weekly_credit_returns_at_local_midnight_after_a_daylight_saving_change(runtime, user, clock):
    hold_credit(runtime, user)
    clock.now = NEXT_MONDAY_IN_NEW_YORK
    clock.advance(seconds=-1)
    assert get_balance(runtime, user).total == 0

    clock.advance(seconds=1)

    assert get_balance(runtime, user).total == 1


def test_unused_weekly_credit_does_not_carry_over(runtime, user, clock):
    get_balance(runtime, user)

    clock.advance(weeks=1)

    assert get_balance(runtime, user).total == 1


def test_changing_time_zone_does_not_repeat_a_monday(runtime, user, clock):
    get_balance(runtime, user)
    clock.now = NEXT_MONDAY_IN_NEW_YORK
    user.timezone = "Pacific/Honolulu"
    hold_credit(runtime, user)

    clock.advance(days=1)

    assert get_balance(runtime, user).total == 0


def test_held_credit_cannot_be_spent_again(runtime, user):
    hold_credit(runtime, user)

    with pytest.raises(NoCreditsError):
        hold_credit(runtime, user)


def test_released_credit_is_spendable(runtime, user):
    report_id = hold_credit(runtime, user)

    with runtime.open_context() as context:
        service.release_credit(context, user.id, report_id)

    assert get_balance(runtime, user).total == 1


def test_weekly_then_monthly_credits_are_spent_before_packs(runtime, user):
    add_credits(runtime, user, CreditKind.PACK, 10)
    add_credits(runtime, user, CreditKind.MONTHLY, 100)

    hold_credit(runtime, user)
    hold_credit(runtime, user)

    balance = get_balance(runtime, user)
    assert (balance.weekly, balance.monthly, balance.pack) == (0, 99, 10)


def test_reference_grants_once(runtime, user):
    results = [add_credits(runtime, user, CreditKind.PACK, 10) for _ in range(2)]

    assert (results, get_balance(runtime, user).pack) == ([True, False], 10)
