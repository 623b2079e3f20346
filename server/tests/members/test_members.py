from tests.support.api import generate_phone, get_error
from tests.support.concurrency import map_in_parallel


def add_member(owner, phone):
    return owner.send_request("POST", "/members", {"phone": phone, "name": None})


def remove_member(owner, member):
    return owner.send_request("DELETE", f"/members/{member.member_id}")


def test_a_listed_number_joins_the_shop(owner, staff):
    assert staff.shop_id == owner.shop_id


def test_the_list_holds_only_the_members_of_the_shop(owner, staff, other_owner):
    assert owner.send_request("GET", "/members").json() == [
        {
            "id": owner.member_id,
            "phone": owner.phone,
            "name": None,
            "role": "owner",
            "isActive": True,
        },
        {
            "id": staff.member_id,
            "phone": staff.phone,
            "name": "गणेश",
            "role": "staff",
            "isActive": True,
        },
    ]


def test_adding_a_number_twice_returns_the_same_member(owner, staff):
    assert add_member(owner, staff.phone).json()["id"] == staff.member_id


def test_adding_the_owners_number_keeps_the_role(owner):
    assert add_member(owner, owner.phone).json()["role"] == "owner"


def test_a_number_of_another_shop_is_refused(staff, other_owner):
    assert get_error(add_member(other_owner, staff.phone)) == (409, "phone_in_other_shop")


def test_two_shops_cannot_add_one_number_in_parallel(owner, other_owner):
    phone = generate_phone()

    responses = map_in_parallel(lambda device: add_member(device, phone), [owner, other_owner])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_removal_revokes_every_device_of_the_member(api, owner, staff):
    second_device = api.sign_in(staff.phone)

    remove_member(owner, staff)

    errors = [get_error(device.send_push()) for device in (staff, second_device)]
    assert errors == [(401, "access_revoked")] * 2


def test_a_removed_number_signs_in_as_a_new_shop(api, owner, staff):
    remove_member(owner, staff)

    assert api.verify_phone(staff.phone)["isNewShop"] is True


def test_a_removed_number_can_join_another_shop(api, owner, staff, other_owner):
    remove_member(owner, staff)

    add_member(other_owner, staff.phone)

    assert api.sign_in(staff.phone).shop_id == other_owner.shop_id


def test_adding_a_removed_number_keeps_its_id(owner, staff):
    remove_member(owner, staff)

    member = add_member(owner, staff.phone).json()

    assert (member["id"], member["isActive"]) == (staff.member_id, True)


def test_adding_a_removed_number_does_not_revive_its_tokens(owner, staff):
    remove_member(owner, staff)

    add_member(owner, staff.phone)

    assert get_error(staff.send_push()) == (401, "access_revoked")


def test_the_owner_cannot_be_removed(owner):
    assert get_error(remove_member(owner, owner)) == (422, "invalid_request")


def test_another_shop_cannot_remove_a_member(staff, other_owner):
    assert get_error(remove_member(other_owner, staff)) == (404, "not_found")
    assert staff.send_push().status_code == 200
