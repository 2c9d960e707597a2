"""The state and the HTTP server that both simulated stores share."""

from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from itertools import count
from uuid import UUID

from tests.support.loopback import LoopbackServer, Reply

APP_ID = "app.evenkeel"
PRO = "pro_monthly"
PACK = "reports_10"
PERIOD = timedelta(days=30)
GRACE_PERIOD = timedelta(days=16)

_ID_SEQUENCE = count(2_000_000_000)


def create_id():
    return str(next(_ID_SEQUENCE))


@dataclass
class StorePurchase:
    id: str
    product_id: str
    account_id: UUID | None
    expires_at: datetime
    payment_ids: list[str]
    # One of active, pending, grace, onHold, expired and revoked.
    state: str = "active"
    will_renew: bool = True
    is_test: bool = False
    is_acknowledged: bool = False
    replaced_id: str | None = None
    refunded_fractions: dict[str, float] = field(default_factory=dict)

    def renew(self):
        self.state = "active"
        self.expires_at += PERIOD
        self.payment_ids.append(create_id())

    def fail_renewal(self):
        self.state = "grace"

    def refund(self, fraction=1):
        """Refund the latest payment and revoke the purchase."""
        self.state = "revoked"
        self.refunded_fractions[self.payment_ids[-1]] = fraction


class SimulatedStore:
    """A subclass implements `create_client`, `build_receipt`, `build_notification` and `handle_request`."""

    def __init__(self, clock):
        self.clock = clock
        self.purchases = {}
        self.is_failing = False

    def sell(self, user, product_id, **fields):
        purchase_id = create_id()
        expires_at = self.clock.now + PERIOD
        account_id = user.id if user else None
        purchase = StorePurchase(purchase_id, product_id, account_id, expires_at, [purchase_id], **fields)
        self.purchases[purchase_id] = purchase
        return purchase

    def build_submission(self, purchase):
        return {"store": self.name, "productId": purchase.product_id, "receipt": self.build_receipt(purchase)}


class StoreServer(LoopbackServer):
    """Routes by the first path segment, which is a store's name."""

    def __init__(self):
        super().__init__()
        self.stores_by_name = {}

    def answer_request(self, request):
        _, name, path = request.path.split("/", 2)
        store = self.stores_by_name[name]
        if store.is_failing:
            return Reply({}, 503)
        status_code, body = store.handle_request(replace(request, path=path))
        return Reply(body, status_code)
