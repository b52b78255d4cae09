import { ApiError, MOST_PUSH_BYTES } from '@cardfold/core/protocol';
import { json, Router } from 'express';

const MOST_OTHER_BYTES = 16 * 1024;
const DEEPEST_NESTING = 32;
/** A full push of transactions has about 20,000. */
const MOST_VALUES = 200_000;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('"\\,[]{}');

/** Four megabytes of brackets would hold every other request up for seconds, so they are never parsed. */
function refuseCostlyShapes(_request: unknown, _response: unknown, body: Buffer, encoding: string): void {
  if (encoding !== 'utf-8') throw new ApiError('invalidRequest', 'The body must be UTF-8.');
  let [depth, values, inText] = [0, 0, false];
  for (let at = 0; at < body.length; at++) {
    const byte = body[at];
    if (byte === QUOTE) inText = !inText;
    else if (inText) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT || byte === COMMA) {
      if (byte !== COMMA && ++depth > DEEPEST_NESTING)
        throw new ApiError('invalidRequest', 'The body is nested too deeply.');
      if (++values > MOST_VALUES) throw new ApiError('tooLarge');
    }
  }
}

/** Only a push may be large. */
export const jsonBodies = (): Router =>
  Router()
    .use('/sync', json({ limit: MOST_PUSH_BYTES, verify: refuseCostlyShapes }))
    .use(json({ limit: MOST_OTHER_BYTES, verify: refuseCostlyShapes }));
