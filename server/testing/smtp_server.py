import email
import email.policy

from aiosmtpd.controller import Controller

from testing.waiting import get_free_port


class SmtpServer:
    """A loopback SMTP server. It refuses the addresses in `refused_addresses`."""

    def __init__(self):
        self.messages = []
        self.envelope_recipients = []
        self.refused_addresses = set()
        self.controller = Controller(self, hostname="127.0.0.1", port=get_free_port(), ready_timeout=30)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802  # aiosmtpd's hook.
        if address in self.refused_addresses:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        self.envelope_recipients.append(envelope.rcpt_tos)
        return "250 OK"
