import factory

from gaugewalk.accounts.tests.factories import ScopedFactory, UserFactory, create_related
from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.profiles.models import ProfilePhoto


class ProfilePhotoFactory(ScopedFactory):
    class Meta:
        model = ProfilePhoto

    user = create_related(UserFactory)
    media = factory.SubFactory(MediaFactory, uploaded_by=factory.SelfAttribute("..user"))
