from fastapi import APIRouter

router = APIRouter(tags=["operations"])


@router.get("/health", include_in_schema=False)
async def get_health() -> dict[str, str]:
    return {"status": "ok"}
