from datetime import timedelta

import pytest

from rosemary.core.database import get_current_time
from rosemary.subscriptions.apple_signatures import verify_payload
from rosemary.subscriptions.errors import StoreUnavailableError
from tests.certificates import CERTIFICATE_LIFETIME, SigningChain


def assert_payload_is_refused(chain, expected_message):
    with pytest.raises(StoreUnavailableError, match=expected_message):
        verify_payload(chain.sign_payload(productId="plus"), chain.root_fingerprint)


async def test_reply_signed_under_another_root_grants_nothing(
    app_store, user, submit_purchase, get_plan_status
):
    app_store.signing_chain = SigningChain()

    response = await submit_purchase(user, app_store.create_subscription(user.id).transaction_id)

    assert response.json()["code"] == "store_unavailable"
    assert await get_plan_status(user) == "none"


def test_chain_that_the_root_did_not_issue_is_refused():
    chain, forged_chain = SigningChain(), SigningChain()
    chain.keys = forged_chain.keys
    chain.certificates[:2] = forged_chain.certificates[:2]

    assert_payload_is_refused(chain, "signature does not match")


def test_signature_by_another_key_is_refused():
    chain = SigningChain()
    chain.keys = SigningChain().keys

    assert_payload_is_refused(chain, "Signature verification failed")


@pytest.mark.parametrize("parameter_name", ["leaf_oid", "intermediate_oid"])
def test_certificate_for_another_purpose_is_refused(parameter_name):
    assert_payload_is_refused(SigningChain(**{parameter_name: None}), "extension was found")


def test_expired_certificate_is_refused(time_machine):
    chain = SigningChain()
    time_machine.move_to(get_current_time() + CERTIFICATE_LIFETIME + timedelta(days=1))

    assert_payload_is_refused(chain, "not valid at validation time")


def test_payload_without_a_chain_is_refused():
    chain = SigningChain()
    chain.certificates = []

    assert_payload_is_refused(chain, "expected 3")
