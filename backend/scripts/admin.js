import { initializeApp } from 'firebase-admin/app';
import { settings } from '../config/settings.js';
import { createServices } from '../services/createServices.js';
import { runAdminCommand } from './runAdminCommand.js';

function connectToProject() {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) {
    throw new Error(
      'Missing configuration: set GCLOUD_PROJECT, or use "npm run dev:admin" for the local stack.',
    );
  }
  return createServices({ app: initializeApp({ projectId }), settings });
}

process.exit(await runAdminCommand(process.argv.slice(2), connectToProject));
