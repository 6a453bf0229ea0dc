// A phone has real notifications. Only the browser needs the stand-in in notifications.web.js.
export { createDeviceNotifications as createDevNotifications } from '@rovedesk/frontend/src/services/alerts/deviceNotifications';
