import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import multer from 'multer';
import { MAX_FILE_BYTES, MEGABYTE, tooLargeMessage } from '../../rules/files.js';
import { msg } from '../../rules/text.js';
import { invalid, Refusal } from '../http/refusal.js';
import { paced } from './pacing.js';

const limits = { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 4096 };
const MAX_REQUEST_BYTES = MAX_FILE_BYTES + MEGABYTE;

const tooLarge = () => new Refusal('too_large', tooLargeMessage());
const notOneFile = () =>
  invalid({ file: msg('Send one whole file, as multipart form data in the field "file".') });

// multer reads an oversized body to its end before it fails, and a chunked body may never end.
const rejectWhenTooLarge = request =>
  new Promise((_resolve, reject) => {
    let bytes = 0;
    request.on('data', chunk => {
      bytes += chunk.length;
      if (bytes > MAX_REQUEST_BYTES) reject(new multer.MulterError('LIMIT_FILE_SIZE'));
    });
  });

// A multer storage engine. It removes nothing, because the caller removes the whole folder.
const storageAt = target => ({
  _handleFile: (_request, file, done) =>
    pipeline(file.stream, paced, createWriteStream(target), error => done(error, {})),
  _removeFile: (_request, _file, done) => done(),
});

// Streams the request's file to `target`. After a refusal the connection stays open and the rest
// of the body is dropped, or the sender would see a broken pipe in place of the answer.
export async function receiveFile(request, response, target) {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) throw tooLarge();
  if (request.destroyed) throw notOneFile();
  const storage = storageAt(target);
  const received = promisify(multer({ storage, limits }).single('file'))(request, response);
  await Promise.race([received, rejectWhenTooLarge(request)]).catch(error => {
    if (error.code === 'LIMIT_FILE_SIZE') throw tooLarge();
    const isDiskError = error.syscall && error.syscall !== 'read';
    throw isDiskError ? error : notOneFile();
  });
  if (!request.file) throw notOneFile();
}
