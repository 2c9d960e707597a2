import pytest

from tests.scanner.scans import save_conditions
from tests.support.market import store_closes


@pytest.fixture
def store_hourly(runtime):
    """A function that stores 1h closes that end at the clock."""
    return lambda symbol, closes, **options: store_closes(runtime, symbol, "1h", closes, **options)


@pytest.fixture
def free_scanner(client):
    """A Free user's client, whose scanner lists closes above SMA 3 as long and below it as short."""
    save_conditions(client)
    return client


@pytest.fixture
def pro_scanner(pro_client):
    save_conditions(pro_client)
    return pro_client
