import express, { type RequestHandler } from 'express';
import { Refusal } from '../refusal';

const LIMIT_KB = 16;

export const bodyTooLarge = () =>
  new Refusal('too_large', `The body may be ${LIMIT_KB} kB at most`);

const parseJson = express.json({ limit: LIMIT_KB * 1024 });

/** Express alone would wait for the end of a body that is too large before it said so. */
export const readJsonBody: RequestHandler = async (request, response, next) => {
  const failure = await new Promise((resolve) => {
    let size = 0;
    request.on('data', (chunk: Buffer) => {
      size += chunk.length;
      if (size > LIMIT_KB * 1024) resolve(bodyTooLarge());
    });
    parseJson(request, response, resolve);
  });
  next(failure);
};
