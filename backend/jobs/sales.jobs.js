export const salesJobs = { handlers: {}, sweepTasks: [] };
