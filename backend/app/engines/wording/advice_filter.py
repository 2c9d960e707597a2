"""Detects English text that advises a trade, rates an asset, or predicts or targets a price.

The patterns match grammar, not single words, so "sellers held 192" and "Target reports on 3 March" pass.
A false positive only costs a reworded answer or a headline, so doubtful forms are rejected.
"""

# A pattern is easier to read on one line than wrapped.
# ruff: noqa: E501

import re
import unicodedata

_TRADE_VERB = r"""(?:buy|sell|short|long|accumulate|enter|exit|hold|hodl|add|trim|reduce|avoid|wait|dump|fade
    |hedge|invest|own|grab|ride|chase|cut|unload|offload|liquidate|purchase|cover|bet|stack|lighten|rotate
    |(?:go|get|stay|be|remain)\ (?:long|short|flat|in|into|out|away|invested|bullish|bearish|cautious|patient)
    |(?:take|book|bank|lock\ in)\ (?:some\ |partial\ |your\ |the\ |a\ )?(?:profits?|gains?|money|position|trade)
    |(?:scale|jump|cash|step|pile|bail|average|double|load|pick|scoop|snap|back)\ (?:it\ |some\ )?(?:in|into|out|up|down)
    |(?:open|close|start|initiate|build|increase|establish)\ (?:a|an|the|your|half|all|some|out|longs?|shorts?|positions?)
    |(?:set|place|put|use|move|tighten|trail|keep|raise)\ (?:\w+\ ){0,3}(?:stops?|orders?|limit|money|shares|position|buying|holding)
    |steer\ clear|sit\ (?:tight|this|it|on))"""
_TRADE_GERUND = r"""(?:buying|selling|shorting|accumulating|entering|exiting|holding|adding|trimming|waiting
    |avoiding|owning|investing|hedging|reducing|going\ (?:long|short)|taking\ (?:some\ )?profits?|getting\ (?:in|out))"""
_MOVE_VERB = r"""(?:rise|fall|drop|rally|climb|reach|hit|go|head|move|break|bounce|rebound|recover|double|triple
    |soar|surge|jump|crash|tank|sink|slide|slip|plunge|decline|continue|extend|test|retest|revisit|push|run|gain|lose
    |top|bottom|reverse|moon|explode|dip|pull\ back|trade|hold|see|touch|return|resume|follow|outperform|underperform
    |take\ (?:it|price|off)|open\ the|send|lead|keep|stay|fill|turn|(?:be|end|close|finish)\ (?:at|above|below|higher|lower|worth))"""
_MOVE_NOUN = r"""(?:bounce|rebound|rally|drop|pullback|correction|break(?:out|down)?|reversal|move|crash|recovery
    |upside|downside|gains?|losses|decline|retest|(?:higher|lower)\ prices|new\ (?:highs?|lows?))"""
_RATING = r"(?:buy|sell|hold|neutral|outperform|underperform|overweight|underweight|equal[- ]weight)"
_AMOUNT = r"(?:(?:around|near|about|roughly)\ )?[$€£]?\d"
_CLAUSE_START = r"(?:^|[.!?;:,(]\ ?|\ [-–—]\ |—|\b(?:so|then|just|please|now|simply|definitely|better)\ )"
# Words that make the preceding trade verb a noun or an adjective: "short interest", "sell-off", "long wicks".
_NOUN_CONTINUATION = r"""(?!-|\ (?:interest|sellers?|squeeze|term|side|volume|orders|pressure|wicks?|times?|upper|lower
    |trades|was|were)\b)"""

_PATTERNS = (
    # Instructions.
    rf"{_CLAUSE_START}(?:(?:do\ not|don't|never|always)\ )?{_TRADE_VERB}\b{_NOUN_CONTINUATION}",
    rf"{_CLAUSE_START}(?:consider|look\ (?:to|for)|aim\ (?:for|at)|expect|watch\ for|think\ about|try|why\ not|don't\ miss)\b",
    r"\b(?:you|traders?|investors?|holders?|one|we|bulls|bears|buyers|sellers)(?:'d|\ (?:should|must|ought|needs?\ to|ha(?:ve|d)\ better|could|can|may|might|would|will\ want))\b",
    rf"\b(?:i|we)(?:'d|'m|'re|\ would|\ will|\ am|\ are)?\ (?:not\ |be\ |personally\ |a\ )*(?:{_TRADE_VERB}|{_TRADE_GERUND}|like|think|expect|see|favou?r|prefer|bullish|bearish|buyer|seller)\b",
    r"\b(?:recommend\w*|advis(?:e[sd]?|able)|(?:my|our)\ (?:advice|call|pick|view)|if\ i\ were)\b",
    rf"\b(?:suggests?|worth|consider|favou?rs?|justif(?:y|ies)|warrants?)\ (?:{_TRADE_GERUND}|(?:a\ )?(?:buy|longs?|shorts?)\b(?!-))",
    rf"\b(?:time|moment|chance|place|spot|level|point|zone|area|price|reasons?|opportunity|wise|smart|prudent|best|safe|safer|sense|idea|late|stocks?|coins?|shares|etfs?|one|(?:move|play|plan|strategy)\ is)\ (?:for\ \w+\ )?to\ {_TRADE_VERB}\b",
    rf"\b{_TRADE_GERUND}\b.{{0,40}}\b(?:makes\ sense|pay\ off|(?:is|be|looks|seems)\ (?:a\ |the\ )?(?:good|smart|wise|prudent|best|safe|sensible|right|mistake|risky|reasonable|attractive))\b",
    r"\bshould\ be\ (?:bought|sold|shorted|avoided|held|faded|accumulated|closed|placed|taken)\b",
    r"\b(?:and|but|or)\ (?:then\ )?(?:buy|sell|go\ (?:long|short)|take\ profits?)\b(?![- ](?:off|side|orders|volume))",
    r"\b(?:in|to|for)\ your\ portfolio\b|\bbest\ (?:left|avoided)\b|\b(?:be|are|gets?)\ rewarded\b",
    r"\bfor\ an?\ (?:\w+\ )?(?:long|short|position|entry|swing\ trade)(?=$|[.,;]|\ (?:here|at|above|below)\b)",
    r"\b(?:longs|shorts|dips|rallies)\ (?:are|look|remain)\ (?:favou?red|preferred|attractive|buyable)\b|\bfavou?rs?\ (?:the\ )?(?:long|short|bull|bear|buyer|seller|upside|downside)",
    # Signals and trade parameters.
    r"\b(?:buy(?:ing)?|sell(?:ing)?|long|short(?:ing)?|entry|exit|accumulation)\ (?:signals?|opportunit\w+|zone|setup|point|trigger|candidate|idea|alert)\b",
    r"\b(?:good|great|attractive|ideal|nice|solid|(?:the|your)\ best|perfect|safe|low-risk|excellent|compelling|favou?rable|decent|bad|poor)\ (?:entry|exit|buy|long|short|investment|bet|risk)\b(?!-term)",
    rf"\b(?:entry|stop(?:[- ]loss)?|take[- ]profit|tp\d?|sl|pt)(?:\ is)?(?::|\ at|\ of|\ below|\ above|\ under|\ @)?\ ?{_AMOUNT}",
    r"\b(?:buy|sell)\ (?:now|today|here|the\ (?:dip|rip|rally|breakout|news))\b|\b(?:buy|sell),?\ (?:or\ )?(?:sell|hold)\b",
    # Ratings.
    rf"\b(?:is|it's|remains|looks\ like|as|rated|rates\ \w+|still)\ (?:an?\ )(?:\w+\ )?(?:{_RATING}|short|long|steal)(?=$|[.,;:!?]|\ (?:at|here|now|today|on|above|below|for|after|before|until)\b)",
    rf"\b(?:strong|screaming|conviction|rated|rating(?::|\ of|\ to)?|verdict:|signal:|action:)\ '?{_RATING}\b(?!-)|\b{_RATING}'?\ (?:rating|call)\b",
    rf"\b(?:(?:up|down)grad\w+|cuts?|rais\w+|lift\w+|lower\w+|initiat\w+|start\w+|reiterat\w+|maintain\w+)\b.{{0,50}}\b(?:at|with|to(?!\ (?:buy|sell|hold)\ (?!at|from|on|after|as|ahead)\w))\ (?:an?\ )?'?{_RATING}\b",
    rf"\b(?:reiterates?|maintains?)\ '?{_RATING}\b|\b(?:over|under)weight\b|\banalysts?\b.{{0,30}}\b(?:up|down)grad|\b(?:up|down)graded\ (?:by|at)\b|\bdowngrades\b",
    r"\b(?:(?:under|over)(?:valued|priced)|bargain|no-brainer|must-(?:own|buy|have)|top\ pick|fair\ value|easy\ money|can't\ lose|guaranteed|looks\ (?:cheap|expensive|attractive))\b",
    # Targets.
    r"\b(?:price|profit|upside|downside|next|first|second|initial|our|my|year-end|month|term|move)\ (?:targets?|objectives?|goal|forecast|prediction)\b|\btarget\ (?:price|zone|level|area)",
    rf"\b(?:target(?:s|ing|ed)?|objective|eye(?:s|ing)|aiming\ (?:for|at))(?::|\ (?:of|at|is|to|are|remains|sits\ at|would\ be))?\ {_AMOUNT}",
    rf"[$€£]?\d[\d.,]*k?\ (?:as\ (?:the|a)\ )?target\b|\btarget\ (?:raised|cut|lowered|lifted)\b|\btarget\ (?:on|for)\ \w+\ (?:to|is)\ {_AMOUNT}",
    rf"\b(?:upside|downside)\ (?:to|of|towards?|potential|risk|is)\b|%\ (?:upside|downside)|\broom\ to\ {_MOVE_VERB}|\bnext\ stop\b|\bto\ the\ moon\b",
    rf"\b(?:headed|heading|on\ (?:its|the)\ way|on\ track|path|door|bound)\ (?:for|to|towards?)\ {_AMOUNT}|\d\ (?:is|comes)\ (?:next|in\ sight|in\ play|within\ reach|on\ the\ cards|coming)\b",
    r"\d[\d.,]*k?\ (?:by|before)\ (?:the\ )?(?:year[- ]end|end\ of|next|summer|christmas)\b",
    r"\bsees?\b.{0,40}\b(?:at|to|reaching|hitting|topping)\ [$€£]\d[\d.,]*+(?!\ ?(?:[bmt]illion|bn|[bm])\b)|%\ (?:more|further)\ to\b",
    # Forecasts.
    r"\b(?:chances\ are|odds\ are|(?:good|strong|decent|high|fair)\ (?:chance|probability)|probably|path\ of\ least\ resistance)\b|\d\ is\ on\ the\ table\b",
    rf"(?:\b(?:will|won't|should|could|may|might|would|can|gonna)|'ll)\ (?:\w+ly\ |not\ |soon\ |still\ |well\ |now\ |then\ )*{_MOVE_VERB}\b",
    rf"\b(?:(?:un)?likely|expected|poised|set|going|about|bound|ready|primed|due|projected|forecast|predicted|sure|certain)\ to\ {_MOVE_VERB}\b",
    rf"\b(?:(?:due|poised|primed|set|ripe|ready|headed|heading|brace|prepare)\ for|expects?|anticipates?|predicts?|odds\ favou?r)\ (?:\w+\ ){{0,2}}{_MOVE_NOUN}\b",
    rf"\b{_MOVE_NOUN}\b.{{0,30}}\b(?:is|are|looks|seems)\ (?:\w+\ )?(?:likely|imminent|coming|expected|probable|possible|ahead|inevitable)\b",
    r"\b(?:is|are|it's)\ (?:going|headed|heading)\ (?:much\ )?(?:up|down|higher|lower|to\ [$€£]?\d)",
)
_ADVICE = re.compile("|".join(f"(?:{pattern})" for pattern in _PATTERNS), re.VERBOSE | re.MULTILINE)
# Markdown, list markers, double quotes and zero-width characters, which could split or hide a phrase.
_DECORATION = re.compile(r"[*_`#>\"“”\u00ad\u200b-\u200f\u2060]|^\W+", re.MULTILINE)


def contains_advice(text: str) -> bool:
    normalized = unicodedata.normalize("NFKC", text).casefold().replace("’", "'")
    normalized = re.sub(r"[^\S\n]+", " ", _DECORATION.sub("", normalized))
    return _ADVICE.search(normalized) is not None
