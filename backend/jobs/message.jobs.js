export const messageJobs = { handlers: {}, sweepTasks: [] };
