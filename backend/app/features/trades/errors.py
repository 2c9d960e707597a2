from app.core.errors import ApiError


class TradeNotEditableError(ApiError):
    """The figures of an imported trade come from its source, and only an open manual trade takes fills."""

    status_code = 409
    code = "tradeNotEditable"
