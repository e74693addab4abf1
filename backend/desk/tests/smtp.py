"""A real SMTP server on a local port."""

import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

HOST = "127.0.0.1"


class SmtpServer:
    def __init__(self):
        self.messages = []
        self.rejected_text = None
        self._controller = None
        with socket.create_server((HOST, 0)) as probe:
            self.port = probe.getsockname()[1]

    @property
    def subjects(self):
        return [message["Subject"] for message in self.messages]

    def start(self):
        self._controller = Controller(self, hostname=HOST, port=self.port, server_hostname=HOST)
        self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name.
        message = message_from_bytes(envelope.content, policy=policy.default)
        if self.rejected_text and self.rejected_text in message.get_content():
            return "554 Message rejected"
        self.messages.append(message)
        return "250 OK"
