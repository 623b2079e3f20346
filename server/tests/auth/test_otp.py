from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.senders import FakeSmsSender
from sugi.app import create_app
from sugi.senders import SendError
from tests.support.api import Api, generate_phone, get_error
from tests.support.concurrency import map_in_parallel


class FailingSmsSender(FakeSmsSender):
    async def send_sms(self, *, phone: str, text: str) -> None:
        raise SendError("no modem")


@pytest.fixture
def phone():
    return generate_phone()


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def backdate_codes(database, phone, **duration):
    database.execute(
        "UPDATE otp_codes SET created_at = created_at - %s WHERE recipient = %s",
        [timedelta(**duration), phone],
    )


def test_request_returns_the_resend_delay_and_lifetime(api, phone):
    assert api.send_code_request(phone).json() == {
        "resendAfterSeconds": 30,
        "expiresInSeconds": 300,
    }


@pytest.mark.parametrize(
    "invalid_phone", ["9000000001", "+915000000001", "+12025550100", "+919000000001\n"]
)
def test_request_refuses_a_number_that_is_not_an_indian_mobile(api, invalid_phone):
    assert get_error(api.send_code_request(invalid_phone)) == (422, "invalid_request")


def test_the_code_is_stored_as_a_hash(api, database, phone):
    api.request_code(phone)

    (code_hash,) = database.execute(
        "SELECT code_hash FROM otp_codes WHERE recipient = %s", [phone]
    ).fetchone()
    assert code_hash.startswith("$pbkdf2-sha256$")


def test_wrong_codes_count_down_the_attempts(api, phone):
    wrong_code = get_wrong_code(api.request_code(phone))

    responses = [api.verify_code(phone, wrong_code) for _ in range(3)]

    assert [
        (*get_error(response), response.json()["remainingAttempts"]) for response in responses
    ] == [
        (400, "code_incorrect", 2),
        (400, "code_incorrect", 1),
        (400, "code_attempts_exhausted", 0),
    ]


def test_the_correct_code_is_accepted_on_the_third_attempt(api, phone):
    code = api.request_code(phone)
    for _ in range(2):
        api.verify_code(phone, get_wrong_code(code))

    assert api.verify_code(phone, code).status_code == 200


def test_the_correct_code_is_refused_after_three_wrong_attempts(api, phone):
    code = api.request_code(phone)
    for _ in range(3):
        api.verify_code(phone, get_wrong_code(code))

    assert get_error(api.verify_code(phone, code)) == (400, "code_attempts_exhausted")


def test_parallel_guesses_get_three_attempts_in_all(api, database, phone):
    wrong_code = get_wrong_code(api.request_code(phone))

    responses = map_in_parallel(lambda _: api.verify_code(phone, wrong_code), range(10))

    assert sorted(response.json()["remainingAttempts"] for response in responses) == [0] * 8 + [
        1,
        2,
    ]
    query = "SELECT failed_attempt_count FROM otp_codes WHERE recipient = %s"
    assert database.execute(query, [phone]).fetchone() == (3,)


def test_parallel_verifications_use_a_code_once(api, phone):
    code = api.request_code(phone)

    responses = map_in_parallel(lambda _: api.verify_code(phone, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_a_code_expires_after_five_minutes(api, database, phone):
    code = api.request_code(phone)
    backdate_codes(database, phone, minutes=5)

    assert get_error(api.verify_code(phone, code)) == (400, "code_expired")


def test_a_code_is_valid_only_for_its_phone(api, phone):
    code = api.request_code(phone)

    assert get_error(api.verify_code(generate_phone(), code)) == (400, "code_expired")


def test_a_resend_within_30_seconds_is_refused(api, phone):
    api.request_code(phone)

    response = api.send_code_request(phone)

    assert get_error(response) == (429, "resend_too_soon")
    assert 0 < response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"]) <= 30


def test_a_resent_code_has_new_attempts(api, database, phone):
    wrong_code = get_wrong_code(api.request_code(phone))
    for _ in range(3):
        api.verify_code(phone, wrong_code)
    backdate_codes(database, phone, seconds=30)

    assert api.verify_code(phone, api.request_code(phone)).status_code == 200


def test_parallel_requests_send_one_code(api, phone):
    responses = map_in_parallel(api.send_code_request, [phone] * 4)

    assert sorted(response.status_code for response in responses) == [200, 429, 429, 429]


def test_the_sixth_code_in_an_hour_is_refused(api, phone):
    for _ in range(5):
        api.verify_phone(phone)

    assert get_error(api.send_code_request(phone)) == (429, "rate_limited")


def test_codes_older_than_an_hour_are_not_counted(api, database, phone):
    for _ in range(5):
        api.verify_phone(phone)
    backdate_codes(database, phone, hours=1)

    assert api.send_code_request(phone).status_code == 200


def test_a_client_address_is_limited_across_phones(settings, sms_sender, mail_sender):
    limited_settings = settings.model_copy(update={"otp_hourly_limit_per_address": 2})
    app = create_app(settings=limited_settings, sms_sender=sms_sender, mail_sender=mail_sender)

    with TestClient(app, client=("limited-client", 1)) as client:
        responses = [Api(client, sms_sender).send_code_request(generate_phone()) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_a_failed_send_can_be_retried_at_once(api, settings, mail_sender, phone):
    sms_sender = FailingSmsSender()
    app = create_app(settings=settings, sms_sender=sms_sender, mail_sender=mail_sender)

    with TestClient(app) as client:
        failed_response = Api(client, sms_sender).send_code_request(phone)

    assert get_error(failed_response) == (503, "sms_send_failed")
    assert api.send_code_request(phone).status_code == 200
