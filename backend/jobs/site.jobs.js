export const siteJobs = { handlers: {}, sweepTasks: [] };
