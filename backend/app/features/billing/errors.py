from app.core.errors import ApiError


class InvalidReceiptError(ApiError):
    status_code = 422
    code = "invalidReceipt"


class ForeignPurchaseError(ApiError):
    status_code = 409
    code = "purchaseOfAnotherAccount"


class BillingUnavailableError(ApiError):
    status_code = 503
    code = "billingUnavailable"
