import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import {
  isSignInWithEmailLink,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
} from 'firebase/auth';
import { authStore } from './authState';

const LINK_EMAIL_KEY = 'rovedesk/signInLinkEmail';

// The URL that opened the app stays current after a sign-out, and a link works only once.
const usedLinks = new Set();

export function createSignInService({ firebase: { auth }, signInUrl }) {
  async function signInWithPassword(email, password) {
    authStore.setState({ notice: null });
    await signInWithEmailAndPassword(auth, email, password);
  }

  async function sendLink(email) {
    const { ios, android } = Constants.expoConfig;
    await sendSignInLinkToEmail(auth, email, {
      url: signInUrl,
      handleCodeInApp: true,
      ...(ios && { iOS: { bundleId: ios.bundleIdentifier } }),
      ...(android && { android: { packageName: android.package } }),
    });
    await AsyncStorage.setItem(LINK_EMAIL_KEY, email);
  }

  async function signInWithLink(email, link) {
    authStore.setState({ notice: null });
    await signInWithEmailLink(auth, email, link);
    usedLinks.add(link);
    await AsyncStorage.removeItem(LINK_EMAIL_KEY);
  }

  return {
    signInWithPassword,
    sendLink,
    signInWithLink,
    isUnusedLink: (url) => isSignInWithEmailLink(auth, url) && !usedLinks.has(url),
    getLinkEmail: () => AsyncStorage.getItem(LINK_EMAIL_KEY),
    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email),
  };
}
