"""Runs a paho client on a thread of its own, and hands its events to the event loop."""

import asyncio
import secrets
import socket
import ssl
import threading
from collections import deque
from collections.abc import Callable, Sequence
from contextlib import suppress
from typing import Any, NamedTuple

from cryptography import x509
from paho.mqtt.client import Client, MQTTMessage
from paho.mqtt.enums import CallbackAPIVersion
from paho.mqtt.reasoncodes import ReasonCode

from gaugewalk.telemetry.drivers.base import ConnectionSettings, SourceError
from gaugewalk.telemetry.drivers.endpoints import (
    CONNECT_TIMEOUT_SECONDS,
    ResolvedEndpoint,
    translate_network_error,
)
from gaugewalk.telemetry.drivers.pinning import verify_fingerprint
from gaugewalk.telemetry.models import SecurityMode

# paho notices a silent link after two of these periods.
KEEP_ALIVE_SECONDS = 4
# The longest that a packet queued by the event loop waits for the client's thread.
WRITE_DELAY_SECONDS = 0.05
MAX_FILTERS_PER_PACKET = 100
LOGIN_REASONS = ("Bad user name or password", "Not authorized")


class Message(NamedTuple):
    topic: str
    payload: bytes
    is_retained: bool


class NamedHostContext(ssl.SSLContext):
    """paho would verify the IP address that it connects to. This verifies the name that the admin entered."""

    host_name: str

    def wrap_socket(self, sock: socket.socket, *args: Any, **kwargs: Any) -> ssl.SSLSocket:
        return super().wrap_socket(sock, *args, **{**kwargs, "server_hostname": self.host_name})


class MqttConnection:
    def __init__(
        self,
        settings: ConnectionSettings,
        endpoint: ResolvedEndpoint,
        handle_messages: Callable[[list[Message]], None],
    ) -> None:
        self._settings = settings
        self._endpoint = endpoint
        self._handle_messages = handle_messages
        self._loop = asyncio.get_running_loop()
        self._client: Client | None = None
        self._is_closed = False
        self._messages: deque[Message] = deque()
        self._is_delivery_scheduled = False
        self._acceptance: asyncio.Future[None] = self._loop.create_future()
        self._failure: asyncio.Future[SourceError] = self._loop.create_future()
        self._subscription_results: dict[int, asyncio.Future[list[ReasonCode]]] = {}

    async def open(self) -> None:
        threading.Thread(target=self._run_client, name="mqtt", daemon=True).start()
        await self._wait_for_answer(self._acceptance, 2 * CONNECT_TIMEOUT_SECONDS)

    def close(self) -> None:
        self._is_closed = True
        if self._client is not None:
            self._client.disconnect()

    def check_connection(self) -> None:
        if self._failure.done():
            raise self._failure.result()

    async def subscribe(self, topic_filters: Sequence[str]) -> set[str]:
        """Return those of `topic_filters` that the broker denies."""
        results = []
        for index in range(0, len(topic_filters), MAX_FILTERS_PER_PACKET):
            chunk = topic_filters[index : index + MAX_FILTERS_PER_PACKET]
            _, message_id = self._get_client().subscribe([(topic_filter, 1) for topic_filter in chunk])
            results.append(self._loop.create_future())
            self._subscription_results[message_id or 0] = results[-1]
        codes = []
        for result in results:
            await self._wait_for_answer(result, CONNECT_TIMEOUT_SECONDS)
            codes += result.result()
        return {name for name, code in zip(topic_filters, codes, strict=False) if code.is_failure}

    def unsubscribe(self, topic_filters: Sequence[str]) -> None:
        for index in range(0, len(topic_filters), MAX_FILTERS_PER_PACKET):
            self._get_client().unsubscribe(list(topic_filters[index : index + MAX_FILTERS_PER_PACKET]))

    async def _wait_for_answer(self, answer: asyncio.Future[Any], timeout_seconds: float) -> None:
        await asyncio.wait(
            [answer, self._failure], timeout=timeout_seconds, return_when=asyncio.FIRST_COMPLETED
        )
        self.check_connection()
        if not answer.done():
            raise translate_network_error(TimeoutError())

    def _get_client(self) -> Client:
        if self._client is None:
            raise RuntimeError("open() has not been called")
        return self._client

    def _deliver_messages(self) -> None:
        self._is_delivery_scheduled = False
        messages = [self._messages.popleft() for _ in range(len(self._messages))]
        if not self._is_closed:
            self._handle_messages(messages)

    # The methods below run on the client's thread.

    def _run_client(self) -> None:
        error = SourceError(
            "wrong_protocol", "The host does not answer MQTT. Check the port and security_mode."
        )
        try:
            client = self._connect_client()
            if self._is_closed:
                client.disconnect()
            client.loop_forever(WRITE_DELAY_SECONDS)
            if self._acceptance.done():
                error = SourceError("connection_lost", "The connection was lost.")
        except SourceError as source_error:
            error = source_error
        except (ssl.SSLError, ConnectionResetError):
            error = SourceError(
                "tls_failed", "The TLS handshake failed. Check that this is the broker's TLS port."
            )
        except OSError as network_error:
            error = translate_network_error(network_error)
        finally:
            self._resolve_future(self._failure, error)

    def _connect_client(self) -> Client:
        """Trust the pinned certificate if there is one, else the system's authorities."""
        if self._settings.security_mode == SecurityMode.NONE:
            return self._open_socket(None)
        context = NamedHostContext(ssl.PROTOCOL_TLS_CLIENT)
        context.host_name = self._endpoint.host
        if not self._settings.server_fingerprint:
            context.load_default_certs()
            # Without a pin, the second attempt only fetches the certificate for the admin to confirm.
            with suppress(ssl.SSLCertVerificationError):
                return self._open_socket(context)
        context.check_hostname = False
        context.verify_mode = ssl.CERT_NONE
        return self._open_socket(context)

    def _open_socket(self, context: ssl.SSLContext | None) -> Client:
        # A broker drops the older of two clients with one id. 23 characters is the portable maximum.
        client_id = f"gaugewalk{secrets.token_hex(7)}"
        client = self._client = Client(CallbackAPIVersion.VERSION2, client_id, reconnect_on_failure=False)
        client.connect_timeout = CONNECT_TIMEOUT_SECONDS
        client.on_connect = self._handle_connack
        client.on_subscribe = self._handle_suback
        client.on_message = self._queue_message
        # Without this callback paho writes from the calling thread, and two threads share a TLS socket.
        client.on_socket_register_write = lambda *arguments: None
        if self._settings.username:
            client.username_pw_set(self._settings.username, self._settings.password or None)
        if context is not None:
            client.tls_set_context(context)
            if context.verify_mode == ssl.CERT_NONE:
                client.on_socket_open = self._verify_pin  # Runs before the password is sent.
        client.connect(self._endpoint.ip_address, self._endpoint.port, KEEP_ALIVE_SECONDS)
        return client

    def _verify_pin(self, client: Client, userdata: None, tls_socket: Any) -> None:
        certificate = x509.load_der_x509_certificate(tls_socket.getpeercert(binary_form=True))
        try:
            verify_fingerprint(certificate, self._settings.server_fingerprint)
        except SourceError:
            tls_socket.close()
            raise

    def _handle_connack(self, client: Client, userdata: None, flags: Any, reason: ReasonCode, _: Any) -> None:
        if not reason.is_failure:
            self._resolve_future(self._acceptance, None)
        elif str(reason) in LOGIN_REASONS:
            message = "The broker rejected the login. Check username and password."
            self._resolve_future(self._failure, SourceError("credentials_rejected", message))
        else:
            self._resolve_future(
                self._failure, SourceError("protocol_error", f"The broker answered: {reason}.")
            )

    def _handle_suback(self, client: Client, userdata: None, message_id: int, codes: Any, _: Any) -> None:
        self._call_on_loop(lambda: self._subscription_results.pop(message_id).set_result(codes))

    def _queue_message(self, client: Client, userdata: None, message: MQTTMessage) -> None:
        with suppress(UnicodeDecodeError):  # No tag can name a topic that is not UTF-8.
            self._messages.append(Message(message.topic, bytes(message.payload), bool(message.retain)))
        if not self._is_delivery_scheduled:
            self._is_delivery_scheduled = True
            self._call_on_loop(self._deliver_messages)

    def _resolve_future(self, future: asyncio.Future[Any], result: object) -> None:
        self._call_on_loop(lambda: None if future.done() else future.set_result(result))

    def _call_on_loop(self, callback: Callable[[], object]) -> None:
        with suppress(RuntimeError):  # The loop of a finished request is closed.
            self._loop.call_soon_threadsafe(callback)
