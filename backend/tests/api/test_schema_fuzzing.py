"""Schemathesis sends generated requests to every operation, in-process, and none may answer 5xx.

For a longer run with new examples: `FUZZ_EXAMPLE_COUNT=200 pytest tests/api/test_schema_fuzzing.py`.
"""

import os

import httpx
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from dev.databases import delete_redis_keys
from dev.sample_requests import build_sample_requests
from tests.api.support import OPENAPI, OPERATIONS, PUBLIC_OPERATION_IDS

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 6))
FUZZ_SETTINGS = settings(
    max_examples=EXAMPLE_COUNT,
    derandomize="FUZZ_EXAMPLE_COUNT" not in os.environ,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
REQUEST_OPTION_NAMES = ("method", "url", "params", "json", "content", "data", "files")
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)


def convert_case(case):
    """Return `case` as arguments of `client.request`."""
    options = case.as_transport_kwargs(base_url="http://testserver")
    if isinstance(options.get("data"), bytes | str):
        options["content"] = options.pop("data")
    return {name: options[name] for name in REQUEST_OPTION_NAMES if name in options}


@st.composite
def draw_request_options(draw, operation, sample_request):
    """Most requests start from `sample_request`, because random ids and bodies stop at validation."""
    mode = draw(st.sampled_from(GenerationMode))
    options = convert_case(draw(operation.as_strategy(generation_mode=mode)))
    if sample_request is None or draw(st.integers(0, 3)) == 3:
        return options
    url = httpx.URL(sample_request.path)
    options["url"] = url.path
    for name, sample_fields in (("params", dict(url.params)), ("json", sample_request.options.get("json"))):
        fields = options.get(name)
        if fields and isinstance(fields, dict):
            field_names = draw(st.sets(st.sampled_from(sorted(fields)), min_size=1, max_size=3))
            options[name] = (sample_fields or {}) | {field: fields[field] for field in sorted(field_names)}
    return options


def fuzz_operation(operation_id, client, sample_request):
    """Return a description of each request that raised or answered 5xx."""
    method, path, _ = OPERATIONS[operation_id]
    failures = []

    @FUZZ_SETTINGS
    @given(draw_request_options(SCHEMA[path][method], sample_request))
    def send_request(options):
        try:
            status = client.request(**options).status_code
        except Exception as error:
            failures.append(f"{operation_id} raised {error!r} for {options}")
        else:
            if status >= 500:
                failures.append(f"{operation_id} answered {status} for {options}")

    send_request()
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
