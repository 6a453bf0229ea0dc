export const ticketJobs = { handlers: {}, sweepTasks: [] };
