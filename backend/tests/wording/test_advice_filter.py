"""The sentence tables beside this file are model-labelled."""

from pathlib import Path

import pytest

from app.engines.wording.advice_filter import contains_advice


def read_sentences(file_name):
    return Path(__file__).with_name(file_name).read_text(encoding="utf-8").splitlines()


@pytest.mark.parametrize("sentence", read_sentences("advice.txt"))
def test_advice_is_detected(sentence):
    assert contains_advice(sentence)


@pytest.mark.parametrize("sentence", read_sentences("facts.txt"))
def test_fact_passes(sentence):
    assert not contains_advice(sentence)


def test_advice_is_detected_after_facts():
    assert contains_advice("Support is 178.50. The trend is up.\nBuy it.")


def test_zero_width_character_does_not_hide_advice():
    assert contains_advice("B\u200buy it.")
