"""Deleting and exporting an account that has one of everything."""

import re

from sqlalchemy import Text, cast, select, text

from app.core.database import Base
from app.features.accounts.models import User
from dev.sample_account import SAMPLE_API_KEY, SAMPLE_API_SECRET
from tests.api.support import USER_TABLES, read_user_rows

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
SECRET_COLUMN_PATTERN = re.compile("password|token|secret|digest|credential|grant|receipt")
# Foreign keys whose column is not the first of any index that covers all rows.
UNINDEXED_FOREIGN_KEYS_QUERY = """
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND NOT EXISTS (
        SELECT FROM pg_index
        WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
    )
"""


def read_database_text(runtime):
    with runtime.engine.connect() as connection:
        queries = [select(cast(table.table_valued(), Text)) for table in Base.metadata.sorted_tables]
        return "\n".join(row for query in queries for row in connection.scalars(query))


def list_ids(runtime, user):
    return set(UUID_PATTERN.findall(str(read_user_rows(runtime, user))))


def test_no_table_holds_data_of_a_deleted_account(runtime, owner, user, run_jobs):
    identifiers = list_ids(runtime, owner.user) - {str(user.id)} | {owner.user.email}

    owner.client.delete("/account").raise_for_status()
    run_jobs()

    # A payment's id is kept, so that it grants credits once. Only the fake store's ids contain the user's.
    database_text = read_database_text(runtime).replace(owner.account.receipt["receipt"], "")
    assert [identifier for identifier in identifiers if identifier in database_text] == []


def test_token_of_a_deleted_account_answers_401(owner):
    owner.client.delete("/account").raise_for_status()

    assert owner.client.get("/account").status_code == 401


def test_deletion_keeps_other_accounts(runtime, owner, stranger):
    expected_rows = read_user_rows(runtime, owner.user)

    stranger.client.delete("/account").raise_for_status()

    assert read_user_rows(runtime, owner.user) == expected_rows


def test_every_foreign_key_has_an_index(runtime):
    """Without one, a cascade scans the child table once for each deleted parent row."""
    with runtime.engine.connect() as connection:
        assert connection.scalars(text(UNINDEXED_FOREIGN_KEYS_QUERY)).all() == []


def test_export_has_every_row_of_the_user(runtime, owner):
    export = owner.client.get("/account/export").json()

    expected_counts = {name: len(rows) for name, rows in read_user_rows(runtime, owner.user).items()}
    assert {table.name: len(export[table.name]) for table in USER_TABLES} == expected_counts


def test_export_has_no_secret(runtime, owner):
    with runtime.open_context() as context:
        context.session.get_one(User, owner.user.id).password_hash = "stored-password-hash"

    response = owner.client.get("/account/export")

    columns = {column for table in USER_TABLES for column in response.json()[table.name][0]}
    assert list(filter(SECRET_COLUMN_PATTERN.search, columns)) == []
    # PostgreSQL writes binary values, such as encrypted keys, with the prefix \x.
    for secret in ("stored-password-hash", SAMPLE_API_KEY, SAMPLE_API_SECRET, "\\\\x"):
        assert secret not in response.text


def test_export_has_nothing_of_the_inviter_or_the_invitee(runtime, owner, stranger, user):
    identifiers = list_ids(runtime, stranger.user) - {str(owner.user.id)} | {str(user.id)}
    identifiers |= {stranger.user.email, user.email}

    export_text = owner.client.get("/account/export").text

    assert [identifier for identifier in identifiers if identifier in export_text] == []
