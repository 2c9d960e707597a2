import pytest

from app.data.contracts import find_contract, is_option_symbol


@pytest.mark.parametrize(
    ("symbol", "multiplier"),
    [
        ("MESM6", 5),
        ("MNQ 06-26", 2),
        ("/ESH24", 50),
        ("CME_MINI:NQ1!", 20),
        ("M2KZ5", 5),
        ("CL=F", 1000),
        ("F.US.MESH26", 5),
    ],
)
def test_futures_spellings_resolve_to_their_contract(symbol, multiplier):
    assert find_contract(symbol).multiplier == multiplier


def test_unlisted_root_has_no_contract():
    assert find_contract("QQZZ6") is None


@pytest.mark.parametrize(
    "symbol",
    ["SPY   260417P00540000", "INTC 03/20/2026 30.00 C", "QQQ 3/20/2026 Call $500.00", "SPY 500C 3/20"],
)
def test_option_spellings_are_recognised(symbol):
    assert is_option_symbol(symbol)
