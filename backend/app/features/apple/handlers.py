from app.core.runtime import Context
from app.features.accounts.events import ACCOUNT_DELETING
from app.features.accounts.models import User
from app.features.apple.service import detach_grants


@ACCOUNT_DELETING.subscribe
def detach_grants_of_deleted_user(context: Context, user: User) -> None:
    detach_grants(context, user.id)
