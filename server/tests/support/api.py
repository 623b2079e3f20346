"""HTTP clients: `Api` signs phones in, and `SignedInDevice` sends requests with a token."""

import itertools
import json
from dataclasses import dataclass
from typing import Any

from httpx2 import Client, Response

from dev.senders import FakeSmsSender, extract_code
from sugi.database import generate_id

Json = dict[str, Any]

SHOP_REQUEST = {
    "name": "किसान कृषी केंद्र",
    "phone": "+919000000001",
    "gstin": "27AAPFU0939F1ZV",
    "stateCode": "27",
    "billPrefix": "KK",
}

phone_numbers = itertools.count(9_100_000_000)


def generate_phone() -> str:
    return f"+91{next(phone_numbers)}"


def build_headers(token: str) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}


def get_json(response: Response) -> Any:
    assert response.status_code == 200, response.text
    return response.json()


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]


@dataclass(frozen=True)
class SignedInDevice:
    client: Client
    token: str
    installation_id: str
    shop_id: str
    member_id: str
    device_id: str
    letter: str
    phone: str

    def send_request(self, method: str, path: str, body: object = None) -> Response:
        content = None if body is None else json.dumps(body)
        return self.client.request(method, path, content=content, headers=build_headers(self.token))

    def send_push(self, *records: object) -> Response:
        return self.send_request("POST", "/sync/push", {"records": records})

    def push_records(self, *records: Json) -> Json:
        return get_json(self.send_push(*records))

    def push_for_rejections(self, *records: object) -> dict[int, str]:
        """Push `records`, expect a 422, and return the rejection codes by index."""
        response = self.send_push(*records)
        assert get_error(response) == (422, "records_rejected")
        return {item["index"]: item["code"] for item in response.json()["rejections"]}

    def pull_page(self, since: int = 0) -> Json:
        return get_json(self.send_request("GET", f"/sync/pull?since={since}"))

    def pull_record(self, record: Json) -> Json | None:
        """Return the stored version of `record`, from the first page."""
        key = (record["type"], record["id"])
        records = self.pull_page()["records"]
        return next((stored for stored in records if (stored["type"], stored["id"]) == key), None)


@dataclass(frozen=True)
class Api:
    client: Client
    sms_sender: FakeSmsSender

    def send_code_request(self, phone: str) -> Response:
        return self.client.post("/auth/otp/request", json={"phone": phone})

    def request_code(self, phone: str) -> str:
        get_json(self.send_code_request(phone))
        return extract_code(self.sms_sender.last_text_by_phone[phone])

    def verify_code(self, phone: str, code: str, **fields: object) -> Response:
        defaults = {"installationId": generate_id(), "deviceName": "Redmi 9A", "knownDevices": []}
        body = {"phone": phone, "code": code, **defaults, **fields}
        return self.client.post("/auth/otp/verify", json=body)

    def verify_phone(self, phone: str, **fields: object) -> Json:
        return get_json(self.verify_code(phone, self.request_code(phone), **fields))

    def send_shop_request(self, setup_token: str) -> Response:
        return self.client.post("/shops", json=SHOP_REQUEST, headers=build_headers(setup_token))

    def create_shop(self) -> SignedInDevice:
        installation_id = generate_id()
        setup = self.verify_phone(generate_phone(), installationId=installation_id)
        response = get_json(self.send_shop_request(setup["accessToken"]))
        return self.build_device(response, installation_id)

    def sign_in(
        self, phone: str, installation_id: str | None = None, **fields: object
    ) -> SignedInDevice:
        installation_id = installation_id or generate_id()
        response = self.verify_phone(phone, installationId=installation_id, **fields)
        return self.build_device(response, installation_id)

    def add_staff(self, owner: SignedInDevice) -> SignedInDevice:
        phone = generate_phone()
        get_json(owner.send_request("POST", "/members", {"phone": phone, "name": "गणेश"}))
        return self.sign_in(phone)

    def build_device(self, response: Json, installation_id: str) -> SignedInDevice:
        session = response["session"]
        return SignedInDevice(
            client=self.client,
            token=response["accessToken"],
            installation_id=installation_id,
            shop_id=session["shopId"],
            member_id=session["memberId"],
            device_id=session["deviceId"],
            letter=session["deviceLetter"],
            phone=session["phone"],
        )
