"""Streams the situations of a publication, so that memory does not grow with its tree."""

from collections.abc import Iterator
from dataclasses import dataclass
from io import BytesIO

from django.conf import settings
from lxml import etree
from rest_framework.exceptions import ParseError

from core.compression import DecompressionError, decompress_if_gzipped
from feed.datex.elements import Element, get_name, get_text, get_type

PUBLICATION_TYPE = "SituationPublication"
# These send only what changed. Read as a snapshot, they would clear every other event.
PARTIAL_UPDATE_METHODS = {"allElementUpdate", "singleElementUpdate", "deltaPull", "deltaPush"}
READ_NAMES = ["publicationTime", "situation", "updateMethod", "codedExchangeProtocol"]


@dataclass
class PublicationHeader:
    """Filled in while `iterate_situations` runs. The standard puts it before the situations."""

    publication_time: str = ""
    language: str = ""


def iterate_situations(content: bytes, header: PublicationHeader) -> Iterator[Element]:
    """Yield each situation, which is valid until the next one is requested.

    Raises ParseError, at the latest after the last one, unless `content` is a whole snapshot.
    """
    for element in _iterate_elements(_decompress_publication(content)):
        name, parent = get_name(element), element.getparent()
        if get_text(element) in PARTIAL_UPDATE_METHODS:
            raise ParseError(f"{name} is {get_text(element)}. Send a snapshot of all situations.")
        if parent is None or get_type(parent) not in (PUBLICATION_TYPE, ""):
            continue
        if name == "publicationTime":
            header.publication_time, header.language = get_text(element), parent.get("lang", "")
        elif name == "situation":
            yield element
            element.clear()
    if not header.publication_time:
        raise ParseError(f"The XML has no DATEX II {PUBLICATION_TYPE} with a publicationTime.")


def _decompress_publication(content: bytes) -> bytes:
    try:
        return decompress_if_gzipped(content, max_bytes=settings.DATEX2_MAX_BYTES)
    except DecompressionError as error:
        raise ParseError(str(error)) from error


def _iterate_elements(content: bytes) -> Iterator[Element]:
    parser = etree.iterparse(
        BytesIO(content),
        tag=[f"{{*}}{name}" for name in READ_NAMES],
        load_dtd=False,
        no_network=True,
        remove_comments=True,
        remove_pis=True,
        resolve_entities=False,
    )
    try:
        for _, element in parser:
            if element.getroottree().docinfo.internalDTD is not None:
                raise ParseError("The XML has a DOCTYPE, which DATEX II does not use.")
            yield element
    except etree.XMLSyntaxError as error:
        raise ParseError(f"Invalid XML: {error.msg}.") from error
