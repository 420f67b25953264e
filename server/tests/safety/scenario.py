"""Sends the request of a row of the route table as one of the actors."""

import asyncio
import json
from dataclasses import dataclass

import httpx
from fastapi import FastAPI

from tests.media.samples import PHOTO
from tests.safety.route_table import ROUTES

# If it is not escaped, it adds an element or an attribute named `x-injected`.
MARKUP = "\"' x-injected </title><x-injected>"
# Each text of the scenario holds the marker of those who may read it.
VIEWER_MARKER, EDITOR_MARKER, OWNER_MARKER = "forviewers", "foreditors", "forowner"
# These path parameters mean a different thing in each route.
VALUE_NAME_BY_PATH_PART = {
    "/i/{token}": "/i/{pending_invite_token}",
    "/exports/{token}": "/exports/{export_token}",
    "/unsubscribe/{token}": "/unsubscribe/{unsubscribe_token}",
    "{order_id}/cancel": "{paid_order_id}/cancel",
    "{item_id}/production-file": "{order_item_id}/production-file",
}


def fill_placeholders(fields, values):
    return fields and {
        name: field.format_map(values) if isinstance(field, str) else field
        for name, field in fields.items()
    }


@dataclass(frozen=True)
class Scenario:
    app: FastAPI
    client: httpx.AsyncClient
    values_by_actor: dict

    def build_request(self, route_name, actor):
        """Return the arguments of `client.request` for an HTTP route."""
        route, values = ROUTES[route_name], self.values_by_actor[actor]
        method, path = route_name.split()
        for part, replacement in VALUE_NAME_BY_PATH_PART.items():
            path = path.replace(part, replacement)
        headers = {"Cookie": f"staff_session={values['cookie_token']}"}
        if values["bearer_token"] and not route.is_link:
            headers["Authorization"] = f"Bearer {values['bearer_token']}"
        return {
            "method": method,
            "url": path.format_map(values),
            "headers": headers,
            "params": fill_placeholders(route.query, values),
            "json": fill_placeholders(route.json, values),
            "data": fill_placeholders(route.form, values),
            "files": {"file": PHOTO} if route.has_file else None,
        }

    async def call_route(self, route_name, actor):
        method, path = route_name.split()
        if method == "WEBSOCKET":
            return await self.subscribe_to_memorial(path, self.values_by_actor[actor])
        return await self.client.request(**self.build_request(route_name, actor))

    async def subscribe_to_memorial(self, path, values):
        """Return the socket's first event as a response, with status 403 if it is a refusal."""
        request = {"token": values["bearer_token"], "memorialIds": [str(values["memorial_id"])]}
        incoming, outgoing = asyncio.Queue(), []
        incoming.put_nowait({"type": "websocket.connect"})
        incoming.put_nowait({"type": "websocket.receive", "text": json.dumps(request)})

        async def receive_message(message):
            if message["type"] == "websocket.send":
                outgoing.append(json.loads(message["text"]))
                incoming.put_nowait({"type": "websocket.disconnect", "code": 1000})

        scope = {"type": "websocket", "path": path, "headers": [], "query_string": b""}
        await self.app(scope, incoming.get, receive_message)
        status_code = {"subscribed": 200, "refused": 403}[outgoing[0]["resource"]]
        return httpx.Response(status_code, json=outgoing)
