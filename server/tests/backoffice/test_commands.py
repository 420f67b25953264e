import asyncio

import pytest
from click.testing import CliRunner

from rosemary.backoffice import commands

NEW_PASSWORD = "porcelain and steel"


@pytest.fixture
def run_command(context, monkeypatch):
    monkeypatch.setattr(commands, "ProductionSettings", lambda: context.settings)

    async def run_command(*arguments, password=NEW_PASSWORD):
        # A command starts its own event loop, so it needs another thread.
        return await asyncio.to_thread(
            CliRunner().invoke, commands.commands, arguments, input=f"{password}\n" * 2
        )

    return run_command


async def test_created_account_can_log_in(signed_out_staff, run_command):
    await run_command("create-staff", "Ruth@Example.com")

    response = await signed_out_staff.submit_login(email="ruth@example.com", password=NEW_PASSWORD)

    assert response.url.path == "/staff/orders"


@pytest.mark.parametrize(
    ("arguments", "password", "expected_message"),
    [
        (["create-staff", "staff@example.com"], NEW_PASSWORD, "exists; use reset-staff"),
        (["create-staff", "ruth@example.com"], "short", "12 to 200 characters"),
        (["create-staff", "ruth"], NEW_PASSWORD, "Invalid value for 'EMAIL'"),
        (["disable-staff", "ruth@example.com"], "", "does not exist"),
    ],
)
async def test_invalid_command_names_the_cause(
    signed_out_staff, run_command, arguments, password, expected_message
):
    result = await run_command(*arguments, password=password)

    assert result.exit_code != 0
    assert expected_message in result.output


@pytest.mark.parametrize("command", ["disable-staff", "reset-staff"])
async def test_command_ends_the_session(staff, run_command, command):
    await run_command(command, staff.email)

    assert (await staff.client.get("/staff/orders")).url.path == "/staff/login"


async def test_disabled_account_cannot_log_in(signed_out_staff, run_command):
    await run_command("disable-staff", signed_out_staff.email)

    assert (await signed_out_staff.submit_login()).status_code == 401


async def test_reset_enables_disabled_account(signed_out_staff, run_command):
    await run_command("disable-staff", signed_out_staff.email)

    await run_command("reset-staff", signed_out_staff.email)

    assert (await signed_out_staff.submit_login(password=NEW_PASSWORD)).url.path == "/staff/orders"


async def test_list_prints_each_account(signed_out_staff, run_command):
    assert (await run_command("list-staff")).output == "staff@example.com\tenabled\n"
