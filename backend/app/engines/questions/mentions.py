"""Finds the assets that a question names, without mistaking everyday words for tickers."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from app.engines.market.types import Asset
from app.engines.questions.vocabulary import EVERYDAY_ASSET_WORDS, QUESTION_WORDS

# Returns the asset whose whole symbol, name or alias is the text, ignoring case and punctuation.
AssetResolver = Callable[[str], Asset | None]

_MAX_NAME_WORD_COUNT = 7
_WORD = re.compile(r"[^\W_]+")
# The words that surround an asset in a question: "levels on NOW", "is ALL up", "CAT earnings".
_WORD_BEFORE_ASSET = re.compile(
    "on|of|for|about|is|s|has|did|does|was|will|analy[sz]e|check|and|buy|sell|short"
)
_WORD_AFTER_ASSET = re.compile("stock|shares|coin|s|trend|levels|support|resistance|earnings|news|chart|rsi")


@dataclass(frozen=True)
class AssetMention:
    asset: Asset
    # The span of the question that names the asset.
    start: int
    end: int


def find_mentions(question: str, resolve_asset: AssetResolver) -> list[AssetMention]:
    """Return the assets of `question` in order. Everyday words count only if it names no other asset."""
    words = list(_WORD.finditer(question))
    certain: list[AssetMention] = []
    ambiguous: list[AssetMention] = []
    next_start = 0
    for index, word in enumerate(words):
        # The "s" of "what's" and the "t" of "isn't" are not tickers.
        if word.start() < next_start or re.fullmatch(r"\w['’]", question[: word.start()][-2:]):
            continue
        mention = _match_longest_name(words[index : index + _MAX_NAME_WORD_COUNT], resolve_asset)
        if mention is None:
            continue
        next_start = mention.end
        if question[: mention.start].endswith("$") or not _is_everyday_word(
            question[mention.start : mention.end]
        ):
            certain.append(mention)
        elif _is_used_as_asset([word[0] for word in words], index):
            ambiguous.append(mention)
    return certain or ambiguous


def replace_mentions(question: str, mentions: list[AssetMention]) -> str:
    """Return `question` with "it" in place of each mention."""
    for mention in reversed(mentions):
        question = f"{question[: mention.start]}it{question[mention.end :]}"
    return question


def list_unknown_words(question: str) -> list[str]:
    """Return the words that are not question vocabulary, any of which could be a misspelt asset."""
    words = _WORD.findall(question.casefold())
    return [word for word in words if word not in QUESTION_WORDS and not re.match(r"\d|[mhdw]\d", word)]


def _match_longest_name(words: list[re.Match[str]], resolve_asset: AssetResolver) -> AssetMention | None:
    question, start = words[0].string, words[0].start()
    for last_word in reversed(words):
        name = question[start : last_word.end()]
        # Only in capitals is DOW the chemicals company, and not the index.
        asset = resolve_asset("Dow Jones" if name in ("dow", "Dow") else name)
        if asset is not None and not _is_accidental_name(name, asset):
            return AssetMention(asset, start, last_word.end())
    return None


def _is_accidental_name(name: str, asset: Asset) -> bool:
    """Return whether `name` only looks like `asset`, as in "a on" (AON), "the best buy" or "3m chart"."""
    words = _WORD.findall(name.casefold())
    if len(words) == 1:
        return name == "3m"
    is_split_symbol = "".join(words) == asset.symbol.casefold()
    if is_split_symbol and not asset.is_pair:
        return "&" not in name
    return words in (["best", "buy"], ["the", "graph"]) and not name.istitle()


def _is_everyday_word(name: str) -> bool:
    word = name.casefold()
    return len(word) == 1 or word in QUESTION_WORDS or word in EVERYDAY_ASSET_WORDS


def _is_used_as_asset(words: list[str], index: int) -> bool:
    """Return whether the everyday word at `index` is placed and written as an asset would be."""
    word = words[index]
    is_question_word = len(word) == 1 or word.casefold() in QUESTION_WORDS
    if len(words) == 1:
        return word.isupper() or not is_question_word
    previous_word, _, next_word = (text.casefold() for text in ["", *words, ""][index : index + 3])
    is_in_position = bool(
        _WORD_BEFORE_ASSET.fullmatch(previous_word) or _WORD_AFTER_ASSET.fullmatch(next_word)
    )
    # Capitals mean nothing in a question that is all capitals, or on the article that starts a sentence.
    is_capitalized = word.isupper() and not "".join(words).isupper() and (index, word) != (0, "A")
    if not is_question_word:
        return is_capitalized or is_in_position
    is_emphasis = previous_word in ("buy", "sell", "short") and word in ("NOW", "IT", "ALL")
    return is_capitalized and is_in_position and not is_emphasis
