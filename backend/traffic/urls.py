from core.routers import ApiRouter
from traffic.views import EventViewSet, PlannedEventViewSet, TravelTimeViewSet

router = ApiRouter()
router.register("events", EventViewSet, basename="event")
router.register("events/planned", PlannedEventViewSet, basename="planned-event")
router.register("traveltimes", TravelTimeViewSet, basename="travel-time")

urlpatterns = router.urls
