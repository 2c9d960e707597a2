"""The common names of each column of a trade table."""

from collections.abc import Mapping

from app.engines.importers.columns import normalize_name
from app.engines.importers.types import ColumnRole

# Earlier names win. "Price2" is the second of two columns called "Price".
_NAMES_BY_ROLE = {
    ColumnRole.SYMBOL: (
        "Symbol, Symb, Ticker, Ticker Symbol, Stock Symbol, Instrument, Pair, Trading Pair, Currency Pair,"
        " Contract, Market, Asset, Security, Stock, Item, Coin, Product, Symbole, Símbolo, Code, ISIN,"
        " Contract Name, Instrument Name, Security Name"
    ),
    ColumnRole.SIDE: (
        "Side, Buy/Sell, B/S, Direction, Long/Short, Action, Trade Side, Transaction Type, Trade Type,"
        " Type, Position, Transaction, Operation, Activity, Seite, Sens, Lado, Tipo, Dir"
    ),
    ColumnRole.QUANTITY: (
        "Filled Qty, Filled Quantity, Executed Qty, Exec Qty, Fill Qty, Quantity, Qty, Shares,"
        " No. of Shares, Number of Shares, Size, Position Size, Units, Contracts, Lots, Lot Size, Volume,"
        " Filled, Menge, Anzahl, Stück, Quantité, Cantidad, Quantidade, Amount, Sz"
    ),
    ColumnRole.PRICE: (
        "Entry Price, Entry, Avg Entry Price, Avg Entry, Open Price, Opening Price, Open Rate, Fill Price,"
        " Filled Price, Avg Fill Price, Filled Avg Price, Avg Filled Price, Average Fill Price, Exec Price,"
        " Execution Price, Executed Price, Avg Price, Average Price, Trade Price, Price, Price per Share,"
        " Share Price, Unit Price, Buy Price, Preis, Kurs, Prix, Precio, Preço, Price/Share, Px"
    ),
    ColumnRole.DATE: (
        "Opened At, Entry Date, Open Date, Date Opened, Buy Date, Opening Date, Entry Date/Time,"
        " Date/Time, Trade Date, Execution Date, Transaction Date, Date, Executed At, Filled At, Timestamp,"
        " T/D, Datum, Fecha, Data, Entry Time, Open Time, Opening Time, Opened, Execution Time, Exec Time,"
        " Fill Time, Filled Time, Trade Time, Time, Created At, Open"
    ),
    ColumnRole.TIME: (
        "Entry Time, Open Time, Opening Time, Execution Time, Exec Time, Fill Time, Trade Time, Time,"
        " Uhrzeit, Heure, Hora"
    ),
    ColumnRole.EXIT_PRICE: (
        "Exit Price, Exit, Avg Exit Price, Avg Exit, Close Price, Closing Price, Close Rate, Sell Price,"
        " Price2"
    ),
    ColumnRole.EXIT_DATE: (
        "Closed At, Exit Date, Close Date, Date Closed, Sell Date, Closing Date, Exit Date/Time,"
        " Exit Time, Close Time, Closing Time, Closed, Time2, Close"
    ),
    ColumnRole.EXIT_TIME: "Exit Time, Close Time, Closing Time",
    ColumnRole.COMMISSION: (
        "Commission, Commissions, Comm, Commissions & Fees, Commission & Fees, Commissions and Fees,"
        " Fees & Commissions, Brokerage, Provision, Comisión"
    ),
    ColumnRole.FEES: "Fees, Fee, Total Fees, Trading Fee, Comm/Fee, Costs, Charges, Gebühren, Frais",
    ColumnRole.SWAP: "Swap, Swaps",
    ColumnRole.PNL: (
        "Net PnL, Net P&L, Net Profit, Realized PnL, Realized P&L, Realised P&L, PnL, P&L, Profit/Loss,"
        " Profit, Gain/Loss, Gross PnL, Gross P&L"
    ),
    ColumnRole.STOP: "Stop, Stop Loss, SL, Initial Stop",
    ColumnRole.TARGET: "Target, Take Profit, TP, Profit Target",
    ColumnRole.CURRENCY: "Currency, CCY, Währung, Devise, Moneda",
    ColumnRole.MULTIPLIER: "Multiplier, Point Value, Contract Size",
    ColumnRole.ACCOUNT: "Account, Account ID, Account Number, Account Name",
    ColumnRole.ID: "External ID, Execution ID, Exec ID, Fill ID, Trade ID, Transaction ID, Ticket",
}
# Fees that a table lists beside its commission.
OTHER_FEE_NAMES = (
    "SEC",
    "SEC Fee",
    "TAF",
    "NSCC",
    "ECN Fee",
    "Trans Fee",
    "Transaction Fee",
    "Reg Fee",
    "Misc Fees",
    "Exchange Fee",
    "Clearing Fee",
    "Stamp Duty",
)
_NORMALIZED_NAMES = {
    role: list(map(normalize_name, names.split(","))) for role, names in _NAMES_BY_ROLE.items()
}


def match_column_roles(indexes: Mapping[str, int]) -> dict[ColumnRole, int]:
    """Return the column of each role that `indexes` names. A column takes one role at most."""
    columns: dict[ColumnRole, int] = {}
    for role, names in _NORMALIZED_NAMES.items():
        candidates = (indexes[name] for name in names if name in indexes)
        if (
            index := next((index for index in candidates if index not in columns.values()), None)
        ) is not None:
            columns[role] = index
    return columns
