from cameras.views import CameraViewSet
from core.routers import ApiRouter

router = ApiRouter()
router.register("cameras", CameraViewSet)

urlpatterns = router.urls
