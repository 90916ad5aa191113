import {useNavigation, type NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

export type HomeTabParams = {
  MyTickets: undefined;
  Discover: undefined;
  Feed: undefined;
  Manage: undefined;
  Profile: undefined;
};

/** Each file in `stacks/` adds its screens to this interface by module augmentation. */
export interface ScreenParams {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
}

export type RootStackParams = {[Name in keyof ScreenParams]: ScreenParams[Name]};

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<RootStackParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RootStackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export interface ScreenDefinition {
  name: keyof ScreenParams;
  component: ComponentType;
  /** Pattern of the link path that opens the screen, such as `orders/:orderId`. */
  linkPath?: string;
  options?: NativeStackNavigationOptions;
}

export function defineScreen<Name extends keyof ScreenParams>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  settings?: Pick<ScreenDefinition, 'linkPath' | 'options'>,
): ScreenDefinition {
  return {name, component: component as ComponentType, ...settings};
}
