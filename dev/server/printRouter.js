import {Router} from 'express';

export function createPrintRouter() {
  return Router();
}
