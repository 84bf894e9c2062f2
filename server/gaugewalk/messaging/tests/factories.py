import factory

from gaugewalk.accounts.tests.factories import ScopedFactory, UserFactory, create_related
from gaugewalk.messaging.models import Conversation, Message


class ConversationFactory(ScopedFactory):
    class Meta:
        model = Conversation

    kind = "custom"


class MessageFactory(ScopedFactory):
    class Meta:
        model = Message

    conversation = create_related(ConversationFactory)
    sequence = factory.Sequence(lambda index: index + 1)
    sender = create_related(UserFactory)
    text = "Tray is in place."
