"""Writes each log record as one line of JSON, without personal data or tokens."""

import logging
import traceback
from collections.abc import Iterator

import structlog
from structlog.typing import EventDict

# The numeric or symbolic codes of OSError, PostgreSQL, and SMTP or API errors.
ERROR_CODE_ATTRIBUTES = ("errno", "sqlstate", "code")
MAX_CAUSE_COUNT = 10


def describe_exception_chain(error: BaseException | None) -> Iterator[dict[str, object]]:
    """Yield the type, codes and stack of `error` and its causes. A message can quote user input."""
    for _ in range(MAX_CAUSE_COUNT):
        if error is None:
            return
        yield {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            **{name: code for name in ERROR_CODE_ATTRIBUTES if (code := getattr(error, name, 0))},
            "stack": [
                f"{frame.f_globals.get('__name__')}.{frame.f_code.co_name}:{line_number}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ],
        }
        error = error.__cause__ or error.__context__


def format_message(record: logging.LogRecord, arguments: tuple[object, ...]) -> str:
    if not record.name.startswith("rosemary."):
        # Libraries pass URLs, addresses and exceptions as arguments, or append them as lines.
        return record.msg.partition("\n")[0] if isinstance(record.msg, str) else ""
    return str(record.msg) % tuple(
        type(argument).__name__ if isinstance(argument, BaseException) else argument
        for argument in arguments
    )


def redact_event(_logger: object, _level_name: str, event: EventDict) -> EventDict:
    event["event"] = format_message(event["_record"], event.pop("positional_args"))
    if exc_info := event.pop("exc_info", None):
        event["exceptions"] = list(describe_exception_chain(exc_info[1]))
    return event


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        pass_foreign_args=True,
        processors=[
            redact_event,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(["method", "operation", "status", "duration_ms"]),
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


def configure_logging(**_celery_signal_arguments: object) -> None:
    """Send Rosemary's records, and the warnings and errors of libraries, to stderr."""
    handler = logging.StreamHandler()
    handler.setFormatter(create_log_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("rosemary").setLevel(logging.INFO)
    # Uvicorn's own handlers print IP addresses, paths, query strings and exception messages.
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = name != "uvicorn.access"
        logger.setLevel(logging.WARNING)
