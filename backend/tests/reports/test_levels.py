import numpy as np
from hypothesis import given
from hypothesis import strategies as st

from app.engines.levels import LevelKind, find_levels
from tests.reports.series import build_bars, build_path
from tests.support.market import store_closes


def list_levels(bars):
    return [(level.kind, level.price, level.touch_count) for level in find_levels(bars)]


def test_range_has_its_edges_as_levels():
    bars = build_bars(build_path(105, 110, 100, 110, 100, 110, 104))

    assert list_levels(bars) == [("resistance", 110.5, 3), ("support", 99.5, 2)]


def test_broken_resistance_becomes_support():
    bars = build_bars(build_path(100, 110, 100, 110, 100, 112, 120))

    assert list_levels(bars) == [("support", 110.5, 2), ("support", 99.5, 2)]


def test_level_has_the_time_of_its_last_touch():
    bars = build_bars(build_path(105, 110, 100, 110, 104))

    assert find_levels(bars)[0].last_touch_time in bars.time[30:32]


def test_older_bars_supply_a_side_that_recent_bars_lack():
    bars = build_bars(build_path(100, 80, 130, 120, 110, 100, leg_bar_count=60))

    assert ("support", 79.5, 1) in list_levels(bars)


def test_unbroken_rise_has_no_level():
    assert find_levels(build_bars(np.linspace(100, 200, 100))) == []


def test_flat_series_has_no_level():
    assert find_levels(build_bars([100] * 100, wick=0)) == []


@given(st.lists(st.floats(-3, 3), max_size=200))
def test_levels_lie_within_the_range_and_on_their_side_of_the_close(steps):
    bars = build_bars(1000 + np.cumsum([0, *steps]))

    for level in find_levels(bars):
        assert bars.low.min() <= level.price <= bars.high.max()
        assert (level.kind is LevelKind.RESISTANCE) == (level.price > bars.close[-1])


def test_level_changes_side_when_the_price_crosses_it():
    bars = build_bars(build_path(105, 110, 100, 110, 100, 110, 104))

    assert {level.kind for level in find_levels(bars, price=111)} == {LevelKind.SUPPORT}


def test_api_lists_levels_with_their_distance(runtime, client):
    store_closes(runtime, "NVDA", "1d", build_path(100, 110, 90, 110, 90, 100), wick_ratio=0)

    levels = client.get("/levels", params={"symbol": "NVDA"}).json()["items"]

    assert [(level["kind"], level["price"], round(level["distancePct"])) for level in levels] == [
        ("resistance", 110, 10),
        ("support", 90, -10),
    ]


def test_api_lists_no_levels_without_bars(client):
    assert client.get("/levels", params={"symbol": "NVDA"}).json()["items"] == []
