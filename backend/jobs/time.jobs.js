export const timeJobs = { handlers: {}, sweepTasks: [] };
