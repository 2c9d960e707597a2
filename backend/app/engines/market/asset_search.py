"""Finds assets by symbol, name or alias."""

import difflib
import re
import unicodedata
from collections.abc import Sequence

from app.engines.market.types import Asset

_MIN_SIMILARITY = 0.72


def normalize_term(text: str) -> str:
    """Return the letters and digits of `text` in upper case, so that "eur/usd" equals "EURUSD"."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text))).upper()


class AssetIndex:
    """Among equally good matches, the asset that comes first in `assets` wins."""

    def __init__(self, assets: Sequence[Asset]) -> None:
        self._assets_by_symbol = {normalize_term(asset.symbol): asset for asset in assets}
        self._assets_by_name: dict[str, Asset] = {}
        self._word_suffixes: list[tuple[str, Asset]] = []
        for asset in assets:
            for name in (asset.name, *asset.aliases):
                self._assets_by_name.setdefault(normalize_term(name), asset)
            for separator in re.finditer(r"[ -]", asset.name):
                self._word_suffixes.append((normalize_term(asset.name[separator.end() :]), asset))

    def find_by_symbol(self, symbol: str) -> Asset | None:
        return self._assets_by_symbol.get(normalize_term(symbol))

    def find_by_term(self, text: str) -> Asset | None:
        return self.find_by_symbol(text) or self._assets_by_name.get(normalize_term(text))

    def search(self, query: str, limit: int) -> list[Asset]:
        """Rank exact matches, then prefixes of symbols, names and later words. Without any, allow typos."""
        term = normalize_term(query)
        if not term:
            return []
        entries = [*self._assets_by_symbol.items(), *self._assets_by_name.items(), *self._word_suffixes]
        matches = [asset for key, asset in entries if key == term]
        matches += [asset for key, asset in entries if key.startswith(term)]
        return list(dict.fromkeys(matches or self._find_similar(term, limit)))[:limit]

    def _find_similar(self, term: str, limit: int) -> list[Asset]:
        assets_by_key = self._assets_by_name | self._assets_by_symbol
        keys = difflib.get_close_matches(term, assets_by_key, limit, _MIN_SIMILARITY)
        return [assets_by_key[key] for key in keys]
