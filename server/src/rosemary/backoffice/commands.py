from collections.abc import Awaitable, Callable

import click
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.backoffice import accounts
from rosemary.backoffice.models import StaffAccount
from rosemary.core.celery_app import run_async_task
from rosemary.core.context import AppContext
from rosemary.core.schemas import normalize_email
from rosemary.core.services import Services
from rosemary.core.settings import ProductionSettings
from rosemary.core.transactions import open_transaction

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200


def validate_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise click.ClickException(
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        )
    return password


commands = click.Group()
email_argument = click.argument("email", type=normalize_email)
password_option = click.password_option(type=validate_password, metavar="TEXT")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[None]]) -> None:
    async def run_operation(context: AppContext) -> None:
        async with open_transaction(context) as session:
            await operation(session)

    run_async_task(ProductionSettings(), Services(), run_operation)


async def get_account(session: AsyncSession, email: str) -> StaffAccount:
    account = await session.scalar(select(StaffAccount).filter_by(email=email))
    if account is None:
        raise click.ClickException(f"Staff account {email} does not exist.")
    return account


@commands.command()
@email_argument
@password_option
def create_staff(email: str, password: str) -> None:
    """Create the account EMAIL for the staff pages."""

    async def create_account(session: AsyncSession) -> None:
        if await session.scalar(select(StaffAccount.id).filter_by(email=email)):
            raise click.ClickException(f"Staff account {email} exists; use reset-staff.")
        await accounts.create_account(session, email, password)

    run_in_transaction(create_account)
    click.echo(f"Created staff account {email}.")


@commands.command()
@email_argument
@password_option
def reset_staff(email: str, password: str) -> None:
    """Set a new password for EMAIL, end its sessions and enable it."""

    async def reset_account(session: AsyncSession) -> None:
        await accounts.reset_account(session, await get_account(session, email), password)

    run_in_transaction(reset_account)
    click.echo(f"Reset staff account {email}.")


@commands.command()
@email_argument
def disable_staff(email: str) -> None:
    """Disable the staff account EMAIL and end its sessions."""

    async def disable_account(session: AsyncSession) -> None:
        accounts.disable_account(session, await get_account(session, email))

    run_in_transaction(disable_account)
    click.echo(f"Disabled staff account {email}.")


@commands.command()
def list_staff() -> None:
    """List the staff accounts."""

    async def print_accounts(session: AsyncSession) -> None:
        for account in await session.scalars(select(StaffAccount).order_by(StaffAccount.email)):
            click.echo(f"{account.email}\t{'disabled' if account.disabled_at else 'enabled'}")

    run_in_transaction(print_accounts)
