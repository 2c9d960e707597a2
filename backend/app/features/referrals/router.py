from fastapi import APIRouter

from app.core.dependencies import RequestContext
from app.features.auth.dependencies import CurrentUser
from app.features.referrals.schemas import ReferralSummary
from app.features.referrals.service import summarize_referrals

router = APIRouter(tags=["account"])


@router.get("/referrals")
def get_referrals(context: RequestContext, user: CurrentUser) -> ReferralSummary:
    return summarize_referrals(context, user)
