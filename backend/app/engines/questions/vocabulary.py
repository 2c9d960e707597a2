"""The English words that questions are made of, in lower case."""

from app.engines.questions.periods import COUNT_WORDS, MONTH_NAMES, WEEKDAY_NAMES

_GRAMMAR = """
    a about above across after afternoon again against ahead all already also am an and any anything are
    around as at back be been before beginning below best better between big both but by can could couple
    current currently d did do does doing done down during each early else even far few for from get getting
    give go goes going gone gonna good got had has have he here hey hi how i if in into is isn it its just
    know last late lately latest let like ll look looking looks m many me mean more morning most much my near
    nearest next no not now of off ok okay on or our out over overnight past please previous put quick re
    really recent recently right s same say see should show since so some soon start still t tell than thanks
    that the their them then there these they think this those thoughts to tonight too under up us ve versus
    very vs want was we well were what whats when where which why will with worth would yet you your
"""
_TRADING = """
    action advice analyse analysis analyze asset ath average averages bar bars bear bearish bottom bottomed
    bought bounce break breakdown breaking breakout bull bullish buy buying candle candles catalyst catalysts
    ceiling change changed chart cheap choppy close closed closing coin compare consolidating crash crashed
    crashing daily date day days direction downtrend drop dropped dump dumped dumping earnings entry
    expensive fall fallen falling floor forecast gain gained happened happening headline headlines high
    higher highs hit hold holding hour hourly hours indicator intraday invest key level levels line long lose
    loss lost low lower lows main major making mid min minute minutes momentum month monthly months moon move
    moved moves moving news open outlook outperforming overview pair perform performance performed period
    portfolio position prediction pressure price prices profit pump pumped pumping quarter quote rallied
    rallying range ranging reach recover report reporting reports resistance results return rise risen rising
    risky safe sell selling shares short sideways signal sold stock stop strength strong stronger summary
    support swing take tank tanked tanking term time timeframe timeframes today tomorrow top topped trade
    trading trend trending trends true underperforming uptrend value volatile volatility volume weak weaker
    week weekly weeks wild year years yesterday ytd zone zones
"""
_INDICATORS = """
    adx atr band bands bb bollinger cci channel channels cloud cross death dma dmi donchian ema exponential
    flow golden ichimoku index keltner ma macd mfi money overbought oversold parabolic psar rate relative roc
    rsi rvol sar simple sma stoch stochastic stochastics supertrend vwap
"""

# A question made only of these words names no asset. One that is also a ticker, such as NOW or KEY, counts
# as the ticker only in capitals.
QUESTION_WORDS = frozenset(
    [
        *f"{_GRAMMAR} {_TRADING} {_INDICATORS}".split(),
        *COUNT_WORDS,
        *WEEKDAY_NAMES,
        *MONTH_NAMES,
        *(name[:3] for name in MONTH_NAMES),
    ]
)

_EVERYDAY_ASSET_TEXT = """
    affirm algo amp app apt arb arm atom block cable cake carnival carr cat cl cop cor cost dash dd de deck
    dot ed el etc ew fang fast fe hood hubs hum ice ip keys len lin link luv met mo mosaic ms mu net op
    optimism path peg pep ph pins pm progressive quant race render riot ripple rut sand sap se shell shop
    snap snow spot stellar strategy tao target team tel travelers vet wat waters yum zoom
"""
# Tickers and names that are also ordinary words or abbreviations. In lower case they count as the asset only
# where a question puts its asset.
EVERYDAY_ASSET_WORDS = frozenset(_EVERYDAY_ASSET_TEXT.split())
