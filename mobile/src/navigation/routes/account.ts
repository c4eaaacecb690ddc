export type AccountRoutes = { Subscription: undefined; DeleteAccount: undefined };
