import shutil
from contextlib import chdir

import polib
import pytest
from django.conf import settings
from django.core.management import call_command
from pytest_django.asserts import assertContains

from desk.models import QueuedMail
from rescue.tests.factories import RescueFactory, create_rescue_body
from rescue.tests.helpers import LIST_PATH, post_rescue

ITALIAN = {"Accept-Language": "it-IT,it;q=0.9"}
CATALOGUE_PATH = "locale/it/LC_MESSAGES/django.po"


def read_translations(catalogue):
    return {
        (entry.msgctxt, entry.msgid): entry.msgstr or entry.msgstr_plural for entry in catalogue
    }


def test_desk_follows_the_browsers_language(desk_client):
    RescueFactory(km=2.5)

    assertContains(desk_client.get(LIST_PATH, headers=ITALIAN), "Guasto · km 2,5")


def test_users_choice_outranks_the_browser(desk_client):
    desk_client.post("/desk/language/", {"language": "en-gb"})

    assertContains(desk_client.get(LIST_PATH, headers=ITALIAN), "Rescue requests")


def test_map_link_keeps_its_decimal_points_in_italian(desk_client):
    response = desk_client.get(RescueFactory().get_absolute_url(), headers=ITALIAN)

    assertContains(response, "query=45.00000,10.03000")


def test_api_stays_in_english(device_client):
    body = create_rescue_body(lat=None)

    response = device_client.post("/rescue", body, format="json", headers=ITALIAN)

    assert response.json()["fields"] == {"lat": ["This field may not be null."]}


def test_mail_is_in_the_configured_language(device_client, settings):
    settings.DESK_MAIL_LANGUAGE = "it"

    number = post_rescue(device_client).json()["number"]

    assert QueuedMail.objects.get().subject == f"RICHIESTA DI SOCCORSO #{number}: Guasto"


def test_compiled_catalogue_is_current():
    source_path = settings.BASE_DIR / CATALOGUE_PATH

    compiled = read_translations(polib.mofile(str(source_path.with_suffix(".mo"))))

    assert compiled == read_translations(polib.pofile(str(source_path)))


@pytest.mark.skipif(not shutil.which("xgettext"), reason="GNU gettext is not installed")
def test_every_text_has_an_italian_translation(settings, tmp_path):
    source_directory = tmp_path / "backend"
    ignored_files = shutil.ignore_patterns(".*", "__pycache__", "media", "static", "tests")
    shutil.copytree(settings.BASE_DIR, source_directory, ignore=ignored_files)
    settings.LOCALE_PATHS = [source_directory / "locale"]

    with chdir(source_directory):
        call_command("makemessages", locale=["it"], no_obsolete=True, verbosity=0)

    catalogue = polib.pofile(str(source_directory / CATALOGUE_PATH))
    assert [entry.msgid for entry in catalogue if not entry.translated()] == []
