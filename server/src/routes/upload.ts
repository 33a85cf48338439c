import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@zestover/core';
import type { Request, Response } from 'express';
import multer from 'multer';
import { openPhoto } from '../images/photo';
import type { Upload } from '../services/photos';

const limits = { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1024 };
const receivePhoto = promisify(multer({ limits }).single('photo'));

function refuseUpload(error?: unknown): never {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new Refusal(
      'too-large',
      `This photo is too large. The limit is ${LIMITS.photoBytes / 2 ** 20} MB.`,
    );
  }
  throw new Refusal('invalid', 'Send one photo, as the multipart field "photo".');
}

export function uploadOf({ request, response }: { request: Request; response: Response }): Upload {
  return async () => {
    await receivePhoto(request, response).catch(refuseUpload);
    return openPhoto(request.file?.buffer ?? refuseUpload());
  };
}
