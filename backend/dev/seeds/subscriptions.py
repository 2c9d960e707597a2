from datetime import timedelta

from app.core.runtime import Context
from app.features.billing.catalog import PRO_MONTHLY
from app.features.billing.schemas import Receipt
from app.features.billing.service import submit_receipt
from app.providers.receipts.protocol import Store
from dev.seeds.users import SeedUsers
from dev.stand_ins.receipts import build_fake_receipt


def seed_subscriptions(context: Context, users: SeedUsers) -> None:
    receipt = build_fake_receipt(PRO_MONTHLY.id, users.pro.id, context.now - timedelta(days=12))
    submit_receipt(
        context, users.pro, Receipt(store=Store.APP_STORE, product_id=PRO_MONTHLY.id, receipt=receipt)
    )
