import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from rosemary.core.engine import is_transient_database_error


@pytest.mark.parametrize(
    ("condition", "is_transient"),
    [("deadlock_detected", True), ("disk_full", True), ("unique_violation", False)],
)
async def test_error_is_classified_by_its_sqlstate(execute_statement, condition, is_transient):
    with pytest.raises(DBAPIError) as error_info:
        await execute_statement(text(f"DO $$ BEGIN RAISE {condition}; END $$"))

    assert is_transient_database_error(error_info.value) is is_transient
