"""A loopback SMTP server that stores each message in the inbox directory."""

import contextlib
import threading
import time
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import DATA_DIRECTORY, DevSettings

INBOX_DIRECTORY = DATA_DIRECTORY / "inbox"


class InboxHandler:
    def __init__(self, inbox_directory: Path) -> None:
        self.inbox_directory = inbox_directory

    # aiosmtpd requires this method name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.inbox_directory.mkdir(parents=True, exist_ok=True)
        partial_path = self.inbox_directory / f"{time.time_ns()}.partial"
        partial_path.write_bytes(envelope.original_content or b"")
        partial_path.rename(partial_path.with_suffix(".eml"))
        return "250 OK"


if __name__ == "__main__":
    Controller(
        InboxHandler(INBOX_DIRECTORY),
        hostname="127.0.0.1",
        port=DevSettings().smtp_port,
        server_hostname="localhost",
    ).start()
    with contextlib.suppress(KeyboardInterrupt):
        threading.Event().wait()
