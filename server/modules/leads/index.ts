export const leadsModule: ServerModule = {routes};
