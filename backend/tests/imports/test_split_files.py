"""Any overlapping parts of a file, imported in any order, give the journal of the whole file."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.features.accounts.tiers import Tier
from tests.imports.support import export_rows, import_file

DAYS = range(13, 18)
FILLS = st.lists(
    st.tuples(
        st.sampled_from(DAYS),
        st.sampled_from(["09:30:00", "10:00:00"]),
        st.sampled_from(["KO", "PFE"]),
        st.sampled_from(["Buy", "Sell", "Sell Short"]),
        st.sampled_from([10, 20]),
        st.sampled_from(["60.00", "61.50"]),
    ),
    min_size=4,
    max_size=20,
).map(lambda fills: sorted(fills, key=lambda fill: fill[:2]))
DAY_RANGES = st.tuples(st.sampled_from(DAYS), st.sampled_from(DAYS)).map(sorted)


def format_schwab_file(fills):
    """Newest first, with no times and no ids."""
    rows = [
        f"04/{day}/2026,{side},{symbol},,{qty},${price},$0.10," for day, _, symbol, side, qty, price in fills
    ]
    return "\n".join(["Date,Action,Symbol,Description,Quantity,Price,Fees & Comm,Amount", *reversed(rows)])


def format_generic_file(fills):
    rows = [
        f"2026-04-{day} {time},{symbol},{side},{qty},{price}" for day, time, symbol, side, qty, price in fills
    ]
    return "\n".join(["Time,Symbol,Side,Quantity,Price", *rows])


@pytest.mark.parametrize("format_file", [format_schwab_file, format_generic_file])
@settings(max_examples=12)
@given(fills=FILLS, extra_ranges=st.lists(DAY_RANGES, max_size=2), cut=st.sampled_from(DAYS), data=st.data())
def test_parts_give_the_same_journal_as_the_whole_file(
    create_client, create_user, run_jobs, format_file, fills, extra_ranges, cut, data
):
    whole_client, parts_client = (create_client(create_user(tier=Tier.PRO)) for _ in range(2))
    import_file(whole_client, run_jobs, format_file(fills))

    for first_day, last_day in data.draw(
        st.permutations([(DAYS[0], cut), (cut + 1, DAYS[-1]), *extra_ranges])
    ):
        if part := [fill for fill in fills if first_day <= fill[0] <= last_day]:
            import_file(parts_client, run_jobs, format_file(part))

    assert sorted(map(str, export_rows(parts_client))) == sorted(map(str, export_rows(whole_client)))
