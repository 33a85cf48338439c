import { finished } from 'node:stream';
import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@zestover/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import sharp from 'sharp';
import { openPhoto } from '../images/photo';
import { unlessAborted } from '../services/deadline';
import type { Upload } from '../services/photos';

const FORM_OVERHEAD = 16 * 1024;
const LARGEST_FORM = LIMITS.photoBytes + FORM_OVERHEAD;
/** About forty photos from a phone, or eight of the largest. */
const MOST_BYTES_HELD = 8 * LARGEST_FORM;

const limits = { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1024 };
const receivePhoto = promisify(multer({ limits }).single('photo'));

function refuseAsTooLarge(): never {
  throw new Refusal('too-large', `This photo is too large. The limit is ${LIMITS.photoBytes / 2 ** 20} MB.`);
}

function refuseUpload(error?: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') refuseAsTooLarge();
  throw new Refusal('invalid', 'Send one photo, as the multipart field "photo".');
}

let bytesHeld = 0;

/** A photo stays in memory until its request is answered, so a crowd of them is turned away at the door. */
function reserveMemory(request: Request, response: Response): void {
  const bytes = Number(request.get('Content-Length') ?? LARGEST_FORM);
  // multer would say so only once all of it had arrived, which on a slow line is past the deadline.
  if (bytes > LARGEST_FORM) refuseAsTooLarge();
  if (bytesHeld + bytes > MOST_BYTES_HELD) {
    throw new Refusal('unavailable', 'Many photos are being read right now. Try again in a moment.');
  }
  bytesHeld += bytes;
  finished(response, () => (bytesHeld -= bytes));
}

// sharp's cache keeps decoders alive without counting their memory: 180 MB for each large progressive JPEG.
sharp.cache(false);

let lastInLine: Promise<unknown> = Promise.resolve();

/** A small file that is within the limits can take hundreds of megabytes to decode, so photos take turns. */
function decodeInTurn<Result>(signal: AbortSignal, decode: () => Promise<Result>): Promise<Result> {
  const decoding = lastInLine.then(() => signal.throwIfAborted()).then(decode);
  lastInLine = Promise.allSettled([decoding]).then(() => undefined);
  return unlessAborted(signal, () => decoding);
}

export function uploadOf(
  { request, response }: { request: Request; response: Response },
  signal: AbortSignal,
): Upload {
  return async () => {
    reserveMemory(request, response);
    await receivePhoto(request, response).catch(refuseUpload);
    const bytes = request.file?.buffer ?? refuseUpload();
    const photo = await decodeInTurn(signal, () => openPhoto(bytes));
    return { toJpeg: (maxPixels) => decodeInTurn(signal, () => photo.toJpeg(maxPixels)) };
  };
}
