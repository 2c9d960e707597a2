from app.core.errors import ApiError


class ScanLimitError(ApiError):
    status_code = 402
    code = "scanLimitReached"


class ScannerNotSetUpError(ApiError):
    status_code = 409
    code = "scannerNotSetUp"
