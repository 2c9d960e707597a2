import dataclasses
from datetime import timedelta

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.engines.market.types import BarBatch, Timeframe
from app.features.market import windows
from app.features.market.bar_rows import select_bars
from app.features.market.bar_store import read_bar_range, read_bars, store_bars
from app.features.market.service import get_asset
from dev.databases import delete_redis_keys
from tests.support.market import build_series, store_closes, store_series

HOUR = Timeframe.ONE_HOUR


def read_closes(runtime, symbol="BTCUSDT", **options):
    with runtime.open_context() as context:
        return read_bars(context, symbol, HOUR, **options).close.tolist()


def get_version(runtime):
    with runtime.open_context() as context:
        return windows.get_data_version(context, HOUR)


def store_hours(runtime, closes, end, **options):
    with runtime.open_context() as context:
        series = build_series("BTCUSDT", HOUR, closes, end)
        store_bars(context, [BarBatch(get_asset("BTCUSDT"), HOUR, series)], **options)


def test_rows_keep_every_value_exactly(runtime, clock):
    stored = store_closes(runtime, "ADABTC", HOUR, [0.00005123, 0.00005124], volume=0.125)
    with runtime.open_context() as context:
        series = read_bar_range(context, "ADABTC", HOUR, clock.now - timedelta(days=1), clock.now)
    np.testing.assert_array_equal(series.to_matrix(), stored.to_matrix())


def test_forming_bar_is_not_stored(runtime, clock):
    store_hours(runtime, [1, 2, 3], clock.now + timedelta(hours=1))
    clock.advance(hours=2)
    assert read_closes(runtime) == [1, 2]


def test_read_leaves_out_bars_that_had_not_closed(runtime, clock):
    store_closes(runtime, "BTCUSDT", HOUR, [1, 2, 3])
    assert read_closes(runtime, until=clock.now - timedelta(seconds=1)) == [1, 2]


def test_window_and_version_follow_a_clock_that_is_behind_the_bars(runtime, clock):
    store_closes(runtime, "BTCUSDT", HOUR, [1, 2, 3], end=clock.now + timedelta(hours=2))
    first_closes, first_version = read_closes(runtime), get_version(runtime)
    clock.advance(hours=1)
    assert (first_closes, read_closes(runtime)) == ([1], [1, 2])
    assert get_version(runtime) != first_version


def test_corrected_bar_replaces_the_cached_one_and_changes_the_version(runtime, clock):
    store_closes(runtime, "BTCUSDT", HOUR, [1, 2, 3])
    version = get_version(runtime)
    store_closes(runtime, "BTCUSDT", HOUR, [9], end=clock.now - timedelta(hours=1))
    assert read_closes(runtime) == [1, 9, 3]
    assert get_version(runtime) != version


def test_bar_replaces_those_that_it_overlaps(runtime):
    series = store_closes(runtime, "BTCUSDT", HOUR, [1, 2, 3, 4])
    shifted = dataclasses.replace(series[1:2], time=series.time[1:2] + 1800)
    store_series(runtime, "BTCUSDT", HOUR, shifted)
    assert read_closes(runtime) == [1, 2, 4]


def test_appended_bar_is_served_without_reading_rows(runtime, clock, monkeypatch):
    store_closes(runtime, "BTCUSDT", HOUR, range(1, 1001))
    clock.advance(hours=1)
    store_closes(runtime, "BTCUSDT", HOUR, [1001])
    monkeypatch.delattr(windows, "select_bars")
    assert read_closes(runtime) == list(range(2, 1002))


def test_rolled_back_bars_never_reach_a_reader(runtime, clock):
    store_closes(runtime, "BTCUSDT", HOUR, [1, 2])

    def store_and_fail():
        with runtime.open_context() as context:
            series = build_series("BTCUSDT", HOUR, [9], clock.now)
            store_bars(context, [BarBatch(get_asset("BTCUSDT"), HOUR, series)])
            read_bars(context, "BTCUSDT", HOUR)
            raise InterruptedError

    with pytest.raises(InterruptedError):
        store_and_fail()
    assert read_closes(runtime) == [1, 2]


@given(
    writes=st.lists(st.tuples(st.integers(0, 30), st.integers(1, 8), st.booleans()), min_size=1, max_size=3)
)
def test_window_equals_the_rows_after_any_writes(runtime, clock, writes):
    for age_hours, bar_count, is_redis_emptied in writes:
        clock.advance(hours=3)
        closes = np.arange(bar_count) + age_hours + 1
        store_hours(runtime, closes, clock.now - timedelta(hours=age_hours))
        if is_redis_emptied:
            runtime.redis.delete(runtime.build_redis_key("window", HOUR, "BTCUSDT"))
        with runtime.open_context() as context:
            expected = select_bars(context, ["BTCUSDT"], HOUR, until=clock.now, limit=1000)["BTCUSDT"]
            window = windows.read_windows(context, HOUR)["BTCUSDT"]
        np.testing.assert_array_equal(window.to_matrix(), expected.to_matrix())


@pytest.mark.parametrize("ages_in_days", [(400, 0), (0, 400)])
def test_history_starts_after_a_long_gap(runtime, clock, ages_in_days):
    for age in ages_in_days:
        store_hours(runtime, [age + 1, age + 2], clock.now - timedelta(days=age))
    assert read_closes(runtime) == read_closes(runtime, until=clock.now) == [1, 2]


def test_window_survives_an_emptied_redis(runtime):
    store_closes(runtime, "BTCUSDT", HOUR, [1, 2, 3])
    delete_redis_keys(runtime.settings)
    assert read_closes(runtime) == [1, 2, 3]


def test_real_bars_replace_all_simulated_bars_of_the_asset(runtime, clock):
    store_hours(runtime, [1, 2, 3], clock.now, is_simulated=True)
    store_hours(runtime, [7], clock.now - timedelta(days=9))
    assert read_closes(runtime) == [7]


def test_simulated_bars_are_ignored_for_an_asset_with_real_bars(runtime, clock):
    store_hours(runtime, [7], clock.now - timedelta(days=9))
    store_hours(runtime, [1, 2, 3], clock.now, is_simulated=True)
    assert read_closes(runtime) == [7]
