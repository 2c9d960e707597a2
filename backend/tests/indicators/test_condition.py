import pytest
from hypothesis import given
from pydantic import ValidationError

from app.engines.indicators.mirror import mirror_condition
from app.engines.indicators.wording import describe_condition
from tests.indicators.builders import PRICE, build_condition, build_line, draw_condition


def test_missing_line_and_parameters_take_their_defaults():
    condition = build_condition(build_line("macd", fastPeriod=8), "above", 0)

    assert condition.model_dump()["left"] == build_line(
        "macd", "macd", fastPeriod=8, slowPeriod=26, signalPeriod=9
    )


@pytest.mark.parametrize(
    ("left", "right", "message"),
    [
        (build_line("rsi", period=1), 30, "period 1 is outside 2 to 100"),
        (build_line("rsi", period=14.5), 30, "period 14.5 is not an integer"),
        (build_line("rsi", length=14), 30, r"params \['length'\]"),
        (build_line("rsi", "upper"), 30, "line 'upper'"),
        (build_line("rsi"), 130, "right.value 130 is outside 0 to 100"),
        (build_line("rsi"), float("nan"), "finite number"),
        (build_line("rsi"), PRICE, "left is on scale oscillator"),
        (build_line("macd", fastPeriod=26), 0, "fastPeriod of macd must be less than slowPeriod"),
        (build_line("ema"), build_line("ema", period=20), "the same line"),
        (PRICE, PRICE, "the same line"),
    ],
)
def test_impossible_condition_is_refused(left, right, message):
    with pytest.raises(ValidationError, match=message):
        build_condition(left, "above", right)


@pytest.mark.parametrize(
    ("condition", "expected_sentence", "expected_mirror"),
    [
        (
            build_condition(PRICE, "above", build_line("sma", period=200), timeframe="1d"),
            "Daily close above SMA 200",
            "Daily close below SMA 200",
        ),
        (
            build_condition(PRICE, "above", build_line("donchianChannels")),
            "1h close above Donchian 20 high",
            "1h close below Donchian 20 low",
        ),
        (
            build_condition(build_line("rsi"), "crossesAbove", 30, within_bars=3),
            "1h RSI 14 crossed above 30 within 3 bars",
            "1h RSI 14 crossed below 70 within 3 bars",
        ),
        (
            build_condition(PRICE, "crossesAbove", build_line("bollingerBands", "lower")),
            "1h close crossed above lower Bollinger band (20, 2) on the last bar",
            "1h close crossed below upper Bollinger band (20, 2) on the last bar",
        ),
        (
            build_condition(build_line("rateOfChange"), "above", 2.5),
            "1h rate of change 9 above 2.5%",
            "1h rate of change 9 below −2.5%",
        ),
        (
            build_condition(build_line("adx", "plusDi"), "above", build_line("adx", "minusDi")),
            "1h +DI 14 above −DI 14",
            "1h −DI 14 above +DI 14",
        ),
        (build_condition(build_line("adx"), "above", 20), "1h ADX 14 above 20", "1h ADX 14 above 20"),
        (build_condition(PRICE, "above", 5), "1h close above 5", "1h close above 5"),
    ],
)
def test_condition_and_its_mirror_read_as_sentences(condition, expected_sentence, expected_mirror):
    sentences = describe_condition(condition), describe_condition(mirror_condition(condition))

    assert sentences == (expected_sentence, expected_mirror)


@given(draw_condition())
def test_mirroring_twice_restores_the_condition(condition):
    assert mirror_condition(mirror_condition(condition)) == condition
