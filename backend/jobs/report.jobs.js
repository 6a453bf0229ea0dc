export const reportJobs = { handlers: {}, sweepTasks: [] };
