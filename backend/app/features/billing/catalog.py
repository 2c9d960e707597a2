"""The products on sale. Both stores use these ids and set the prices."""

from app.features.accounts.tiers import TIER_LIMITS, Tier
from app.features.billing.schemas import Catalog, Product
from app.providers.receipts.protocol import ProductKind

PRO_MONTHLY = Product(
    id="pro_monthly", kind=ProductKind.SUBSCRIPTION, report_count=TIER_LIMITS[Tier.PRO].monthly_report_count
)
REPORT_PACK = Product(id="reports_10", kind=ProductKind.PACK, report_count=10)

CATALOG = Catalog(products=[PRO_MONTHLY, REPORT_PACK], pro_limits=TIER_LIMITS[Tier.PRO])
PRODUCTS_BY_ID = {product.id: product for product in CATALOG.products}
