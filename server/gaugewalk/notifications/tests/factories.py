from gaugewalk.accounts.tests.factories import ScopedFactory, UserFactory, create_related
from gaugewalk.notifications.models import Notification


class NotificationFactory(ScopedFactory):
    class Meta:
        model = Notification

    user = create_related(UserFactory)
    kind = "source"
    title = "PLC is offline"
