import numpy as np
import pytest
from hypothesis import given, settings, strategies

from app.engines.indicators.condition import IndicatorOperand
from app.engines.indicators.definitions import INDICATORS
from app.engines.indicators.evaluator import DataGap, evaluate_condition, sample_line
from tests.indicators.builders import (
    FIRST_TIME,
    HOUR,
    PRICE,
    build_bars,
    build_condition,
    build_history,
    build_line,
    draw_condition,
    generate_bars,
)


def evaluate_after(condition, bars, hour_count=None):
    time = FIRST_TIME + int(HOUR * (len(bars) if hour_count is None else hour_count))
    return evaluate_condition(condition, build_history(bars), np.array([time]))[0]


def test_result_holds_the_measured_value_and_the_limit():
    condition = build_condition(PRICE, "above", build_line("sma", period=3))

    assert evaluate_after(condition, build_bars([10, 20, 60])) == (True, 60, 30, None)


@pytest.mark.parametrize(
    ("comparison", "close", "expected"),
    [
        ("above", 101, True),
        ("above", 100, True),
        ("above", 99, False),
        ("below", 101, False),
        ("below", 100, True),
        ("below", 99, True),
    ],
)
def test_comparison_is_met_beyond_and_exactly_at_the_limit(comparison, close, expected):
    assert evaluate_after(build_condition(PRICE, comparison, 100), build_bars([close])).is_met is expected


@pytest.mark.parametrize("comparison", ["above", "below"])
def test_rounding_in_an_average_does_not_break_a_tie(comparison):
    condition = build_condition(PRICE, comparison, build_line("sma", period=3))

    assert evaluate_after(condition, build_bars([0.7, 0.1, 0.3, 0.2])).is_met


@pytest.mark.parametrize(
    ("comparison", "closes", "expected"),
    [
        ("crossesAbove", [98, 98, 99, 101], True),
        ("crossesAbove", [99, 101, 102, 103], True),
        ("crossesAbove", [99, 101, 102, 103, 104], False),
        ("crossesAbove", [98, 98, 99, 100], True),
        ("crossesAbove", [102, 102, 101, 99], False),
        ("crossesBelow", [102, 102, 101, 99], True),
    ],
)
def test_cross_counts_within_its_bars(comparison, closes, expected):
    condition = build_condition(PRICE, comparison, 100, within_bars=3)

    assert evaluate_after(condition, build_bars(closes)).is_met is expected


def test_forming_bar_is_not_read():
    condition = build_condition(PRICE, "above", 100)

    assert evaluate_after(condition, build_bars([90, 110]), hour_count=1.99).measured == 90


@pytest.mark.parametrize(
    ("left", "bars", "hour_count", "expected"),
    [
        (build_line("rsi"), build_bars([]), 5, DataGap.MISSING_BARS),
        (PRICE, build_bars([10, 11]), 0.5, DataGap.MISSING_BARS),
        (PRICE, build_bars([10, 11]), 48, DataGap.STALE_BARS),
        (build_line("rsi"), generate_bars(1, 14), None, DataGap.SHORT_HISTORY),
        (build_line("stochasticRsi"), generate_bars(1, 5), None, DataGap.SHORT_HISTORY),
        (build_line("rsi"), build_bars([50] * 60), None, DataGap.FLAT_PRICES),
        (build_line("sma"), build_bars([50] * 60), None, DataGap.FLAT_PRICES),
        (
            build_line("stochastic", period=3),
            build_bars([*range(30), *[30] * 4], spread=0),
            None,
            DataGap.FLAT_PRICES,
        ),
        (build_line("mfi"), build_bars(range(10, 70), volumes=0), None, DataGap.NO_VOLUME),
        (build_line("vwap"), build_bars(range(10, 70), volumes=0), None, DataGap.NO_VOLUME),
        (build_line("relativeVolume"), build_bars(range(10, 70), volumes=0), None, DataGap.NO_VOLUME),
    ],
)
def test_unusable_bars_give_a_reason_and_no_values(left, bars, hour_count, expected):
    assert evaluate_after(build_condition(left, "below", 60), bars, hour_count) == (
        None,
        None,
        None,
        expected,
    )


def test_line_recovers_after_a_flat_stretch():
    bars = build_bars([*[50] * 30, *range(51, 60)], spread=0)

    assert evaluate_after(build_condition(build_line("stochastic"), "above", 80), bars).measured == 100


def test_sampled_line_is_undefined_before_the_bars_and_once_they_are_stale():
    history = build_history(build_bars([10, 20, 40]))
    times = FIRST_TIME + HOUR * np.array([0, 3, 48])

    values = sample_line(IndicatorOperand(indicator="sma", params={"period": 2}), history, times)

    assert values == pytest.approx([np.nan, 30, np.nan], nan_ok=True)


@pytest.mark.parametrize("indicator", INDICATORS)
@settings(max_examples=20)
@given(data=strategies.data(), seed=strategies.integers(0, 1000), known_count=strategies.integers(0, 150))
def test_later_bars_never_change_a_result(indicator, data, seed, known_count):
    condition = data.draw(draw_condition((indicator,)))
    bars = generate_bars(seed, 200)
    times = FIRST_TIME + HOUR // 2 * np.arange(2 * known_count + 2)

    results_then = evaluate_condition(condition, build_history(bars[:known_count]), times)

    assert evaluate_condition(condition, build_history(bars), times) == results_then
