from decimal import Decimal

import pytest

from app.engines.rules.catalog import RULE_DEFINITIONS
from app.engines.rules.definition import Measure
from app.engines.rules.verdict import Reason, check_at_least, check_at_most
from app.engines.rules.wording import REASON_TEXTS, describe_rule, describe_verdict, format_measure


@pytest.mark.parametrize(
    ("key", "params", "currency", "expected"),
    [
        ("maxRiskPerTrade", {"value": 0.5}, "USD", "Risk at most 0.5% on one trade"),
        ("dailyLossLimit", {"unit": "amount", "value": 1000}, "EUR", "Stop for the day after losing €1,000"),
        (
            "dailyLossLimit",
            {"unit": "amount", "value": 20.5},
            "CHF",
            "Stop for the day after losing 20.50 CHF",
        ),
        ("cooldownAfterLoss", {"minutes": 100}, "USD", "Wait 100 min after a losing trade"),
        ("tradingDays", {"days": [5, 2]}, "USD", "Enter only on Tue, Fri"),
        ("exitCutoffTime", {"cutoff": "15:30"}, "USD", "Close every trade by 15:30 in New York"),
    ],
)
def test_rule_reads_as_a_sentence(key, params, currency, expected):
    definition = RULE_DEFINITIONS[key]

    assert describe_rule(definition, definition.parse_parameters(params), currency) == expected


def test_evidence_names_the_measured_value_and_the_limit():
    verdict = check_at_most(Decimal("312.5"), Decimal(250))

    assert (
        describe_verdict(RULE_DEFINITIONS["maxRiskPerTrade"], verdict, "USD")
        == "$312.50 at risk; the limit is $250"
    )


def test_narrow_breach_does_not_read_as_the_limit():
    verdict = check_at_least(Decimal("-1.2004"), Decimal("-1.2"))

    assert describe_verdict(RULE_DEFINITIONS["maxLossRMultiple"], verdict, "USD") == (
        "Closed at −1.2004R; the limit is −1.2R"
    )


def test_every_reason_has_a_text():
    assert set(REASON_TEXTS) == set(Reason)


@pytest.mark.parametrize(
    ("value", "measure", "currency", "expected"),
    [
        ("-3871.46", Measure.MONEY, "USD", "−$3,871.46"),
        ("-20", Measure.MONEY, "CHF", "−20 CHF"),
        ("-0.001", Measure.MONEY, "USD", "$0"),
        ("-0.001", Measure.NUMBER, "USD", "0"),
    ],
)
def test_minus_sign_leads_a_negative_value(value, measure, currency, expected):
    assert format_measure(Decimal(value), measure, currency) == expected
