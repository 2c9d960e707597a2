from app.core.errors import ApiError


class FileRejectedError(ApiError):
    """The file cannot be imported. `message` is worded for the user, and names the export to get instead."""

    status_code = 422
    code = "fileRejected"


class ImportStateError(ApiError):
    """The import's status, or an open question, does not allow the operation."""

    status_code = 409
    code = "importStateConflict"
