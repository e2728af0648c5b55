import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { renderRouteFrame } from "./route-frame";
import { featureScreens } from "./screens";
import { TabBar } from "./TabBar";
import { tabs } from "./tabs";
import type { TabParamList } from "./types";

const Tab = createBottomTabNavigator<TabParamList>();
// `ScreenMap` has already checked each component against its params.
const Stack = createNativeStackNavigator();

const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 any swipe to the right goes back by default, which conflicts with paging and panning.
  fullScreenGestureEnabled: false
};

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={renderRouteFrame}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenLayout={renderRouteFrame}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(featureScreens).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
