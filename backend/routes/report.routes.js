import { generateReport, getDashboard, getReportPdf } from '../controllers/report.controller.js';
import { reportCommands } from '../domain/commands/reports.js';
import { defineRoute } from './defineRoute.js';

export const reportRoutes = [
  defineRoute(reportCommands.getDashboard, 'reports.read', getDashboard),
  defineRoute(reportCommands.generate, 'reports.read', generateReport),
  defineRoute(reportCommands.getPdf, 'reports.read', getReportPdf),
];
