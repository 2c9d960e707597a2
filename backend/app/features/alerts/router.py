from uuid import UUID

from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.alerts import service
from app.features.alerts.schemas import AlertCreate, AlertOverview, AlertUpdate
from app.features.auth.dependencies import CurrentUser

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("")
def get_alerts(context: RequestContext, user: CurrentUser) -> AlertOverview:
    return service.describe_alerts(context, user)


@router.post("", status_code=201)
def create_alert(context: RequestContext, user: CurrentUser, request: AlertCreate) -> AlertOverview:
    service.create_alert(context, user, request)
    return service.describe_alerts(context, user)


@router.patch("/{alert_id}", status_code=204)
def update_alert(context: RequestContext, user: CurrentUser, alert_id: UUID, update: AlertUpdate) -> None:
    service.update_alert(context, user, alert_id, update)


@router.delete("/{alert_id}", status_code=204)
def delete_alert(context: RequestContext, user: CurrentUser, alert_id: UUID) -> None:
    service.delete_alert(context, user, alert_id)
