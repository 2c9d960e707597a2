"""Finds numbers that a text states and its facts do not."""

import re
from collections.abc import Iterable
from decimal import Decimal

# "One" is omitted because it is mostly a pronoun.
_NUMBER_WORDS = {
    "two": 2, "twice": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9,
    "ten": 10, "eleven": 11, "twelve": 12, "thirteen": 13, "fourteen": 14, "fifteen": 15, "sixteen": 16,
    "seventeen": 17, "eighteen": 18, "nineteen": 19, "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50,
    "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90, "hundred": 100, "thousand": 10**3,
    "million": 10**6, "billion": 10**9,
}  # fmt: skip
_NUMBER = re.compile(
    rf"(?P<digits>\d+(?:,\d{{3}}(?!\d))*(?:\.\d+)?)(?P<thousands>k\b)?|\b(?P<word>{'|'.join(_NUMBER_WORDS)})\b"
)


def find_unsupported_numbers(text: str, facts: Iterable[str]) -> list[Decimal]:
    """Return the numbers of `text` whose magnitude is in none of `facts`. "192" equals "192.00"."""
    supported = {number for fact in facts for number in _extract_numbers(fact)}
    return [number for number in _extract_numbers(text) if number not in supported]


def _extract_numbers(text: str) -> list[Decimal]:
    return [
        Decimal(_NUMBER_WORDS[match["word"]])
        if match["word"]
        else Decimal(match["digits"].replace(",", "")) * (1000 if match["thousands"] else 1)
        for match in _NUMBER.finditer(text.casefold())
    ]
