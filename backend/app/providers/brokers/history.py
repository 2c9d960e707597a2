"""How far back each venue serves fills, a day short of its stated limit. Other venues keep everything."""

from datetime import timedelta

# Futures only; spot has no limit.
BINANCE_DEPTH = timedelta(days=89)
BYBIT_DEPTH = timedelta(days=729)
OKX_DEPTH = timedelta(days=89)
IBKR_DEPTH = timedelta(days=4 * 365)
