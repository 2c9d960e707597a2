from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from app.core.runtime import Context
from app.features.credits.service import get_credit_balance
from app.features.reports.generation import draft_report, finish_report
from app.features.reports.lifecycle import submit_report
from app.features.reports.models import Report
from dev.seeds.users import SeedUsers

_QUESTIONS = (
    "How has the S&P 500 done this year?",
    "What is the RSI of bitcoin on the hourly?",
    "and on the daily?",
    "How volatile is gold?",
    "Is EUR/USD trending?",
    "Where are the key levels on NVDA before earnings?",
)


def seed_reports(context: Context, users: SeedUsers) -> None:
    """Answer `_QUESTIONS` for the Pro login from the simulated market, as the worker would."""
    if context.runtime.providers.market_feed is None:
        return
    # The reports are finished here, so the jobs that submitting them enqueues are discarded.
    context = replace(context, commit_callbacks=[])
    for index, question in enumerate(_QUESTIONS[: get_credit_balance(context, users.pro).total]):
        report = Report(
            id=uuid4(),
            user_id=users.pro.id,
            created_at=context.now - timedelta(seconds=20 * (len(_QUESTIONS) - index)),
            question=question,
            requested_symbol="",
            has_image=False,
        )
        submit_report(context, users.pro, report)
        context.session.add(report)
        draft = draft_report(context, report, None)
        finish_report(context, report, draft, draft.facts_only_answer)
