from core.routers import ApiRouter
from history.views import UsualTravelTimesViewSet

router = ApiRouter()
router.register("traveltimes/usual", UsualTravelTimesViewSet, basename="usual-travel-times")

urlpatterns = router.urls
