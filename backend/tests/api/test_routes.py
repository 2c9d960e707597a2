"""Walks every operation in openapi.json."""

import re
from uuid import uuid4

import pytest

from dev.sample_requests import build_sample_requests
from tests.api.support import EXPECTED_REFUSALS, OPERATIONS, PUBLIC_OPERATION_IDS, read_user_rows

SIGNED_IN_OPERATION_IDS = OPERATIONS.keys() - PUBLIC_OPERATION_IDS


def test_sample_account_has_a_row_in_every_table_of_user_data(runtime, owner):
    assert [name for name, rows in read_user_rows(runtime, owner.user).items() if not rows] == []


def test_every_signed_in_operation_serves_its_owner(owner, run_jobs, clock):
    clock.advance(minutes=2)
    statuses = {}
    for name, request in build_sample_requests(owner.account).items():
        statuses[name] = request.send(owner.client).status_code
        run_jobs()

    assert statuses.keys() == SIGNED_IN_OPERATION_IDS
    assert {name: status for name, status in statuses.items() if status >= 300} == EXPECTED_REFUSALS


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_only_public_operations_answer_without_a_valid_token(anonymous_client, headers):
    statuses = {
        name: anonymous_client.request(
            method, re.sub(r"{\w+}", str(uuid4()), path), headers=headers
        ).status_code
        for name, (method, path, _) in OPERATIONS.items()
    }

    assert {name for name, status in statuses.items() if status != 401} == PUBLIC_OPERATION_IDS


def test_another_users_id_in_a_path_answers_404(owner, stranger):
    requests = build_sample_requests(owner.account)

    statuses = {
        name: requests[name].send(stranger.client).status_code
        for name, (_, path, _) in OPERATIONS.items()
        if "{" in path.replace("{symbol}", "")
    }

    assert statuses == dict.fromkeys(statuses, 404)


def test_no_request_of_another_user_changes_the_owners_rows(runtime, owner, stranger, run_jobs):
    run_jobs()
    expected_rows = read_user_rows(runtime, owner.user)

    for account in (owner.account, stranger.account):
        requests = build_sample_requests(account)
        del requests["deleteAccount"]
        for request in requests.values():
            request.send(stranger.client)
            run_jobs()

    assert read_user_rows(runtime, owner.user) == expected_rows
