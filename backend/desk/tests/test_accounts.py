from secrets import token_urlsafe

import pytest
from axes.models import AccessAttempt
from django.contrib.auth.models import User
from pytest_django.asserts import assertContains, assertNotContains

from desk.tests.pages import read_form

ADD_USER_PATH = "/desk/auth/user/add/"
ATTEMPTS_PATH = "/desk/axes/accessattempt/"
ITALIAN = {"Accept-Language": "it"}


@pytest.fixture
def attempt(client, db):
    client.post("/desk/login/", {"username": "anna", "password": "wrong"})
    return AccessAttempt.objects.get()


def test_new_user_can_work_at_the_desk_by_default(admin_client, client):
    password = token_urlsafe()
    values = {"username": "anna", "password1": password, "password2": password}
    admin_client.post(ADD_USER_PATH, {**read_form(admin_client.get(ADD_USER_PATH)), **values})

    client.force_login(User.objects.get(username="anna"))

    assert client.get("/desk/rescue/rescue/").status_code == 200


def test_administrator_unlocks_a_user_by_deleting_the_attempt(admin_client, attempt):
    data = {"action": "delete_selected", "_selected_action": [attempt.pk], "post": "yes"}

    admin_client.post(ATTEMPTS_PATH, data)

    assert not AccessAttempt.objects.exists()


@pytest.mark.usefixtures("attempt")
def test_attempts_are_listed_in_italian(admin_client):
    assertContains(admin_client.get(ATTEMPTS_PATH, headers=ITALIAN), "Tentativi falliti")


def test_administration_pages_are_in_a_menu_of_their_own(admin_client):
    pages = admin_client.get("/desk/").context["administration_pages"]

    assert [page["name"] for page in pages] == ["Groups", "Users", "Access attempts", "Access logs"]


def test_staff_have_no_administration_menu(desk_client):
    assertNotContains(desk_client.get("/desk/"), "Administration")
