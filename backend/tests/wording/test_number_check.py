from decimal import Decimal

import pytest

from app.engines.wording.number_check import find_unsupported_numbers

FACTS = ["Resistance at 192.00 held 3 times.", "The price is 96,310.50, down 2.4%."]


@pytest.mark.parametrize(
    "text", ["It held 192.", "It held three times.", "It is at 96310.5.", "It fell 2.4%, to 96,310.50."]
)
def test_numbers_of_the_facts_are_supported(text):
    assert find_unsupported_numbers(text, FACTS) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [("It held 193.", "193"), ("It held four times.", "4"), ("It fell 24%.", "24"), ("Near 192k.", "192000")],
)
def test_other_numbers_are_reported(text, expected):
    assert find_unsupported_numbers(text, FACTS) == [Decimal(expected)]
