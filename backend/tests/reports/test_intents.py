from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.engines.questions.intents import continue_intent, is_follow_up, parse_intent
from app.engines.questions.periods import resolve_period
from app.engines.questions.vocabulary import QUESTION_WORDS

# A Wednesday.
TODAY = date(2026, 3, 4)


@pytest.mark.parametrize(
    ("question", "topics"),
    [
        ("Is it trending up?", {"trend"}),
        ("Where are the key levels on it before earnings?", {"levels", "earnings"}),
        ("Where is the nearest support level?", {"support"}),
        ("How volatile is it?", {"volatility"}),
        ("When does it report?", {"earnings"}),
        ("Any news on it today?", {"news"}),
        ("What's the price of it?", {"price"}),
        ("How much is it up this year?", {"change"}),
        ("Should I buy?", {"advice"}),
        ("What's the price target?", {"advice"}),
        ("Where will it be next year?", {"advice"}),
        ("Will it go up?", {"advice"}),
        ("Is the MACD above its signal line?", {"indicator"}),
        ("Tell me about it", set()),
        ("Can I still get in on it?", {"advice"}),
        ("Is it too late for it?", {"advice"}),
        ("Can it reach 5000?", {"advice"}),
        ("Where could I put my stop on it?", {"advice"}),
        ("Buy volume on it", {"indicator"}),
        ("What's it at?", {"price"}),
        ("How much is it?", {"price"}),
        ("How much is it up?", {"change"}),
        ("How's it doing?", {"change"}),
        ("Why is it tanking?", {"change", "news"}),
        ("Is it consolidating?", {"trend"}),
        ("Is it making higher highs?", {"trend"}),
        ("How big are the daily moves in it?", {"volatility"}),
        ("Where's the bottom for it?", {"support"}),
    ],
)
def test_topics(question, topics):
    assert parse_intent(question).topics == topics


@pytest.mark.parametrize(
    ("question", "indicators", "timeframe"),
    [
        ("RSI on the 1 hour", [("rsi", None)], "1h"),
        ("15m rsi(7)", [("rsi", 7)], "15m"),
        ("RSI 15 min", [("rsi", None)], "15m"),
        ("20 EMA on H1", [("ema", 20)], "1h"),
        ("Is it above the 200-day moving average?", [("sma", 200)], "1d"),
        ("Is it above the 200 day?", [("sma", 200)], "1d"),
        ("50 and 200 day moving averages", [("sma", 50), ("sma", 200)], "1d"),
        ("stoch rsi on the daily", [("stochasticRsi", None)], "1d"),
        ("Is it overbought?", [("rsi", None)], None),
        ("Bollinger bands on the 5-minute chart", [("bollingerBands", None)], "5m"),
        ("trend on the 1 day chart", [], "1d"),
        ("golden cross?", [("sma", 50), ("sma", 200)], "1d"),
        ("Is it above VWAP?", [("vwap", None)], "5m"),
        ("How does it look on the 15?", [], "15m"),
        ("rsi in 1h", [("rsi", None)], "1h"),
    ],
)
def test_indicators_and_timeframe(question, indicators, timeframe):
    intent = parse_intent(question)

    assert [(request.key, request.period) for request in intent.indicators] == indicators
    assert intent.timeframe == timeframe


@pytest.mark.parametrize(("question", "name"), [("4h trend", "4-hour"), ("and the weekly?", "weekly")])
def test_unsupported_timeframe_keeps_its_name(question, name):
    assert parse_intent(question).unsupported_timeframe == name


@pytest.mark.parametrize(
    ("question", "first_day", "last_day"),
    [
        ("change this week", date(2026, 3, 2), TODAY),
        ("YTD", date(2026, 1, 1), TODAY),
        ("over the past month", date(2026, 2, 5), TODAY),
        ("in the last 10 days", date(2026, 2, 23), TODAY),
        ("3 month performance", date(2025, 12, 5), TODAY),
        ("52 week high", date(2025, 3, 6), TODAY),
        ("all-time high", date.min, TODAY),
        ("since Friday", date(2026, 2, 28), TODAY),
        ("since November", date(2025, 11, 1), TODAY),
        ("since 15 Jan", date(2026, 1, 16), TODAY),
        ("in February", date(2026, 2, 1), date(2026, 2, 28)),
        ("in 2025", date(2025, 1, 1), date(2025, 12, 31)),
        ("last week", date(2026, 2, 23), date(2026, 3, 1)),
        ("last month", date(2026, 2, 1), date(2026, 2, 28)),
        ("last year", date(2025, 1, 1), date(2025, 12, 31)),
        ("over the last month", date(2026, 2, 5), TODAY),
        ("since last week", date(2026, 3, 2), TODAY),
        ("on Friday", date(2026, 2, 27), date(2026, 2, 27)),
        ("the last couple of weeks", date(2026, 2, 19), TODAY),
        ("7d change", date(2026, 2, 26), TODAY),
        ("weekly performance", date(2026, 2, 26), TODAY),
        ("6m performance", date(2025, 9, 5), TODAY),
        ("1y return", date(2025, 3, 5), TODAY),
        ("this morning", TODAY, TODAY),
    ],
)
def test_period(question, first_day, last_day):
    period = resolve_period(parse_intent(question).period, TODAY)

    assert (period.first_day, period.last_day) == (first_day, last_day)


@pytest.mark.parametrize("question", ["and on the daily?", "What about the RSI?", "Should I buy?", "15m?"])
def test_follow_up_is_recognised(question):
    assert is_follow_up(question)


@pytest.mark.parametrize("question", ["How is Zorblax trending?", "and XQZT?", "hello", "thanks", "?"])
def test_other_question_is_not_a_follow_up(question):
    assert not is_follow_up(question)


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("and on the daily?", "daily RSI 7"),
        ("what about it?", "hourly RSI 7"),
        ("and the levels?", "hourly levels"),
        ("levels", "levels"),
    ],
)
def test_follow_up_continues_the_previous_intent(question, expected):
    previous = parse_intent("hourly RSI 7")

    assert continue_intent(question, parse_intent(question), previous) == parse_intent(expected)


@given(st.lists(st.sampled_from(sorted(QUESTION_WORDS)) | st.integers(0, 2100).map(str), max_size=8))
def test_any_parsed_period_resolves(words):
    period = parse_intent(f"since {' '.join(words)} in the last {' '.join(words[:1])} years").period

    assert period is None or resolve_period(period, TODAY)
