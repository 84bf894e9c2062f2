from gaugewalk.accounts.tests.factories import PASSWORD
from gaugewalk.media.models import Media
from gaugewalk.media.tests.factories import MediaFactory
from gaugewalk.messaging.tests.factories import MessageFactory
from gaugewalk.profiles.tests.factories import ProfilePhotoFactory


def test_colleague_downloads_the_photo(anonymous_client, create_client, tech, trainee):
    create_client(tech).post("/me/photo", {"media_id": MediaFactory(uploaded_by=tech).id})

    [photo] = create_client(trainee).get("/profile-photos").json()["results"]

    assert (photo["user_id"], anonymous_client.get(photo["url"]).status_code) == (str(tech.id), 200)


def test_replacing_the_photo_deletes_the_previous_file(create_client, organization, tech):
    ProfilePhotoFactory(organization=organization, user=tech)
    new_media = MediaFactory(uploaded_by=tech)

    create_client(tech).post("/me/photo", {"media_id": new_media.id})

    assert list(Media.objects.all()) == [new_media]


def test_removing_the_photo_keeps_a_file_that_a_message_holds(create_client, organization, tech):
    media = ProfilePhotoFactory(organization=organization, user=tech).media
    MessageFactory(organization=organization, sender=tech).attachments.create(media=media)

    create_client(tech).post("/me/photo", {"media_id": None})

    assert list(Media.objects.all()) == [media]


def test_account_deletion_deletes_the_photo(create_client, organization, tech):
    ProfilePhotoFactory(organization=organization, user=tech)

    create_client(tech).post("/me/deletion", {"password": PASSWORD})

    assert not Media.objects.exists()


def test_contractor_sees_no_photo_of_a_stranger(create_client, organization, contractor):
    ProfilePhotoFactory(organization=organization)

    assert create_client(contractor).get("/profile-photos").json()["results"] == []
