"""An asyncua client with the checks that the library leaves to its caller."""

import asyncio
from collections.abc import Sequence
from typing import Any

from asyncua import Client, ua
from asyncua.client.ua_client import UaClientState
from asyncua.crypto import security_policies, uacrypto
from cryptography import x509

from gaugewalk.telemetry.drivers.base import ConnectionSettings, SourceError
from gaugewalk.telemetry.drivers.certificates import get_application_uri
from gaugewalk.telemetry.drivers.endpoints import CONNECT_TIMEOUT_SECONDS, ResolvedEndpoint
from gaugewalk.telemetry.drivers.opcua.errors import CERTIFICATE_REJECTED_MESSAGE
from gaugewalk.telemetry.drivers.pinning import verify_fingerprint
from gaugewalk.telemetry.models import SecurityMode

WATCHDOG_INTERVAL_SECONDS = 5
DISCONNECT_TIMEOUT_SECONDS = 1
SESSION_TIMEOUT_MS = 30_000
MESSAGE_MODES: dict[str, ua.MessageSecurityMode] = {
    SecurityMode.NONE: ua.MessageSecurityMode.None_,
    SecurityMode.SIGN: ua.MessageSecurityMode.Sign,
    SecurityMode.SIGN_AND_ENCRYPT: ua.MessageSecurityMode.SignAndEncrypt,
}
# In order of preference. Basic128Rsa15 and Basic256 rest on SHA-1 and are deprecated by the standard.
SECURE_POLICIES = (
    security_policies.SecurityPolicyBasic256Sha256,
    security_policies.SecurityPolicyAes256Sha256RsaPss,
    security_policies.SecurityPolicyAes128Sha256RsaOaep,
)


class OpcUaClient(Client):
    def __init__(self, settings: ConnectionSettings, endpoint: ResolvedEndpoint) -> None:
        # asyncua connects to this URL only, whatever address the server advertises.
        host = f"[{endpoint.ip_address}]" if ":" in endpoint.ip_address else endpoint.ip_address
        url = f"opc.tcp://{host}:{endpoint.port}{endpoint.path}"
        super().__init__(url, timeout=CONNECT_TIMEOUT_SECONDS, watchdog_intervall=WATCHDOG_INTERVAL_SECONDS)
        self._settings = settings
        self.name = self.description = "Gaugewalk"
        self.application_uri = self.product_uri = "urn:gaugewalk"
        self.session_timeout = SESSION_TIMEOUT_MS
        if settings.username:
            self.set_user(settings.username)
            self.set_password(settings.password)

    @property
    def is_connected(self) -> bool:
        return self.uaclient.state is UaClientState.CONNECTED

    async def select_security(self) -> None:
        """Adopt a policy of the configured mode, never a weaker one, and check the server's certificate."""
        try:
            endpoints = await self.connect_and_get_server_endpoints()
        except ConnectionRefusedError:
            raise
        except ConnectionError as error:
            message = "The host closed the connection without answering OPC UA. Check the port."
            raise SourceError("wrong_protocol", message) from error
        mode = MESSAGE_MODES[self._settings.security_mode]
        if self._settings.security_mode == SecurityMode.NONE:
            _select_policy(endpoints, mode, [security_policies.SecurityPolicyNone])
            return
        key_pair = self._settings.client_key_pair
        if key_pair is None:
            raise ValueError(f"security_mode {self._settings.security_mode} needs client_key_pair")
        policy, description = _select_policy(endpoints, mode, SECURE_POLICIES)
        certificate_der = _get_leaf_certificate(description.ServerCertificate or b"")
        try:
            certificate = x509.load_der_x509_certificate(certificate_der)
        except ValueError as error:
            raise SourceError("protocol_error", "The server's certificate is malformed.") from error
        verify_fingerprint(certificate, self._settings.server_fingerprint)
        self.application_uri = get_application_uri(key_pair.load_certificate())
        await self.set_security(
            policy,
            uacrypto.CertProperties(key_pair.certificate_pem.encode(), "pem"),
            uacrypto.CertProperties(key_pair.private_key_pem.encode(), "pem"),
            server_certificate=certificate_der,
            mode=mode,
        )

    async def open_secure_channel(self, renew: bool = False) -> None:
        try:
            await super().open_secure_channel(renew)
        except ConnectionError as error:
            if renew or self.security_policy.Mode == ua.MessageSecurityMode.None_:
                raise
            # Some servers close the socket on an untrusted certificate instead of sending a status.
            raise SourceError("certificate_rejected", CERTIFICATE_REJECTED_MESSAGE) from error

    async def activate_session(self, *args: Any, **kwargs: Any) -> Any:
        token_policy_uri = self.server_policy(ua.UserTokenType.UserName).SecurityPolicyUri
        is_password_protected = self._settings.security_mode == SecurityMode.SIGN_AND_ENCRYPT or (
            self._settings.security_mode == SecurityMode.SIGN
            and token_policy_uri != security_policies.SecurityPolicyNone.URI
        )
        if self._settings.password and not is_password_protected:
            message = "The password would travel unprotected. Set security_mode to sign_and_encrypt."
            raise SourceError("password_unprotected", message)
        return await super().activate_session(*args, **kwargs)

    async def read_operation_limit(self, object_id: int, maximum: int) -> int:
        """Return the server's limit at `object_id`, at most `maximum`. Zero or absent means no limit."""
        variant = (await self.get_node(object_id).read_data_value(raise_on_bad_status=False)).Value
        return int(min((variant and variant.Value) or maximum, maximum))

    async def close(self) -> bool:
        """Disconnect, and return whether the server had the chance to close the session."""
        was_connected = self.is_connected
        # A separate task, because asyncua's teardown swallows the cancellation of the task that runs it.
        teardown = asyncio.create_task(self.disconnect())
        try:
            await asyncio.wait([teardown], timeout=DISCONNECT_TIMEOUT_SECONDS)
        finally:
            self.disconnect_socket()
        return was_connected and teardown.done()

    async def close_orphaned_session(self) -> None:
        """Close the session that a dropped link left on the server, where it would occupy a slot."""
        try:
            await self.connect_sessionless()
            await self.activate_session(username=self._settings.username, password=self._settings.password)
        except (OSError, ua.UaError, SourceError):
            pass  # The session has expired, or the server has restarted.
        finally:
            await self.close()


def _select_policy(
    endpoints: Sequence[ua.EndpointDescription], mode: ua.MessageSecurityMode, policies: Sequence[Any]
) -> tuple[Any, ua.EndpointDescription]:
    for policy in policies:
        for endpoint in endpoints:
            if (endpoint.SecurityMode, endpoint.SecurityPolicyUri) == (mode, policy.URI):
                return policy, endpoint
    offers = {
        f"{endpoint.SecurityMode.name.rstrip('_')} ({(endpoint.SecurityPolicyUri or '').rpartition('#')[2]})"
        for endpoint in endpoints
    }
    message = f"The server does not offer this security_mode. It offers: {', '.join(sorted(offers))}."
    raise SourceError("security_mode_unavailable", message)


def _get_leaf_certificate(chain_der: bytes) -> bytes:
    """A server may append its issuers. The leaf is the first DER sequence, with a two-byte length."""
    return chain_der[: 4 + int.from_bytes(chain_der[2:4])]
