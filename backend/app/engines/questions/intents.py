"""Reads what an English question asks for. Its text is only matched against patterns, never followed."""

import re
from dataclasses import dataclass, replace
from enum import StrEnum

from app.engines.indicators.definitions import IndicatorKey
from app.engines.market.types import Timeframe
from app.engines.questions.mentions import list_unknown_words
from app.engines.questions.periods import PERIOD_PATTERN, Period, find_period

_MAX_INDICATOR_COUNT = 3


class Topic(StrEnum):
    """In the order in which an answer covers them."""

    ADVICE = "advice"
    PRICE = "price"
    INDICATOR = "indicator"
    CHANGE = "change"
    TREND = "trend"
    LEVELS = "levels"
    SUPPORT = "support"
    RESISTANCE = "resistance"
    VOLATILITY = "volatility"
    EARNINGS = "earnings"
    NEWS = "news"


@dataclass(frozen=True)
class IndicatorRequest:
    key: IndicatorKey
    period: int | None = None


@dataclass(frozen=True)
class Intent:
    topics: frozenset[Topic] = frozenset()
    timeframe: Timeframe | None = None
    # A timeframe that has no bars, as the user named it: "4-hour".
    unsupported_timeframe: str | None = None
    indicators: tuple[IndicatorRequest, ...] = ()
    period: Period | None = None


_TOPIC_PATTERNS = {
    Topic.ADVICE: (
        r"should (?:i|we|it be)|(?:buy|sell)(?![- ]?(?:off|pressure))"
        r"|go(?:ing)? (?:long|short)|long or short|short (?:it|this)|get(?:ting)? (?:in|into|out)"
        r"|too (?:late|early)|safe to|am i (?:ok|okay|safe)|my (?:stop|portfolio|position)|worth a look"
        r"|worth (?:it|\w+ing)|good (?:time|investment|trade)|invest|entry|take profits?|stop[- ]loss|hold or"
        r"|targets?|predict\w*|forecast\w*|recommend\w*|advi[cs]e|signals?(?! line)|(?:under|over)valued"
        r"|would you|good stock|where will|expensive|cheap|outlook|what(?:'s| is) next|moon"
        r"|(?:will|(?:can|could) it|going to|gonna) (?:\w+ ){0,2}"
        r"(?:go|rise|fall|drop|reach|hit|crash|recover|break|bounce)"
    ),
    Topic.PRICE: (
        r"what(?:'s| is) (?:the |its )?(?:current |latest )?price(?! target| action)"
        r"|price of|trading at|quote|^(?:it )?price(?: it)?$|(?:the|last|its) close|closing price"
        r"|(?:it at|how much is it|where(?:'s| is) it(?: trading)?|it worth)(?: (?:right )?now)?$"
    ),
    Topic.CHANGE: (
        r"changed?|(?:out|under)?perform\w*|returns?|gain(?:ed)?|los[te]|moved|risen|fallen|dropped|done"
        r"|it (?:doing|up|down)(?! or)|(?:pump|dump|tank)(?:ed|ing)?|rall(?:ied|ying)|crash(?:ed|ing)"
    ),
    Topic.TREND: (
        r"(?:up|down)?trend(?:s|ing)?|direction|bullish|bearish|going (?:up|down)|up or down|sideways"
        r"|ranging|consolidat\w+|rising|falling|momentum|strong(?:er)?|weak(?:er)?"
        r"|(?:higher|lower) (?:highs?|lows?)|(?:bull|bear) (?:market|run)"
    ),
    Topic.LEVELS: r"(?<!support )(?<!resistance )(?:levels?|zones?)|s/r|break(?:ing|s)?[- ]?(?:out|down)",
    Topic.SUPPORT: r"supports?|floor|the bottom|bottomed|holding",
    Topic.RESISTANCE: r"resistances?|ceiling|the top|topped",
    Topic.VOLATILITY: (
        r"volatil\w+|atr|(?:true|daily|average) (?:range|moves?)|choppy|wild|risky|swings?|how much does"
    ),
    Topic.EARNINGS: r"earnings|results|when\b.*\breport(?:s|ing)?|report(?:s|ing)? (?:next|date|soon)",
    Topic.NEWS: r"news|headlines?|catalysts?|why|happen(?:ed|ing)|going on|up with",
}
# A longer name precedes the names that it contains.
_INDICATOR_PATTERNS = {
    IndicatorKey.STOCHASTIC_RSI: r"stoch(?:astic)?[- ]?rsi",
    IndicatorKey.STOCHASTIC: r"stoch(?:astics?)?",
    IndicatorKey.RSI: r"rsi|relative strength(?: index)?|overbought|oversold",
    IndicatorKey.MACD: r"macd",
    IndicatorKey.EMA: r"emas?|exponential(?: moving)? average",
    IndicatorKey.SMA: r"s?mas?|dma|(?:simple )?moving averages?|(?<=\d )average",
    IndicatorKey.VWAP: r"vwap",
    IndicatorKey.ADX: r"adx|dmi|trend strength",
    IndicatorKey.SUPERTREND: r"super ?trend",
    IndicatorKey.PARABOLIC_SAR: r"parabolic(?: sar)?|p?sar",
    IndicatorKey.ICHIMOKU: r"ichimoku(?: cloud)?",
    IndicatorKey.CCI: r"cci|commodity channel(?: index)?",
    IndicatorKey.RATE_OF_CHANGE: r"roc|rate of change",
    IndicatorKey.ATR_PERCENT: r"atr(?=[ (]*\d)",
    IndicatorKey.BOLLINGER_BANDS: r"bollingers?(?: bands?)?|bb",
    IndicatorKey.KELTNER_CHANNELS: r"keltner(?: channels?)?",
    IndicatorKey.DONCHIAN_CHANNELS: r"donchian(?: channels?)?",
    IndicatorKey.MFI: r"mfi|money flow(?: index)?",
    IndicatorKey.RELATIVE_VOLUME: r"rvol|(?:relative |buy |sell )?volume",
}
# "50 and 200 SMA", "14-period RSI", "RSI(7)".
_PERIODS_BEFORE_NAME = r"(?:(?:(\d{1,3}) (?:and|&) (?:the )?)?(\d{1,3})(?:[- ](?:period|bar))?[- ]?)?"
_PERIOD_AFTER_NAME = r"(?:[ (]{0,2}(\d{1,3}))?"
_TIMEFRAME_PATTERN = re.compile(
    r"\b(?:(?P<count>\d{1,3})[- ]?(?P<unit>m(?:in(?:ute)?s?)?|h(?:(?:ou)?rs?)?|d|w)"
    r"|(?P<unit_first>[mhdw])(?P<count_last>\d{1,2})"
    r"|(?P<word>daily|hourly|weekly|monthly|intraday)"
    r"|(?P<chart_unit>hour|day)(?= (?:chart|time|candle)))\b"
)
_UNIT_MINUTES = {"m": 1, "h": 60, "d": 24 * 60, "w": 7 * 24 * 60}
_UNIT_NAMES = {"m": "minute", "h": "hour", "d": "day", "w": "week"}
_TIMEFRAMES_BY_MINUTES = {timeframe.duration.total_seconds() / 60: timeframe for timeframe in Timeframe}
_TIMEFRAMES_BY_WORD = {
    "daily": Timeframe.ONE_DAY,
    "day": Timeframe.ONE_DAY,
    "hourly": Timeframe.ONE_HOUR,
    "hour": Timeframe.ONE_HOUR,
    "intraday": Timeframe.FIFTEEN_MINUTES,
}
# "200-day average" names a period and a timeframe at once.
_DAY_COUNT = r"(?<!last )(?<!past )\b((?:\d{1,3} and )?\d{1,3})[- ]?day\b"
# Phrases and the wording that the other patterns read, applied in this order.
_PHRASE_REPLACEMENTS = {
    r"\b(?:golden|death) cross\b": "50 and 200 day sma",
    rf"{_DAY_COUNT} (?=[se]?ma\b|rsi|moving|simple|exponential)": r"daily \1 ",
    rf"{_DAY_COUNT}(?: average| line|\W*$)": r"daily \1 sma",
    r"\b(?:a )?couple(?: of)?\b": "two",
    r"\b(?:a )?few\b": "three",
    r"\b(?:this (?:morning|afternoon)|tonight)\b": "today",
    r"\b(?:(?<=last )|(?<=past ))(\d+)d\b|\b(\d+)d(?= change| perf| return)": r"\1\2 day",
    r"\b(\d+)m(?= perf| return)": r"\1 month",
    r"\b(\d+) ?(?:y|yrs?|year chart)\b": r"\1 year",
    r"\bon the (5|15)$": r"on the \1m",
    r"\b(week|month|year)ly(?= change| perf| return)": r"past \1",
}
_CONTINUATION_PATTERN = re.compile(r"^\W*(?:ok(?:ay)?\W+)?(?:and|what about|how about|same|now)\b")


def parse_intent(question: str) -> Intent:
    """`question` must not contain the asset's name, which could be read as a topic or a period."""
    text = _normalize_question(question)
    for pattern, replacement in _PHRASE_REPLACEMENTS.items():
        text = re.sub(pattern, replacement, text)
    period = find_period(text)
    text = PERIOD_PATTERN.sub(" ", text)
    timeframe_match = _TIMEFRAME_PATTERN.search(text)
    timeframe = _read_timeframe(timeframe_match) if timeframe_match else None
    indicators, text = _extract_indicators(_TIMEFRAME_PATTERN.sub(lambda match: match["word"] or "", text))
    # A daily bar's VWAP is only its typical price, which no trader means.
    if timeframe is None and IndicatorRequest(IndicatorKey.VWAP) in indicators:
        timeframe = Timeframe.FIVE_MINUTES

    topics = {topic for topic, pattern in _TOPIC_PATTERNS.items() if re.search(rf"\b(?:{pattern})\b", text)}
    if indicators:
        topics.add(Topic.INDICATOR)
    # "Any news today?" mentions a period without asking for the change over it.
    if period and (not topics or re.search(r"\b(?:up|down|move|rise|fall|drop|high|low)\b", text)):
        topics.add(Topic.CHANGE)
    return Intent(
        topics=frozenset(topics),
        timeframe=timeframe if isinstance(timeframe, Timeframe) else None,
        unsupported_timeframe=None if isinstance(timeframe, Timeframe) else timeframe,
        indicators=indicators,
        period=period,
    )


def is_follow_up(question: str) -> bool:
    """Return whether `question` asks for something and has no word that could name an unknown asset."""
    return not list_unknown_words(question) and parse_intent(question) != Intent()


def continue_intent(question: str, intent: Intent, previous: Intent) -> Intent:
    """Fill what `question` leaves unsaid from `previous`, as in "and on the daily?" or "what about gold?"."""
    is_continuation = _CONTINUATION_PATTERN.match(_normalize_question(question)) is not None
    has_timeframe = intent.timeframe is not None or intent.unsupported_timeframe is not None
    if not intent.topics and (is_continuation or has_timeframe):
        intent = replace(
            intent, topics=previous.topics, indicators=previous.indicators, period=previous.period
        )
    if is_continuation and not has_timeframe:
        intent = replace(intent, timeframe=previous.timeframe)
    return intent


def _normalize_question(question: str) -> str:
    return " ".join(question.casefold().replace("’", "'").split()).rstrip("?!. ")


def _read_timeframe(match: re.Match[str]) -> Timeframe | str:
    """Return the timeframe, or its name if the store has no such timeframe."""
    if word := match["word"] or match["chart_unit"]:
        return _TIMEFRAMES_BY_WORD.get(word, word)
    count, unit = int(match["count"] or match["count_last"]), (match["unit"] or match["unit_first"])[0]
    return _TIMEFRAMES_BY_MINUTES.get(count * _UNIT_MINUTES[unit], f"{count}-{_UNIT_NAMES[unit]}")


def _extract_indicators(text: str) -> tuple[tuple[IndicatorRequest, ...], str]:
    """Return the indicators that `text` names, and `text` without them."""
    requests: list[IndicatorRequest] = []
    for key, name in _INDICATOR_PATTERNS.items():
        pattern = re.compile(rf"\b{_PERIODS_BEFORE_NAME}(?:{name}){_PERIOD_AFTER_NAME}\b")
        for match in pattern.finditer(text):
            periods: list[int | None] = [int(number) for number in match.groups() if number]
            requests += [IndicatorRequest(key, period) for period in periods or [None]]
        text = pattern.sub(" ", text)
    return tuple(dict.fromkeys(requests))[:_MAX_INDICATOR_COUNT], text
