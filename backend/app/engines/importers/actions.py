"""Reads what a row does: buy or sell, open or close, or something that is not a trade."""

import re
from collections.abc import Sequence

from app.engines.importers.columns import Column, Mask, choose_values, map_columns, match_column
from app.engines.importers.table import Table
from app.engines.importers.types import SkipReason
from app.engines.positions.types import ONE, PositionEffect

# In order of precedence: "close long" sells and "cover short" buys.
_SIGN_PATTERNS = [
    (re.compile(pattern, re.IGNORECASE), sign)
    for pattern, sign in (
        (r"^(close|exit)[ _]long", -ONE),
        (r"^(close|exit)[ _]short|cover", ONE),
        (r"sell|sold|sale|^(s|ss|sld|sto|stc|verkauf|verkoop|vente|venta|venda|vendita)$", -ONE),
        (r"buy|bought|purchase|^(b|bc|bot|bto|btc|kauf|koop|achat|compra|acquisto)$", ONE),
        (r"short|^courte?$", -ONE),
        (r"long|^l$", ONE),
    )
]
_EFFECT_PATTERNS = [
    (re.compile(pattern, re.IGNORECASE), effect)
    for pattern, effect in (
        (r"clos(e|ing)\b|cover|^(exit|sortie|stc|btc)\b", PositionEffect.CLOSE),
        (r"open(ing)?\b|short|^(entry|entrée|bto|sto|ss)\b", PositionEffect.OPEN),
    )
]
_SKIP_PATTERNS = [
    (re.compile(pattern, re.IGNORECASE), reason)
    for pattern, reason in (
        (r"div|cap gain|in lieu|staking|reward|income", SkipReason.DIVIDEND),
        (r"interest|^int$|^slip$|lending", SkipReason.INTEREST),
        (r"forex|currency conv", SkipReason.CURRENCY_CONVERSION),
        (r"fee|tax|^gold$|adjustment|rebate", SkipReason.ACCOUNT_FEE),
        (r"split|merger|spin|name change|redemption|distribution|conversion", SkipReason.CORPORATE_ACTION),
        (
            r"transfer|deposit|withdraw|wire|journal|moneylink|balance|credit|send|receive|^(ach|rtp)$",
            SkipReason.TRANSFER,
        ),
        (r"cancel|reject|expired", SkipReason.NOT_FILLED),
    )
]


def _find_value(patterns: Sequence[tuple[re.Pattern[str], object]], text: str) -> object:
    return next((value for pattern, value in patterns if pattern.search(text)), None)


def parse_signs(table: Table, texts: Column) -> Column:
    """Return 1 for a buy or a long, and -1 for a sell or a short. Any other text rejects its row."""
    signs = map_columns(lambda text: _find_value(_SIGN_PATTERNS, text), texts)
    is_unknown = ~signs.astype(bool)
    table.reject_cells(is_unknown, "side", texts, "is neither buy nor sell")
    return choose_values(is_unknown, ONE, signs)


def read_signed_quantities(table: Table, side_texts: Column, *quantity_names: str) -> Column:
    signs = parse_signs(table, side_texts)
    quantities: Column = signs * abs(table.read_numbers("quantity", *quantity_names))
    return quantities


def match_trade_actions(texts: Column) -> Mask:
    return map_columns(lambda text: _find_value(_SIGN_PATTERNS, text), texts).astype(bool)


def parse_effects(texts: Column, is_sale_closing: bool = False) -> Column:
    """Return what `texts` prove. `is_sale_closing` holds where the broker spells a short sale differently."""
    effects = map_columns(lambda text: _find_value(_EFFECT_PATTERNS, text.replace("_", " ")), texts)
    is_plain_sale = match_column(texts, "sell|sold") & is_sale_closing
    defaults = choose_values(is_plain_sale, PositionEffect.CLOSE, PositionEffect.UNKNOWN)
    return choose_values(effects.astype(bool), effects, defaults)


def skip_other_activity(table: Table, mask: Mask, actions: Column, prices: Column) -> None:
    """Skip the rows of `mask` by the reason that their action shows.

    An empty action, or an unknown one with a price, may be a trade, so its row is rejected.
    """
    reasons = map_columns(lambda text: _find_value(_SKIP_PATTERNS, text), actions)
    for _, reason in _SKIP_PATTERNS:
        table.skip_rows(mask & (reasons == reason), reason)
    may_be_trade = match_column(prices, "[1-9]") | (actions == "") | match_column(actions, r"^(buy|sell)\b")
    table.reject_cells(mask & may_be_trade, "action", actions, "is not a known trade")
    table.skip_rows(mask, SkipReason.OTHER)
