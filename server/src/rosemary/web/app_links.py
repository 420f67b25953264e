"""The files with which iOS and Android verify that the app may open this domain's links."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from rosemary.core.context import Context

router = APIRouter(prefix="/.well-known")

# Android takes the same paths from the intent filter in the app's configuration.
APP_PATH_PATTERNS = ("/m/*", "/i/*")


@router.get("/apple-app-site-association")
async def get_apple_app_site_association(context: Context) -> JSONResponse:
    settings = context.settings
    association = {
        "appIDs": [f"{settings.apple_team_id}.{settings.app_identifier}"],
        "components": [{"/": pattern} for pattern in APP_PATH_PATTERNS],
    }
    return JSONResponse({"applinks": {"details": [association] if settings.apple_team_id else []}})


@router.get("/assetlinks.json")
async def get_android_asset_links(context: Context) -> JSONResponse:
    fingerprints = context.settings.android_certificate_fingerprints
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": context.settings.app_identifier,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JSONResponse([statement] if fingerprints else [])
