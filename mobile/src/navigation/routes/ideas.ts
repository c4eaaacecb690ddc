export type IdeasRoutes = { Experience: { id: string }; Learning: { childId: string } };
