from uuid import UUID

from sqlalchemy import select

from rosemary.backoffice.audit_log import record_action
from rosemary.backoffice.models import StaffAccount, StaffAction, StaffLogEntry
from rosemary.backoffice.pages import PAGE_SIZE


async def list_actions(execute_statement, target_id):
    query = select(StaffLogEntry.action).filter_by(target_id=target_id).order_by(StaffLogEntry.id)
    return (await execute_statement(query)).scalars().all()


async def test_order_actions_are_logged(staff, paid_order, execute_statement):
    url = f"/staff/orders/{paid_order['id']}"

    await staff.submit_form(f"{url}/status", status="in_production")
    await staff.client.get(f"{url}/items/{paid_order['items'][0]['id']}/production-file")

    actions = await list_actions(execute_statement, UUID(paid_order["id"]))
    assert actions == ["start_production", "view", "download_production_file"]


async def test_repeated_takedown_is_logged_once(staff, public_memorial, execute_statement):
    for _ in range(2):
        await staff.submit_form(f"/staff/memorials/{public_memorial.id}", decision="take_down")

    assert await list_actions(execute_statement, public_memorial.id) == ["take_down"]


async def test_log_identifies_memorial_by_id_only(staff, public_memorial):
    await staff.submit_form(f"/staff/memorials/{public_memorial.id}", decision="take_down")

    page = await staff.get_page("/staff/log")

    _time, *cells = [cell.text for cell in page.select("tbody tr:first-child td")]
    assert cells == [staff.email, "Took down", f"Memorial {public_memorial.id.hex[:8]}"]


async def test_log_is_paginated(context, staff):
    actions = list(StaffAction) * 4
    async with context.session_factory.begin() as session:
        account = await session.scalar(select(StaffAccount))
        for action in actions:
            record_action(session, account, action)

    first_page = await staff.get_page("/staff/log")
    last_page = await staff.get_page("/staff/log" + first_page.select_one("[rel=next]")["href"])

    # The account's creation and login add two entries.
    row_counts = [len(page.select("tbody tr")) for page in (first_page, last_page)]
    assert row_counts == [PAGE_SIZE, len(actions) + 2 - PAGE_SIZE]
    assert last_page.select_one("[rel=next]") is None
