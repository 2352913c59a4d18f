"""Every router of the API. Routes are matched in this order, so alerts come first."""

import havenline.accounts.router
import havenline.accounts.staff_router
import havenline.alerts.router
import havenline.alerts.staff_router
import havenline.check_in_timers.router
import havenline.core.health
import havenline.destinations.router
import havenline.destinations.staff_router
import havenline.locations.router
import havenline.locations.staff_router
import havenline.messages.router
import havenline.messages.staff_router
import havenline.metrics.router
import havenline.places.area_staff_router
import havenline.places.router
import havenline.places.staff_router
import havenline.realtime.router
import havenline.self_test.router
import havenline.service_items.router
import havenline.service_items.staff_router
import havenline.stays.router
import havenline.unregistration.router
import havenline.warnings.staff_router

ROUTERS = (
    havenline.alerts.router.router,
    havenline.accounts.router.router,
    havenline.accounts.staff_router.router,
    havenline.alerts.staff_router.router,
    havenline.check_in_timers.router.router,
    havenline.core.health.router,
    havenline.destinations.router.router,
    havenline.destinations.staff_router.router,
    havenline.locations.router.router,
    havenline.locations.staff_router.router,
    havenline.messages.router.router,
    havenline.messages.staff_router.router,
    havenline.metrics.router.router,
    havenline.places.area_staff_router.router,
    havenline.places.router.router,
    havenline.places.staff_router.router,
    havenline.realtime.router.router,
    havenline.self_test.router.router,
    havenline.service_items.router.router,
    havenline.service_items.staff_router.router,
    havenline.stays.router.router,
    havenline.warnings.staff_router.router,
    havenline.unregistration.router.router,
)
