import socket
from contextlib import suppress
from threading import Event, Thread

BUFFER_BYTES = 65536


class TcpProxy:
    """A loopback proxy that simulates an outage of the service at `target_address`."""

    def __init__(self, target_address):
        self.target_address = target_address
        self.is_down = False
        self.forwarding = Event()
        self.forwarding.set()
        self.connections = []
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.port = self.listener.getsockname()[1]
        Thread(target=self.accept_connections, daemon=True).start()

    def drop_connections(self):
        """Close every connection, and each new one at once."""
        self.is_down = True
        while self.connections:
            shut_down_socket(self.connections.pop())

    def suspend_forwarding(self):
        """Keep accepting connections, but never answer."""
        self.forwarding.clear()

    def restore_service(self):
        self.is_down = False
        self.forwarding.set()

    def close(self):
        shut_down_socket(self.listener)
        self.listener.close()
        self.drop_connections()
        self.forwarding.set()

    def accept_connections(self):
        # `accept` raises OSError when the listener closes.
        with suppress(OSError):
            while True:
                client, _ = self.listener.accept()
                if self.is_down:
                    client.close()
                    continue
                target = socket.create_connection(self.target_address)
                self.connections += [client, target]
                Thread(target=self.forward_bytes, args=(client, target), daemon=True).start()
                Thread(target=self.forward_bytes, args=(target, client), daemon=True).start()

    def forward_bytes(self, source, destination):
        with source, suppress(OSError):
            while data := source.recv(BUFFER_BYTES):
                self.forwarding.wait()
                destination.sendall(data)
        shut_down_socket(destination)


def shut_down_socket(connection):
    # The peer may have closed it first.
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
