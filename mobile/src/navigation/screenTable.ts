import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** An area's screens. Each is behind a function, so its code is not run until she opens it. */
export type ScreenTable<AreaRoutes> = {
  [Name in keyof AreaRoutes]: NativeStackNavigationOptions & {
    title: string;
    /** Whether it writes only to the current month, and so need not wait for the older ones to be read. */
    opensAtOnce?: (params: AreaRoutes[Name]) => boolean;
    screen: () => ComponentType<{ route: { params: AreaRoutes[Name] } }>;
  };
};
