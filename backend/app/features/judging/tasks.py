from uuid import UUID

from app.core.job_handlers import handle_job
from app.core.runtime import Runtime
from app.features.judging import late_data


@handle_job(late_data.JUDGE_AGAIN)
def judge_again(runtime: Runtime, user_id: str, trade_id: str) -> None:
    """A lost run leaves the results open, and out of the score, until the trades are next judged."""
    with runtime.open_context() as context:
        late_data.judge_from_trade(context, UUID(user_id), UUID(trade_id))
