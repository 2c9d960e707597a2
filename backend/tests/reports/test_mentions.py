import pytest

from app.data.assets import list_assets, resolve_asset
from app.engines.questions.mentions import find_mentions


def list_symbols(question):
    return [mention.asset.symbol for mention in find_mentions(question, resolve_asset)]


@pytest.mark.parametrize(
    ("question", "symbol"),
    [
        ("Where are the key levels on NVDA before earnings?", "NVDA"),
        ("nvda trend", "NVDA"),
        ("How volatile is gold?", "XAUUSD"),
        ("Is the S&P 500 going up?", "SPX"),
        ("eur/usd on the hourly", "EURUSD"),
        ("Is it time to short the euro?", "EURUSD"),
        ("EUR USD levels", "EURUSD"),
        ("What's Apple's RSI?", "AAPL"),
        ("Any news on McDonald’s?", "MCD"),
        ("How is AT&T doing?", "T"),
        ("BRK.B support", "BRK.B"),
        ("Is bitcoin cash up?", "BCHUSDT"),
        ("When does Best Buy report?", "BBY"),
        ("When does Target report?", "TGT"),
        ("what about cat?", "CAT"),
        ("How has 3M done?", "MMM"),
        ("$ALL levels", "ALL"),
        ("What is the trend on NOW?", "NOW"),
        ("How volatile is ON?", "ON"),
        ("IT earnings", "IT"),
        ("Levels for A", "A"),
        ("ALL", "ALL"),
        ("dow levels", "DJI"),
        ("DOW levels", "DOW"),
        ("Is IT a good time to look at ALL the levels ON Tesla NOW?", "TSLA"),
        ("IS IT ALL OVER FOR NVDA NOW", "NVDA"),
        ("What is the CCI on MSFT?", "MSFT"),
        ("Is the price target near for AMD?", "AMD"),
        ("Is AAPL the best buy?", "AAPL"),
        ("Show the graph of SPY on the 3m chart", "SPY"),
    ],
)
def test_question_names_one_asset(question, symbol):
    assert list_symbols(question) == [symbol]


@pytest.mark.parametrize(
    "question",
    [
        "Is it a good time to buy now?",
        "Should I buy NOW?",
        "What are all the key levels on it?",
        "A quick look at the trend",
        "IS IT ON A LOW NOW?",
        "Isn't it near support?",
        "What's the price target?",
        "and the CCI?",
        "How does my team spot a fast move?",
        "",
    ],
)
def test_everyday_words_are_not_assets(question):
    assert list_symbols(question) == []


def test_assets_are_listed_in_order():
    assert list_symbols("Compare silver and gold") == ["XAGUSD", "XAUUSD"]


def test_every_asset_is_found_by_its_symbol():
    assert [
        asset for asset in list_assets() if list_symbols(f"Levels on {asset.symbol}?") != [asset.symbol]
    ] == []


def test_every_asset_is_found_by_its_name():
    assert [
        asset for asset in list_assets() if list_symbols(f"Levels on {asset.name}?") != [asset.symbol]
    ] == []
