"""Schemathesis sends generated requests to every operation, in-process, and none may answer 5xx.

For a longer run with new examples: `FUZZ_EXAMPLE_COUNT=200 pytest tests/api/test_schema_fuzzing.py`.
"""

import os

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from dev.databases import delete_redis_keys
from dev.sample_account import SAMPLE_SYMBOL
from dev.sample_requests import build_sample_requests
from tests.api.support import OPENAPI, OPERATIONS, PUBLIC_OPERATION_IDS

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 6))
FUZZ_SETTINGS = settings(
    max_examples=EXAMPLE_COUNT,
    derandomize="FUZZ_EXAMPLE_COUNT" not in os.environ,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)


def build_request_options(case, sample_request, uses_known_values):
    """Return `case` as arguments of `client.request`. Random ids and symbols would only ever reach a 404."""
    options = case.as_transport_kwargs(base_url="http://testserver")
    options = {
        name: options[name]
        for name in ("method", "url", "params", "json", "data", "files")
        if name in options
    }
    if uses_known_values and sample_request:
        options["url"] = sample_request.path.partition("?")[0]
        for fields in (options.get("params"), options.get("json")):
            if isinstance(fields, dict) and "symbol" in fields:
                fields["symbol"] = SAMPLE_SYMBOL
    return options


def fuzz_operation(operation_id, client, sample_request):
    """Return a description of each request that raised or answered 5xx."""
    method, path, _ = OPERATIONS[operation_id]
    operation = SCHEMA[path][method]
    cases = st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)
    failures = []

    @FUZZ_SETTINGS
    @given(cases, st.sampled_from([True, True, True, False]))
    def send_case(case, uses_known_values):
        options = build_request_options(case, sample_request, uses_known_values)
        try:
            status = client.request(**options).status_code
        except Exception as error:
            failures.append(f"{operation_id} raised {error!r} for {options}")
        else:
            if status >= 500:
                failures.append(f"{operation_id} answered {status} for {options}")

    send_case()
    return failures


def test_no_generated_request_causes_a_server_error(runtime, owner, run_jobs):
    sample_requests = build_sample_requests(owner.account)
    failures = []

    # In the order of the samples, each resource is deleted only after its other operations.
    for operation_id in [*sorted(PUBLIC_OPERATION_IDS), *sample_requests]:
        failures += fuzz_operation(operation_id, owner.client, sample_requests.get(operation_id))
        run_jobs()
        # Resets the rate limits.
        delete_redis_keys(runtime.settings)

    assert not failures, "\n".join(failures)
