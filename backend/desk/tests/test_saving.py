"""On every desk form, a save changes only what was edited, once, and a conflict says so."""

from datetime import UTC, datetime
from decimal import Decimal

import pytest
from django.test import Client
from pytest_django.asserts import assertContains

from core.tests.helpers import get_time, run_concurrently
from desk.tests.pages import read_form
from feed.tests.helpers import build_time_fields
from road.models import FuelPrice
from road.tests.factories import FuelPriceFactory, create_road
from traffic.models import TrafficEvent
from traffic.tests.factories import TrafficEventFactory

ADD_EVENT_PATH = "/desk/traffic/trafficevent/add/"
PRICES_PATH = "/desk/road/fuelprice/"
NEW_EVENT = {"type": "accident", "direction": "E", "start_km": "2,5"}


@pytest.fixture(autouse=True)
def _create_road(db):
    create_road()


def open_form(client, path):
    return read_form(client.get(path))


class TestEventThatAColleagueChanged:
    @pytest.fixture
    def path(self):
        event = TrafficEventFactory(description="First line\nSecond line")
        return f"/desk/traffic/trafficevent/{event.id}/change/"

    @pytest.fixture
    def form(self, desk_client, path):
        form = open_form(desk_client, path)
        TrafficEvent.objects.update(status="cleared", description="By a colleague")
        return form

    def test_only_the_edited_field_is_saved(self, desk_client, path, form):
        desk_client.post(path, {**form, "type": "queue"})

        values = TrafficEvent.objects.values_list("type", "status", "description").get()
        assert values == ("queue", "cleared", "By a colleague")

    def test_conflict_saves_nothing_and_says_so(self, desk_client, path, form):
        response = desk_client.post(path, {**form, "description": "Mine"})

        assertContains(response, "This was changed to “By a colleague” while you were editing.")
        assert TrafficEvent.objects.get().description == "By a colleague"

    def test_second_save_resolves_the_conflict(self, desk_client, path, form):
        response = desk_client.post(path, {**form, "description": "Mine"})

        desk_client.post(path, read_form(response))

        assert TrafficEvent.objects.values_list("description", "status").get() == (
            "Mine",
            "cleared",
        )

    def test_same_edit_as_the_colleagues_is_no_conflict(self, desk_client, path, form):
        assert desk_client.post(path, {**form, "status": "cleared"}).status_code == 302


def test_saving_one_price_leaves_the_pages_outdated_prices(desk_client):
    edited_price, other_price = (FuelPriceFactory(service_area__km=km) for km in (1, 2))
    form = open_form(desk_client, PRICES_PATH)
    feed_time = get_time(hours=-1)
    FuelPrice.objects.filter(pk=other_price.pk).update(eur_per_litre="1.9", updated_at=feed_time)

    desk_client.post(PRICES_PATH, {**form, "form-0-eur_per_litre": "1,750", "_save": "Save"})

    edited_price.refresh_from_db()
    other_price.refresh_from_db()
    assert edited_price.eur_per_litre == Decimal("1.75")
    assert (other_price.eur_per_litre, other_price.updated_at) == (Decimal("1.9"), feed_time)


def test_outdated_user_form_does_not_reactivate_an_account(admin_client, desk_user):
    path = f"/desk/auth/user/{desk_user.pk}/change/"
    form = open_form(admin_client, path)
    desk_user.is_active = False
    desk_user.save()

    admin_client.post(path, {**form, "first_name": "Anna"})

    desk_user.refresh_from_db()
    assert (desk_user.first_name, desk_user.is_active) == ("Anna", False)


@pytest.mark.django_db(transaction=True)
def test_double_click_creates_one_event(desk_client):
    form = {**open_form(desk_client, ADD_EVENT_PATH), **NEW_EVENT}

    def save_form():
        client = Client()
        client.cookies = desk_client.cookies
        return client.post(ADD_EVENT_PATH, form).status_code

    assert run_concurrently([save_form] * 2) == [302, 302]
    assert TrafficEvent.objects.count() == 1


@pytest.mark.usefixtures("frozen_time")
def test_same_values_from_a_new_page_create_another_event(desk_client):
    values = {**NEW_EVENT, "type": "roadwork"}
    for _ in range(2):
        desk_client.post(ADD_EVENT_PATH, {**open_form(desk_client, ADD_EVENT_PATH), **values})

    assert TrafficEvent.objects.count() == 2


class TestWarnings:
    @pytest.fixture
    def price_response(self, desk_client):
        FuelPriceFactory(eur_per_litre="1.790")
        form = open_form(desk_client, PRICES_PATH)
        return desk_client.post(PRICES_PATH, {**form, "form-0-eur_per_litre": "0,179", "_save": ""})

    def test_unusual_price_is_not_saved_at_once(self, price_response):
        assertContains(price_response, "This price is far from the usual ones.")
        assert FuelPrice.objects.get().eur_per_litre == Decimal("1.79")

    def test_second_save_confirms_the_price(self, desk_client, price_response):
        desk_client.post(PRICES_PATH, {**read_form(price_response), "_save": ""})

        assert FuelPrice.objects.get().eur_per_litre == Decimal("0.179")

    def test_event_that_has_already_ended_gets_a_warning(self, desk_client):
        times = {
            **build_time_fields("started_at", get_time(hours=-2)),
            **build_time_fields("ends_at", get_time(hours=-1)),
        }
        form = {**open_form(desk_client, ADD_EVENT_PATH), **NEW_EVENT, **times}

        assertContains(desk_client.post(ADD_EVENT_PATH, form), "This time has already passed")


class TestHazardThatAColleaguePublished:
    @pytest.fixture(autouse=True)
    def _publish_accident(self, db):
        TrafficEventFactory(type="accident", direction="E", start_km=3, end_km=3)

    def add_event(self, client, **overrides):
        form = open_form(client, ADD_EVENT_PATH)
        return client.post(ADD_EVENT_PATH, {**form, **NEW_EVENT, **overrides})

    def test_is_not_published_twice_at_once(self, desk_client):
        assertContains(self.add_event(desk_client), "already warned of: Accident at km 3.0.")
        assert TrafficEvent.objects.count() == 1

    def test_second_save_publishes_another(self, desk_client):
        desk_client.post(ADD_EVENT_PATH, read_form(self.add_event(desk_client)))

        assert TrafficEvent.objects.count() == 2

    @pytest.mark.parametrize(
        "overrides",
        [
            {"direction": "W"},
            {"start_km": "4,5"},
            {"type": "queue"},
            {"subtype": "ice"},
            {"scope": "exit"},
            {"started_at_0": "2099-01-01"},
        ],
        ids=str,
    )
    def test_different_hazard_is_published_at_once(self, desk_client, overrides):
        assert self.add_event(desk_client, **overrides).status_code == 302


class TestRepeatedAutumnHour:
    """In Europe/Rome, 02:30 on 31 October 2027 is both 00:30 and 01:30 UTC."""

    @pytest.mark.parametrize("utc_hour", [0, 1])
    def test_typed_time_is_the_occurrence_nearest_to_now(self, desk_user, time_machine, utc_hour):
        time_machine.move_to(datetime(2027, 10, 31, utc_hour, 35, tzinfo=UTC))
        client = Client()
        client.force_login(desk_user)
        start = {"started_at_0": "2027-10-31", "started_at_1": "02:30"}

        client.post(ADD_EVENT_PATH, {**open_form(client, ADD_EVENT_PATH), **NEW_EVENT, **start})

        expected_time = datetime(2027, 10, 31, utc_hour, 30, tzinfo=UTC)
        assert TrafficEvent.objects.get().started_at == expected_time

    def test_unedited_time_keeps_its_occurrence(self, desk_client):
        started_at = datetime(2027, 10, 31, 1, 30, tzinfo=UTC)
        path = f"/desk/traffic/trafficevent/{TrafficEventFactory(started_at=started_at).id}/change/"

        desk_client.post(path, {**open_form(desk_client, path), "description": "Edited"})

        values = TrafficEvent.objects.values_list("description", "started_at").get()
        assert values == ("Edited", started_at)
