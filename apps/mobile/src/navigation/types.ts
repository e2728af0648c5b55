import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps
} from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { FeatureParamList } from "./screens";

export type TabParamList = {
  Messages: undefined;
  Directory: undefined;
  Workbench: undefined;
  Me: undefined;
};

export type RootParamList = FeatureParamList & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type AppNavigation = NativeStackNavigationProp<RootParamList>;

export type StackScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

/** A feature's screen components, by route name. */
export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & keyof RootParamList]: ComponentType<
    StackScreenProps<Name>
  >;
};
