import os
from dataclasses import dataclass

from app.providers.receipts.app_store import AppStoreClient, AppStoreSettings
from app.providers.receipts.google_play import GooglePlayClient, GooglePlaySettings
from app.providers.receipts.protocol import ReceiptVerifier, Store, StoreClient


@dataclass(frozen=True)
class StoreReceiptVerifier:
    clients: dict[Store, StoreClient]


def create_receipt_verifier() -> ReceiptVerifier:
    """Enable each store whose app id is set, and raise if another of its settings is missing."""
    clients: dict[Store, StoreClient] = {}
    if os.environ.get("APP_STORE_BUNDLE_ID"):
        clients[Store.APP_STORE] = AppStoreClient(AppStoreSettings())
    if os.environ.get("GOOGLE_PLAY_PACKAGE_NAME"):
        clients[Store.GOOGLE_PLAY] = GooglePlayClient(GooglePlaySettings())
    return StoreReceiptVerifier(clients)
