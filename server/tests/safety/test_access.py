import pytest
from fastapi.routing import iter_route_contexts

from tests.safety.audiences import ALL_ACTORS, EDITORS, MEMORIAL_STATES, OWNER, VIEWERS
from tests.safety.route_table import ROUTES
from tests.safety.scenario import EDITOR_MARKER, OWNER_MARKER, VIEWER_MARKER

READERS_BY_MARKER = {VIEWER_MARKER: VIEWERS, EDITOR_MARKER: EDITORS, OWNER_MARKER: OWNER}


def is_login_redirect(response):
    # Signing out redirects to the same page, but also clears the cookie.
    headers = response.headers
    return headers.get("location") == "/staff/login" and "set-cookie" not in headers


def list_markers(response):
    text = f"{response.headers.raw} {response.text}".lower()
    return [marker for marker in READERS_BY_MARKER if marker in text]


def find_refusal_violations(route, response):
    if response.status_code not in route.refusal_statuses and not is_login_redirect(response):
        yield f"expected a refusal, got {response.status_code}"
    for marker in list_markers(response):
        yield f"the refusal contains {marker!r}"


def find_admission_violations(route, response, actor, memorial_state):
    is_error = response.is_error and response.status_code != route.admitted_status
    if is_error or is_login_redirect(response):
        yield f"expected admission, got {response.status_code}"
    if actor != "owner" and not route.is_staff_only:
        for marker in list_markers(response):
            if actor not in READERS_BY_MARKER[marker][memorial_state]:
                yield f"the response contains {marker!r}"


def list_changed_tables(before, after):
    changes = before.json_by_table.items() ^ after.json_by_table.items()
    return sorted({name for name, _rows in changes} - {"attempt_counters"})


def test_table_lists_every_route(app):
    route_names = {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
    }

    assert route_names == set(ROUTES)


@pytest.mark.parametrize("memorial_state", MEMORIAL_STATES)
async def test_each_route_serves_only_its_audience(scenario, memorial_state, take_snapshot):
    snapshot = await take_snapshot()
    violations = []
    returned_markers = set()

    for name, route in ROUTES.items():
        admitted_actors = route.audience[memorial_state]
        for actor in ALL_ACTORS - admitted_actors:
            response = await scenario.call_route(name, actor)
            for violation in find_refusal_violations(route, response):
                violations.append(f"{name} as {actor}: {violation}")
        if table_names := list_changed_tables(snapshot, await take_snapshot()):
            violations.append(f"{name}: a refused request changed {table_names}")
        for actor in admitted_actors:
            response = await scenario.call_route(name, actor)
            returned_markers.update(list_markers(response))
            for violation in find_admission_violations(route, response, actor, memorial_state):
                violations.append(f"{name} as {actor}: {violation}")
            # Staff pages record each view in the audit log.
            if not name.startswith("GET") or route.is_staff_only:
                await snapshot.restore_rows()

    assert not violations, "\n".join(violations)
    # A marker that no response contains could not reveal a leak.
    assert memorial_state == "deleted" or returned_markers == set(READERS_BY_MARKER)
