export const radarJobs = { handlers: {}, sweepTasks: [] };
