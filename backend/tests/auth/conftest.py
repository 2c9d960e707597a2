import pytest

from tests.auth.registration import register_client


@pytest.fixture
def new_client(create_client):
    """A client that has just registered as trader@example.com."""
    return register_client(create_client)
