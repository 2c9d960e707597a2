from app.providers.receipts.protocol import ReceiptVerifier


def create_receipt_verifier() -> ReceiptVerifier:
    raise NotImplementedError
