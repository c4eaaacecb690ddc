import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** An area's screens. Each is behind a function, so its code is not run until she opens it. */
export type ScreenTable<AreaRoutes> = {
  [Name in keyof AreaRoutes]: NativeStackNavigationOptions & {
    title: string;
    screen: () => ComponentType<{ route: { params: AreaRoutes[Name] } }>;
  };
};
