"""Merges the pages of a long window, so that the cost of storing it grows linearly.

Most venues list a window newest first, and storing a page derives every later trade again.
"""

from collections.abc import Iterable, Iterator

from app.engines.positions.types import Activity
from app.providers.brokers.protocol import SyncPage

# A batch is complete once it holds this share of the fills before it.
_BATCH_GROWTH = 0.5


def batch_pages(pages: Iterable[SyncPage]) -> Iterator[SyncPage]:
    """Yield merged pages. It never reads ahead, so the cursor matches each one that it yields."""
    batch: list[SyncPage] = []
    earlier_fill_count = 0
    progress = 0.0
    for page in pages:
        batch.append(page)
        fill_count = sum(len(each.activity.fills) for each in batch)
        # Progress changes at the end of a window.
        has_progressed = page.progress != progress
        if has_progressed or fill_count >= earlier_fill_count * _BATCH_GROWTH:
            yield _merge_pages(batch)
            earlier_fill_count = 0 if has_progressed else earlier_fill_count + fill_count
            batch, progress = [], page.progress
    if batch:
        yield _merge_pages(batch)


def _merge_pages(pages: list[SyncPage]) -> SyncPage:
    activity = Activity()
    for page in pages:
        activity.fills += page.activity.fills
        activity.fundings += page.activity.fundings
        activity.splits += page.activity.splits
        activity.stops += page.activity.stops
    return SyncPage(activity, pages[-1].progress)
