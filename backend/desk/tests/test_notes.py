import pytest
from pytest_django.asserts import assertContains

from desk.tests.pages import press_button, read_buttons
from reports.tests.factories import ReportFactory
from rescue.tests.factories import RescueFactory


@pytest.mark.parametrize("factory", [RescueFactory, ReportFactory])
def test_note_is_shown_as_text_with_its_author(desk_client, factory):
    submission = factory()

    press_button(desk_client, submission, "Add note", text="<b>Truck 4</b>")

    response = desk_client.get(submission.get_absolute_url())
    assertContains(response, "<strong>operator:</strong> &lt;b&gt;Truck 4&lt;/b&gt;")


def test_later_note_leaves_the_earlier_one(desk_client):
    rescue = RescueFactory()

    for text in ["First", "Second"]:
        press_button(desk_client, rescue, "Add note", text=text)

    assert [note.text for note in rescue.notes.all()] == ["First", "Second"]


def test_double_click_adds_one_note(desk_client):
    rescue = RescueFactory()

    for _ in range(2):
        press_button(desk_client, rescue, "Add note", text="Truck 4")

    assert rescue.notes.count() == 1


@pytest.mark.parametrize("text", [" ", "a" * 2001, "null\0byte"])
def test_invalid_note_is_refused(desk_client, text):
    response = press_button(desk_client, RescueFactory(), "Add note", text=text)

    assertContains(response, "Write a note of up to 2000 characters.")


def test_erased_request_takes_no_note(desk_client):
    rescue = RescueFactory(status="closed")
    note_url = read_buttons(desk_client, rescue)["Add note"]
    rescue.erase_personal_data()

    desk_client.post(note_url, {"text": "The driver is called Anna."})

    assert not rescue.notes.exists()
