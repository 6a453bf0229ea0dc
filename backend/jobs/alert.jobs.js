export const alertJobs = { handlers: {}, sweepTasks: [] };
