"""Exports that hold no readable trades, and the export to get instead."""

from app.engines.importers.source import Header

_BINANCE_ADVICE = (
    "This is Binance’s transaction statement, a ledger without prices."
    " Export Orders → Spot or Futures → Trade History instead."
)
_DEGIRO_ADVICE = "This is DEGIRO’s account statement, a cash ledger. Export Inbox → Transactions instead."
# By the comma-separated column names that identify the export.
_ADVICE_BY_SIGNATURE = {
    "Operation,Coin,Change": _BINANCE_ADVICE,
    "txid,refid,asset,amount": (
        "This is Kraken’s ledger, which has no prices. Export Documents → Trades instead."
    ),
    "Details,Realized Equity Change,Position ID": (
        "This is eToro’s account activity, a cash ledger without prices."
        " Export the whole Account Statement as xlsx, which includes Closed Positions."
    ),
    "Position ID,Contract,Net Pos": "This report lists positions. Export Tradovate’s Fills report instead.",
    "Order id,Trade Type,Balance Change": (
        "OKX files do not state contract sizes. Connect OKX with a read-only key instead."
    ),
    "Operación,Moneda,Cambio": _BINANCE_ADVICE,
    "ISIN,FX,Saldo": _DEGIRO_ADVICE,
    "ISIN,FX,Balance": _DEGIRO_ADVICE,
    "ISIN,FX,Solde": _DEGIRO_ADVICE,
    "ISIN,Fecha valor,Saldo": _DEGIRO_ADVICE,
    "ISIN,Data Valor,Saldo": _DEGIRO_ADVICE,
    "Statement,Header,Field Name": (
        "This Interactive Brokers statement has no Trades section."
        " Export an Activity Statement for a period in which you traded."
    ),
}
_LEDGER_ADVICE = (
    "This looks like a cash ledger: it has balances but no quantities or prices."
    " Export your broker’s trade history or executions instead."
)


def find_export_advice(header: Header) -> str | None:
    for signature, advice in _ADVICE_BY_SIGNATURE.items():
        if header.has_names(*signature.split(",")):
            return advice
    has_prices = any(
        word in name for name in header.indexes for word in ("price", "qty", "quantity", "entry")
    )
    return _LEDGER_ADVICE if header.has_names("Balance", "Amount") and not has_prices else None
