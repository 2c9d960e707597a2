"""A damaged file gives trades, invalid rows or a stated refusal, and never another exception."""

import re
from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from app.engines.importers.errors import ImportFileError
from app.engines.importers.reconciliation import compare_pnl
from app.engines.positions.grouping import group_activity
from tests.imports.support import CASES_DIRECTORY, parse_text

PATHS = sorted([*CASES_DIRECTORY.glob("[0-9]*"), *(CASES_DIRECTORY.parent / "files").iterdir()])
TEXTS = [path.read_text("utf-16" if "utf16" in path.name else "utf-8") for path in PATHS]
REPLACEMENTS = [
    "",
    "0",
    "-1",
    "x",
    "1e-99",
    "999999999999999",
    "99:99",
    "2026-02-30",
    "\n",
    ",",
    "Total",
    "²",
]


@settings(max_examples=600)
@given(
    text=st.sampled_from(TEXTS),
    edits=st.lists(st.tuples(st.integers(0, 9999), st.sampled_from(REPLACEMENTS)), min_size=1, max_size=4),
)
def test_every_row_of_a_damaged_file_has_one_outcome_at_most(text, edits):
    tokens = re.split(r'([,;\n"<>])', text)
    for index, replacement in edits:
        tokens[index % len(tokens)] = replacement

    with suppress(ImportFileError):
        parsed = parse_text("".join(tokens))
        group_activity(parsed.activity)
        compare_pnl(parsed)

        assert len(parsed.skipped_rows) + len(parsed.invalid_rows) <= parsed.row_count
