from gaugewalk.common.routers import create_router
from gaugewalk.messaging import views

router = create_router()
router.register("conversations", views.ConversationViewSet)

urlpatterns = router.urls
