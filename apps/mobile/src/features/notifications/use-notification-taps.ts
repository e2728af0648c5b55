import type { NotificationTarget } from "@chancery/shared";
import {
  NavigationContainerRefContext,
  StackActions,
  type NavigationContainerRef,
  type ParamListBase
} from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { shallow } from "zustand/shallow";
import { useIsAppLocked } from "../../hooks";
import { usePlatform } from "../../platform";
import { notificationRoutes } from "./notification-routes";

function openTarget(
  navigation: NavigationContainerRef<ParamListBase>,
  { category, recordId }: NotificationTarget
): void {
  const [name, params] = notificationRoutes[category](recordId);
  const currentRoute = navigation.getCurrentRoute();
  if (currentRoute?.name === name && shallow(currentRoute.params, params)) {
    return;
  }
  // `navigate` would reuse a current screen of this name, along with input meant for another record.
  navigation.dispatch(StackActions.push(name, params));
}

export function useNotificationTaps(): void {
  const { notifications } = usePlatform();
  const navigation = useContext(NavigationContainerRefContext);
  const isAppLocked = useIsAppLocked();
  useEffect(() => {
    // The platform holds a tap until there is a subscriber, so nothing opens behind the lock.
    if (!navigation || isAppLocked) return;
    return notifications.subscribeToTaps(target =>
      openTarget(navigation, target)
    );
  }, [notifications, navigation, isAppLocked]);
}
