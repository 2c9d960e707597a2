from app.core.events import Event
from app.features.connections.models import Connection

# Emitted before the row is deleted together with its trades.
CONNECTION_DELETING: Event[Connection] = Event()
