import {Router} from 'express';

export function createPdfRouter() {
  return Router();
}
