from rest_framework import serializers

from gaugewalk.accounts.models import AuditEntry, Group, Invite, User
from gaugewalk.accounts.scoping import VisibleIdField
from gaugewalk.accounts.serializers import NormalizedEmailField, UserSummarySerializer
from gaugewalk.common.serializers import ModelSerializer, Serializer


class UserSerializer(ModelSerializer[User]):
    active = serializers.BooleanField(source="is_active")

    class Meta:
        model = User
        fields = ("id", "display_name", "email", "role", "active", "created_at")
        read_only_fields = ("display_name", "email")


class InviteSerializer(ModelSerializer[Invite]):
    email = NormalizedEmailField(required=False, allow_blank=True, help_text="Receives the code.")
    code = serializers.SerializerMethodField(help_text="Empty for everyone but the invite's creator.")
    created_by = UserSummarySerializer(read_only=True)

    class Meta:
        model = Invite
        fields = ("id", "role", "email", "code", "expires_at", "created_by", "created_at")
        read_only_fields = ("expires_at",)

    def get_code(self, invite: Invite) -> str:
        # Deactivation revokes a user's own invites; a colleague's code would let them rejoin.
        return invite.code if invite.created_by_id == self.context["request"].user.id else ""


class GroupSerializer(ModelSerializer[Group]):
    member_ids = VisibleIdField(
        source="members", queryset=User.objects.filter(deleted_at=None), many=True, required=False
    )

    class Meta:
        model = Group
        fields = ("id", "name", "member_ids")


class AuditChangeSerializer(Serializer):
    field = serializers.CharField()
    before = serializers.CharField(allow_null=True)
    after = serializers.CharField(allow_null=True)
    is_secret = serializers.BooleanField(help_text="True for a credential, whose values are not recorded.")


class AuditEntrySerializer(ModelSerializer[AuditEntry]):
    actor = UserSummarySerializer()
    changes = AuditChangeSerializer(many=True)

    class Meta:
        model = AuditEntry
        fields = ("id", "created_at", "actor", "action", "target_type", "target_id", "target_name", "changes")
