import {
  CommonActions,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  requestedRouteOpened,
  selectRequestedRoute,
} from '../store/slices/navigationSlice';

/** Opens the route of a `routeRequested` action, also one from before the navigator was mounted. */
export function useRequestedRoute(): void {
  const dispatch = useAppDispatch();
  const container = useContext(NavigationContainerRefContext);
  const route = useAppSelector(selectRequestedRoute);

  useEffect(() => {
    if (!route || !container) {
      return;
    }
    const openRoute = (): void => {
      container.dispatch(
        CommonActions.navigate(route.name, route.params, { pop: true }),
      );
      dispatch(requestedRouteOpened());
    };
    if (!container.isReady()) {
      return container.addListener('ready', openRoute);
    }
    openRoute();
  }, [container, dispatch, route]);
}
