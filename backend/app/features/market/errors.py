from app.core.errors import ApiError


class AssetNotFoundError(ApiError):
    status_code = 404
    code = "assetNotFound"
