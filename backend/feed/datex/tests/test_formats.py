import gzip

import pytest
from django.core.management import call_command

from core.tests.helpers import read_json
from feed.datex.tests.publications import (
    build_element,
    build_publication,
    build_record,
    build_situation,
    build_validity,
    read_fields,
)
from feed.tasks import pull_datex2
from feed.tests.helpers import create_operator_client, post_document, read_stale_sections
from feed.tests.records import build_event

BARE = build_publication(build_situation(build_record()))
VERSION_2 = build_element(
    "d2LogicalModel",
    BARE.replace("payload", "payloadPublication")
    .replace("locationReference", "groupOfLocations")
    .replace("schema/3/situation", "schema/2/2_0"),
)
SOAP = 'xmlns:s="http://www.w3.org/2003/05/soap-envelope"'


@pytest.mark.parametrize(
    "content",
    [
        BARE,
        build_element(
            "messageContainer", build_publication(publication_type="VmsPublication"), BARE
        ),
        VERSION_2,
        f"<s:Envelope {SOAP}><s:Body>{VERSION_2}</s:Body></s:Envelope>",
        gzip.compress(BARE.encode()),
        BARE.encode("utf-8-sig"),
        BARE.encode("utf-16"),
    ],
    ids=["bare", "container", "version 2", "SOAP", "gzip", "byte order mark", "UTF-16"],
)
def test_each_packaging_gives_the_event(post_bytes, content):
    reply = post_bytes(content).json()

    assert reply == {"recordCount": 1, "acceptedCount": 1, "skippedCounts": {}, "errors": []}
    assert read_fields("type") == [("accident",)]


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        ("", "Invalid XML"),
        (BARE[:-10], "Invalid XML"),
        ("<html><body>Maintenance</body></html>", "no DATEX II SituationPublication"),
        (build_publication(publication_type="MeasuredDataPublication"), "no DATEX II Situation"),
        (gzip.compress(BARE.encode())[:-20], "gzip data is damaged"),
        (build_publication(time="2030-05-15T11:00:00Z"), "ahead of the server's clock"),
        (build_publication(time="today"), "publicationTime: 'today'"),
        (
            build_element(
                "model", build_element("updateMethod", "allElementUpdate"), build_publication()
            ),
            "snapshot",
        ),
        (f'<!DOCTYPE payload [<!ENTITY name "text">]>{build_publication()}', "DOCTYPE"),
    ],
    ids=["empty", "cut", "HTML", "type", "gzip", "future", "time", "partial update", "DOCTYPE"],
)
def test_unreadable_publication_is_refused_and_clears_nothing(post_bytes, content, cause):
    post_bytes(BARE)

    response = post_bytes(content)

    assert (response.status_code, len(read_json("/events"))) == (400, 1)
    assert cause in response.json()["detail"]


def test_decompressed_size_is_limited(post_bytes, settings):
    settings.DATEX2_MAX_BYTES = 500

    assert "exceeds 500 bytes" in post_bytes(gzip.compress(BARE.encode())).text


def test_requires_a_token(api_client):
    assert api_client.post("/operator/datex2").status_code == 401


def test_publication_without_the_situation_clears_its_event(post_bytes):
    post_bytes(BARE)

    post_bytes(build_publication())

    assert read_json("/events") == []


def test_older_publication_changes_nothing(post_bytes):
    post_bytes(BARE)

    post_bytes(build_publication(time="2030-05-15T09:59:00Z"))

    assert len(read_json("/events")) == 1


def test_publication_leaves_the_json_events_of_the_same_token(post_bytes):
    post_document(create_operator_client("system"), events=[build_event()])

    post_bytes(build_publication())

    assert len(read_json("/events")) == 1


def test_old_publication_is_stale(post_bytes):
    post_bytes(build_publication(time="2030-05-15T09:44:00Z"))

    assert read_stale_sections() == ["events"]


def test_pulls_from_the_configured_address(settings, respx_mock):
    settings.DATEX2_URL = "http://operator.test/situations.xml.gz"
    respx_mock.get(settings.DATEX2_URL).respond(content=gzip.compress(BARE.encode()))

    pull_datex2()

    assert read_fields("type") == [("accident",)]


def test_pulls_nothing_without_an_address(respx_mock):
    pull_datex2()

    assert not respx_mock.calls


def test_replay_shifts_the_times_to_the_present(tmp_path):
    validity = build_validity(start="2020-01-01T09:00:00Z", end="2020-01-01T13:00:00Z")
    situation = build_situation(build_record(validity=validity))
    path = tmp_path / "situations.xml"
    path.write_text(build_publication(situation, time="2020-01-01T12:00:00Z"))

    call_command("replay_datex2", path)

    assert read_fields("startedAt", "endsAt") == [("2030-05-15T07:00:00Z", "2030-05-15T11:00:00Z")]
