"""An upgrade finds the job rows that the earlier release left pending."""

import pytest
from sqlalchemy import insert

from rosemary.core.database import get_current_time
from rosemary.core.jobs import job_definitions
from rosemary.core.models import Job

ROW_ID = "0b9d6c1e-5f0a-4c57-9a43-2f6f4f1d8e21"
RELEASE_1_0_PAYLOAD_BY_NAME = {
    "advance_claim": {"memorial_id": ROW_ID},
    "create_refund": {"order_id": ROW_ID, "payment_id": "payment", "attempt_number": 1},
    "delete_stored_files": {"memorial_id": ROW_ID, "storage_id": None},
    "reconcile_order": {"order_id": ROW_ID},
    "refresh_purchase": {"store": "app_store", "transactionId": "1"},
    "render_photo": {"memorial_id": ROW_ID, "storage_id": ROW_ID},
    "send_mail": {
        "recipient": "ruth@example.com",
        "subject": "Your order 1001 has shipped",
        "heading": "Your order is on its way",
        "paragraphs": ["Tracking number: RM 2"],
        "code": None,
        "link": {"label": "See your order", "url": "https://rosemary.example"},
        "footnote": None,
        "unsubscribe_url": None,
    },
    "send_moderation_mail": {"owner_id": ROW_ID},
    "transcode_media": {"memorial_id": ROW_ID, "storage_id": ROW_ID},
}


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize(("name", "payload"), RELEASE_1_0_PAYLOAD_BY_NAME.items())
async def test_pending_payload_is_read_without_loss(name, payload):
    parsed_payload = job_definitions[name].payload_type.model_validate(payload)

    assert parsed_payload.model_dump(mode="json", exclude_unset=True) == payload


async def test_pending_mail_is_sent(execute_statement, run_due_jobs, inbox):
    payload = RELEASE_1_0_PAYLOAD_BY_NAME["send_mail"]
    await execute_statement(
        insert(Job).values(name="send_mail", payload=payload, run_at=get_current_time())
    )

    await run_due_jobs()

    assert "Tracking number: RM 2" in inbox.list_mail("ruth@example.com")[0].text
