"""Words the answer to a question from a `MarketSnapshot`, with no language model."""

from collections.abc import Iterable

import numpy as np

from app.engines.levels import Level, LevelKind
from app.engines.market.types import AssetClass, Timeframe
from app.engines.questions.change_answers import describe_changes
from app.engines.questions.indicator_answers import describe_indicator
from app.engines.questions.intents import Intent, Topic
from app.engines.questions.snapshot import REPORT_TIMEFRAMES, MarketSnapshot
from app.engines.trend import TrendDirection
from app.engines.wording.figures import TIMEFRAME_NAMES, format_day, format_percent, get_change_percent

NO_ADVICE_NOTICE = "Evenkeel gives no advice, signals or forecasts, so here are the facts."

_OVERVIEW_TOPICS = frozenset({Topic.TREND, Topic.LEVELS})
_FACT_TOPICS = (Topic.PRICE, Topic.TREND, Topic.LEVELS, Topic.VOLATILITY, Topic.EARNINGS, Topic.NEWS)
_USUAL_VOLATILITY_BAR_COUNT = 100
# The ATR % counts as usual within this ratio of its median.
_USUAL_VOLATILITY_RATIO = 1.15
_QUOTED_HEADLINE_COUNT = 2


def write_answer(snapshot: MarketSnapshot, intent: Intent) -> str:
    topics = intent.topics - {Topic.ADVICE} or _OVERVIEW_TOPICS
    if Topic.LEVELS in topics:
        topics -= {Topic.SUPPORT, Topic.RESISTANCE}
    return " ".join(_describe_topics(snapshot, intent, (topic for topic in Topic if topic in topics)))


def list_facts(snapshot: MarketSnapshot, intent: Intent) -> list[str]:
    """Return the report's facts as sentences, for a language model to draw on."""
    return _describe_topics(snapshot, intent, _FACT_TOPICS)


def list_notices(snapshot: MarketSnapshot, intent: Intent) -> list[str]:
    """Return what the user must be told before the answer, however the answer is worded."""
    notices = [NO_ADVICE_NOTICE] if Topic.ADVICE in intent.topics else []
    timeframe = snapshot.select_timeframe(intent.timeframe)
    requested_name = TIMEFRAME_NAMES[intent.timeframe] if intent.timeframe else intent.unsupported_timeframe
    if requested_name is not None and timeframe is not intent.timeframe:
        notices.append(
            f"There are no {requested_name} prices, so this uses the {TIMEFRAME_NAMES[timeframe]} chart."
        )
    return notices


def _describe_topics(snapshot: MarketSnapshot, intent: Intent, topics: Iterable[Topic]) -> list[str]:
    timeframe = snapshot.select_timeframe(intent.timeframe)

    def describe_topic(topic: Topic) -> str:
        match topic:
            case Topic.INDICATOR:
                return " ".join(
                    describe_indicator(snapshot, request, timeframe) for request in intent.indicators
                )
            case Topic.CHANGE:
                return describe_changes(snapshot, intent.period)
            case Topic.TREND:
                return _describe_trend(snapshot, timeframe, includes_others=intent.timeframe is None)
            case Topic.LEVELS | Topic.SUPPORT | Topic.RESISTANCE:
                kinds = list(LevelKind) if topic is Topic.LEVELS else [LevelKind(topic.value)]
                return _describe_levels(snapshot, timeframe, kinds)
            case Topic.VOLATILITY:
                return _describe_volatility(snapshot, timeframe)
            case Topic.EARNINGS:
                return _describe_earnings(snapshot)
            case Topic.NEWS:
                return _describe_news(snapshot)
            case _:
                return f"{snapshot.asset.display_symbol} is at {snapshot.format_price(snapshot.price)}."

    return [describe_topic(topic) for topic in topics]


def _describe_trend(snapshot: MarketSnapshot, timeframe: Timeframe, includes_others: bool) -> str:
    trend, name = snapshot.measure_trend(timeframe), TIMEFRAME_NAMES[timeframe]
    if trend is None:
        return f"There are too few {name} bars to measure a trend."
    motion = (
        "moving sideways" if trend.direction is TrendDirection.SIDEWAYS else f"trending {trend.direction}"
    )
    sentence = f"{snapshot.asset.display_symbol} is {motion} on the {name} chart: {trend.reason.lower()}."
    others = [
        f"{other_trend.direction} on the {TIMEFRAME_NAMES[other]}"
        for other in reversed(REPORT_TIMEFRAMES)
        if includes_others and other is not timeframe and (other_trend := snapshot.measure_trend(other))
    ]
    return f"{sentence} It is {' and '.join(others)}." if others else sentence


def _describe_levels(snapshot: MarketSnapshot, timeframe: Timeframe, kinds: list[LevelKind]) -> str:
    levels = sorted(snapshot.find_levels(timeframe), key=lambda level: abs(level.price - snapshot.price))
    sentences: list[str] = []
    for kind in kinds:
        # The first sentence names the chart for both.
        name = kind.value if sentences else f"{TIMEFRAME_NAMES[timeframe]} {kind}"
        nearest = next((level for level in levels if level.kind is kind), None)
        if nearest is None:
            sentences.append(f"The stored prices show no clear {name}.")
        else:
            sentences.append(f"Nearest {name} is {_describe_level(snapshot, nearest)}.")
    return " ".join(sentences)


def _describe_level(snapshot: MarketSnapshot, level: Level) -> str:
    distance = format_percent(get_change_percent(snapshot.price, level.price))
    side = "below" if level.kind is LevelKind.SUPPORT else "above"
    touches = {1: "once", 2: "twice"}.get(level.touch_count, f"{level.touch_count} times")
    return f"{snapshot.format_price(level.price)}, {distance} {side}, where price turned {touches}"


def _describe_volatility(snapshot: MarketSnapshot, timeframe: Timeframe) -> str:
    values = snapshot.compute_atr_percents(timeframe)[-_USUAL_VOLATILITY_BAR_COUNT:]
    name = TIMEFRAME_NAMES[timeframe]
    if not len(values):
        return f"There are too few {name} bars to measure volatility."
    atr_percent, usual_percent = float(values[-1]), float(np.median(values))
    amount = snapshot.format_price(atr_percent / 100 * snapshot.histories[timeframe].bars.close[-1])
    span = "a day" if timeframe is Timeframe.ONE_DAY else f"per {name} bar"
    symbol = snapshot.asset.display_symbol
    sentence = f"{symbol} moves about {format_percent(atr_percent)} {span}, or {amount} (ATR 14)."
    if atr_percent > usual_percent * _USUAL_VOLATILITY_RATIO:
        return f"{sentence} That is more than its usual {format_percent(usual_percent)}."
    if atr_percent < usual_percent / _USUAL_VOLATILITY_RATIO:
        return f"{sentence} That is less than its usual {format_percent(usual_percent)}."
    return f"{sentence} That is about its usual range."


def _describe_earnings(snapshot: MarketSnapshot) -> str:
    asset = snapshot.asset
    if snapshot.earnings_date is not None:
        return f"{asset.name} next reports earnings on {format_day(snapshot.earnings_date)}."
    if asset.asset_class is AssetClass.STOCK:
        return f"No upcoming earnings date is known for {asset.name}."
    return f"{asset.display_symbol} is not a company, so it has no earnings."


def _describe_news(snapshot: MarketSnapshot) -> str:
    if not snapshot.headlines:
        return f"There are no headlines about {snapshot.asset.display_symbol}."
    quotes = " and ".join(f"“{title}”" for title in snapshot.headlines[:_QUOTED_HEADLINE_COUNT])
    return f"Latest in the news: {quotes}."
