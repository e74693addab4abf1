"""Access to XML elements by local name: versions and national profiles differ in namespaces."""

from lxml import etree

Element = etree._Element

XSI_TYPE = "{http://www.w3.org/2001/XMLSchema-instance}type"


def get_name(element: Element) -> str:
    return str(element.tag).rpartition("}")[2]


def get_type(element: Element) -> str:
    """Return the element's `xsi:type` without its prefix, or an empty string."""
    return element.get(XSI_TYPE, "").rpartition(":")[2].strip()


def list_children(element: Element, *names: str) -> list[Element]:
    return list(element.iterchildren(*(f"{{*}}{name}" for name in names)))


def list_descendants(element: Element, *names: str) -> list[Element]:
    return list(element.iterdescendants(*(f"{{*}}{name}" for name in names)))


def find_descendant(element: Element, *names: str) -> Element | None:
    return next(element.iterdescendants(*(f"{{*}}{name}" for name in names)), None)


def get_text(element: Element) -> str:
    return (element.text or "").strip()


def list_texts(element: Element, *names: str) -> list[str]:
    """Return the non-empty texts of the descendants with one of `names`."""
    return [text for item in list_descendants(element, *names) if (text := get_text(item))]


def find_text(element: Element, *names: str) -> str:
    """Return the first of `list_texts`, or an empty string."""
    return next(iter(list_texts(element, *names)), "")


def is_true(element: Element, *names: str) -> bool:
    return any(text in ("true", "1") for text in list_texts(element, *names))
