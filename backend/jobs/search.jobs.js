export const searchJobs = { handlers: {}, sweepTasks: [] };
