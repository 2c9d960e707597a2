from dataclasses import dataclass

from app.providers.apple_identity.protocol import AppleIdentity
from app.providers.brokers.protocol import BrokerRegistry
from app.providers.email.protocol import EmailSender
from app.providers.language_model.protocol import LanguageModel
from app.providers.market_feed.protocol import MarketFeed
from app.providers.receipts.protocol import ReceiptVerifier


@dataclass(frozen=True)
class Providers:
    """The external services that an entry point hands in. `None` means that the operator configured none."""

    apple_identity: AppleIdentity | None
    brokers: BrokerRegistry
    email_sender: EmailSender
    language_model: LanguageModel | None
    market_feed: MarketFeed | None
    receipt_verifier: ReceiptVerifier
