"""Reads desk pages as a browser does."""

from html.parser import HTMLParser


class FormParser(HTMLParser):
    """Collects what a browser would submit from the page's inputs, selects and text areas."""

    def __init__(self):
        super().__init__()
        self.values = {}
        self._select_name = None
        self._textarea_name = None

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        name = attributes.get("name")
        if tag == "select":
            self._select_name = name
        elif tag == "option" and "selected" in attributes:
            self.values.setdefault(self._select_name, []).append(attributes["value"])
        elif tag == "textarea":
            self._textarea_name = name
        elif tag == "input" and name and attributes.get("type") == "checkbox":
            if "checked" in attributes:
                self.values[name] = attributes.get("value", "on")
        elif tag == "input" and name and attributes.get("type") != "submit":
            self.values[name] = attributes.get("value", "")

    def handle_data(self, data):
        if self._textarea_name:
            self.values[self._textarea_name] = data.removeprefix("\n").replace("\n", "\r\n")
            self._textarea_name = None


def read_form(response):
    parser = FormParser()
    parser.feed(response.text)
    return parser.values


class ButtonParser(HTMLParser):
    def __init__(self):
        super().__init__()
        self.url_by_label = {}
        self._url = None

    def handle_starttag(self, tag, attrs):
        self._url = dict(attrs).get("formaction")

    def handle_data(self, data):
        if self._url:
            self.url_by_label[data] = self._url
            self._url = None


def read_buttons(client, submission):
    """Return the URL of each button on the submission's page, by its label."""
    parser = ButtonParser()
    parser.feed(client.get(submission.get_absolute_url()).text)
    return parser.url_by_label


def press_button(client, submission, label, **fields):
    response = client.post(read_buttons(client, submission)[label], fields, follow=True)
    submission.refresh_from_db()
    return response
