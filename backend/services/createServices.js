import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createMailer } from './mailer.js';

/** Collects what controllers and jobs depend on. `media`, `push` and `billing` are `null` without a vendor. */
export function createServices({ app, settings, media = null, push = null, billing = null }) {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return {
    db,
    auth: getAuth(app),
    mailer: createMailer(settings.getSmtp),
    getNow: Date.now,
    settings,
    media,
    push,
    billing,
  };
}
