from app.engines.positions.types import Activity
from app.features.connections.batching import batch_pages
from app.providers.brokers.protocol import SyncPage


def build_pages(progress_values):
    """Each page holds its own index in place of a fill."""
    return [SyncPage(Activity(fills=[index]), progress) for index, progress in enumerate(progress_values)]


def test_long_window_is_stored_whole_in_few_batches():
    batches = list(batch_pages(build_pages([0] * 1000)))

    assert [fill for batch in batches for fill in batch.activity.fills] == list(range(1000))
    assert len(batches) < 20


def test_end_of_a_window_ends_a_batch():
    batches = list(batch_pages(build_pages([0] * 10 + [0.5, 0.5])))

    assert [batch.activity.fills for batch in batches[-2:]] == [[8, 9, 10], [11]]


def test_batch_is_yielded_before_the_next_page_is_fetched():
    pages = iter(build_pages([0] * 10))

    first_batch = next(batch_pages(pages))

    assert (first_batch.activity.fills, next(pages).activity.fills) == ([0], [1])
