import { Router } from 'express';

export function createPushRelay() {
  return Router();
}
