// Expo inlines EXPO_PUBLIC_ variables at build time, and only when they are spelled out like this.
const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

export function getReleaseSettings() {
  const missingNames = Object.keys(VARIABLES).filter((name) => !VARIABLES[name]);
  if (missingNames.length > 0) throw new Error(`Missing configuration: ${missingNames.join(', ')}`);

  const projectId = VARIABLES.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const authDomain = `${projectId}.firebaseapp.com`;
  return {
    firebaseOptions: { apiKey: VARIABLES.EXPO_PUBLIC_FIREBASE_API_KEY, projectId, authDomain },
    signInUrl: `https://${authDomain}`,
  };
}
