"""Days and weeks are the user's. New York's clocks changed on 8 March and 1 November 2026, both Sundays."""

import pytest

from tests.rules.builders import build_trade, get_outcome

DAY_RULES = [
    ("dailyLossLimit", {}),
    ("maxTradesPerDay", {"count": 1}),
    ("maxConsecutiveLosses", {"count": 1}),
    ("noSizeIncreaseAfterLoss", {}),
]


@pytest.mark.parametrize(("key", "params"), DAY_RULES)
@pytest.mark.parametrize(
    ("loss_time", "entry_time", "expected"),
    [
        pytest.param("2026-03-04 23:50", "2026-03-05 00:00", "followed", id="local midnight"),
        pytest.param("2026-03-04 18:00", "2026-03-04 20:00", "broken", id="UTC midnight"),
        pytest.param("2026-03-08 00:10", "2026-03-09 00:05", "followed", id="after a 23-hour day"),
        pytest.param("2026-11-01 00:10", "2026-11-01 23:50", "broken", id="within a 25-hour day"),
    ],
)
def test_day_rule_resets_at_local_midnight(key, params, loss_time, entry_time, expected):
    loss = build_trade(loss_time, pnl=-700)

    assert get_outcome(key, build_trade(entry_time, qty=20), loss, **params) == expected


@pytest.mark.parametrize(
    ("loss_time", "entry_time", "expected"),
    [
        ("2026-03-02 00:00", "2026-03-08 23:59", "broken"),
        ("2026-03-02 00:00", "2026-03-09 00:00", "followed"),
        ("2026-10-26 00:00", "2026-11-01 23:59", "broken"),
        ("2026-11-01 23:50", "2026-11-02 00:00", "followed"),
    ],
)
def test_weekly_limit_resets_on_local_monday(loss_time, entry_time, expected):
    assert (
        get_outcome("weeklyLossLimit", build_trade(entry_time), build_trade(loss_time, pnl=-700)) == expected
    )


@pytest.mark.parametrize(
    ("loss_time", "entry_time"),
    [("2026-03-04 23:55", "2026-03-05 00:05"), ("2026-03-08 01:55", "2026-03-08 03:05")],
)
def test_cooldown_runs_in_elapsed_time(loss_time, entry_time):
    assert (
        get_outcome("cooldownAfterLoss", build_trade(entry_time), build_trade(loss_time, pnl=-1)) == "broken"
    )
