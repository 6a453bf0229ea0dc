export const hrJobs = { handlers: {}, sweepTasks: [] };
