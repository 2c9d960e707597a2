"""Columns are NumPy arrays of Python objects, so that arithmetic on `Decimal` values reads elementwise."""

import re
import unicodedata
from collections.abc import Callable, Collection, Sequence
from decimal import Decimal
from functools import cache, lru_cache
from typing import Any

import numpy as np
from numpy.typing import NDArray

Column = NDArray[Any]
Mask = NDArray[np.bool_]


def build_column(values: Collection[object]) -> Column:
    return np.fromiter(values, dtype=object, count=len(values))


def map_columns(function: Callable[..., object], *columns: Column) -> Column:
    """Apply `function` to each row of `columns`, calling it once per distinct row."""
    results = map(cache(function), *(column.tolist() for column in columns))
    return np.fromiter(results, dtype=object, count=len(columns[0]))


def match_column(texts: Column, pattern: str) -> Mask:
    """Return where `pattern` occurs in `texts`, in any letter case."""
    expression = re.compile(pattern, re.IGNORECASE)
    return map_columns(lambda text: expression.search(text) is not None, texts).astype(bool)


def extract_column(texts: Column, pattern: str) -> Column:
    """Return the first group of `pattern` in each text, or "" where it does not occur."""
    expression = re.compile(pattern, re.IGNORECASE)
    return map_columns(lambda text: match[1] if (match := expression.search(text)) else "", texts)


def choose_values(mask: Mask, true_values: object, false_values: object) -> Column:
    """Return `true_values` where `mask` holds and `false_values` elsewhere. Either may be one value."""
    return np.where(mask, np.asarray(true_values, dtype=object), np.asarray(false_values, dtype=object))


def divide_columns(dividends: Column, divisors: Column, default: Decimal | None) -> Column:
    """Return the quotients, with `default` where either operand is zero."""
    pairs = zip(dividends.tolist(), divisors.tolist(), strict=True)
    return build_column(
        [dividend / divisor if dividend and divisor else default for dividend, divisor in pairs]
    )


@lru_cache(maxsize=4096)
def normalize_name(name: str) -> str:
    """Return a column name without case, accents, spaces and punctuation."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", name[:200]).casefold().replace("%", "pct"))


def index_names(header: Sequence[str]) -> dict[str, int]:
    """Return the index of each normalised name.

    "Price ($)" is also listed as "price", and the second column of a repeated name as "price2".
    """
    indexes: dict[str, int] = {}
    for index, name in enumerate(map(normalize_name, header)):
        if name:
            indexes.setdefault(f"{name}2" if name in indexes else name, index)
    for index, name in enumerate(header):
        if "%" not in name and (short_name := normalize_name(re.split("[(（]", name)[0])):
            indexes.setdefault(short_name, index)
    return indexes
