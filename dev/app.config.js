import { buildAppConfig } from '@rovedesk/frontend/app.config.js';

export default buildAppConfig('../frontend');
