from core.routers import ApiRouter
from weather.views import ForecastViewSet

router = ApiRouter()
router.register("forecasts", ForecastViewSet, basename="forecast")

urlpatterns = router.urls
