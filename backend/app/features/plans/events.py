from app.core.events import Event
from app.features.accounts.models import User

# The user had no plan, and now has a default one.
FIRST_PLAN_SAVED: Event[User] = Event()
