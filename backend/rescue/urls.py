from core.routers import ApiRouter
from rescue.views import RescueViewSet

router = ApiRouter()
router.register("rescue", RescueViewSet)

urlpatterns = router.urls
