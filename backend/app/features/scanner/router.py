from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.auth.dependencies import CurrentUser
from app.features.scanner import service
from app.features.scanner.schemas import ScannerSetup, ScannerStatus, ScanResult

router = APIRouter(prefix="/scan", tags=["scan"])


@router.get("", tags=["account"])
def get_scanner_status(context: RequestContext, user: CurrentUser) -> ScannerStatus:
    """Return the last results without scanning."""
    return service.get_status(context, user)


@router.post("")
def run_scan(context: RequestContext, user: CurrentUser) -> ScanResult:
    return service.run_scan(context, user)


@router.put("/setup", status_code=204, tags=["plans", "performance", "trades"])
def save_scanner_setup(context: RequestContext, user: CurrentUser, setup: ScannerSetup) -> None:
    """Save `rules` as the scanner's plan for `direction`, and their mirror as its plan for the other."""
    service.save_setup(context, user, setup)
