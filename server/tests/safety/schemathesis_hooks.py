"""Mixes each generated request with a valid one, so that generated values reach the handler.

Schemathesis imports this module in its own process.
"""

import os
import pickle
from pathlib import Path
from random import Random

import schemathesis

GENERATED_PATH_PROBABILITY = 0.1
VALID_REQUESTS = pickle.loads(Path(os.environ["VALID_REQUESTS_PATH"]).read_bytes())

random = Random(1)
called_operations = set()


def parse_path_parameters(template, path):
    segments = zip(template.split("/"), path.split("/"), strict=True)
    return {name.strip("{}"): value for name, value in segments if name.startswith("{")}


def mix_fields(valid_fields, generated_fields):
    """Set one generated field in `valid_fields`, or several, or return the generated ones alone."""
    if not isinstance(generated_fields, dict) or not generated_fields:
        return generated_fields
    field_count = random.choice([1, 1, random.randint(1, len(generated_fields)), None])
    if field_count is None:
        return generated_fields
    return valid_fields | dict(random.sample(list(generated_fields.items()), field_count))


# Schemathesis identifies a hook by this name.
@schemathesis.hook
def before_call(_context, case, _kwargs):
    request = VALID_REQUESTS[case.operation.label]
    body = request["json"] or request["files"]
    is_first_call = case.operation.label not in called_operations
    called_operations.add(case.operation.label)

    case.headers = request["headers"] if is_first_call else {**case.headers, **request["headers"]}
    case.query = request["params"] if is_first_call else mix_fields(request["params"], case.query)
    if is_first_call or random.random() > GENERATED_PATH_PROBABILITY:
        case.path_parameters = parse_path_parameters(case.path, request["url"])
    if body:
        case.body = body if is_first_call else mix_fields(body, case.body)
        case.media_type = "application/json" if request["json"] else "multipart/form-data"
